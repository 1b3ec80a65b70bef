import { typingCountsFile } from "@jackdaw/common/handoff/statusFiles";
import { openKeyboard } from "../support/keyboard";

const handedOver = async ({ hide, settle, host }) => {
  hide();
  await settle();
  return typingCountsFile.read(host.handoff);
};

test("60 words in 2 active minutes reach the app as that", async () => {
  const keyboard = await openKeyboard();
  keyboard.type(`${"the ".repeat(59)}cats.`, 500);
  expect(await handedOver(keyboard)).toEqual([
    {
      day: expect.stringMatching(/^2027-01-0[67]$/),
      words: 60,
      activeSeconds: 120,
      swipeWords: 0,
      intervalBuckets: [0, 0, 0, 0, 0, 0, 0, 240, 0, 0, 0, 0],
      corrections: 0,
    },
  ]);
});

test.each([
  ["yes,no,maybe", 3],
  ["wait...what?no", 3],
  ["well-known 1,000 10:30 example.com/a", 4],
])("%j counts as %d words", async (keys, words) => {
  const keyboard = await openKeyboard();
  keyboard.type(keys);
  expect(await handedOver(keyboard)).toMatchObject([{ words }]);
});

test("a pause of over 5 seconds is not active time", async () => {
  const keyboard = await openKeyboard();
  keyboard.type("a", 5_000);
  keyboard.type("bc", 5_001);
  expect(await handedOver(keyboard)).toMatchObject([{ activeSeconds: 5 }]);
});

test("swipes and corrections are counted, but no word that was pasted or taken back", async () => {
  const keyboard = await openKeyboard();
  keyboard.copy("green tea");
  await keyboard.clips.pasteCopied();
  keyboard.type("⌫a teh ");
  keyboard.swipe("world");
  keyboard.swipe("again");
  keyboard.type("⌫");

  expect(await handedOver(keyboard)).toMatchObject([
    { words: 2, swipeWords: 1, corrections: 1 },
  ]);
});

test("counts made without Full Access are handed over once it is granted", async () => {
  const keyboard = await openKeyboard({ hasFullAccess: false });
  keyboard.type("one two");
  expect(await handedOver(keyboard)).toBeNull();

  keyboard.clock.advance(24 * 3_600_000);
  await keyboard.reopen({ hasFullAccess: true });
  keyboard.type(" three");
  expect(await handedOver(keyboard)).toMatchObject([
    { words: 2 },
    { words: 1 },
  ]);
});

test("counts outlive a failed write", async () => {
  const keyboard = await openKeyboard();
  const write = jest
    .spyOn(keyboard.host.learning, "write")
    .mockRejectedValue(new Error("Disk full"));
  keyboard.type("one ");
  await keyboard.reopen();

  write.mockRestore();
  keyboard.type("two");
  expect(await handedOver(keyboard)).toMatchObject([{ words: 2 }]);
});
