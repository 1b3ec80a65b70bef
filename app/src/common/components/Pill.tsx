import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { Pressable, View, type PressableProps } from "react-native";
import { Text } from "react-native-paper";
import { makeStyles, usePalette } from "../theme/makeStyles";
import { Glyph, type GlyphName } from "./Glyph";

interface PillProps extends PressableProps {
  icon?: GlyphName;
  label: string;
  /** When given, the chip is one that can be switched on and off. */
  isOn?: boolean;
  opensMenu?: boolean;
}

/** A chip whose target is taller than its picture, which Paper's own is not. */
export const Pill = ({ icon, label, isOn, opensMenu, ...props }: PillProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const color = isOn ? palette.onPrimary : palette.onTint;
  const isSwitch = isOn !== undefined && !opensMenu;
  return (
    <Pressable
      role={isSwitch ? "checkbox" : "button"}
      aria-checked={isSwitch ? isOn : undefined}
      {...props}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[styles.pill, isOn && styles.on, pressed && styles.pressed]}
        >
          {icon && <Glyph name={icon} color={color} size={18} />}
          <Text
            variant="titleSmall"
            numberOfLines={1}
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
          {opensMenu && <Glyph name="chevron-down" color={color} size={16} />}
        </View>
      )}
    </Pressable>
  );
};

const useStyles = makeStyles((palette) => ({
  target: {
    borderRadius: radius.pill,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: MIN_TARGET,
  },
  pill: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: radius.pill,
    flexDirection: "row",
    gap: space(1.5),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
  },
  on: { backgroundColor: palette.primary },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1, fontWeight: "500" },
}));
