import { Field } from "@jackdaw/app/src/common/components/Field";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { BUTTON_HEIGHT } from "@jackdaw/app/src/common/components/PillButton";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { LONGEST_QUERY } from "@jackdaw/common/search/search";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { StyleSheet, View } from "react-native";
import { IconButton } from "react-native-paper";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";

const Input = ({ search }: { search: SearchStore }) => {
  const { library } = useServices();
  const { isOpen, query, open, narrow } = useStore(search);
  return (
    <Field
      label={t("clip.search")}
      placeholder={t("clip.search")}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_QUERY}
      value={query.search ?? ""}
      onChangeText={(text) => narrow({ search: text })}
      onFocus={() => {
        library.expectUser();
        open();
      }}
      style={[styles.input, isOpen && styles.beforeClear]}
    />
  );
};

export const SearchField = ({ search }: { search: SearchStore }) => {
  const isOpen = useStore(search, (state) => state.isOpen);
  const { mutedText } = usePalette();
  return (
    <View style={styles.field}>
      <Input search={search} />
      <View style={styles.magnifier}>
        <Glyph name="magnify" color={mutedText} />
      </View>
      {isOpen && (
        <IconButton
          icon="close"
          size={20}
          accessibilityLabel={t("history.clearSearch")}
          onPress={search.getState().end}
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
    paddingStart: space(10),
  },
  beforeClear: { paddingEnd: MIN_TARGET },
  magnifier: { pointerEvents: "none", position: "absolute", start: space(3) },
  clear: {
    end: 2,
    height: MIN_TARGET,
    margin: 0,
    position: "absolute",
    width: MIN_TARGET,
  },
});
