import { actionLooks } from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import { t } from "@jackdaw/common/translations/translate";
import { SWIPES } from "../services/useRowGestures";

/** What a swipe does, for those who would rather press and hold. */
export const ClipMenu = ({
  clip,
  onClose,
}: {
  clip: ClipSummary;
  onClose: () => void;
}) => {
  const actions = useClipActions();
  const looks = actionLooks(clip.pinnedAt !== null);
  return (
    <AppDialog
      title={t(`clip.kind.${clip.kind}`)}
      message={titleOf(clip)}
      onDismiss={onClose}
    >
      <Section>
        {Object.values(SWIPES).map((name) => (
          <Row
            key={name}
            title={looks[name].label}
            icon={looks[name].icon}
            isDestructive={looks[name].isDestructive}
            onPress={() => {
              onClose();
              actions[name](clip);
            }}
          />
        ))}
      </Section>
    </AppDialog>
  );
};
