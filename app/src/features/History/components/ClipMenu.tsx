import {
  actionLooks,
  actionsFor,
  namingLook,
} from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { shortTitleOf } from "@jackdaw/common/clips/preview";
import { t } from "@jackdaw/common/translations/translate";

interface ClipMenuProps {
  clip: ClipSummary;
  onSelect: (clip: ClipSummary) => void;
  onClose: () => void;
}

/** What a long press on a row offers. */
export const ClipMenu = ({ clip, onSelect, onClose }: ClipMenuProps) => {
  const actions = { ...useClipActions(), select: onSelect };
  const looks = {
    ...actionLooks(clip.pinnedAt !== null),
    rename: namingLook(clip.name),
  };
  const names = ["select", "rename", ...actionsFor(useIsPro(), clip)] as const;
  return (
    <AppDialog
      title={clip.name ?? t(`clip.kind.${clip.kind}`)}
      message={shortTitleOf({ ...clip, name: null })}
      onDismiss={onClose}
    >
      <Section>
        {names.map((name) => (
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
