import { titleOf } from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";

/** What a swipe does, for those who would rather press and hold. */
export const ClipMenu = ({
  clip,
  onClose,
}: {
  clip: ClipSummary;
  onClose: () => void;
}) => {
  const { togglePin, remove } = useClipActions(clip);
  return (
    <AppDialog
      title={t(`clip.kind.${clip.kind}`)}
      message={titleOf(clip)}
      onDismiss={onClose}
    >
      <Section>
        {[togglePin, remove].map(({ label, run, ...look }) => (
          <Row
            key={label}
            title={label}
            {...look}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </Section>
    </AppDialog>
  );
};
