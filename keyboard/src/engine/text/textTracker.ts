import type { Clock } from "@jackdaw/common/system/clock";
import type { TextContext } from "@jackdaw/keyboard/src/contracts/field";
import {
  agrees,
  describedBy,
  fromReport,
  isSilent,
  trimmed,
  widened,
  type Change,
  type Surroundings,
} from "./surroundings";

/** The system's report of one of our own edits comes within this time. */
const ECHO_MS = 500;

interface Edit {
  change: Change;
  at: number;
  /** Its result is up to the system, which then always reports. */
  isGuess: boolean;
}

/** Tracks the text around the cursor from our own edits and the system's reports, which come late, cut short or not at all. */
export const createTextTracker = (clock: Clock, initial: TextContext) => {
  let around = fromReport(initial);
  /** The edits that a late report may not know of, oldest first. */
  let unreported: (Edit & { from: Surroundings })[] = [];
  let lastReport = initial;
  let isReportBehind = false;
  let lastEdit = { at: clock.now(), isGuess: false };
  let guessedAt = -Infinity;
  let confirmed = "";

  const isRecent = (time: number) => clock.now() - time <= ECHO_MS;
  const recentEdits = () => unreported.filter(({ at }) => isRecent(at));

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

  const apply = (edit: Edit) => {
    unreported = [...recentEdits(), { ...edit, from: read() }];
    around = trimmed(edit.change(around));
    if (edit.isGuess) doubt();
    lastEdit = edit;
    confirmed = "";
  };

  /** If someone else changed the field, says so before believing the report. */
  const hear = (report: TextContext, onOutsideChange: () => void) => {
    const edits = isSilent(report) ? [] : recentEdits();
    const states = [...edits.map(({ from }) => from), read()];
    const described = describedBy(states, report);
    unreported = [];
    lastReport = report;
    isReportBehind = false;

    if (described && isRecent(lastEdit.at)) {
      around = widened(described, report);
      const { before } = around;
      edits.slice(states.indexOf(described)).forEach(apply);
      isReportBehind = !agrees(around, report);
      // The later edits came to nothing, as a step does at the end of the text.
      if (!isReportBehind && around.before === before)
        around = widened(around, report);
    } else {
      onOutsideChange();
      around = fromReport(report);
      // It may answer a guess, and know nothing of what was typed since.
      const isOvertaken = isRecent(guessedAt) && !lastEdit.isGuess;
      // An unprompted report with no news can be a stale one, after a tap elsewhere in the text.
      if (described || isOvertaken) doubt();
    }
    confirmed = described && !isReportBehind ? (report.before ?? "") : "";
  };

  return {
    read,
    hear,
    /** An edit whose result we know. */
    know: (change: Change) =>
      apply({ change, at: clock.now(), isGuess: false }),
    /** An edit whose result is up to the system. */
    guess: (change: Change) => {
      guessedAt = clock.now();
      apply({ change, at: guessedAt, isGuess: true });
    },
    /** When the app may do what it likes with the text, so that no report of that is an echo. */
    forgetPast: () => {
      unreported = [];
    },
    /** What the field itself has said stands before the cursor, since our last edit. */
    confirmed: () => confirmed,
    /** Whether the answer to a guess, and with it more of the text, may still be on its way. */
    awaitsReport: () =>
      !isSilent(lastReport) && recentEdits().some(({ isGuess }) => isGuess),
  };
};
