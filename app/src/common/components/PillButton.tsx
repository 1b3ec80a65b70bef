import { radius, space } from "@jackdaw/common/theme/metrics";
import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

export const BUTTON_HEIGHT = space(12);

/** Paper's button at a size for thumbs. It is filled unless `mode` says otherwise. */
export const PillButton = ({ style, ...props }: ButtonProps) => (
  <Button
    mode="contained"
    {...props}
    style={[styles.pill, style]}
    contentStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  content: { minHeight: BUTTON_HEIGHT },
});
