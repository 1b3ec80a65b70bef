import { openKeyboard } from "../support/keyboard";

const typed = async (keys: string, options = {}) => {
  const { type, text } = await openKeyboard(options);
  type(keys);
  return text();
};

describe.each(["ios", "android"])("on %s", (platform) => {
  test.each([
    ["teh ", "the "],
    ["teh,", "the,"],
    ["teh\n", "the\n"],
    ["(teh)", "(the)"],
    ['a "teh",', 'a "the",'],
    ["i dont ", "I don't "],
    ["tehx⌫ ", "the "],
    ["teh,⌫", "teh,"],
    ["teh,⌫ teh ", "teh, teh "],
    ["teh ⌫⌫ ", "teh "],
    ["teh  ", "the. "],
    ["ok,  ", "ok,  "],
  ])("%j gives %j", async (keys, text) => {
    expect(await typed(keys, { platform })).toBe(text);
  });

  test.each([
    "example.com/teh ",
    "teh.smith@example.com ",
    "2nd ",
    "5pm ",
    "v2 ",
    "@teh ",
    "#teh ",
  ])("%j is left alone", async (keys) => {
    expect(await typed(keys, { platform })).toBe(keys);
  });

  test.each([0, 20, 200])(
    "messages sent in a row, %d ms a key, each get their capital and corrections",
    async (gapMs) => {
      const { type, sent } = await openKeyboard({
        platform,
        traits: { returnKey: "send", capitalization: "sentences" },
      });
      type("ok\nteh bus is late\ndont wait\n", gapMs);
      expect(sent).toEqual(["Ok", "The bus is late", "Don't wait"]);
    },
  );

  test.each([
    [
      "sentences",
      "hello. how are you?\nfine  good",
      "Hello. How are you?\nFine. Good",
    ],
    ["sentences", "fruit, e.g. figs", "Fruit, e.g. figs"],
    ["sentences", "⇧ebay", "ebay"],
    ["sentences", "a⌫b", "B"],
    ["words", "mary ann", "Mary Ann"],
    ["characters", "ab", "AB"],
  ])("capitals for %s: %j gives %j", async (capitalization, keys, text) => {
    expect(await typed(keys, { platform, traits: { capitalization } })).toBe(
      text,
    );
  });
});

test.each([
  { kind: "url" },
  { kind: "email" },
  { isPassword: true },
  { allowsCorrection: false },
])("nothing is changed in a field with %j", async (traits) => {
  expect(await typed("teh  ", { traits })).toBe("teh  ");
});

test.each([
  ["autoCorrect", "Teh. A"],
  ["autoCap", "the. a"],
  ["periodShortcut", "The  a"],
])("%s obeys its setting", async (name, text) => {
  const options = {
    settings: { [name]: false },
    traits: { capitalization: "sentences" },
  };
  expect(await typed("teh  a", options)).toBe(text);
});

test("Send corrects the last word, and the next message starts afresh", async () => {
  const { type, sent, text } = await openKeyboard({
    traits: { returnKey: "send", capitalization: "sentences" },
  });
  type("see you tomorow\nb");
  expect([sent, text()]).toEqual([["See you tomorrow"], "B"]);
});

test.each([
  ["it'", "letters"],
  ["1 ", "letters"],
  ["1:", "numbers"],
])("after %j the keys show %s", async (keys, page) => {
  const { type, state } = await openKeyboard();
  type(keys);
  expect(state().page).toBe(page);
});

test("the strip shows the coming correction, and the typed word refuses it", async () => {
  const { type, suggestions, pick, text } = await openKeyboard();
  type("tomorow");
  expect(suggestions().slice(0, 2)).toEqual([
    { word: "tomorow", role: "typed" },
    { word: "tomorrow", role: "correction" },
  ]);

  pick(suggestions()[0]);
  type("tomorow ");
  expect(text()).toBe("tomorow tomorow ");
});

test.each([
  [",", "tomorrow, "],
  [" a", "tomorrow a"],
  ["  ", "tomorrow. "],
])("a picked word, then %j, gives %j", async (keys, expected) => {
  const { type, suggestions, pick, text } = await openKeyboard();
  type("tomorr");
  pick(suggestions().find(({ word }) => word === "tomorrow"));
  type(keys);
  expect(text()).toBe(expected);
});

test("the next word is suggested", async () => {
  const { type, words } = await openKeyboard();
  type("thank ");
  expect(words()).toContain("you");
});

test("a word insisted on twice is learned, and a slip left once is not", async () => {
  const { type, suggestions, pick, reopen, words } = await openKeyboard();
  type("thr ⌫");
  for (let time = 0; time < 2; time += 1) {
    type("zorbly");
    pick(suggestions().find(({ word }) => word === "zorbly"));
  }
  await reopen();

  type("zorb");
  expect(words()).toContain("zorbly");
  type("ly thr");
  expect(suggestions()).toContainEqual({ word: "thr", role: "typed" });
});
