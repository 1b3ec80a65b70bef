import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import { useMemo } from "react";
import useLatestCallback from "use-latest-callback";
import type { GlyphName } from "../components/Glyph";
import { useAppNavigation } from "../routes";
import { useServices } from "../services/context";
import { useToasts } from "../services/toasts";
import { assetOf } from "./assets";
import { useCopy } from "./useCopy";

export interface ClipAction {
  label: string;
  icon: GlyphName;
  isDestructive?: boolean;
  run: () => void;
}

/**
 * What the list and the detail both do to a clip. Each action reports its own outcome, and keeps its
 * identity when the clip changes.
 */
export const useClipActions = (clip: ClipSummary) => {
  const { library, ports } = useServices();
  const { show, attempt } = useToasts();
  const copy = useCopy();
  const navigation = useAppNavigation();

  const undo = (work: () => Promise<unknown>) => ({
    label: t("clip.undo"),
    onPress: () => attempt(work),
  });

  const writeToClipboard = async () => {
    const asset = assetOf(clip);
    if (asset) return ports.clipboard.writeAsset(asset);

    const text = (await library.get(clip.id))?.text;
    if (!text) throw new Error("The clip is gone");
    return ports.clipboard.writeText(text);
  };

  const pin = async () => {
    if (await library.pin(clip.id)) show(t("app.clip.pinned"));
    else navigation.navigate("Upgrade", { limit: "pins" });
  };

  const unpin = async (pinnedAt: number) => {
    const { isNowHidden } = await library.unpin(clip.id);
    show(
      t(isNowHidden ? "app.clip.unpinnedAndHidden" : "app.clip.unpinned"),
      undo(() => library.restorePin(clip.id, pinnedAt)),
    );
  };

  const restore = async () => {
    if (!(await library.restore(clip.id))) show(t("app.clip.tooLateToUndo"));
  };

  const remove = async () => {
    await library.remove(clip.id);
    show(t("clip.deleted"), undo(restore));
  };

  const { pinnedAt } = clip;
  const isPinned = pinnedAt !== null;
  const runCopy = useLatestCallback(() => copy(writeToClipboard));
  const runRemove = useLatestCallback(() => attempt(remove));
  const runTogglePin = useLatestCallback(() =>
    attempt(isPinned ? () => unpin(pinnedAt) : pin),
  );

  return useMemo<Record<"copy" | "togglePin" | "remove", ClipAction>>(
    () => ({
      copy: { label: t("app.clip.copy"), icon: "content-copy", run: runCopy },
      togglePin: {
        label: t(isPinned ? "clip.unpin" : "clip.pin"),
        icon: isPinned ? "pin-off-outline" : "pin-outline",
        run: runTogglePin,
      },
      remove: {
        label: t("clip.delete"),
        icon: "trash-can-outline",
        isDestructive: true,
        run: runRemove,
      },
    }),
    [isPinned, runCopy, runTogglePin, runRemove],
  );
};
