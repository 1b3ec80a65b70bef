import { pause } from "@jackdaw/common/system/tasks";
import { openKeyboard } from "../support/keyboard";

const withClips = async (texts: string[], options = {}) => {
  const keyboard = await openKeyboard(options);
  for (const text of texts) {
    keyboard.copy(text);
    await keyboard.clips.saveClipboard();
  }
  keyboard.panels.show("clips");
  return {
    ...keyboard,
    toasts: () => keyboard.state().access.tray.toasts.getState(),
    previews: () => keyboard.tray().clips.map(({ preview }) => preview),
    clip: (start: string) =>
      keyboard.tray().clips.find(({ preview }) => preview.startsWith(start)),
  };
};

test.each([
  ["whitespace", "\t a\r\nb  \n"],
  ["other scripts and a NUL", "שלום 👩‍💻\0!"],
  ["2 MB", "ab".repeat(1_000_000)],
])("a clip with %s is pasted exactly", async (_, copied) => {
  const { clips, tray, text } = await withClips([copied]);
  await clips.paste(tray().clips[0]);
  expect(text() === copied).toBe(true);
});

test.each([
  ["green tea", "⌫", "green te"],
  ["green teh", " ", "green teh "],
  ["green tea", "⌫h ", "green teh "],
])("pasting %j and typing %j gives %j", async (copied, keys, expected) => {
  const { clips, clip, panels, type, text } = await withClips([copied]);
  await clips.paste(clip("green"));
  panels.show("keys");
  type(keys);
  expect(text()).toBe(expected);
});

test("a search is typed on our keys, and nothing of it reaches the field", async () => {
  const keyboard = await withClips(["Crème brûlée", "lemon tart"], {
    text: "draft",
    traits: { kind: "number", returnKey: "send" },
  });
  const { panels, type, drag, at, tray, state } = keyboard;
  panels.beginSearch();
  type("⌫⌫brulee cremx⌫e");
  drag(at(" "), at(" ", -60));
  while (!tray().found?.isComplete) await pause();
  expect(tray().found.clips).toMatchObject([{ text: "Crème brûlée" }]);

  keyboard.swipe("world");
  type("\n");
  expect(state()).toMatchObject({ panel: "clips", isTypingQuery: false });
  expect([keyboard.text(), keyboard.beforeCursor()]).toEqual([
    "draft",
    "draft",
  ]);
  expect(keyboard.sent).toEqual([]);
});

test("Undo outlasts a paste, a search, leaving the tray and typing", async () => {
  const { clips, clip, toasts, previews, panels, type } = await withClips([
    "one",
    "two",
  ]);
  await clips.remove(clip("one"));
  await clips.paste(clip("two"));
  panels.beginSearch();
  panels.show("keys");
  type("a");

  await toasts().undo.action.onPress();
  expect(previews()).toEqual(["two", "one"]);
});

test("a fourth pin is refused in plain words", async () => {
  const names = ["one", "two", "three", "four"];
  const { clips, clip, toasts } = await withClips(names);
  for (const name of names) await clips.togglePin(clip(name));

  expect(clip("four").pinnedAt).toBeNull();
  expect(toasts().news).toEqual({
    message: "You can pin up to 3 clips. Unpin one first",
  });
});

test("a copy that looks like a password is pasted, but saved only on request", async () => {
  const { copy, clips, toasts, text, previews } = await withClips([]);
  copy("vT7#qL2!xZ9$mK4p");
  await clips.pasteCopied();
  expect([text(), previews()]).toEqual(["vT7#qL2!xZ9$mK4p", []]);
  expect(toasts().news.message).toBe("Not saved: protected content");

  await toasts().news.action.onPress();
  expect(previews()).toHaveLength(1);
});

test("a refused paste prompt is named", async () => {
  const { copy, clips, toasts, text } = await withClips([]);
  copy("a line", { isRefused: true });
  await clips.pasteCopied();
  expect([text(), toasts().news.message]).toEqual([
    "",
    expect.stringMatching(/refused/),
  ]);
});

test("each copy made while the keyboard is up is offered until the next key", async () => {
  const { copy, settle, tray, type } = await openKeyboard();
  for (const text of ["a line", "another"]) {
    copy(text);
    await settle(1_000);
    expect(tray().offersPaste).toBe(true);

    type("a");
    await settle(1_000);
    expect(tray().offersPaste).toBe(false);
  }
});
