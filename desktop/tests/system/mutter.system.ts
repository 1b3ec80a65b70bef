import { MUTTER_NEEDS, startMutter } from "@jackdaw/dev/src/desktop/displays";
import { end, eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { openCopier } from "./support/copier";
import { describeWith, openSandbox } from "./support/sandbox";

const NEEDS = {
  ...MUTTER_NEEDS,
  "wl-copy": "wl-clipboard",
  foot: "foot",
  xclip: "xclip",
  xdotool: "xdotool",
};
const TEXT = "text/plain;charset=utf-8";
const [RETURN, DOWN] = [28, 108];

const openMutter = async () => {
  const sandbox = openSandbox();
  const { start, run } = sandbox;
  const { tap, display, authority } = await startMutter(sandbox);
  process.env.XAUTHORITY = authority;
  start("foot", ["cat"]);

  const readClipboard = (format = TEXT) =>
    run("xclip", "-out", "-selection", "clipboard", "-t", format);
  const expectClipboard = (text) =>
    eventually(async () => expect(await readClipboard()).toBe(text));
  const copy = async (text) => {
    const child = start("wl-copy", ["--foreground", text]);
    await expectClipboard(text);
    return child;
  };
  /** Mutter then offers the text in one format alone. */
  const expectTakeOver = async (text, lostFormat) => {
    await eventually(async () =>
      expect((await readClipboard("TARGETS")).split("\n")).not.toContain(
        lostFormat,
      ),
    );
    await expectClipboard(text);
  };
  return { ...sandbox, tap, display, copy, expectClipboard, expectTakeOver };
};

describeWith(NEEDS, "under mutter", () => {
  test("what was skipped stays so when mutter offers it again", async () => {
    const { display, copy, startJackdaw, expectTakeOver, isOnDisk } =
      await openMutter();
    const waylandApp = await copy("hush, before the start");
    const jackdaw = await startJackdaw();
    await end(waylandApp);
    await expectTakeOver("hush, before the start", "TEXT");

    const marker = "x-kde-passwordManagerHint";
    const x11App = await openCopier(display);
    await x11App.copyEach([{ [TEXT]: "hush, marked", [marker]: "secret" }]);
    await x11App.quitOnceRead();
    await expectTakeOver("hush, marked", marker);

    await copy("blue door");
    await eventually(() => expect(jackdaw.texts()).toContain("blue door"));
    expect(await isOnDisk("hush")).toBe(false);
  });

  test("over a Wayland window, Return copies and the picker makes way", async () => {
    const { run, tap, copy, startJackdaw, expectClipboard } =
      await openMutter();
    const jackdaw = await startJackdaw();
    for (const text of ["lemon tart", "blue door"]) {
      await copy(text);
      await eventually(() => expect(jackdaw.texts(1)).toEqual([text]));
    }
    const focusedTitle = () =>
      run("xdotool", "getwindowfocus", "getwindowname").catch(() => "");

    await run("sh", "-c", jackdaw.greeting.split("bind a key to: ")[1]);
    await eventually(async () =>
      expect(await focusedTitle()).toMatch("Jackdaw"),
    );
    tap(DOWN);
    tap(RETURN);
    await expectClipboard("lemon tart");
    await eventually(async () =>
      expect(await focusedTitle()).not.toMatch("Jackdaw"),
    );
  });
});
