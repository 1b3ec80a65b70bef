import type { Toast } from "@jackdaw/common/actions/toasts";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { Pressable, View } from "react-native";
import { layout, themed } from "../theme";
import { Label } from "./Label";

const useStyles = themed((colors) => ({
  bar: {
    height: MIN_TARGET,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.tile,
  },
  loud: { backgroundColor: colors.text },
  quiet: { backgroundColor: colors.tint },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space(3) },
  action: { height: MIN_TARGET, paddingHorizontal: space(3) },
  compactText: { paddingHorizontal: space(2), lineHeight: 14 },
  compactAction: { width: space(16), paddingHorizontal: space(1) },
  label: { textAlign: "center" },
}));

interface Props extends Partial<Toast> {
  tone: "loud" | "quiet";
  /** For a notice that shares the bar with the strip. */
  isCompact?: boolean;
}

export const NoticeBar = ({ message, action, tone, isCompact }: Props) => {
  const styles = useStyles();
  const isLoud = tone === "loud";

  return (
    <View style={[styles.bar, styles[tone]]}>
      {message !== undefined && (
        <Label
          variant={isCompact ? "caption" : "note"}
          color={isLoud ? "background" : "onTint"}
          numberOfLines={isCompact ? 3 : 2}
          style={[styles.text, isCompact && styles.compactText]}
        >
          {message}
        </Label>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={() => void action.onPress()}
          style={({ pressed }) => [
            styles.action,
            isCompact && styles.compactAction,
            layout.centered,
            pressed && layout.pressed,
          ]}
        >
          <Label
            variant={isCompact ? "name" : "strong"}
            color={isLoud ? "tint" : "onTint"}
            style={styles.label}
          >
            {action.label}
          </Label>
        </Pressable>
      )}
    </View>
  );
};
