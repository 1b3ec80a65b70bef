import { searchEmoji } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import { openKeyboard } from "../support/keyboard";

const openPanel = async (options = {}) => {
  const keyboard = await openKeyboard(options);
  keyboard.tap("emoji");
  await keyboard.settle();
  return keyboard;
};

test.each([
  ["pizza", "🍕"],
  ["Piz", "🍕"],
  ["up thumbs", "👍"],
  ["cat", "🐈"],
  ["red heart", "❤️"],
  ["flag france", "🇫🇷"],
  ["pinata", "🪅"],
  ["qqq", undefined],
])("%j first finds %s", async (query, text) => {
  const { emoji } = await openPanel();
  expect(searchEmoji(emoji.getState().catalog, query)[0]?.text).toBe(text);
});

test("the panel next opens on the emoji last used, even without Full Access", async () => {
  const { emoji, text, reopen, tap, settle } = await openPanel({
    hasFullAccess: false,
  });
  for (const picked of ["🍕", "🦆", "🍕"]) emoji.pick({ text: picked });
  expect(text()).toBe("🍕🦆🍕");

  await reopen();
  expect(emoji.getState().catalog).toEqual([]);
  tap("emoji");
  await settle();
  expect(emoji.getState()).toMatchObject({
    tab: "recent",
    recent: [{ text: "🍕" }, { text: "🦆" }],
  });
});

test("a damaged list is reported", async () => {
  const { emoji } = await openPanel({
    alter: (host) => ({ ...host, loadEmoji: async () => "{" }),
  });
  expect(emoji.getState().status).toBe("failed");
});
