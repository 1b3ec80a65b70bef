import { MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { longTextFile } from "@jackdaw/common/handoff/snapshot";
import {
  createInsert,
  openPhone,
  pastedFrom,
  previewsIn,
} from "@jackdaw/common/tests/support/handoff";
import { slicedFolder } from "@jackdaw/dev/src/fakes/sliced";
import { trayOf } from "@jackdaw/keyboard/src/state/view";
import fc from "fast-check";
import { openKeyboard } from "../support/keyboard";

const NOTES = 'Some "notes" on the café.\n'.repeat(4_000);
const TOKEN = `ghp_${"a1B2c3".repeat(6)}`;

const start = async (settings, sliceLength) => {
  const phone = await openPhone(settings);
  await phone.inApp();
  const handoff = slicedFolder(phone.folder, sliceLength);
  const keyboard = phone.startKeyboard({ handoff });
  return { ...phone, ...keyboard, tray: await keyboard.open() };
};

test("any text is stored and pasted exactly, wherever its file is cut", async () => {
  const unit = fc.constantFrom(...'a"\\\n\0u0é😀', '"text":"', '"}');
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, minLength: 1_100, maxLength: 3_000 }),
      fc.integer({ min: 800, max: 900 }),
      async (text, sliceLength) => {
        const { tray, saveWith, inApp, library } = await start({}, sliceLength);
        await saveWith(tray, text);
        expect(await pastedFrom(tray)).toBe(text);

        await inApp();
        const [{ id }] = (await library.list()).clips;
        expect((await library.get(id)).text).toBe(text);
        expect(await pastedFrom(tray)).toBe(text);
      },
    ),
    { numRuns: 30 },
  );
});

test("a paste goes on from the same place when the app moves its file", async () => {
  const phone = await openPhone();
  const whole = slicedFolder(phone.folder, 1_000);
  const readSlices = async function* (name) {
    for await (const slice of whole.readSlices(name)) {
      if (!phone.folder.files.has(name)) return;
      yield slice;
    }
  };
  const handoff = { ...whole, readSlices };
  const tray = await phone.startKeyboard({ handoff }).open();
  await phone.saveWith(tray, NOTES);

  let pasted = "";
  await tray.paste(tray.getState().clips[0], async (slices) => {
    for await (const slice of slices) {
      if (!pasted) await phone.inApp();
      pasted += slice;
    }
  });
  expect([phone.inboxNames(), pasted === NOTES]).toEqual([[], true]);
});

test("a file that was cut short pastes nothing", async () => {
  const { copy, clips, tray, host, text } = await openKeyboard();
  copy(NOTES);
  await clips.saveClipboard();
  const { files } = host.handoff;
  for (const [name, json] of files) files.set(name, json.slice(0, 90_000));

  await clips.paste(tray().clips[0]);
  expect(text()).toBe("");
});

test("its pages make up all of it", async () => {
  const { tray, saveWith, inApp, archive } = await start();
  await saveWith(tray, NOTES);
  await inApp();
  const [clip] = tray.getState().clips;

  const pages = [];
  while (!pages.at(-1)?.isLast)
    pages.push(await tray.pageOf(clip, pages.length));
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.map(({ text }) => text).join("")).toBe(
    await longTextFile(clip.hash).read(archive),
  );
});

test("the secret test sees a token wherever it stands", async () => {
  const { tray, clipboard, allOnDisk } = await start();
  for (const edge of [0, 16_384, 32_768, NOTES.length])
    for (const at of [edge - 30, edge - 2].map((at) => Math.max(0, at))) {
      clipboard.copy(`${NOTES.slice(0, at)} ${TOKEN} ${NOTES.slice(at)}`);
      expect(await tray.saveClipboard()).toBe("likelySecret");
    }
  expect(allOnDisk()).not.toContain("notes");
});

test.each([
  ["empty", " \n".repeat(50_000), []],
  ["saved", `${" \n".repeat(50_000)}at last`, ["at last"]],
  ["textTooLarge", "é".repeat(MAX_TEXT_BYTES / 2 + 1), []],
])("a long copy can be %s", async (outcome, text, previews) => {
  const { tray, clipboard } = await start();
  clipboard.copy(text);
  expect(await tray.pasteCopied(createInsert())).toBe(outcome);
  expect(previewsIn(tray)).toEqual(previews);
});

