import { Card } from "@jackdaw/app/src/common/components/Card";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { shortTitleOf, titleOf } from "@jackdaw/common/clips/preview";
import { isLocked } from "@jackdaw/common/clips/tier";
import { MIN_TARGET, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { Platform, StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import Sortable from "react-native-sortables";
import { ClipTile } from "./ClipTile";

interface PinRowProps {
  pin: ClipSummary;
  index: number;
  lastIndex: number;
  onMove: (pin: ClipSummary, toIndex: number) => void;
}

export const PinRow = ({ pin, index, lastIndex, onMove }: PinRowProps) => {
  const { mutedText, primary } = usePalette();
  const isPro = useIsPro();
  const ends = { toTop: 0, toBottom: lastIndex };

  const arrow = (direction: "up" | "down", toIndex: number) => (
    <IconButton
      icon={`arrow-${direction}`}
      iconColor={primary}
      size={space(5)}
      accessibilityLabel={t(`pinOrder.${direction}`, {
        name: shortTitleOf(pin),
      })}
      disabled={toIndex < 0 || toIndex > lastIndex}
      onPress={() => onMove(pin, toIndex)}
      style={styles.arrow}
    />
  );

  return (
    <Card role="listitem" style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <View testID="handle" style={styles.grip}>
          <Glyph name="drag-horizontal-variant" color={mutedText} />
        </View>
      </Sortable.Handle>
      <View
        accessible
        accessibilityActions={(["toTop", "toBottom"] as const).map((name) => ({
          name,
          label: t(`pinOrder.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(pin, ends[nativeEvent.actionName as keyof typeof ends])
        }
        style={styles.content}
      >
        {pin.kind === "image" && (
          <ClipTile clip={pin} isLocked={isLocked(isPro, pin)} />
        )}
        <Text variant="bodyLarge" numberOfLines={2} style={styles.title}>
          {pin.name ?? titleOf(pin)}
        </Text>
      </View>
      {arrow("up", index - 1)}
      {arrow("down", index + 1)}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", paddingEnd: space(1) },
  handle: { alignSelf: "stretch", width: MIN_TARGET },
  grip: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    // A browser would take a quick drag for a scroll.
    ...Platform.select<object>({
      web: { cursor: "grab", touchAction: "none" },
    }),
  },
  content: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: space(2),
    minHeight: space(16),
    paddingVertical: space(2),
  },
  title: { flex: 1 },
  arrow: { height: MIN_TARGET, margin: 0, width: MIN_TARGET },
});
