import { useRef, type FocusEvent, type SubmitEvent } from "react";
import type { FieldElement, Target } from "./domField";
import { FIELDS } from "./fields";

interface Props {
  onTarget: (target: Target) => void;
}

export const FieldList = ({ onTarget }: Props) => {
  const focusedIndex = useRef(0);

  const focusNext = (event: SubmitEvent<HTMLFormElement>) => {
    event.preventDefault();
    const next = event.currentTarget.elements[focusedIndex.current + 1];
    if (next instanceof HTMLElement) next.focus();
  };

  return (
    <form className="fields" autoComplete="off" onSubmit={focusNext}>
      {FIELDS.map(({ label, hint, traits }, index) => {
        const props = {
          placeholder: hint,
          // Keeps a real phone's own keyboard down.
          inputMode: "none" as const,
          spellCheck: false,
          onFocus: ({ target }: FocusEvent<FieldElement>) => {
            focusedIndex.current = index;
            onTarget({ element: target, traits });
          },
        };
        return (
          <label key={label}>
            <span>{label}</span>
            {traits.returnKey === "newline" ? (
              <textarea {...props} />
            ) : (
              <input
                {...props}
                type={traits.isPassword ? "password" : "text"}
              />
            )}
          </label>
        );
      })}
    </form>
  );
};
