import { radius, space } from "@jackdaw/common/theme/metrics";
import { allowDoubleTap } from "@jackdaw/keyboard/src/ui/touch/DoubleTapGuard";
import { TextInput, type TextInputProps } from "react-native";
import { makeStyles, usePalette } from "../theme/makeStyles";

/** A text field outlined like a card. */
export const Field = ({
  label,
  style,
  ...props
}: TextInputProps & { label: string }) => {
  const styles = useStyles();
  const { mutedText, primary } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={mutedText}
      cursorColor={primary}
      {...allowDoubleTap}
      {...props}
      style={[styles.field, props.multiline && styles.lines, style]}
    />
  );
};

const useStyles = makeStyles((palette) => ({
  field: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radius.card,
    borderWidth: 1,
    color: palette.text,
    fontSize: 16,
    outlineColor: palette.primary,
  },
  lines: { lineHeight: 24, padding: space(4), verticalAlign: "top" },
}));
