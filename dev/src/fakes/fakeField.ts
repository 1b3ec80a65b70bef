import type { Clock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import type {
  TextContext,
  TextField,
} from "@jackdaw/keyboard/src/contracts/field";
import { lastGrapheme } from "@jackdaw/keyboard/src/engine/text/graphemes";
import type { Reporting, TextState } from "./fieldReporting";

/** Another app's text, wherever it is kept. */
export interface TextDocument {
  read: () => TextState;
  /** Leaves the cursor after the new text. */
  splice: (start: number, end: number, text: string) => void;
  submit: () => void;
}

const REPORT_DELAY_MS = 30;
/** UTF-16 units to look back for the start of a character. */
const GRAPHEME_REACH = 256;

/** Stands between a keyboard and a document as a phone does: it obeys blindly, and reports late. */
export const createFakeField = (
  document: TextDocument,
  reporting: Reporting,
  clock: Clock,
) => {
  const reports = createSignal<TextContext>();
  let known = document.read();
  const context = () => reporting.describe((known = document.read()));

  const pending = new Set<() => void>();
  const dropPending = () => {
    pending.forEach((cancel) => cancel());
    pending.clear();
  };
  const reportLater = (report: TextContext) => {
    const cancel = clock.after(REPORT_DELAY_MS, () => {
      pending.delete(cancel);
      reports.emit(report);
    });
    pending.add(cancel);
  };

  const edit = (isReported: boolean, change: (state: TextState) => void) => {
    const stale = context();
    change(known);
    const fresh = context();
    if (!isReported) return;
    if (reporting.startsStale) reportLater(stale);
    reportLater(fresh);
  };

  const field: TextField = {
    replace: (expected, inserted) =>
      edit(reporting.reportsInsertions, ({ start, end }) =>
        document.splice(Math.max(0, start - expected.length), end, inserted),
      ),
    deleteBackward: () =>
      edit(true, ({ text, start, end }) => {
        const tail = text.slice(0, start).slice(-GRAPHEME_REACH);
        const last = start === end ? lastGrapheme(tail) : "";
        document.splice(start - last.length, end, "");
      }),
    moveCursor: (offset) =>
      edit(true, ({ text, start, end }) => {
        const from = offset < 0 ? start : end;
        const to = Math.max(0, Math.min(from + offset, text.length));
        document.splice(to, to, "");
      }),
    submit: () => edit(true, document.submit),
    requestContext: () => reportLater(context()),
    onContext: reports.subscribe,
  };

  return {
    field,
    /** The context for a new session, which hears nothing meant for the last one. */
    begin: () => {
      dropPending();
      return context();
    },
    /** Call whenever the app or the user may have changed the text or the selection. */
    notice: () => {
      const was = known;
      const report = context();
      const { text, start, end } = known;
      if (start === was.start && end === was.end && text === was.text) return;
      dropPending();
      if (reporting.startsStale) reports.emit(reporting.describe(was));
      reports.emit(report);
    },
  };
};
