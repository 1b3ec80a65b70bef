import { useCopy } from "@jackdaw/app/src/common/clips/useCopy";
import type { GlyphName } from "@jackdaw/app/src/common/components/Glyph";
import { Pill } from "@jackdaw/app/src/common/components/Pill";
import { SectionTitle } from "@jackdaw/app/src/common/components/SectionTitle";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useOpenLink } from "@jackdaw/app/src/common/hooks/useOpenLink";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import type { Find, FindType } from "@jackdaw/common/clips/find";
import { chipOf } from "@jackdaw/common/finds/chip";
import { t } from "@jackdaw/common/translations/translate";
import { useQuery } from "@tanstack/react-query";
import { memo } from "react";
import { View } from "react-native";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";

const ICONS: Record<FindType, GlyphName> = {
  link: "link-variant",
  address: "map-marker-outline",
  code: "numeric",
  date: "calendar-outline",
  plan: "calendar-check-outline",
};

/** None without Pro. A long text takes a while, so it is scanned again only when the answer can differ. */
const useFinds = ({ id, hash, copiedAt }: ClipSummary) => {
  const { finds } = useServices();
  const isPro = useIsPro();
  const { data = [] } = useQuery({
    queryKey: ["finds", id, hash, copiedAt, isPro],
    queryFn: () => finds.of(id),
  });
  return data;
};

const FindChip = memo(({ find }: { find: Find }) => {
  const { clipboard } = useServices().ports;
  const copy = useCopy();
  const openLink = useOpenLink();
  const { label, typeName, action } = chipOf(find);
  return (
    <Pill
      icon={ICONS[find.type]}
      label={label}
      aria-label={t("clipDetail.find", { typeName, label })}
      onPress={() =>
        "open" in action
          ? openLink(action.open)
          : copy(() => clipboard.writeText(action.copy))
      }
    />
  );
});

export const FindChips = ({ clip }: { clip: ClipSummary }) => {
  const styles = useStylesClipDetail();
  const finds = useFinds(clip);
  if (finds.length === 0) return null;

  return (
    <View>
      <SectionTitle>{t("clipDetail.finds")}</SectionTitle>
      <View style={styles.finds}>
        {finds.map((find) => (
          <FindChip key={`${find.type}@${find.start}`} find={find} />
        ))}
      </View>
    </View>
  );
};
