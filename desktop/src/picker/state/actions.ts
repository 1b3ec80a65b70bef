import { createClipActions } from "@jackdaw/common/actions/clipActions";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import { main } from "./main";
import { toasts, useShell } from "./shell";

const actions = createClipActions(main, toasts);

export const { undo } = actions;

export const paste = async ({ id }: ClipSummary) => {
  const outcome = await main.paste(id);
  const isMac = useShell.getState().status?.system === "macos";
  if (outcome === "notPermitted" && isMac)
    toasts.show(t("desktop.paste.needsAccessibility"));
  else if (outcome !== "pasted") toasts.show(t(`desktop.paste.${outcome}`));
};

export const togglePin = (clip: ClipSummary) =>
  actions.togglePin(clip, () =>
    toasts.show(t("desktop.pinLimit", { count: FREE_PINS })),
  );

export const remove = (clip: ClipSummary) => actions.remove([clip]);

export const excludeApp = async (app: string) => {
  await main.setExcluded({ app, isExcluded: true });
  toasts.show(t("desktop.excluded.added", { app }));
};

export const openLink = async (url: string) => {
  if (!(await main.openLink(url))) toasts.show(t("desktop.preview.notOpened"));
};
