import { titleOf } from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import { memo } from "react";
import { Pressable } from "react-native";
import type { HistoryItem } from "../services/answer";
import { useStylesClipRow } from "../styles/useStylesClipRow";
import { ClipTile } from "./ClipTile";
import { ClipWords } from "./ClipWords";
import { SwipeRow } from "./SwipeRow";

interface ClipRowProps extends HistoryItem {
  words: readonly string[];
  now: number;
  isSelected: boolean;
  onOpen: (id: string) => void;
  onHold: (clip: ClipSummary) => void;
}

/** A tap copies the clip, a swipe or a hold pins or deletes it, and the chevron opens it. */
export const ClipRow = memo(
  ({
    clip,
    opensCard,
    closesCard,
    words,
    now,
    isSelected,
    onOpen,
    onHold,
  }: ClipRowProps) => {
    const styles = useStylesClipRow();
    const { mutedText } = usePalette();
    const navigation = useAppNavigation();
    const locked = isLocked(useIsPro(), clip);
    const { copy, togglePin, remove } = useClipActions(clip);
    const press = locked ? () => navigation.navigate("Upgrade") : copy.run;
    const spoken = [togglePin, remove];

    return (
      <SwipeRow
        actions={{ right: togglePin, left: remove }}
        style={[
          styles.item,
          opensCard && styles.first,
          closesCard && styles.last,
        ]}
        contentStyle={[styles.row, isSelected && styles.selected]}
      >
        {(unlessDragged) => (
          <>
            <Pressable
              role="button"
              accessibilityHint={t(
                locked ? "history.unlockHint" : "history.copyHint",
              )}
              accessibilityActions={spoken.map(({ label }) => ({
                name: label,
                label,
              }))}
              onAccessibilityAction={({ nativeEvent }) =>
                spoken
                  .find(({ label }) => label === nativeEvent.actionName)
                  ?.run()
              }
              onPress={unlessDragged(press)}
              onLongPress={() => onHold(clip)}
              style={({ pressed }) => [styles.body, pressed && styles.pressed]}
            >
              <ClipTile clip={clip} isLocked={locked} />
              <ClipWords clip={clip} words={words} now={now} />
            </Pressable>
            <Pressable
              role="button"
              aria-label={t("history.details")}
              accessibilityHint={titleOf(clip)}
              onPress={unlessDragged(() => onOpen(clip.id))}
              style={({ pressed }) => [
                styles.chevron,
                pressed && styles.pressed,
              ]}
            >
              <Glyph name="chevron-right" color={mutedText} />
            </Pressable>
          </>
        )}
      </SwipeRow>
    );
  },
);
