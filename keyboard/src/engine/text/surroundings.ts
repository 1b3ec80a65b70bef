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
  /** Empty at the end of the text, and null when unknown. */
  after: string | null;
  /** False when `before` may begin in the middle of a word. */
  isAnchored: boolean;
  /** Nothing at all stands in front of `before`. */
  isWhole: boolean;
  /** How many units at the end of `before` are certain, and so may be deleted. */
  certain: number;
}

/** What an edit does to the surroundings. It is made again whenever more of them becomes known. */
export type Change = (around: Surroundings) => Surroundings;

export const BLANK: Surroundings = {
  before: "",
  selected: "",
  after: "",
  isAnchored: true,
  isWhole: true,
  certain: 0,
};

const UNKNOWN = { ...BLANK, after: null, isAnchored: false, isWhole: false };

export const withoutEnd = (text: string, end: string) =>
  text.slice(0, Math.max(0, text.length - end.length));

export const trimmed = (around: Surroundings): Surroundings =>
  around.before.length <= REMEMBERED
    ? around
    : {
        ...around,
        before: around.before.slice(-REMEMBERED),
        isAnchored: false,
        isWhole: false,
        certain: Math.min(around.certain, REMEMBERED - LONGEST_GRAPHEME),
      };

export const replacing = (removed: string, inserted: string): Change => {
  // A change is kept for a while, and must not keep a long paste alive.
  const end = inserted.slice(-REMEMBERED - 1);
  return (around) => ({
    ...around,
    before: withoutEnd(around.before, removed) + end,
    selected: "",
    certain: around.certain - removed.length + end.length,
  });
};

/** Where none of these UTF-16 units are in sight, it is unknown whether any were crossed. */
export const movingBack =
  (units: number): Change =>
  (around) => {
    const { before, selected, after } = around;
    if (selected) return UNKNOWN;
    const passed = before.slice(-units) + (after ?? "");
    return {
      ...around,
      before: before.slice(0, -units),
      after: before ? passed.slice(0, REMEMBERED) : null,
    };
  };

/** Over this text, or with none over whatever may follow. */
export const movingOn =
  (passed: string): Change =>
  (around) => {
    const { before, selected, after, certain } = around;
    if (selected) return UNKNOWN;
    if (!passed) return after === "" ? around : UNKNOWN;
    return {
      ...around,
      before: before + passed,
      after: after?.slice(passed.length) || null,
      certain: certain + passed.length,
    };
  };

export const isBlank = ({
  before,
  selected,
  after,
}: Surroundings | TextContext) => !before && !selected && !after;

/** Some apps tell nothing of their text. */
export const isSilent = (report: TextContext) =>
  report.hasText && isBlank(report);

/** iOS reports an empty side as a missing one. */
export const fromReport = (report: TextContext): Surroundings => {
  if (!report.hasText) return BLANK;
  if (isSilent(report)) return UNKNOWN;
  return trimmed({
    before: report.before ?? "",
    selected: report.selected,
    after: report.after ?? "",
    isAnchored: true,
    isWhole: !report.before,
    certain: report.before?.length ?? 0,
  });
};

/** iOS reports nothing from before the current sentence or line. */
const isCutFrom = (whole: string, part: string) =>
  whole.endsWith(part) && /(^|[.!?\n]\s*)$/.test(withoutEnd(whole, part));

const endsAlike = (around: Surroundings, reported: string) => {
  const { before, isAnchored, isWhole } = around;
  if (reported === "") return before === "";
  if (isWhole || reported.length <= before.length)
    return isCutFrom(before, reported);
  return isAnchored ? isCutFrom(reported, before) : reported.endsWith(before);
};

const startsAlike = (known: string, reported: string) =>
  known === "" || reported === ""
    ? known === reported
    : known.startsWith(reported) || reported.startsWith(known);

/** Whether a report, for all that it may be cut short or silent, fits what we believe. */
export const agrees = (around: Surroundings, report: TextContext) => {
  if (!report.hasText) return isBlank(around);
  if (around.selected !== report.selected) return false;
  return (
    isSilent(report) ||
    (endsAlike(around, report.before ?? "") &&
      (around.after === null || startsAlike(around.after, report.after ?? "")))
  );
};

/** The first of these that a report describes, preferring one that leaves none of it unexplained. */
export const describedBy = (
  states: readonly Surroundings[],
  report: TextContext,
) => {
  const agreeing = states.filter((state) => agrees(state, report));
  return (
    agreeing.find(({ before }) => before.endsWith(report.before ?? "")) ??
    agreeing[0]
  );
};

/** Adds what an agreeing report knows beyond our own copy. */
export const widened = (
  around: Surroundings,
  report: TextContext,
): Surroundings => {
  if (isSilent(report)) return around;
  const reported = fromReport(report);
  const furthest = (side: "before" | "after") =>
    (around[side]?.length ?? 0) > (reported[side]?.length ?? 0)
      ? around
      : reported;
  return {
    ...furthest("before"),
    isWhole: around.isWhole || reported.isWhole,
    after: furthest("after").after,
    certain: Math.max(around.certain, reported.certain),
  };
};
