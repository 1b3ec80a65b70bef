import { namingLook } from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import type { ClipSummary } from "@jackdaw/common/clips/clip";

export const NameRow = ({ clip }: { clip: ClipSummary }) => {
  const { rename } = useClipActions();
  const { icon, label } = namingLook(clip.name);
  return (
    <Section>
      <Row
        icon={icon}
        title={clip.name ?? label}
        description={clip.name === null ? undefined : label}
        onPress={() => rename(clip)}
      />
    </Section>
  );
};
