import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";

export const NameRow = ({ clip: { id, name } }: { clip: ClipSummary }) => {
  const navigation = useAppNavigation();
  return (
    <Section>
      <Row
        icon={name === null ? "tag-plus-outline" : "tag-outline"}
        title={name ?? t("naming.add")}
        description={name === null ? undefined : t("naming.change")}
        onPress={() => navigation.navigate("NameClip", { id, name })}
      />
    </Section>
  );
};
