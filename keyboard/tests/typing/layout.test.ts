import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { keyCentre } from "@jackdaw/keyboard/src/engine/language/keys";
import {
  accentMenuFor,
  choiceAt,
} from "@jackdaw/keyboard/src/engine/layout/accents";
import {
  keyAt,
  placeKeys,
  toLetterGrid,
} from "@jackdaw/keyboard/src/engine/layout/board";
import {
  BAR_HEIGHT,
  keysHeight,
} from "@jackdaw/keyboard/src/engine/layout/heights";
import { isLetterKey } from "@jackdaw/keyboard/src/engine/layout/key";
import { layoutFor } from "@jackdaw/keyboard/src/engine/layout/layouts";
import fc from "fast-check";

const PAGES = ["letters", "numbers", "symbols"];
const SLACK = 1e-6;

const boards = fc
  .record({
    page: fc.constantFrom(...PAGES),
    kind: fc.constantFrom("text", "url", "email", "number", "phone"),
    isTablet: fc.boolean(),
    isLandscape: fc.boolean(),
    needsGlobeKey: fc.boolean(),
    width: fc.integer({ min: 280, max: 1400 }),
  })
  .map((screen) => ({
    ...screen,
    needsHideKey:
      screen.isTablet && screen.needsGlobeKey && screen.width >= 600,
  }))
  .map((screen) =>
    placeKeys(layoutFor(screen), screen.width, keysHeight(screen)),
  );

const everyKey = (holds) =>
  fc.assert(
    fc.property(boards, (board) => {
      expect(board.keys.filter((key) => !holds(key, board))).toEqual([]);
    }),
  );

const centre = ({ frame }) => ({
  x: frame.x + frame.width / 2,
  y: frame.y + frame.height / 2,
  time: 0,
});

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > SLACK &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > SLACK;

describe("on every screen", () => {
  test("each key lies inside the board and overlaps no other", () =>
    everyKey(
      ({ frame }, { width, height, keys }) =>
        frame.x >= 0 &&
        frame.x + frame.width <= width + SLACK &&
        frame.y + frame.height <= height + SLACK &&
        keys.filter((other) => overlap(frame, other.frame)).length === 1,
    ));

  test("each key has its own id, and is hit at its centre", () =>
    everyKey(
      (key, board) =>
        keyAt(board, centre(key)) === key &&
        board.keys.find(({ id }) => id === key.id) === key,
    ));

  test("each letter stands where the language engine expects it", () =>
    everyKey((key, board) => {
      if (!isLetterKey(key)) return true;
      const { x, y } = toLetterGrid(board, centre(key));
      const expected = keyCentre(key.text);
      return Math.hypot(x - expected.x, y - expected.y) < SLACK;
    }));

  test("an accent menu stays inside the keyboard, and starts on its own key", () =>
    everyKey((key, board) => {
      const menu = accentMenuFor(board, key);
      return (
        !menu ||
        (menu.frame.x >= 0 &&
          menu.frame.x + menu.frame.width <= board.width + SLACK &&
          menu.frame.y >= -BAR_HEIGHT &&
          menu.choices[choiceAt(menu, centre(key).x)] === key.text)
      );
    }));
});

test("on a small phone, every key but a character is a full-sized target", () => {
  const rows = layoutFor({
    page: "letters",
    kind: "email",
    needsGlobeKey: true,
  });
  const small = placeKeys(rows, 360, keysHeight({})).keys.filter(
    ({ action, frame }) =>
      action !== "character" &&
      Math.min(frame.width, frame.height) < MIN_TARGET,
  );
  expect(small).toEqual([]);
});

test.each([false, true])("all of ASCII has a key (tablet: %s)", (isTablet) => {
  const texts = PAGES.flatMap((page) =>
    layoutFor({ page, kind: "text", isTablet, needsGlobeKey: true }),
  ).flatMap(({ keys }) => keys.map(({ text }) => text));

  const ascii = Array.from({ length: 94 }, (_, index) =>
    String.fromCharCode(33 + index).toLowerCase(),
  );
  expect(ascii.filter((character) => !texts.includes(character))).toEqual([]);
});
