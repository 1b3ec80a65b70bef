import { radius, space } from "@jackdaw/common/theme/metrics";
import { View, type ViewProps } from "react-native";
import { makeStyles } from "../theme/makeStyles";

/** A flat, outlined group. Rows bring their own padding; other content asks for it. */
export const Card = ({
  padded,
  style,
  ...props
}: ViewProps & { padded?: boolean }) => {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, padded && styles.padded, style]} />
  );
};

const useStyles = makeStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: "hidden",
  },
  padded: { gap: space(3), padding: space(4) },
}));
