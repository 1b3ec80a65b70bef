import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { startJackdaw } from "@jackdaw/dev/src/desktop/jackdawProcess";
import {
  eventually,
  requirePrograms,
  startVirtualDesktop,
} from "@jackdaw/dev/src/desktop/virtualDesktop";

requirePrograms({
  xclip: "xclip",
  xdotool: "xdotool",
  xterm: "xterm",
  mousepad: "mousepad",
});

export const program = require.resolve("@jackdaw/desktop/dist/test/main.mjs");

const desktops = [];

afterEach(async () => {
  for (const desktop of desktops.splice(0)) await desktop.close();
});

/** A user at a virtual desktop, which is closed after the test. */
export const openDisplay = async () => {
  const desktop = await startVirtualDesktop();
  desktops.push(desktop);
  const { home, start, run } = desktop;

  const press = (...keys) => run("xdotool", "key", ...keys);
  const expectFocusOn = (title) =>
    eventually(async () =>
      expect(await run("xdotool", "getactivewindow", "getwindowname")).toMatch(
        title,
      ),
    );

  const openMousepad = async () => {
    const path = join(home, "note.txt");
    writeFileSync(path, "");
    const child = start("mousepad", ["--disable-server", path]);
    await expectFocusOn("note.txt");

    const saveOnceChanged = async () => {
      await expectFocusOn(/^\*.*note\.txt/);
      await press("ctrl+s");
      await expectFocusOn(/^[^*]*note\.txt/);
      return readFileSync(path, "utf8");
    };
    return { process: child, saveOnceChanged };
  };

  return {
    ...desktop,
    press,
    expectFocusOn,
    openMousepad,
    copy: (content, format = "UTF8_STRING") => {
      const child = start("xclip", [
        "-quiet",
        "-selection",
        "clipboard",
        "-t",
        format,
      ]);
      child.stdin.end(content);
      return child;
    },
    readClipboard: (format = "UTF8_STRING") =>
      run("xclip", "-out", "-selection", "clipboard", "-t", format),
    isPickerShown: () =>
      run("xdotool", "search", "--onlyvisible", "--name", "^Jackdaw$").then(
        Boolean,
        () => false,
      ),
    startJackdaw: (syncFolder) =>
      startJackdaw(desktop, {
        program,
        dataFolder: join(home, "data"),
        syncFolder,
      }),
  };
};

/** The same, with Jackdaw running. */
export const openWithJackdaw = async (syncFolder) => {
  const display = await openDisplay();
  const jackdaw = await display.startJackdaw(syncFolder);

  const save = async (text) => {
    const owner = display.copy(text);
    await eventually(() => expect(jackdaw.texts(1)[0] === text).toBe(true));
    return owner;
  };
  return { ...display, jackdaw, save };
};
