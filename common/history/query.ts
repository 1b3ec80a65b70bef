import type { ClipKind, ClipSummary } from "../clips/clip";

/** With nothing set, it asks for the whole history. */
export interface ClipQuery {
  search?: string;
  kind?: ClipKind;
  pinnedOnly?: boolean;
}

/** The place of a page's last row. It stays good while clips come and go. */
export interface Cursor {
  pinnedAt: number | null;
  rank: number;
}

export interface PageRequest {
  after?: Cursor | null;
  limit?: number;
}

export interface ClipPage {
  /** Pins first, then newest first. In a search, each preview shows the matching part. */
  clips: ClipSummary[];
  next: Cursor | null;
}

/** A search stops counting just past this, and any greater count reads "999+". */
export const MOST_COUNTED = 999;

export interface ClipCounts {
  visible: number;
  /** Stored, but shown only with Pro. */
  hidden: number;
}
