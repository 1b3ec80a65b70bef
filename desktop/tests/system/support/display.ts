import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { startX11, X11_NEEDS } from "@jackdaw/dev/src/desktop/displays";
import { eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { describeWith, openSandbox } from "./sandbox";

const NEEDS = {
  ...X11_NEEDS,
  xclip: "xclip",
  xdotool: "xdotool",
  xterm: "xterm",
  mousepad: "mousepad",
  setxkbmap: "x11-xkb-utils",
  prlimit: "util-linux",
};

export const describeOnX11 = (name, defineTests) =>
  describeWith(NEEDS, name, defineTests);

/** A user at an X display of their own. */
export const openDisplay = async () => {
  const sandbox = openSandbox();
  const { home, start, run } = sandbox;
  const display = await startX11(sandbox);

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
    ...sandbox,
    display,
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
  };
};

/** The same, with Jackdaw running. */
export const openWithJackdaw = async (syncFolder) => {
  const display = await openDisplay();
  const jackdaw = await display.startJackdaw({ syncFolder });

  const save = async (text) => {
    const owner = display.copy(text);
    await eventually(() => expect(jackdaw.texts(1)[0] === text).toBe(true));
    return owner;
  };
  return { ...display, jackdaw, save };
};
