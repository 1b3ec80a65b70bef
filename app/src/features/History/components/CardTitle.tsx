import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { SectionTitle } from "@jackdaw/app/src/common/components/SectionTitle";
import { useServices } from "@jackdaw/app/src/common/services/context";
import {
  counted,
  sectionOf,
  type ListedClip,
} from "@jackdaw/common/clips/query";
import { t } from "@jackdaw/common/translations/translate";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { HistoryAnswer } from "../services/answer";

/** Counting costs more than the first page does, so it starts only once that page is drawn. */
const useResultCount = ({ query, items, hasMore }: HistoryAnswer) => {
  const { library } = useServices();
  const { data } = useQuery({
    queryKey: [CLIPS_KEY, "count", query],
    queryFn: ({ signal }) => library.count(query, signal),
    enabled: hasMore,
    placeholderData: keepPreviousData,
  });
  return hasMore && data
    ? data.visible
    : items.filter(({ clip }) => !clip.match?.isClose).length;
};

// A list may hold nothing but its items, so these titles are not marked as headings.

const ResultCount = ({ answer }: { answer: HistoryAnswer }) => (
  <SectionTitle role="none">
    {t("history.results", counted(useResultCount(answer), true))}
  </SectionTitle>
);

interface CardTitleProps {
  answer: HistoryAnswer;
  firstClip: ListedClip;
}

export const CardTitle = ({ answer, firstClip }: CardTitleProps) => {
  const section = sectionOf(firstClip, answer.isNarrowed);
  return section === "results" ? (
    <ResultCount answer={answer} />
  ) : (
    <SectionTitle role="none">{t(`clip.${section}`)}</SectionTitle>
  );
};
