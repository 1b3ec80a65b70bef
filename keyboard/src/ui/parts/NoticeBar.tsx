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
  text: { flex: 1, paddingHorizontal: space(3) },
  action: { height: MIN_TARGET, paddingHorizontal: space(3) },
}));

interface Props extends Partial<Toast> {
  tone: "loud" | "quiet";
}

export const NoticeBar = ({ message, action, tone }: Props) => {
  const styles = useStyles();
  const isLoud = tone === "loud";

  return (
    <View style={[styles.bar, styles[tone]]}>
      {message !== undefined && (
        <Label
          variant="note"
          color={isLoud ? "background" : "onTint"}
          numberOfLines={2}
          style={styles.text}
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
            layout.centered,
            pressed && layout.pressed,
          ]}
        >
          <Label variant="strong" color={isLoud ? "tint" : "onTint"}>
            {action.label}
          </Label>
        </Pressable>
      )}
    </View>
  );
};
