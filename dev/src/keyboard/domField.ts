import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import type { TextDocument } from "../fakes/fakeField";

export type FieldElement = HTMLInputElement | HTMLTextAreaElement;

/** A field on the page, and what its app would tell a keyboard about it. */
export interface Target {
  element: FieldElement;
  traits: FieldTraits;
}

export const PROSE: FieldTraits = {
  kind: "text",
  isPassword: false,
  isIncognito: false,
  allowsCorrection: true,
  capitalization: "sentences",
  returnKey: "newline",
};

export const isInDock = (target: EventTarget | null) =>
  target instanceof Element && target.closest(".dock") !== null;

/** A browser follows the cursor only for its own edits. */
const followCursor = (element: FieldElement) =>
  requestAnimationFrame(() => {
    if (element.selectionEnd === element.value.length)
      element.scrollTo(element.scrollWidth, element.scrollHeight);
  });

export const documentOf = (element: FieldElement): TextDocument => ({
  read: () => ({
    text: element.value,
    start: element.selectionStart ?? 0,
    end: element.selectionEnd ?? 0,
  }),
  splice: (start, end, text) => {
    // Measured from the end, since a field may rewrite line breaks and so the text's length.
    const following = element.value.length - end;
    element.setRangeText(text, start, end);
    const cursor = element.value.length - following;
    element.setSelectionRange(cursor, cursor);
    element.dispatchEvent(new InputEvent("input", { bubbles: true }));
    followCursor(element);
  },
  submit: () => element.form?.requestSubmit(),
});

/** Calls back whenever anyone but the keyboard may have changed the text or the selection. */
export const watchField = (
  element: FieldElement,
  dock: HTMLElement,
  onChange: () => void,
  signal: AbortSignal,
) => {
  for (const type of ["beforeinput", "input", "selectionchange"])
    element.addEventListener(
      type,
      ({ isTrusted }) => {
        if (isTrusted) onChange();
      },
      { signal },
    );
  // A browser announces a new selection late, and a script's change never.
  for (const type of ["pointerdown", "click"])
    dock.addEventListener(type, onChange, { signal, capture: true });

  // Each edit fires this, and react-native-web would take it for the end of the touch.
  element.addEventListener("select", (event) => event.stopPropagation(), {
    signal,
  });
};
