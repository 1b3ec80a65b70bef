import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import type { Notice } from "@jackdaw/keyboard/src/state/view";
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

interface Props extends Notice {
  tone: "loud" | "quiet";
}

export const NoticeBar = ({ text, action, tone }: Props) => {
  const styles = useStyles();
  const isLoud = tone === "loud";

  return (
    <View style={[styles.bar, styles[tone]]}>
      <Label
        variant="note"
        color={isLoud ? "background" : "onTint"}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </Label>
      {action && (
        <Pressable
          role="button"
          onPress={() => void action.run()}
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
