import { Pill } from "@jackdaw/app/src/common/components/Pill";
import { clipKinds } from "@jackdaw/common/clips/clip";
import type { ClipQuery } from "@jackdaw/common/history/query";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { ScrollView, StyleSheet } from "react-native";

interface FilterChipsProps {
  query: ClipQuery;
  onChange: (query: ClipQuery) => void;
}

export const FilterChips = ({ query, onChange }: FilterChipsProps) => (
  <ScrollView
    horizontal
    role="group"
    aria-label={t("history.filters")}
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.chips}
  >
    <Pill
      label={t("clip.pinned")}
      isOn={query.pinnedOnly === true}
      onPress={() => onChange({ ...query, pinnedOnly: !query.pinnedOnly })}
    />
    {clipKinds.map((kind) => (
      <Pill
        key={kind}

        label={t(`history.kinds.${kind}`)}
        isOn={query.kind === kind}
        onPress={() =>
          onChange({ ...query, kind: query.kind === kind ? undefined : kind })
        }
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space(1.5), paddingHorizontal: space(4) },
});
