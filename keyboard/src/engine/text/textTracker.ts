import type { Clock } from "@jackdaw/common/system/clock";
import type { TextContext } from "@jackdaw/keyboard/src/contracts/field";
import {
  agrees,
  fromReport,
  trimmed,
  widened,
  type Surroundings,
} from "./surroundings";

/** The system's report of one of our own edits comes within this time. */
const ECHO_MS = 500;

/** Tracks the text around the cursor from our own edits and the system's reports, which come late, cut short or not at all. */
export const createTextTracker = (clock: Clock, initial: TextContext) => {
  let around = fromReport(initial);
  /** Earlier surroundings that a late report may still describe, oldest first. */
  let past: { around: Surroundings; until: number }[] = [];
  let isReportBehind = false;
  let lastEdit = { at: clock.now(), isGuess: false };
  let guessedAt = -Infinity;
  let confirmed = "";

  const isRecent = (time: number) => clock.now() - time <= ECHO_MS;
  const recentPast = () => past.filter(({ until }) => isRecent(until));

  const doubt = () => {
    around = { ...around, certain: 0 };
  };

  const read = () => {
    // The reports never caught up: the app may have refused or undone our edit.
    if (isReportBehind && !isRecent(lastEdit.at)) {
      isReportBehind = false;
      doubt();
    }
    return around;
  };

  const revise = (change: Partial<Surroundings>, isGuess: boolean) => {
    // Knowing nothing would fit every report, and so pass news off as an echo.
    const isVague = !read().isAnchored && around.before === "";
    if (!isVague) past = [...recentPast(), { around, until: clock.now() }];
    around = trimmed({ ...around, selected: "", ...change });
    lastEdit = { at: clock.now(), isGuess };
    confirmed = "";
  };

  /** If someone else changed the field, says so before believing the report. */
  const hear = (report: TextContext, onOutsideChange: () => void) => {
    const isNews = !agrees(read(), report);
    confirmed = isNews ? "" : (report.before ?? "");
    const recent = recentPast();
    const described = recent.findIndex((then) => agrees(then.around, report));
    past = described < 0 ? [] : recent.slice(described);
    isReportBehind = isNews && described >= 0;
    if (isReportBehind) {
      // After a guess, it may be we who are wrong.
      if (isRecent(guessedAt)) doubt();
      return;
    }

    // It may answer a guess, and know nothing of what was typed since.
    const isOvertaken = isRecent(guessedAt) && !lastEdit.isGuess;
    if (!isNews && isRecent(lastEdit.at)) {
      if (lastEdit.isGuess) doubt();
      if (!isOvertaken) around = widened(around, report);
      return;
    }

    onOutsideChange();
    around = fromReport(report);
    // An unprompted report with no news can be a stale one, after a tap elsewhere in the text.
    if (!isNews || isOvertaken) doubt();
  };

  return {
    read,
    hear,
    /** After an edit whose result we know. */
    know: (change: Partial<Surroundings>) => revise(change, false),
    /** After an edit whose result is up to the system. */
    guess: (change: Partial<Surroundings>) => {
      revise({ ...change, certain: 0 }, true);
      guessedAt = clock.now();
    },
    /** When the app may do what it likes with the text, so that no report of that is an echo. */
    forgetPast: () => {
      past = [];
    },
    /** What the field itself has said stands before the cursor, since our last edit. */
    confirmed: () => confirmed,
    /** Answers to a guess may still be on their way. */
    isUnsettled: () => isRecent(guessedAt),
  };
};
