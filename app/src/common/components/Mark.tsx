import {
  MARK_GROUND,
  MARK_RADIUS,
  MARK_SIZE,
  markPaths,
} from "@jackdaw/common/theme/mark";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

export const Mark = ({ size }: { size: number }) => (
  <View
    aria-hidden
    style={{
      backgroundColor: MARK_GROUND,
      borderRadius: (size * MARK_RADIUS) / MARK_SIZE,
      overflow: "hidden",
    }}
  >
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {markPaths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  </View>
);
