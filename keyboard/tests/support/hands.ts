import type { KeyboardModel } from "@jackdaw/keyboard/src/state/createKeyboard";

const COMMANDS = {
  " ": "space",
  "\n": "return",
  "⌫": "backspace",
  "⇧": "shift",
};

/** Fingers on the keyboard's touch surface. */
export const createHands = ({ view, surface }: KeyboardModel, clock) => {
  const find = (name: string) =>
    view
      .getState()
      .board.keys.find((key) =>
        [key.text, key.page, key.action].includes(COMMANDS[name] ?? name),
      );

  /** The centre of a key, moved by some points. */
  const at = (name: string, right = 0, down = 0) => {
    const { x, y, width, height } = find(name).frame;
    return {
      x: x + width / 2 + right,
      y: y + height / 2 + down,
      time: clock.now(),
    };
  };

  const drag = (first, ...rest) => {
    let last = first;
    surface.down(0, first);
    for (const next of rest) {
      for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
        clock.advance(16);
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

  const tap = (name: string) => {
    // Turns the pages until the key shows.
    for (const page of ["letters", "numbers", "symbols"])
      if (!find(name) && find(page)) drag(at(page));
    drag(at(name));
  };

  return {
    at,
    drag,
    tap,
    /** `⌫` is Backspace and `⇧` is Shift. */
    type: (text: string, gapMs = 200) => {
      for (const character of text) {
        tap(character);
        clock.advance(gapMs);
      }
    },
    swipe: (word: string) => {
      drag(...Array.from(word, (letter) => at(letter)));
      clock.advance(200);
    },
  };
};
