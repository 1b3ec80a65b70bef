import { createQueue } from "@jackdaw/common/system/tasks";
import { createStore } from "zustand/vanilla";
import type { LoginItem } from "./platform/platform";

export type LoginSwitch = Awaited<ReturnType<typeof loadLoginSwitch>>;

/** "Start at login". The system's own record is the only one, so the two cannot disagree. */
export const loadLoginSwitch = async (item: LoginItem) => {
  const wasOn = await item.isOn();
  const isOn = createStore(() => wasOn);
  const inTurn = createQueue();

  const set = (shouldBeOn: boolean) =>
    inTurn(async () => {
      await item.set(shouldBeOn);
      isOn.setState(await item.isOn());
    });
  return { isOn, set };
};
