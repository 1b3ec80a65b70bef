import { snapshotFile } from "@jackdaw/common/handoff/snapshot";
import fc from "fast-check";
import { openKeyboard } from "../support/keyboard";

const BANK = "Your code is 482 913. It expires in 10 minutes.";
const LETTER = Array.from({ length: 60 }, (_, at) => `Line ${at}.`).join("\n");

const withPaste = async (pasted, options) => {
  const keyboard = await openKeyboard(options);
  await keyboard.clips.pastePart(pasted);
  await keyboard.settle(200);
  return keyboard;
};

/** A host whose field changes what it is given. */
const taking = (change) => (host) => ({
  ...host,
  field: {
    ...host.field,
    replace: (removed, text) => host.field.replace(removed, change(text)),
  },
});

describe.each(["ios", "android"])("Undo on %s", (platform) => {
  test.each([
    ["", "green tea"],
    ["Dear Ann, |see you", "one. Two 👩‍💻. "],
    ["a |red| door", "blue"],
    ["Read this: ", LETTER],
  ])("leaves %j as it was", async (marked, pasted) => {
    const keyboard = await withPaste(pasted, { platform, text: marked });
    const { clips, state, text, settle } = keyboard;
    await settle(60_000);
    expect(state().canUndoPaste).toBe(true);

    clips.undoPaste();
    clips.undoPaste();
    await settle();
    expect(text()).toBe(marked.replaceAll("|", ""));
    expect(state().canUndoPaste).toBe(false);
  });

  test.each([
    ["a key", ({ type }) => type("s"), "a teas"],
    ["Backspace, which takes one letter", ({ type }) => type("⌫"), "a te"],
    ["a tap in the text", ({ setText }) => setText("a| tea"), "a tea"],
  ])("ends with %s", async (_, act, expected) => {
    const keyboard = await withPaste("tea", { platform, text: "a " });
    act(keyboard);
    await keyboard.settle(200);
    expect(keyboard.state().canUndoPaste).toBe(false);
    keyboard.clips.undoPaste();
    expect(keyboard.text()).toBe(expected);
  });

  test("takes back the paste and nothing else, or is not offered, whatever the field made of it", async () => {
    const changes = fc.constantFrom(
      () => "",
      (text) => text.slice(0, 5),
      (text) => text.slice(0, 400),
      (text) => text.replace(/\D/g, ""),
      (text) => text.replace(/\r/g, ""),
      (text) => text.replace(/[\r\n]/g, ""),
    );
    const unit = fc.constantFrom(
      "7",
      "go. ",
      "\n",
      "\r\n",
      "ab".repeat(250),
      "Hi",
    );
    const texts = fc.string({ unit, minLength: 1 });
    let change;
    const alter = taking((text) => change(text));
    const traits = { returnKey: "send" };
    const keyboard = await openKeyboard({ platform, traits, alter });

    await fc.assert(
      fc.asyncProperty(changes, texts, async (chosen, pasted) => {
        change = chosen;
        keyboard.setText("Keep 12 ");
        await keyboard.reopen();
        await keyboard.clips.pastePart(pasted);
        await keyboard.settle(200);
        const expected = keyboard.state().canUndoPaste
          ? "Keep 12 "
          : keyboard.text();
        keyboard.clips.undoPaste();
        expect(keyboard.text()).toBe(expected);
      }),
    );
  });
});

test("a pin replaces what was typed for it, uncorrected, and Undo brings that back", async () => {
  const { copy, clips, tray, type, state, text, settle } = await openKeyboard();
  copy("We have refunded it.");
  await clips.saveClipboard();
  type("so refu");
  expect(state().typedLine).toBe("so refu");

  await clips.paste(tray().clips[0], "refu");
  await settle(200);
  expect([text(), state().typedLine]).toEqual(["so We have refunded it.", ""]);
  clips.undoPaste();
  expect(text()).toBe("so refu");

  type("x");
  await clips.paste(tray().clips[0], "refu");
  expect(text()).toBe("so refuxWe have refunded it.");
});

test("nothing typed in a password field looks for a pin", async () => {
  const { type, state } = await openKeyboard({ traits: { isPassword: true } });
  type("refu");
  expect(state().typedLine).toBe("");
});

test.each([
  [{ kind: "number" }, true, "482913"],
  [{ isOneTimeCode: true }, true, "482913"],
  [{ kind: "number" }, false, BANK],
  [{}, true, BANK],
])(
  "in a field %j with Pro %s, a bank's message gives %j",
  async (traits, isPro, expected) => {
    const keyboard = await openKeyboard({ traits });
    const { host, clips, tray, text } = keyboard;
    const facts = { deviceName: "", latestStamp: 0, takenThrough: 0 };
    await snapshotFile.write(host.handoff, {
      ...facts,
      isPro,
      hasOlder: false,
    });
    await keyboard.reopen();

    keyboard.copy(BANK);
    await clips.pasteCopied();
    await clips.paste(tray().clips[0]);
    await clips.pasteWhole(tray().clips[0]);
    expect(text()).toBe(expected + expected + BANK);
  },
);

describe("a search that is under way", () => {
  const afterwards = async (happening) => {
    const keyboard = await openKeyboard();
    keyboard.panels.show("clips");
    keyboard.panels.beginSearch();
    keyboard.type("le");
    await happening(keyboard);
    keyboard.type("mon");
    return [keyboard.state().query, keyboard.text()];
  };
  const turned = { isLandscape: true };

  test.each([
    ["a turn", ({ show }) => show(turned)],
    ["dusk", ({ show }) => show({ isDark: true })],
    [
      "a turn that rebuilds the app's screen",
      ({ reopen }) => reopen(turned).then(() => reopen(turned)),
    ],
  ])("goes on after %s", async (_, happening) => {
    expect(await afterwards(happening)).toEqual(["lemon", ""]);
  });

  test.each([
    ["closing", ({ reopen }) => reopen()],
    ["locking", ({ reopen }) => reopen({ ...turned, isDeviceLocked: true })],
    [
      "a turn while it is closed",
      async ({ hide, settle, show }) => {
        hide();
        await settle(5_000);
        show(turned);
      },
    ],
  ])("ends with %s", async (_, happening) => {
    expect(await afterwards(happening)).toEqual([null, "mon"]);
  });
});

test("a delete can still be undone after a turn", async () => {
  const keyboard = await openKeyboard();
  const tray = () => keyboard.state().access.tray;
  keyboard.copy("blue door");
  await keyboard.clips.saveClipboard();
  await keyboard.clips.remove(tray().getState().clips[0]);
  expect(tray().getState().clips).toEqual([]);

  keyboard.show({ isLandscape: true });
  await keyboard.settle();
  await tray().toasts.getState().undo.action.onPress();
  expect(tray().getState().clips).toMatchObject([{ text: "blue door" }]);
});
