import type { Gate, TypingHost } from "../engine/clips/gate";
import type { Point } from "../engine/language/language";
import { isLetterKey, type Command, type Key } from "../engine/layout/key";
import { shiftKey, type Shift } from "../engine/text/casing";
import { lastGrapheme } from "../engine/text/graphemes";
import { DOUBLE_TAP_MS, type Intents } from "../engine/touch/gesture";
import type { Editing } from "./editing";
import type { Panels } from "./panels";
import { isSearching, typedQuery, type View } from "./view";

/** A letter nearly always follows these, so they turn the page back. */
const BEFORE_LETTERS = [" ", "'"];

interface KeysContext {
  host: Pick<TypingHost, "clock" | "switchKeyboard" | "hideKeyboard">;
  view: View;
  editing: Editing;
  panels: Panels;
  haptic: Gate["haptic"];
}

/** What each key does: to the search while there is one, and otherwise to the app's field. */
export const createKeys = ({
  host,
  view,
  editing,
  panels,
  haptic,
}: KeysContext) => {
  let shiftTappedAt = -Infinity;

  const setShift = (shift: Shift) => {
    view.setState({ shift });
    editing.updateOfferSoon();
  };

  const tapShift = () => {
    const { shift } = view.getState();
    const isDoubleTap = host.clock.now() - shiftTappedAt <= DOUBLE_TAP_MS;
    shiftTappedAt = shift === "locked" ? -Infinity : host.clock.now();
    if (isDoubleTap && shift !== "locked") setShift("locked");
    else setShift(shift === "off" ? "once" : "off");
  };

  const type = (plain: string, touch: Point | null = null) => {
    const query = typedQuery(view.getState());
    const text = shiftKey(plain, view.getState().shift);
    shiftTappedAt = -Infinity;
    if (query === null) editing.edit((typist) => typist.type(text, touch));
    else panels.setQuery(query + text);
    if (BEFORE_LETTERS.includes(text)) view.setState({ page: "letters" });
  };

  const backspace = () => {
    const query = typedQuery(view.getState());
    if (query === null) editing.edit((typist) => typist.backspace());
    else panels.setQuery(query.slice(0, -lastGrapheme(query).length));
  };

  const enter = () => {
    if (isSearching(view.getState())) panels.finishQuery();
    else editing.edit((typist) => typist.enter());
    view.setState({ page: "letters" });
  };

  const commands: Record<Command, (touch: Point | null) => void> = {
    space: (touch) =>
      type(" ", view.getState().page === "letters" ? touch : null),
    return: enter,
    backspace,
    shift: tapShift,
    emoji: () => panels.show("emoji"),
    globe: () => editing.afterPaste(host.switchKeyboard),
    hide: () => editing.afterPaste(host.hideKeyboard),
  };

  const tap = (key: Key, touch: Point | null) => {
    if (key.action === "character")
      type(key.text, isLetterKey(key) ? touch : null);
    else if (key.action === "page") view.setState({ page: key.page });
    else commands[key.action](touch);
  };

  const intents = {
    tap,
    type,
    lockShift: () => setShift("locked"),
    isShiftLocked: () => view.getState().shift === "locked",
    // The other thumb may still be on its letter.
    releaseShift: (wasUsed) => {
      setShift("once");
      if (wasUsed) editing.updateShift();
    },
    maySwipe: () => !isSearching(view.getState()) && editing.maySwipe(),
    swipe: (path) =>
      editing.edit((typist) => typist.swipe(path, view.getState().shift)) !==
      false,
    slide: (direction) => {
      if (isSearching(view.getState())) return;
      const reached = editing.edit((typist) => typist.slide(direction));
      if (reached) haptic(reached === "wordEdge" ? "firm" : "light");
    },
  } satisfies Intents;

  return { ...intents, backspace, enter };
};
