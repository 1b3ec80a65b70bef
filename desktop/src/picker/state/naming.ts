import { describeNaming } from "@jackdaw/common/actions/naming";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { create } from "zustand";
import { main } from "./main";
import { toasts } from "./shell";

/** The name that is being typed, and the clip that it is for, wherever the highlight goes. */
export const useNaming = create<{ id: string; name: string } | null>(
  () => null,
);

export const startNaming = ({ id, name }: ClipSummary) =>
  useNaming.setState({ id, name: name ?? "" }, true);

export const stopNaming = () => useNaming.setState(null, true);

export const saveName = async () => {
  const naming = useNaming.getState();
  if (!naming) return;

  const outcome = await main.setName(naming);
  const { isDone, message } = describeNaming(outcome, naming.name);
  if (isDone) stopNaming();
  toasts.show(message);
};
