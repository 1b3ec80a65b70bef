import type { Settings } from "@jackdaw/common/settings/settings";
import type { TextContext } from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";
import type { Point } from "../language/language";
import { mayRecase, recase, type CaseStyle, type Shift } from "../text/casing";
import { createFieldEditor } from "../text/fieldEditor";
import { startsWithCapital } from "../text/words";
import { createDraft } from "./draft";
import { backspace, submit, typeText } from "./keystrokes";
import { createLessons } from "./lessons";
import { createPasting } from "./pasting";
import { createRecentWords } from "./recentWords";
import { rulesFor } from "./rules";
import { contextOfLetter, contextOfWord } from "./spacing";
import { pickSuggestion, suggestionsFor, type Suggestion } from "./suggestions";
import { typeSwipe } from "./swipes";
import { isUnfinished, moveOn, type TypingState } from "./typingState";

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
    recent: createRecentWords(editor, language),
    lessons: createLessons(language, rules),
    counter: rules().counts ? counter : uncounted,
    last: null,
    joint: null,
  };

  const pasting = createPasting(typing, host, session.traits);

  const keystroke =
    <Args extends unknown[], Result>(
      edit: (typing: TypingState, ...args: Args) => Result,
    ) =>
    (...args: Args) => {
      const was = isUnfinished(typing) ? null : editor.read();
      const result = edit(typing, ...args);
      if (was) typing.lessons.review(was, editor.read());
      typing.counter.key();
      return result;
    };

  /** Where the start is out of sight, assume the middle of a word. */
  const takesCapital = (context: string) =>
    startsWithCapital(
      rules().capitalization,
      editor.read().isAnchored ? context : `x${context}`,
    );
  const wantsCapital = () => takesCapital(contextOfLetter(typing));

  /** A whole word brings its own space, which can begin a sentence. */
  const forWord = (shift: Shift) =>
    shift === "off" && takesCapital(contextOfWord(typing)) && !wantsCapital()
      ? "once"
      : shift;

  const offer = (shift: Shift): Offer => {
    if (editor.isEmpty()) return { kind: "clips" };
    if (session.traits.isPassword) return { kind: "words", suggestions: [] };

    const { selected } = editor.read();
    if (mayRecase(host.platform, selected)) return { kind: "case" };
    if (selected || typing.last?.kind === "paste" || !rules().suggests)
      return { kind: "clips" };
    const suggestions = suggestionsFor(typing, () => forWord(shift));
    return { kind: "words", suggestions };
  };

  const type = keystroke(typeText);

  return {
    rules,
    offer,
    wantsCapital,
    type,
    backspace: keystroke(backspace),
    pick: keystroke(pickSuggestion),
    forget: typing.lessons.forget,
    swipe: keystroke((_, path: Point[], shift: Shift) =>
      typeSwipe(typing, path, forWord(shift)),
    ),
    enter: () => {
      const { returnKey } = session.traits;
      if (returnKey === "newline") type("\n", null);
      else submit(typing, returnKey);
    },
    ...pasting,
    changeCase: (style: CaseStyle) => {
      const { selected } = editor.read();
      if (mayRecase(host.platform, selected))
        editor.insert(recase(selected, style));
    },
    slide: (direction: -1 | 1) => {
      moveOn(typing);
      return editor.step(direction);
    },
    hear: (report: TextContext) => editor.hear(report, () => moveOn(typing)),
    end: () => moveOn(typing),
  };
};