test("a copy that ends the process is not read at the next opening", async () => {
  const { clipboard, open, startKeyboard } = await start({
    autoCaptureOnOpen: true,
  });
  clipboard.copy("far too much");
  clipboard.readText.mockReturnValue(new Promise(() => undefined));
  await open();
  await startKeyboard().open();

  expect(clipboard.readText).toHaveBeenCalledTimes(1);
});

test("a copy is auto-captured though its first session ends during the read", async () => {
  const { clipboard, show, open, gate } = await start({
    autoCaptureOnOpen: true,
  });
  clipboard.copy("green tea");
  clipboard.readText.mockImplementationOnce(async () => {
    show();
    return "green tea";
  });
  await open();

  expect(previewsIn(gate.getState().access.tray)).toEqual(["green tea"]);
});

describe("during a long paste", () => {
  const CUT_SHORT =
    "Your last paste stopped partway. Some of its text is missing";
  const news = ({ state }) => trayOf(state()).toasts.getState().news?.message;

  const startPasting = async (options) => {
    const keyboard = await openKeyboard(options);
    keyboard.copy(NOTES);
    await keyboard.clips.saveClipboard();
    const paste = () => keyboard.clips.paste(keyboard.tray().clips[0]);
    void paste();
    while (keyboard.text() === "") await null;
    return { ...keyboard, paste };
  };

  test("keys and another paste wait their turn", async () => {
    const { type, swipe, paste, settle, text } = await startPasting();
    type("ok ");
    swipe("world");
    void paste();
    await settle();
    expect(text().split(NOTES)).toEqual(["", "ok world", ""]);
  });

  test("turning the phone cuts nothing off", async () => {
    const { show, settle, text, state } = await startPasting();
    show({ isLandscape: true });
    await settle();
    expect([text() === NOTES, news({ state })]).toEqual([true, undefined]);
  });

  test.each([
    ["hide", "hideKeyboard"],
    ["globe", "switchKeyboard"],
  ])("the %s key waits for the end", async (action, call) => {
    const { keys, host, hide, settle, text } = await startPasting();
    host[call].mockImplementation(hide);
    keys.tap({ action }, null);
    await settle();
    expect(host[call]).toHaveBeenCalledTimes(1);
    expect(text() === NOTES).toBe(true);
  });

  test("a keyboard that the system hides says so when it is next seen, once", async () => {
    const keyboard = await startPasting();
    keyboard.hide();
    await keyboard.settle(60_000);
    await keyboard.reopen({ isDeviceLocked: true });
    await keyboard.reopen();
    await keyboard.reopen();
    expect(news(keyboard)).toBe(CUT_SHORT);

    await keyboard.settle(2_000);
    await keyboard.reopen();
    expect(news(keyboard)).toBeUndefined();
  });

  test("so does the next process", async () => {
    const { hide, settle, stop, host } = await startPasting();
    hide();
    await settle();
    stop();
    const alter = (next) => ({ ...next, learning: host.learning });
    expect(news(await openKeyboard({ alter }))).toBe(CUT_SHORT);
  });

  test.each(["", "Dear Ann,"])(
    "a field like it, which starts no session and holds %j, gets none of the rest",
    async (other) => {
      const keyboard = await startPasting({ platform: "ios" });
      keyboard.type("a");
      keyboard.setText(other);
      await keyboard.settle();
      expect([keyboard.text(), news(keyboard)]).toEqual([other, CUT_SHORT]);
    },
  );

  test.each(["ios", "android"])(
    "a field on %s that rewrites lines and quotes gets all of it",
    async (platform) => {
      const rewrite = (text) => text.replaceAll("\n", " ").replaceAll('"', "”");
      const alter = (host) => {
        const replace = (removed, text) => {
          host.field.replace(removed, rewrite(text));
          host.field.requestContext();
          void Promise.resolve().then(() => host.clock.advance(50));
        };
        return { ...host, field: { ...host.field, replace } };
      };
      const { settle, text } = await startPasting({ platform, alter });
      await settle();
      expect(text() === rewrite(NOTES)).toBe(true);
    },
  );

  test("a new field gets none of the rest", async () => {
    const { type, reopen, text } = await startPasting();
    const { length } = text();
    type("a");
    await reopen();
    expect([text().length, length < NOTES.length]).toEqual([length, true]);
  });
});
