import type { Toast } from "@jackdaw/common/actions/toasts";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { Pressable, View } from "react-native";
import { useView } from "../context";
import { layout, themed } from "../theme";
import { Label } from "./Label";

/** In points. Three lines of this hold any message, and it fits beside a button on the narrowest phone. */
const COMPACT_WIDTH = 188;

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

export const NoticeBar = ({
  message,
  gist,
  action,
  tone,
  isCompact,
}: Props) => {
  const styles = useStyles();
  const isLoud = tone === "loud";
  const ink = isLoud ? "background" : "onTint";
  const maxWidth = useView(({ width }) => Math.max(COMPACT_WIDTH, width / 2));

  return (
    <View style={[styles.bar, styles[tone], isCompact && { maxWidth }]}>
      {message !== undefined && (
        <Label
          variant={isCompact ? "caption" : "note"}
          color={ink}
          numberOfLines={isCompact ? 3 : 2}
          style={[styles.text, isCompact && styles.compactText]}
        >
          {message}
        </Label>
      )}
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          accessibilityHint={gist}
          onPress={() => void action.onPress()}
          style={({ pressed }) => [
            styles.action,
            isCompact && styles.compactAction,
            layout.centered,
            pressed && layout.pressed,
          ]}
        >
          {gist && (
            <Label variant="caption" color={ink}>
              {gist}
            </Label>
          )}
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
