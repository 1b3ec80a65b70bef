import { connectToWayland } from "@jackdaw/desktop/src/main/platform/wayland/connection";
import { openDataControl } from "@jackdaw/desktop/src/main/platform/wayland/dataControl";
import { startSway, SWAY_NEEDS } from "@jackdaw/dev/src/desktop/displays";
import { end, eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { describeWith, openSandbox } from "./support/sandbox";

const NEEDS = {
  ...SWAY_NEEDS,
  "wl-copy": "wl-clipboard",
  foot: "foot",
  mousepad: "mousepad",
};
const SECRET = {
  "text/plain": Buffer.from("hush"),
  "x-kde-passwordManagerHint": Buffer.from("secret"),
};
const AWKWARD = "\t <b>Crème</b> brûlée  \nשלום 👩‍💻 $(date) \\n\n";

const focusedIn = (node) =>
  node.focused
    ? node
    : [...node.nodes, ...node.floating_nodes].map(focusedIn).find(Boolean);

const openSway = async (options) => {
  const sandbox = openSandbox();
  const { start, run } = sandbox;
  const socket = await startSway(sandbox);
  const jackdaw = await sandbox.startJackdaw(options);

  const expectFocusOn = (title) =>
    eventually(async () =>
      expect(
        focusedIn(JSON.parse(await run("swaymsg", "-t", "get_tree"))).name,
      ).toMatch(title),
    );
  const openTerminal = async (appId = "foot") => {
    const child = start("foot", [
      "-a",
      appId,
      "-T",
      appId,
      "sh",
      "-c",
      "cat > typed.txt",
    ]);
    await expectFocusOn(appId);
    return child;
  };
  const copy = (text) =>
    start("wl-copy", ["--foreground", "--type", "text/plain"]).stdin.end(text);
  const save = async (text) => {
    copy(text);
    await eventually(() => expect(jackdaw.texts(1)[0] === text).toBe(true));
  };
  /** As the key would that the user has bound. */
  const openPicker = async () => {
    await run("sh", "-c", jackdaw.greeting.split("bind a key to: ")[1]);
    await expectFocusOn("Jackdaw");
  };
  return {
    ...sandbox,
    socket,
    jackdaw,
    expectFocusOn,
    openTerminal,
    copy,
    save,
    openPicker,
  };
};

describeWith(NEEDS, "under sway", () => {
  test("the first run names a command, which opens the picker, and Return pastes into a terminal", async () => {
    const {
      run,
      read,
      jackdaw,
      save,
      expectFocusOn,
      openTerminal,
      openPicker,
    } = await openSway({ isFirstRun: true });
    await expectFocusOn("Jackdaw");
    await run("swaymsg", "kill");
    await expectFocusOn(/^(?!Jackdaw)/);
    await openTerminal();
    await save(AWKWARD);
    await save("blue door");

    await openPicker();
    await run("wtype", "-k", "Down", "-k", "Return");
    await eventually(() => expect(read("typed.txt")).toBe(AWKWARD));
    expect(jackdaw.texts()).toEqual(["blue door", AWKWARD]);
  });

  test("Return pastes a long text into a GTK window", async () => {
    const { start, run, read, save, expectFocusOn, openPicker } =
      await openSway();
    const text = "Łódź, and a few more words\n".repeat(20_000);
    await run("touch", "note.txt");
    start("mousepad", ["--disable-server", "note.txt"]);
    await expectFocusOn("note.txt");
    await save(text);

    await openPicker();
    await run("wtype", "-k", "Return");
    await expectFocusOn(/^\*.*note\.txt/);
    // GTK overlooks the last key of a keymap, and wtype makes one of the keys that it is given.
    await run("wtype", "-M", "ctrl", "s", "-m", "ctrl", "-k", "Shift_L");
    await eventually(() => expect(read("note.txt") === text).toBe(true));
  });

  test("a marked secret is never asked for, and a password manager's window is left out", async () => {
    const { socket, run, jackdaw, copy, save, openTerminal, openPicker } =
      await openSway();
    const wayland = await connectToWayland(socket);
    const asked = jest.spyOn(wayland, "takeDescriptor");
    await openDataControl(wayland).offer("clipboard", SECRET);
    await openPicker();

    const vault = await openTerminal("org.keepassxc.KeePassXC");
    await wayland.sync();
    expect(asked).not.toHaveBeenCalled();
    wayland.close();
    copy("correct horse");
    await eventually(async () =>
      expect(await run("wl-paste", "-n")).toBe("correct horse"),
    );

    await openTerminal();
    await end(vault);
    await save("blue door");
    expect(jackdaw.texts()).toEqual(["blue door"]);
  });

  test("an app that empties the clipboard between a secret and its next copy has that saved", async () => {
    const { socket, jackdaw, openTerminal } = await openSway();
    await openTerminal("notes");
    const { offer } = openDataControl(await connectToWayland(socket));
    for (const formats of [
      SECRET,
      {},
      { "text/plain": Buffer.from("blue door") },
    ])
      await offer("clipboard", formats);
    await eventually(() => expect(jackdaw.texts()).toEqual(["blue door"]));
  });

  test("a timed clear erases its token, and an app that quits does not", async () => {
    const { run, jackdaw, save, openTerminal } = await openSway();
    const first = await openTerminal("alacritty");
    await save("nougat");
    await end(first);
    await run("wl-copy", "--clear");

    await openTerminal();
    await save("marzipan");
    await run("wl-copy", "--clear");
    await eventually(() => expect(jackdaw.texts()).toEqual(["nougat"]));
  });
});
