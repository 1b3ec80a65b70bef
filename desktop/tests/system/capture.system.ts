import { numbered } from "@jackdaw/common/tests/support/library";
import { end, eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { openCopier } from "./support/copier";
import { describeOnX11, openWithJackdaw } from "./support/display";

const MARKER = { "x-kde-passwordManagerHint": "secret" };

describeOnX11("of capture on X11", () => {
  test("a marked secret copied 10 ms after a plain text is never stored", async () => {
    const { display, save, isOnDisk } = await openWithJackdaw();
    const { copyEach } = await openCopier(display);
    const copies = numbered(60).flatMap((text) => [
      { UTF8_STRING: text },
      { UTF8_STRING: `hush ${text}`, ...MARKER },
    ]);

    await copyEach(copies, 10);
    await copyEach(copies, 0);
    await save("the end");
    expect(await isOnDisk("the end")).toBe(true);
    expect(await isOnDisk("hush")).toBe(false);
  });

  test("an unmarked copy made in a password manager's window is skipped", async () => {
    const {
      jackdaw,
      start,
      copy,
      save,
      readClipboard,
      expectFocusOn,
      openMousepad,
    } = await openWithJackdaw();
    start("xterm", ["-class", "Bitwarden", "-T", "vault", "-e", "cat"]);
    await expectFocusOn("vault");
    copy("correct horse");
    await eventually(async () =>
      expect(await readClipboard()).toBe("correct horse"),
    );

    await openMousepad();
    await save("blue door");
    expect(jackdaw.texts()).toEqual(["blue door"]);
  });

  test("a timed clear erases its token, and an app that quits or copies anew does not", async () => {
    const { display, jackdaw, save } = await openWithJackdaw();
    const { copyEach, clear } = await openCopier(display);
    await end(await save("nougat"));
    await copyEach([{ UTF8_STRING: "fudge" }]);
    await eventually(() => expect(jackdaw.texts(1)).toEqual(["fudge"]));
    await clear();
    await copyEach([{ UTF8_STRING: "marzipan" }]);
    await eventually(() =>
      expect(jackdaw.texts()).toEqual(["marzipan", "fudge", "nougat"]),
    );

    await clear();
    await eventually(() =>
      expect(jackdaw.texts()).toEqual(["fudge", "nougat"]),
    );
  });

  test("text over the limit is refused, never cut", async () => {
    const { display, jackdaw, save, readClipboard } = await openWithJackdaw();
    const { copyEach } = await openCopier(display);
    const text = "ab ".repeat(2_000_000);
    await copyEach([{ UTF8_STRING: text }]);
    expect((await readClipboard()).length).toBe(text.length);

    await save("blue door");
    expect(jackdaw.clips()).toHaveLength(1);
  });

  test("kill -9 in a burst loses no stored clip", async () => {
    const { display, jackdaw, startJackdaw, copy } = await openWithJackdaw();
    const { copyEach } = await openCopier(display);
    const burst = copyEach(
      numbered(300).map((text) => ({ UTF8_STRING: text })),
      10,
    );

    await eventually(() => expect(jackdaw.texts().length).toBeGreaterThan(20));
    const stored = jackdaw.texts();
    await jackdaw.stop("SIGKILL");
    await burst;

    const restarted = await startJackdaw();
    expect(restarted.texts()).toEqual(expect.arrayContaining(stored));
    copy("after the crash");
    await eventually(() =>
      expect(restarted.texts(1)).toEqual(["after the crash"]),
    );
  });

  test("text is read from owners that offer only an old or unusual format", async () => {
    const { jackdaw, copy } = await openWithJackdaw();
    const copies = [
      ["TEXT", Buffer.from("crème fraîche", "latin1"), "crème fraîche"],
      ["text/plain;charset=UTF-8", "in Łódź", "in Łódź"],
      // Latin-1, then a switch to ISO 8859-5, then one to JIS X 0208.
      [
        "COMPOUND_TEXT",
        Buffer.from("e9201b2d4cd4d0201b242842456c", "hex"),
        "é да 東",
      ],
    ];
    for (const [format, content, text] of copies) {
      copy(content, format);
      await eventually(() => expect(jackdaw.texts(1)).toEqual([text]));
    }
  });

  test("copies made while nothing can be written are stored once it can", async () => {
    const { jackdaw, run, copy, press, expectFocusOn, readClipboard } =
      await openWithJackdaw();
    const limitFiles = (size) =>
      run("prlimit", `--pid=${jackdaw.process.pid}`, `--fsize=${size}:`);
    await limitFiles(0);
    copy("blue door");
    await eventually(async () =>
      expect(await readClipboard()).toBe("blue door"),
    );
    await press("ctrl+alt+v");
    await expectFocusOn(/^Jackdaw/);
    expect(jackdaw.texts()).toEqual([]);

    await limitFiles("unlimited");
    await eventually(() => expect(jackdaw.texts()).toEqual(["blue door"]));
  });
});
