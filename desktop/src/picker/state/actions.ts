import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import { main } from "./main";
import { showToast } from "./shell";

export const paste = async ({ id }: ClipSummary) => {
  const outcome = await main.paste(id);
  if (outcome !== "pasted") showToast({ text: t(`desktop.paste.${outcome}`) });
};

export const togglePin = async ({ id, pinnedAt }: ClipSummary) => {
  if (pinnedAt === null) {
    if (!(await main.pin(id)))
      showToast({ text: t("desktop.pinLimit", { count: FREE_PINS }) });
    return;
  }

  const { isNowHidden } = await main.unpin(id);
  if (isNowHidden)
    showToast({
      text: t("desktop.unpinnedToOlder"),
      undo: () => main.restorePin({ id, pinnedAt }),
    });
};

export const remove = async ({ id }: ClipSummary) => {
  await main.remove(id);
  showToast({ text: t("clip.deleted"), undo: () => main.restore(id) });
};
