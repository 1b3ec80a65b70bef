import { radius, space } from "@jackdaw/common/theme/metrics";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { makeStyles } from "../theme/makeStyles";
import { Row, type RowProps } from "./Row";

const THUMB_TRAVEL = space(5);

/** Only the picture of a switch: a real one inside the row would be a control within a control. */
const Track = ({ isOn }: { isOn: boolean }) => {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 200 }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, slide]} />
    </View>
  );
};

interface SwitchRowProps extends Pick<
  RowProps,
  "title" | "description" | "icon"
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const SwitchRow = ({ isOn, onChange, ...row }: SwitchRowProps) => (
  <Row
    {...row}
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={<Track isOn={isOn} />}
  />
);

const useStyles = makeStyles((palette) => ({
  track: {
    backgroundColor: palette.border,
    borderRadius: radius.pill,
    padding: space(1),
    width: space(12),
  },
  trackOn: { backgroundColor: palette.primary },
  thumb: {
    backgroundColor: palette.mutedText,
    borderRadius: radius.pill,
    height: space(5),
    width: space(5),
  },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
