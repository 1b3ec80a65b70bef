import { Field } from "@jackdaw/app/src/common/components/Field";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { BUTTON_HEIGHT } from "@jackdaw/app/src/common/components/PillButton";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { StyleSheet, View } from "react-native";
import { IconButton } from "react-native-paper";

/** A whole pasted document would make a slow query, and its start finds the same clip. */
const LONGEST_QUERY = 500;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
  /** Draws the button that ends the search. */
  onClear?: () => void;
}

export const SearchField = ({
  value,
  onChange,
  onFocus,
  onClear,
}: SearchFieldProps) => {
  const { mutedText } = usePalette();
  return (
    <View style={styles.field}>
      <Field
        label={t("clip.search")}
        placeholder={t("clip.search")}

        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LONGEST_QUERY}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        style={styles.input}
      />
      <View style={styles.magnifier}>
        <Glyph name="magnify" color={mutedText} />
      </View>
      {onClear && (
        <IconButton
          icon="close"
          size={20}
          accessibilityLabel={t("history.clearSearch")}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: "center" },
  input: {
    borderRadius: radius.pill,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: MIN_TARGET,
  },
  magnifier: { pointerEvents: "none", position: "absolute", start: space(3.5) },
  clear: {
    end: 2,
    height: MIN_TARGET,
    margin: 0,
    position: "absolute",
    width: MIN_TARGET,
  },
});
