import { readFileSync } from "node:fs";
import { join } from "node:path";
import { end, eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { openCopier } from "./support/copier";
import { describeOnX11, openWithJackdaw } from "./support/display";

const AWKWARD = "\t <b>Crème</b> brûlée  \nשלום 👩‍💻 $(date) \\n\n";

describeOnX11("of pasting on X11", () => {
  test.each([
    ["awkward text", AWKWARD],
    [
      "2 MB of text",
      Array.from({ length: 50_000 }, (_, line) =>
        `${line} Łódź`.padEnd(36),
      ).join("\n"),
    ],
  ])(
    "the shortcut and Return put %s into Mousepad unchanged",
    async (_, text) => {
      const { jackdaw, save, press, openMousepad } = await openWithJackdaw();
      const mousepad = await openMousepad();
      await end(await save(text));

      await press("ctrl+alt+v", "Return");
      expect((await mousepad.saveOnceChanged()) === text).toBe(true);
      expect(jackdaw.clips()).toHaveLength(1);
    },
  );

  test("they also paste into a terminal", async () => {
    const { home, start, save, press, expectFocusOn } = await openWithJackdaw();
    start("xterm", ["-T", "shell", "-e", "cat > typed.txt"]);
    await expectFocusOn("shell");
    await end(await save(AWKWARD));

    await press("ctrl+alt+v", "Return");
    await eventually(() =>
      expect(readFileSync(join(home, "typed.txt"), "utf8")).toBe(AWKWARD),
    );
  });

  test("keys typed straight after the shortcut search, and none reaches the app behind", async () => {
    const { jackdaw, save, press, openMousepad } = await openWithJackdaw();
    const mousepad = await openMousepad();
    for (const text of ["lemon tart", "lemon curd", "blue door"])
      await save(text);
    await eventually(() => expect(jackdaw.isIndexed()).toBe(true));

    await press("--delay", "0", "ctrl+alt+v", ..."lemon", "Down", "Return");
    expect(await mousepad.saveOnceChanged()).toBe("lemon tart");
  });

  test("with no window to paste into, the clip is copied and the picker stays", async () => {
    const { save, press, readClipboard, isPickerShown } =
      await openWithJackdaw();
    await save("lemon tart");
    await save("blue door");

    await press("ctrl+alt+v", "Down", "Return");
    await eventually(async () =>
      expect(await readClipboard()).toBe("lemon tart"),
    );
    expect(await isPickerShown()).toBe(true);
  });

  test("Esc hands the focus back, and losing the focus closes the picker too", async () => {
    const { run, press, openMousepad, expectFocusOn, isPickerShown } =
      await openWithJackdaw();
    await openMousepad();
    const leaveBy = [
      () => press("Escape"),
      () => run("xdotool", "search", "--name", "note.txt", "windowactivate"),
    ];

    for (const leave of leaveBy) {
      await press("ctrl+alt+v");
      await expectFocusOn(/^Jackdaw/);
      await leave();
      await expectFocusOn("note.txt");
      await eventually(async () => expect(await isPickerShown()).toBe(false));
    }
  });

  test("a copy made just before the shortcut is what Return pastes", async () => {
    const { display, save, press, openMousepad } = await openWithJackdaw();
    const { copyEach } = await openCopier(display);
    const mousepad = await openMousepad();
    await save("lemon tart");

    await copyEach([{ UTF8_STRING: "blue door" }]);
    await press("--delay", "0", "ctrl+alt+v", "Return");
    expect(await mousepad.saveOnceChanged()).toBe("blue door");
  });
});
