import { t } from "../translations/translate";
import type { ClipKind, ClipSummary } from "./clip";
import type { When } from "./period";

/** With nothing set, it asks for the whole history. */
export interface ClipQuery {
  search?: string;
  kind?: ClipKind;
  pinnedOnly?: boolean;
  device?: string;
  when?: When;
}

/** The place of a page's last row. A search, whose order is not one of time, counts its rows instead. */
export type Cursor =
  { pinnedAt: number | null; rank: number } | { shown: number };

export const PAST_PINS = { pinnedAt: null, rank: Number.MAX_SAFE_INTEGER };

export interface PageRequest {
  after?: Cursor | null;
  limit?: number;
}

/** Why a search found a clip. */
export interface Match {
  /** What to highlight: the query, or for a close match the reading of it that the clip holds. */
  query: string;
  /** How well the clip matches that. 0 is best. */
  grade: number;
  isClose: boolean;
}

/** In a search it has a match, and its preview holds the matching part. */
export interface ListedClip extends ClipSummary {
  match?: Match;
}

/** The heading that a row stands under. */
export const sectionOf = (
  { match, pinnedAt }: ListedClip,
  isNarrowed = false,
) => {
  if (match?.isClose) return "closeMatches";
  if (match ?? isNarrowed) return "results";
  return pinnedAt === null ? "recent" : "pinned";
};

export interface ClipPage {
  clips: ListedClip[];
  next: Cursor | null;
}

/** A search or filter stops counting just past this, and any greater count reads "999+". */
export const MOST_COUNTED = 999;

export interface ClipCounts {
  visible: number;
  /** Stored, but shown only with Pro. */
  hidden: number;
}

/** The values for a string that tells a number of clips. */
export const counted = (count: number, isSearch: boolean) => ({
  count,
  amount:
    isSearch && count > MOST_COUNTED
      ? `${MOST_COUNTED}+`
      : count.toLocaleString("en"),
});

/** The free tier's note on what it keeps but does not show, if there is any such clip. */
export const describeHidden = (hidden: number, isSearch: boolean) =>
  hidden > 0
    ? t(
        isSearch ? "history.hiddenMatches" : "history.hidden",
        counted(hidden, isSearch),
      )
    : null;
