import { namingLook } from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useOpenLink } from "@jackdaw/app/src/common/hooks/useOpenLink";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { openableUrl } from "@jackdaw/common/clips/link";
import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import type { useClip } from "../services/useClip";
import { ContentCard } from "./ContentCard";
import { FindChips } from "./FindChips";

const NameRow = ({ clip }: { clip: ClipSummary }) => {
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

interface ClipBodyProps {
  query: ReturnType<typeof useClip>;
  search?: string;
}

export const ClipBody = ({ query, search = "" }: ClipBodyProps) => {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const openLink = useOpenLink();
  const clip = query.data;

  if (query.isError)
    return (
      <ErrorState title={t("clipDetail.failed")} onRetry={query.refetch} />
    );
  if (!clip) return <LoadingState />;
  if (isLocked(isPro, clip))
    return (
      <EmptyState
        icon="lock-outline"
        title={t("clipDetail.locked.title")}
        message={t("clipDetail.locked.message")}
        action={{
          label: t("clipDetail.locked.action"),
          onPress: () => navigation.navigate("Upgrade"),
        }}
      />
    );

  const url = clip.kind === "link" ? openableUrl(clip.text ?? "") : null;
  return (
    <>
      {clip.name !== null && <NameRow clip={clip} />}
      <ContentCard clip={clip} search={search} />
      {url !== null && (
        <PillButton
          mode="contained-tonal"
          icon="open-in-new"
          onPress={() => openLink(url)}
        >
          {t("clipDetail.open")}
        </PillButton>
      )}
      <FindChips clip={clip} />
      {clip.name === null && <NameRow clip={clip} />}
    </>
  );
};
