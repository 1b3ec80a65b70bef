import { Pill } from "@jackdaw/app/src/common/components/Pill";
import { clipKinds } from "@jackdaw/common/clips/clip";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";
import { MenuChips } from "./MenuChips";

export const FilterChips = ({ search }: { search: SearchStore }) => {
  const chosen = useStore(search, ({ query }) => query.kind);
  const pinnedOnly = useStore(search, ({ query }) => query.pinnedOnly ?? false);
  const { narrow } = search.getState();

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("history.filters")}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <MenuChips search={search} />
      <Pill
        label={t("clip.pinned")}
        isOn={pinnedOnly}
        onPress={() => narrow({ pinnedOnly: !pinnedOnly })}
      />
      {clipKinds.map((kind) => (
        <Pill
          key={kind}
          label={t(`history.kinds.${kind}`)}
          isOn={kind === chosen}
          onPress={() => narrow({ kind: kind === chosen ? undefined : kind })}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space(1.5), paddingHorizontal: space(4) },
});
