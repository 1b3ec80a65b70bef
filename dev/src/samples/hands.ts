import type { Point } from "@jackdaw/keyboard/src/engine/language/language";
import type { Key } from "@jackdaw/keyboard/src/engine/layout/key";
import type { KeyboardModel } from "@jackdaw/keyboard/src/state/createKeyboard";
import type { createManualClock } from "../fakes/manualClock";

const COMMANDS: Record<string, string> = {
  " ": "space",
  "\n": "return",
  "⌫": "backspace",
  "⇧": "shift",
};

const FRAME_MS = 16;
const GAP_MS = 200;

const nameOf = (key: Key) => {
  if (key.action === "character") return key.text;
  return key.action === "page" ? key.page : key.action;
};

/** Fingers on the keyboard's touch surface. */
export const createHands = (
  { view, surface }: KeyboardModel,
  clock: ReturnType<typeof createManualClock>,
) => {
  const find = (name: string) =>
    view
      .getState()
      .board?.keys.find((key) => nameOf(key) === (COMMANDS[name] ?? name));

  /** The centre of a key, moved by some points. */
  const at = (name: string, right = 0, down = 0): Point => {
    const key = find(name);
    if (!key) throw new Error(`No key types ${JSON.stringify(name)}.`);
    const { x, y, width, height } = key.frame;
    return {
      x: x + width / 2 + right,
      y: y + height / 2 + down,
      time: clock.now(),
    };
  };

  const drag = (...[first, ...rest]: Point[]) => {
    if (!first) return;
    let last = first;
    surface.down(0, first);
    for (const next of rest) {
      for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
        clock.advance(FRAME_MS);
        surface.move(0, {
          x: last.x + (next.x - last.x) * share,
          y: last.y + (next.y - last.y) * share,
          time: clock.now(),
        });
      }
      last = next;
    }
    surface.up(0, { ...last, time: clock.now() });
    clock.advance(0);
  };

  /** Turns the pages until the key shows. */
  const reach = (name: string) => {
    for (const page of ["letters", "numbers", "symbols"])
      if (!find(name) && find(page)) drag(at(page));
    return at(name);
  };

  const tap = (name: string) => drag(reach(name));

  return {
    at,
    drag,
    tap,
    /** `⌫` is Backspace and `⇧` is Shift. */
    type: (text: string, gapMs = GAP_MS) => {
      for (const character of text) {
        tap(character);
        clock.advance(gapMs);
      }
    },
    swipe: (letters: string) => {
      drag(...Array.from(letters, reach));
      clock.advance(GAP_MS);
    },
  };
};
