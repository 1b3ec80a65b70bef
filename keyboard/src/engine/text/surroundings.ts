import type { TextContext } from "@jackdaw/keyboard/src/contracts/field";

// In UTF-16 units.
/** Less than any host reports, so that where the text is cut, we cut it. */
const REMEMBERED = 240;
/** A cut can fall inside a character, and none is longer than this. */
const LONGEST_GRAPHEME = 32;

/** What we believe stands around the cursor. */
export interface Surroundings {
  before: string;
  selected: string;
  /** Null when unknown. */
  after: string | null;
  /** False when `before` may begin in the middle of a word. */
  isAnchored: boolean;
  /** How many units at the end of `before` are certain, and so may be deleted. */
  certain: number;
}

export const BLANK: Surroundings = {
  before: "",
  selected: "",
  after: "",
  isAnchored: true,
  certain: 0,
};

export const trimmed = (around: Surroundings): Surroundings =>
  around.before.length <= REMEMBERED
    ? around
    : {
        ...around,
        before: around.before.slice(-REMEMBERED),
        isAnchored: false,
        certain: Math.min(around.certain, REMEMBERED - LONGEST_GRAPHEME),
      };

export const fromReport = (report: TextContext): Surroundings => {
  const { before, selected, after, hasText } = report;
  if (!hasText) return BLANK;
  return trimmed({
    before: before ?? "",
    selected,
    after,
    isAnchored: before !== null,
    certain: before?.length ?? 0,
  });
};

export const isBlank = ({ before, selected, after }: Surroundings) =>
  !before && !selected && !after;

/** iOS reports nothing from before the current sentence or line. */
const isCutFrom = (whole: string, part: string) =>
  whole.endsWith(part) &&
  /(^|[.!?\n]\s*)$/.test(whole.slice(0, whole.length - part.length));

const endsAlike = ({ before, isAnchored }: Surroundings, reported: string) =>
  isCutFrom(before, reported) ||
  (isAnchored ? isCutFrom(reported, before) : reported.endsWith(before));

const startsAlike = (known: string, reported: string) =>
  known === "" || reported === ""
    ? known === reported
    : known.startsWith(reported) || reported.startsWith(known);

/** Whether a report, for all that it may be cut short or missing, fits what we believe. */
export const agrees = (around: Surroundings, report: TextContext) => {
  if (!report.hasText) return isBlank(around);
  return (
    around.selected === report.selected &&
    (report.before === null || endsAlike(around, report.before)) &&
    (report.after === null ||
      around.after === null ||
      startsAlike(around.after, report.after))
  );
};

/** Adds what an agreeing report knows beyond our belief. */
export const widened = (
  around: Surroundings,
  report: TextContext,
): Surroundings => {
  const reported = fromReport(report);
  const after = reported.after ?? around.after;
  const knowsAsMuch =
    (report.before !== null || !report.hasText) &&
    reported.before.length >= around.before.length;
  const certain = Math.max(around.certain, reported.certain);
  return { ...(knowsAsMuch ? reported : around), after, certain };
};
