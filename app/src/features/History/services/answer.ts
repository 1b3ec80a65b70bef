import type { ClipSummary } from "@jackdaw/common/clips/clip";
import {
  MOST_COUNTED,
  type ClipCounts,
  type ClipPage,
  type ClipQuery,
} from "@jackdaw/common/history/query";
import { wordsOf } from "@jackdaw/common/search/match";
import { t } from "@jackdaw/common/translations/translate";

export interface HistoryPage extends ClipPage {
  query: ClipQuery;
  counts: ClipCounts;
  isPro: boolean;
}

/** A clip with its place in a card. */
export interface HistoryItem {
  clip: ClipSummary;
  /** Set on the clip that opens a card. */
  heading: string | null;
  closesCard: boolean;
}

export type HistoryAnswer = NonNullable<ReturnType<typeof answerOf>>;

const counted = (count: number, isSearch: boolean) => ({
  count,
  amount:
    isSearch && count > MOST_COUNTED
      ? `${MOST_COUNTED}+`
      : count.toLocaleString("en"),
});

/** All that the list draws. It comes from one query, so rows, highlights and counts always agree. */
export const answerOf = ({ pages }: { pages: HistoryPage[] }) => {
  const [first] = pages;
  if (!first) return null;

  const { query, counts, isPro } = first;
  const words = wordsOf(query.search ?? "");
  const isSearch = words.length > 0;
  const isNarrowed = isSearch || Boolean(query.kind ?? query.pinnedOnly);

  const results = t("history.results", counted(counts.visible, isSearch));
  const pinsTitle = isNarrowed ? results : t("clip.pinned");
  const restTitle = isNarrowed ? results : t("history.recent");
  const clips = pages.flatMap((page) => page.clips);
  const titles = clips.map(({ pinnedAt }) =>
    pinnedAt === null ? restTitle : pinsTitle,
  );

  return {
    query,
    words,
    isNarrowed,
    isPro,
    items: clips.map((clip, index): HistoryItem => ({
      clip,
      heading:
        titles[index] === titles[index - 1] ? null : (titles[index] ?? null),
      closesCard: titles[index] !== titles[index + 1],
    })),
    lockedMessage:
      counts.hidden > 0
        ? t(
            isSearch ? "history.hiddenMatches" : "history.hidden",
            counted(counts.hidden, isSearch),
          )
        : null,
  };
};
