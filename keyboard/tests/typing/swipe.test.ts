import { openKeyboard } from "../support/keyboard";

test("swiped words get their spaces and capitals, and punctuation joins on", async () => {
  const { swipe, type, text } = await openKeyboard({
    traits: { capitalization: "sentences" },
  });
  swipe("thank");
  swipe("you");
  type(".");
  swipe("have");
  type("a");
  swipe("great");
  type(" ");
  swipe("day");
  expect(text()).toBe("Thank you. Have a great day");
});

test("one Backspace removes a swiped word", async () => {
  const { swipe, type, text } = await openKeyboard({ text: "good" });
  swipe("morning");
  type("⌫");
  expect(text()).toBe("good ");
});

test("an alternative changes places with the swiped word", async () => {
  const { swipe, suggestions, pick, words, text, settle } =
    await openKeyboard();
  swipe("world");
  const [alternative] = suggestions();
  pick(alternative);
  await settle();

  expect(text()).toBe(alternative.word);
  expect(words()[0]).toBe("world");
});

test.each([{ settings: { swipe: false } }, { traits: { isPassword: true } }])(
  "with %j, a sliding finger types the key that it ends on",
  async (options) => {
    const { swipe, text } = await openKeyboard(options);
    swipe("world");
    expect(text()).toBe("d");
  },
);
