import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
import type { PressEvent } from "@jackdaw/keyboard/src/ui/touch/useLanding";
import { memo } from "react";
import useLatestCallback from "use-latest-callback";
import type { RowAction } from "../services/useRowGestures";
import { ShownClipContext, type ShownClip } from "./RowContent";
import { RowFrame, type RowLook } from "./RowFrame";

interface ClipRowProps extends RowLook, Omit<ShownClip, "isLocked"> {
  onLand: (clip: ClipSummary) => boolean;
  onPress: (action: RowAction, event: PressEvent, shown: ClipSummary) => void;
}

/**
 * Each key of a search, and each step of a scroll, hands rows other clips. The clip passes the frame
 * by context, so the frame and its buttons are not drawn again.
 */
export const ClipRow = memo(
  ({ clip, room, now, onLand, onPress, ...look }: ClipRowProps) => {
    const locked = isLocked(useIsPro(), clip);
    const land = useLatestCallback(() => onLand(clip));
    const press = useLatestCallback((action: RowAction, event: PressEvent) =>
      onPress(action, event, clip),
    );

    return (
      <ShownClipContext value={{ clip, isLocked: locked, room, now }}>
        <RowFrame
          {...look}
          isLocked={locked}
          isPinned={clip.pinnedAt !== null}
          onLand={land}
          onPress={press}
        />
      </ShownClipContext>
    );
  },
);
