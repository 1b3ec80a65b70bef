import { openKeyboard } from "../support/keyboard";

const CHAT = { traits: { returnKey: "send" } };

const storedWords = async ({ reopen, host }) => {
  await reopen();
  const { words } = JSON.parse(await host.learning.read("language.json"));
  return words.map(({ word, count }) => `${word} ${count}`);
};

test.each([
  ["teh ⌫⌫⌫⌫⌫the\n", []],
  ["teh ⌫⌫⌫⌫he\n", []],
  ["teh ⌫a cat⌫⌫⌫⌫⌫⌫⌫⌫⌫the\n", []],
  ["blorptastic ⌫⌫\n", []],
  ["teh ⌫cat\n", ["teh 2"]],
  ["blorptastic ⌫, ok\n", ["blorptastic 2"]],
])("%j in two messages teaches %j", async (keys, words) => {
  const keyboard = await openKeyboard(CHAT);
  keyboard.type(keys);
  await keyboard.reopen();
  keyboard.type(keys);
  expect(await storedWords(keyboard)).toEqual(words);
});

test("a typo that was removed is corrected again at once", async () => {
  const { type, text } = await openKeyboard();
  type("teh ⌫⌫⌫⌫⌫teh ");
  expect(text()).toBe("the ");
});

test.each([
  ["teh| cat ", "⌫⌫he"],
  ["|teh| cat ", "a"],
  ["|teh cat |", "⌫"],
])(
  "a typo that is mended later, at %j, teaches nothing",
  async (marked, keys) => {
    const keyboard = await openKeyboard();
    keyboard.type("teh ⌫cat ");
    keyboard.setText(marked);
    keyboard.type(keys);
    expect(await storedWords(keyboard)).toEqual([]);
  },
);

test("a forgotten word is corrected again", async () => {
  const keyboard = await openKeyboard();
  const { type, hasLearned, forget, text } = keyboard;
  type("teh ⌫teh teh");
  expect([hasLearned("Teh"), hasLearned("the")]).toEqual([true, false]);

  forget("Teh");
  type(" ");
  expect(text()).toBe("teh teh the ");
  expect(await storedWords(keyboard)).toEqual([]);
});
