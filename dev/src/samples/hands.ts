import { keysOf } from "@jackdaw/keyboard/src/engine/language/keys";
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

const SWIPE = /\{(\p{Script=Latin}[\p{Script=Latin}'’]*)\}/u;
const ON_A_KEY = /^[ -~\n⇧⌫]$/;

const characters = new Intl.Segmenter();

const FRAME_MS = 16;
const GAP_MS = 200;

const nameOf = (key: Key) => {
  if (key.action === "character") return key.text;
  return key.action === "page" ? key.page : key.action;
};

/** Fingers on the keyboard's touch surface. */
export const createHands = (
  { view, surface, keys }: KeyboardModel,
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

  const swipe = (word: string) => {
    drag(...Array.from(keysOf(word), reach));
    clock.advance(GAP_MS);
  };

  const press = (character: string) => {
    if (/^[A-Z]$/.test(character) && view.getState().shift === "off") tap("⇧");
    if (ON_A_KEY.test(character)) tap(character.toLowerCase());
    // As when it is chosen from a held key, or among the emoji.
    else keys.type(character);
  };

  /** `{word}` is a swipe, `⌫` is Backspace and `⇧` is Shift. */
  const type = (text: string, gapMs = GAP_MS) =>
    text.split(SWIPE).forEach((part, index) => {
      if (index % 2 === 1) {
        swipe(part);
        return;
      }
      for (const { segment } of characters.segment(part)) {
        press(segment);
        clock.advance(gapMs);
      }
    });

  return { at, drag, tap, swipe, type };
};
