import { openKeyboard } from "../support/keyboard";

test("overlapping presses type in the order that they began, and are no swipe", async () => {
  const { surface, at, clock, text } = await openKeyboard();
  for (const [step, finger, key] of [
    ["down", 1, "t"],
    ["down", 2, "h"],
    ["up", 2, "h"],
    ["up", 1, "t"],
  ]) {
    surface[step](finger, at(key));
    clock.advance(20);
  }
  expect(text()).toBe("th");
});

test.each([
  [10, 0],
  [-10, 0],
  [0, 10],
  [0, -10],
])("a press that drifts by (%d, %d) types its key", async (right, down) => {
  const { drag, at, text } = await openKeyboard();
  drag(at("n"), at("n", right, down));
  expect(text()).toBe("n");
});

test("a tap on the very edge of Backspace goes to the letter beside it", async () => {
  const { drag, at, text } = await openKeyboard({ text: "a" });
  drag(at("m", 24));
  expect(text()).toBe("am");
});

test("sliding off Send calls it off", async () => {
  const { drag, at, sent } = await openKeyboard({
    text: "wait",
    traits: { returnKey: "send" },
  });
  drag(at("return"), at("k"));
  expect(sent).toEqual([]);
});

test("a held Backspace repeats until it lifts, or the keyboard hides", async () => {
  const { surface, at, clock, text, hide } = await openKeyboard({
    text: "abcdefghij",
  });
  surface.down(0, at("⌫"));
  clock.advance(550);
  surface.up(0, at("⌫"));
  clock.advance(5_000);
  expect(text()).toBe("abcdefg");

  surface.down(0, at("⌫"));
  hide();
  clock.advance(5_000);
  expect(text()).toBe("abcdef");
});

test.each([
  ["e", "", "e"],
  ["r", "", "é"],
  ["r", "⇧", "É"],
])(
  "holding e and lifting over %s after %j types %s",
  async (over, first, typed) => {
    const { surface, at, clock, type, text } = await openKeyboard();
    type(first);
    surface.down(0, at("e"));
    clock.advance(500);
    surface.up(0, at(over));
    expect(text()).toBe(typed);
  },
);

test("Shift lasts for a letter, and until further notice after a double tap", async () => {
  const { type, text } = await openKeyboard();
  type("⇧ab⇧⇧cd⇧e");
  expect(text()).toBe("AbCDe");
});

describe("a held Shift", () => {
  test.each([50, 600])(
    "lasts while the other thumb types, %d ms after it landed",
    async (ms) => {
      const { surface, at, clock, type, text } = await openKeyboard();
      surface.down(1, at("⇧"));
      clock.advance(ms);
      type("ab");
      surface.up(1, at("⇧"));
      type("c");
      expect(text()).toBe("ABc");
    },
  );

  test("still gives its capital when it lifts before the letter", async () => {
    const { surface, at, type, text } = await openKeyboard();
    surface.down(1, at("⇧"));
    surface.down(2, at("a"));
    surface.up(1, at("⇧"));
    surface.up(2, at("a"));
    type("b");
    expect(text()).toBe("Ab");
  });

  test("locks when it is held alone", async () => {
    const { surface, at, clock, type, text } = await openKeyboard();
    surface.down(1, at("⇧"));
    clock.advance(600);
    surface.up(1, at("⇧"));
    type("ab");
    expect(text()).toBe("AB");
  });
});

test("the globe key switches keyboards", async () => {
  const { tap, host } = await openKeyboard({ needsGlobeKey: true });
  tap("globe");
  expect(host.switchKeyboard).toHaveBeenCalledTimes(1);
});

describe("the space bar", () => {
  test.each([-9, -18, 20, -23])(
    "types a space in spite of %d pt of drift",
    async (drift) => {
      const { drag, at, text } = await openKeyboard({ text: "a" });
      drag(at(" "), at(" ", drift));
      expect(text()).toBe("a ");
    },
  );

  test.each([
    ["the", "b", 26, "the "],
    ["agai", "n", 30, "again"],
  ])(
    "after %j, a tap near its edge under %s (%d pt) gives %j",
    async (word, key, down, meant) => {
      const { type, drag, at, text } = await openKeyboard();
      type(word);
      drag(at(key, 0, down));
      expect(text()).toBe(meant);
    },
  );

  test("after 16 pt moves a character each 8 pt, with a firmer tick at a word's edge", async () => {
    const { drag, at, text, beforeCursor, host } = await openKeyboard({
      text: "green tea",
    });
    drag(at(" "), at(" ", -16 - 5 * 8));

    expect([text(), beforeCursor()]).toEqual(["green tea", "gree"]);
    const [, ...ticks] = host.haptic.mock.calls.flat();
    expect(ticks).toEqual(["light", "light", "firm", "firm", "light"]);
  });

  test("ticks not at all with haptics off", async () => {
    const { drag, at, beforeCursor, host } = await openKeyboard({
      text: "|tea",
      settings: { haptics: false },
    });
    drag(at(" "), at(" ", 16 + 2 * 8));
    expect(beforeCursor()).toBe("te");
    expect(host.haptic).not.toHaveBeenCalled();
  });
});

describe("on a tablet", () => {
  const tablet = { isTablet: true, width: 820 };

  test("pulling a key down gives its number or symbol", async () => {
    const { drag, at, text } = await openKeyboard(tablet);
    drag(at("q"), at("q", 3, 30));
    drag(at("a"), at("a", 0, 70));
    drag(at("w"), at("w", 0, 10));
    expect(text()).toBe("1@w");
  });

  test.each([
    [0, 100],
    [0, 132],
    [0, 190],
    [35, 60],
    [-35, 60],
    [50, 50],
  ])("a pull by (%d, %d) is a flick too", async (right, down) => {
    const { drag, at, text } = await openKeyboard(tablet);
    for (const key of "wery") drag(at(key), at(key, right, down));
    expect(text()).toBe("2346");
  });

  test.each(["was", "in", "on", "ok", "the"])(
    "a swipe of %s, which starts downwards, is still a swipe",
    async (word) => {
      const { swipe, text } = await openKeyboard(tablet);
      swipe(word);
      expect(text()).toBe(word);
    },
  );
});
