import type { Settings } from "@jackdaw/common/settings/settings";
import type { TextContext } from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";
import type { Point } from "../language/language";
import { mayRecase, recase, type CaseStyle, type Shift } from "../text/casing";
import { createFieldEditor } from "../text/fieldEditor";
import { startsWithCapital } from "../text/words";
import { createDraft } from "./draft";
import { backspace, enter, typeText } from "./keystrokes";
import { createPasting } from "./pasting";
import { rulesFor } from "./rules";
import {
  pickSuggestion,
  suggestionsFor,
  typeSwipe,
  type Suggestion,
} from "./suggestions";
import { finishWord, type TypingState } from "./typingState";

/** What the strip has to offer at the cursor. */
export type Offer =
  { kind: "clips" | "case" } | { kind: "words"; suggestions: Suggestion[] };

interface TypistOptions extends Pick<TypingState, "language" | "counter"> {
  host: Pick<KeyboardHost, "field" | "clock" | "platform">;
  session: Session;
  settings: () => Settings;
}

const uncounted: TypingState["counter"] = {
  key: () => undefined,
  word: () => undefined,
  correction: () => undefined,
};

export type Typist = ReturnType<typeof createTypist>;

/** Makes every edit to the field during one session. */
export const createTypist = ({
  host,
  session,
  settings,
  language,
  counter,
}: TypistOptions) => {
  const editor = createFieldEditor(host.field, host.clock, session.context);
  const rules = () => rulesFor(session, settings());
  const typing: TypingState = {
    editor,
    language,
    rules,
    draft: createDraft(editor),
    counter: rules().counts ? counter : uncounted,
    last: null,
    insisted: new Set(),
  };

  const pasting = createPasting(typing, host, session.traits);

  const keystroke =
    <Args extends unknown[], Result>(
      edit: (typing: TypingState, ...args: Args) => Result,
    ) =>
    (...args: Args) => {
      const result = edit(typing, ...args);
      typing.counter.key();
      return result;
    };

  const wantsCapital = (gap = "") => {
    const { before, isAnchored } = editor.read();
    // Where the start is out of sight, assume the middle of a word.
    const seen = isAnchored ? before : `x${before}`;
    return startsWithCapital(rules().capitalization, seen + gap);
  };

  /** Text that the user did not type, and so is never corrected, learned or counted. */
  const insert = (text: string) => {
    finishWord(typing);
    editor.insert(text);
  };

  const offer = (shift: Shift): Offer => {
    if (editor.isEmpty()) return { kind: "clips" };
    if (session.traits.isPassword) return { kind: "words", suggestions: [] };

    const { selected } = editor.read();
    if (mayRecase(host.platform, selected)) return { kind: "case" };
    return selected || typing.last?.kind === "paste" || !rules().suggests
      ? { kind: "clips" }
      : { kind: "words", suggestions: suggestionsFor(typing, shift) };
  };

  return {
    rules,
    offer,
    insert,
    wantsCapital,
    type: keystroke(typeText),
    backspace: keystroke(backspace),
    pick: keystroke(pickSuggestion),
    enter: keystroke(() => enter(typing, session.traits.returnKey)),
    // A swipe brings its own space, which can begin a sentence.
    swipe: keystroke((_, path: Point[], shift: Shift) =>
      typeSwipe(
        typing,
        path,
        shift === "off" && !wantsCapital() && wantsCapital(" ")
          ? "once"
          : shift,
      ),
    ),
    ...pasting,
    paste: (text: string) => pasting.beginPaste()(text),
    changeCase: (style: CaseStyle) => {
      const { selected } = editor.read();
      if (mayRecase(host.platform, selected)) insert(recase(selected, style));
    },
    slide: (direction: -1 | 1) => {
      finishWord(typing);
      return editor.step(direction);
    },
    hear: (report: TextContext) =>
      editor.hear(report, () => finishWord(typing)),
    end: () => finishWord(typing),
  };
};
