import { MOST_COUNTED } from "@jackdaw/common/clips/query";
import { matchesIn } from "@jackdaw/common/search/highlight";
import { useMemo, useState } from "react";

export interface MatchPlace {
  passage: number;
  /** Among the matches of its passage. */
  index: number;
  end: number;
}

const placesIn = (passages: string[], search: string) => {
  const places: MatchPlace[] = [];
  for (const [passage, text] of passages.entries()) {
    if (!search || places.length > MOST_COUNTED) break;
    matchesIn(text, search).forEach(({ end }, index) =>
      places.push({ passage, index, end }),
    );
  }
  return places;
};

export type Matches = ReturnType<typeof useMatches>;

/** Steps through a text's matches, from the first and round again. */
export const useMatches = (passages: string[], search: string) => {
  const places = useMemo(() => placesIn(passages, search), [passages, search]);
  const [number, setNumber] = useState(0);
  const { length: count } = places;
  return {
    count,
    number,
    current: places[number],
    step: (by: 1 | -1) => setNumber((last) => (last + by + count) % count),
  };
};
