import type { Point } from "@jackdaw/keyboard/src/engine/language/language";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme";

/** Points of width under the finger. The trail tapers to nothing behind it. */
const HEAD_WIDTH = 8;

const styles = StyleSheet.create({ trail: { flex: 1, opacity: 0.6 } });

const strokeBetween = (from: Point, to: Point, width: number) => {
  const length = Math.hypot(to.x - from.x, to.y - from.y) + width;
  return {
    position: "absolute",
    width: length,
    height: width,
    borderRadius: width / 2,
    transform: [
      { translateX: (from.x + to.x - length) / 2 },
      { translateY: (from.y + to.y - width) / 2 },
      { rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` },
    ],
  } as const;
};

export const Trail = ({ points }: { points: readonly Point[] }) => {
  const { primary } = usePalette();
  return (
    <View needsOffscreenAlphaCompositing style={styles.trail}>
      {points.map((point, index) => (
        <View
          key={index}
          style={{
            backgroundColor: primary,
            ...strokeBetween(
              points[index - 1] ?? point,
              point,
              (HEAD_WIDTH * (index + 1)) / points.length,
            ),
          }}
        />
      ))}
    </View>
  );
};
