import { useEffect } from "react";

/** A key's name as a shortcut spells it. On a layout without Latin letters, its place decides. */
export const keyName = ({ key, code }: Pick<KeyboardEvent, "key" | "code">) =>
  /^[a-z\d]$/i.test(key)
    ? key.toUpperCase()
    : code.replace(/^(?:Key|Digit|Numpad)/, "");

const IME_KEY_CODE = 229;

const belongsToInputMethod = (event: KeyboardEvent) =>
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- WebKit marks the key that ends a composition in no other way.
  event.isComposing || event.keyCode === IME_KEY_CODE;

/** By the key's name, with "Ctrl+" in front if Ctrl or Command is held. */
export type KeyActions = Partial<
  Record<string, (event: KeyboardEvent) => void>
>;

export const useKeys = (actions: KeyActions) =>
  useEffect(() => {
    const onKey = (event: KeyboardEvent) => {
      const name =
        event.ctrlKey || event.metaKey ? `Ctrl+${keyName(event)}` : event.key;
      const pressesButton =
        name === "Enter" && event.target instanceof HTMLButtonElement;
      const action = actions[name];
      if (
        !action ||
        event.altKey ||
        pressesButton ||
        belongsToInputMethod(event)
      )
        return;

      event.preventDefault();
      action(event);
    };
    addEventListener("keydown", onKey);
    return () => removeEventListener("keydown", onKey);
  }, [actions]);
