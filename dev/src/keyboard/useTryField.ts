import { useEffect, useState } from "react";
import { isInDock, type FieldElement } from "./domField";

const FOCUSED_TRY_FIELD =
  ':is(input, textarea)[aria-label="Try the keyboard"]:focus';

/** The app's own field for trying the keyboard, while that is in use. */
export const useTryField = () => {
  const [field, setField] = useState<FieldElement | null>(null);

  useEffect(() => {
    const focused = () =>
      document.querySelector<FieldElement>(FOCUSED_TRY_FIELD);
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };

    document.addEventListener(
      "focusin",
      () => setField((held) => focused() ?? held),
      options,
    );
    // It is let go only after a click, or the page would move under the pointer.
    for (const type of ["click", "keyup"])
      document.addEventListener(
        type,
        ({ target }) => {
          if (!isInDock(target)) setField(focused());
        },
        options,
      );
    return () => listening.abort();
  }, []);

  return field;
};
