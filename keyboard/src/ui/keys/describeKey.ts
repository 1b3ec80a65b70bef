import { t } from "@jackdaw/common/translations/translate";
import { accentsOf } from "@jackdaw/keyboard/src/engine/layout/accents";
import type { Key } from "@jackdaw/keyboard/src/engine/layout/key";
import { shiftKey, type Shift } from "@jackdaw/keyboard/src/engine/text/casing";
import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardModel } from "@jackdaw/keyboard/src/state/createKeyboard";
import type { IconName } from "../parts/Icon";

export interface KeyFace {
  name: string;
  tone: "letter" | "function" | "active" | "primary";
  text?: string;
  /** A smaller text, such as `123`. */
  caption?: string;
  icon?: IconName;
}

export const faceOf = (
  key: Key,
  shift: Shift,
  returnKey: FieldTraits["returnKey"],
): KeyFace => {
  switch (key.action) {
    case "character": {
      const text = shiftKey(key.text, shift);
      return { name: text, text, tone: key.isMinor ? "function" : "letter" };
    }
    case "page":
      return {
        name: t(`keyboard.page.${key.page}`),
        caption: t(`keyboard.pageCap.${key.page}`),
        tone: "function",
      };
    case "space":
      return {
        name: t("keyboard.key.space"),
        caption: t(key.width > 1 ? "keyboard.brand" : "keyboard.key.space"),
        tone: "letter",
      };
    case "shift":
      return {
        name: t("keyboard.key.shift"),
        icon: shift === "locked" ? "capsLock" : "shift",
        tone: shift === "off" ? "function" : "active",
      };
    case "return":
      return {
        name: t(`keyboard.returnKey.${returnKey}`),
        icon: returnKey,
        tone: returnKey === "newline" ? "function" : "primary",
      };
    default:
      return {
        name: t(`keyboard.key.${key.action}`),
        icon: key.action === "emoji" ? "smileys" : key.action,
        tone: "function",
      };
  }
};

/** What a key's gestures do, by name, for those who use a screen reader in place of gestures. */
export const gesturesOf = (
  key: Key,
  keys: KeyboardModel["keys"],
): Record<string, () => void> => {
  switch (key.action) {
    case "character":
      return Object.fromEntries(
        accentsOf(key.text)
          .concat(key.flick ?? [])
          .map((text) => [text, () => keys.type(text)]),
      );
    case "shift":
      return { [t("keyboard.shift.locked")]: keys.lockShift };
    case "space":
      return {
        [t("keyboard.cursor.back")]: () => keys.slide(-1),
        [t("keyboard.cursor.forward")]: () => keys.slide(1),
      };
    default:
      return {};
  }
};
