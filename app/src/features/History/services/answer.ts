import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { describeHidden } from "@jackdaw/common/clips/query";
import { wordsOf } from "@jackdaw/common/search/match";
import type { HistoryPage } from "./page";

/** A clip with its place in a card. */
export interface HistoryItem {
  clip: ClipSummary;
  opensCard: boolean;
  closesCard: boolean;
}

export type HistoryAnswer = NonNullable<ReturnType<typeof answerOf>>;

/** All that the list draws. It comes from one query, so rows, highlights and banner always agree. */
export const answerOf = ({ pages }: { pages: HistoryPage[] }) => {
  const last = pages.at(-1);
  if (!last) return null;

  const { query, isShort, freeCounts, next } = last;
  const words = wordsOf(query.search ?? "");
  const isSearch = words.length > 0;
  const isNarrowed = isSearch || Boolean(query.kind ?? query.pinnedOnly);
  const clips = pages.flatMap((page) => page.clips);

  const shareCard = (clip: ClipSummary, neighbour?: ClipSummary) =>
    neighbour !== undefined &&
    (isNarrowed || (clip.pinnedAt === null) === (neighbour.pinnedAt === null));

  return {
    query,
    words,
    isNarrowed,
    isShort,
    hasMore: next !== null,
    items: clips.map((clip, index): HistoryItem => ({
      clip,
      opensCard: !shareCard(clip, clips[index - 1]),
      closesCard: !shareCard(clip, clips[index + 1]),
    })),
    lockedMessage: freeCounts && describeHidden(freeCounts, isSearch),
  };
};
