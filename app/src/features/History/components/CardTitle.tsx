import { SectionTitle } from "@jackdaw/app/src/common/components/SectionTitle";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { counted } from "@jackdaw/common/clips/query";
import { t } from "@jackdaw/common/translations/translate";
import type { HistoryAnswer } from "../services/answer";
import { useResultCount } from "../services/useResultCount";

// A list may hold nothing but its items, so these titles are not marked as headings.

const ResultCount = ({ answer }: { answer: HistoryAnswer }) => (
  <SectionTitle role="none">
    {t(
      "history.results",
      counted(useResultCount(answer), answer.words.length > 0),
    )}
  </SectionTitle>
);

interface CardTitleProps {
  answer: HistoryAnswer;
  firstClip: ClipSummary;
}

export const CardTitle = ({ answer, firstClip }: CardTitleProps) =>
  answer.isNarrowed ? (
    <ResultCount answer={answer} />
  ) : (
    <SectionTitle role="none">
      {t(firstClip.pinnedAt === null ? "history.recent" : "clip.pinned")}
    </SectionTitle>
  );
