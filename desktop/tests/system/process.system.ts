import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, readlinkSync, statSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { defaultShortcut } from "@jackdaw/desktop/src/contracts/shortcut";
import { grabShortcut } from "@jackdaw/desktop/src/main/platform/x11/keyGrab";
import { eventually, firstLine } from "@jackdaw/dev/src/desktop/sandbox";
import { build } from "esbuild";
import { connect } from "./support/copier";
import { describeOnX11, openDisplay, openWithJackdaw } from "./support/display";
import { program } from "./support/sandbox";

describeOnX11("of the program on X11", () => {
  test("starting again opens the first instance's picker", async () => {
    const { jackdaw, start, expectFocusOn } = await openWithJackdaw();
    const second = start(process.execPath, [program], {
      JACKDAW_DATA_DIR: jackdaw.dataFolder,
    });
    expect(await firstLine(second.stdout)).toMatch("already running");
    await expectFocusOn(/^Jackdaw/);
  });

  test("its data is for its owner alone, it has no network socket, and it ends cleanly", async () => {
    const { jackdaw, save } = await openWithJackdaw();
    await save("blue door");

    const paths = [
      ".",
      ...readdirSync(jackdaw.dataFolder, { recursive: true }),
    ];
    expect(
      paths.filter(
        (path) =>
          statSync(join(jackdaw.dataFolder, path), { throwIfNoEntry: false })
            ?.mode & 0o077,
      ),
    ).toEqual([]);

    const proc = `/proc/${jackdaw.process.pid}`;
    const networkSockets = ["tcp", "tcp6", "udp", "udp6"]
      .map((table) => readFileSync(`${proc}/net/${table}`, "utf8"))
      .join();
    const ownSockets = await eventually(() =>
      readdirSync(`${proc}/fd`).flatMap(
        (descriptor) =>
          /^socket:\[(\d+)/.exec(
            readlinkSync(`${proc}/fd/${descriptor}`),
          )?.[1] ?? [],
      ),
    );
    expect(ownSockets).not.toEqual([]);
    expect(
      ownSockets.filter((inode) => networkSockets.includes(` ${inode} `)),
    ).toEqual([]);

    await jackdaw.stop();
    expect(jackdaw.process.exitCode).toBe(0);
  });

  test("when another app has the shortcut, it says so and another can be chosen", async () => {
    const { display, press, startJackdaw, expectFocusOn, isPickerShown } =
      await openDisplay();
    await grabShortcut(
      await connect(display),
      defaultShortcut("linux"),
      async () => undefined,
    );

    const { greeting, dataFolder } = await startJackdaw();
    expect(greeting).toMatch("another app uses Ctrl+Alt+V");
    await expectFocusOn(/^Jackdaw/);

    await press("ctrl+comma", "Tab", "Tab", "space", "super+shift+j");
    await eventually(() =>
      expect(
        readFileSync(join(dataFolder, "preferences/desktop.json"), "utf8"),
      ).toMatch("Meta"),
    );
    await press("Escape", "Escape", "Escape");
    await eventually(async () => expect(await isPickerShown()).toBe(false));
    await press("super+shift+j");
    await expectFocusOn(/^Jackdaw/);
  });

  test("while it hangs the keyboard goes on working, and afterwards so does the shortcut", async () => {
    const { jackdaw, press, openMousepad, isPickerShown } =
      await openWithJackdaw();
    const mousepad = await openMousepad();
    jackdaw.process.kill("SIGSTOP");
    await eventually(() =>
      expect(
        readFileSync(`/proc/${jackdaw.process.pid}/status`, "utf8"),
      ).toMatch("stopped"),
    );
    await press("ctrl+alt+v", "a");
    expect(await mousepad.saveOnceChanged()).toBe("a");

    jackdaw.process.kill("SIGCONT");
    await eventually(async () => {
      await press("ctrl+alt+v");
      expect(await isPickerShown()).toBe(true);
    });
  });

  test("without a display it says what it needs", () => {
    const env = { JACKDAW_DATA_DIR: scratchFolder() };
    const { status, stderr } = spawnSync(process.execPath, [program], {
      env,
      encoding: "utf8",
    });
    expect(stderr).toMatch(
      /^Jackdaw cannot run\. It needs a desktop session.*\n$/,
    );
    expect(status).toBe(1);
  });

  test("the system's folder dialog opens from Settings, and leads back there", async () => {
    const { press, expectFocusOn } = await openWithJackdaw();
    await press("ctrl+alt+v", "ctrl+comma", ...Array(7).fill("Tab"), "space");
    await expectFocusOn("Choose a folder");
    await press("Escape");
    await expectFocusOn(/^Jackdaw/);
  });

  test("the first run offers to start at login, with a command that works", async () => {
    const { run, read, press, startJackdaw, expectFocusOn } =
      await openDisplay();
    await startJackdaw({ isFirstRun: true });
    await expectFocusOn(/^Jackdaw/);
    await press("shift+Tab", "space");

    const command = await eventually(
      () => /Exec=(.*)/.exec(read(".config/autostart/app.jackdaw.desktop"))[1],
    );
    expect(await run("sh", "-c", command)).toMatch("already running");
  });

  // WebKit cannot run under this limit, which a full disk does not put on its shared memory.
  test("the history opens where nothing can be written", async () => {
    const { jackdaw, start, save } = await openWithJackdaw();
    await save("blue door");
    await jackdaw.stop();

    const script = join(program, "../printNewest.cjs");
    await build({
      entryPoints: [require.resolve("./support/printNewest")],
      outfile: script,
      bundle: true,
      platform: "node",
      external: ["better-sqlite3"],
    });
    const limited = start("prlimit", [
      "--fsize=0",
      process.execPath,
      script,
      jackdaw.dataFolder,
    ]);
    expect(await firstLine(limited.stdout)).toBe("blue door");
  });
});
