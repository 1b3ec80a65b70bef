import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import { memo } from "react";
import useLatestCallback from "use-latest-callback";
import type { HistoryItem } from "../services/answer";
import { ShownClipContext } from "./RowContent";
import { RowFrame } from "./RowFrame";

interface ClipRowProps extends HistoryItem {
  words: readonly string[];
  now: number;
  isSelected: boolean;
  onOpen: (id: string) => void;
  onHold: (clip: ClipSummary) => void;
}

/**
 * Each key of a search, and each step of a scroll, hands rows other clips. The clip passes the frame
 * by context, so the frame's gesture and buttons are not drawn again.
 */
export const ClipRow = memo(
  ({ clip, words, now, onOpen, onHold, ...look }: ClipRowProps) => {
    const navigation = useAppNavigation();
    const locked = isLocked(useIsPro(), clip);
    const { copy, togglePin, remove } = useClipActions(clip);
    const press = useLatestCallback(() =>
      locked ? navigation.navigate("Upgrade", { limit: "files" }) : copy.run(),
    );
    const hold = useLatestCallback(() => onHold(clip));
    const open = useLatestCallback(() => onOpen(clip.id));

    return (
      <ShownClipContext value={{ clip, isLocked: locked, words, now }}>
        <RowFrame
          {...look}
          hint={t(locked ? "history.unlockHint" : "history.copyHint")}
          togglePin={togglePin}
          remove={remove}
          onPress={press}
          onHold={hold}
          onOpen={open}
        />
      </ShownClipContext>
    );
  },
);
