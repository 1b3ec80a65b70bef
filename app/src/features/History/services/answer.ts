import {
  describeHidden,
  sectionOf,
  type ListedClip,
} from "@jackdaw/common/clips/query";
import type { HistoryPage } from "./page";

/** A clip with its place in a card. */
export interface HistoryItem {
  clip: ListedClip;
  opensCard: boolean;
  closesCard: boolean;
  /** The last of many pins has a button under it. */
  pinsButton: "showAll" | "showFewer" | null;
}

export type HistoryAnswer = NonNullable<ReturnType<typeof answerOf>>;

/** All that the list draws. It comes from one query, so rows, highlights and banner always agree. */
export const answerOf = ({ pages }: { pages: HistoryPage[] }) => {
  const [first] = pages;
  if (!first) return null;

  const { query, isNarrowed, isShort, hasManyPins, hidesPins, freeCounts } =
    first;
  // A clip that moves while the pages are read can be on two of them.
  const clips = [
    ...new Map(
      pages.flatMap((page) => page.clips).map((clip) => [clip.id, clip]),
    ).values(),
  ];
  const sections = clips.map((clip) => sectionOf(clip, isNarrowed));
  const pinsButton = hidesPins ? "showAll" : "showFewer";

  return {
    query,
    isNarrowed,
    isShort,
    hasMore: pages.at(-1)?.next !== null,
    items: clips.map((clip, index): HistoryItem => {
      const closesCard = sections[index] !== sections[index + 1];
      const endsPins = closesCard && clip.pinnedAt !== null;
      return {
        clip,
        opensCard: sections[index] !== sections[index - 1],
        closesCard,
        pinsButton: hasManyPins && endsPins ? pinsButton : null,
      };
    }),
    lockedMessage: freeCounts && describeHidden(freeCounts.hidden, isNarrowed),
  };
};
