import { searchEmoji } from "@jackdaw/keyboard/src/engine/emoji/search";
import { skinTonesOf } from "@jackdaw/keyboard/src/engine/emoji/skinTones";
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
  ["heart", "❤️"],
  ["smile", "😄"],
  ["usa", "🇺🇸"],
  ["car", "🚗"],
  ["love", "❤️"],
  ["t-shirt", "👕"],
  ["qqq", undefined],
])("%j first finds %s", async (query, text) => {
  const { emoji } = await openPanel();
  expect(searchEmoji(emoji.getState().catalog, query)[0]?.text).toBe(text);
});

test.each([
  ["laughing", "😂"],
  ["dogs", "🐶"],
  ["sad", "😢"],
])("%j finds %s among the first five", async (query, text) => {
  const { emoji } = await openPanel();
  const found = searchEmoji(emoji.getState().catalog, query).slice(0, 5);
  expect(found.map((each) => each.text)).toContain(text);
});

test("every skin tone on offer is an emoji that Unicode lists", async () => {
  const { emoji } = await openPanel();
  const tones = emoji.getState().catalog.flatMap(skinTonesOf);
  const listed = new RegExp(String.raw`^\p{RGI_Emoji}$`, "v");
  expect(tones.length).toBeGreaterThan(1_500);
  expect(tones.filter(({ text }) => !listed.test(text))).toEqual([]);
});

test.each([
  [{}, "👍🏽"],
  [{ isIncognito: true }, "👍"],
])(
  "a skin tone chosen in a field with %j leaves %s in the panel",
  async (traits, kept) => {
    const { emoji, text, reopen, tap, settle } = await openPanel({ traits });
    const thumb = () =>
      emoji.getState().catalog.find(({ name }) => name === "thumbs up");
    emoji.hold(thumb());
    emoji.pick(skinTonesOf(thumb())[3]);
    emoji.pick(thumb());
    expect([text(), emoji.getState().held]).toEqual(["👍🏽👍🏽", null]);

    await reopen();
    tap("emoji");
    await settle();
    expect(thumb().text).toBe(kept);
    expect(emoji.getState().recent).toEqual(
      traits.isIncognito ? [] : [thumb()],
    );
  },
);

test("recent emoji that were stored without skin tones still show", async () => {
  const { host, emoji, tap, settle } = await openKeyboard();
  await host.learning.write(
    "recent-emoji.json",
    '{"version":1,"emoji":["🦆"]}',
  );
  tap("emoji");
  await settle();
  expect(emoji.getState().recent).toMatchObject([{ text: "🦆" }]);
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
