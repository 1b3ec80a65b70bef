// Window systems without a screen. Each serves the programs that its sandbox starts afterwards.
import { chownSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { openRemoteKeyboard } from "./remoteKeyboard";
import { eventually, firstLine, type Sandbox } from "./sandbox";

export const X11_NEEDS = { Xvfb: "xvfb", openbox: "openbox" };

/** Resolves to the display's name. */
export const startX11 = async ({ start, setVariables }: Sandbox) => {
  const server = start(
    "Xvfb",
    "-displayfd 1 -screen 0 1280x800x24 -nolisten tcp -noreset".split(" "),
  );
  const display = `:${await firstLine(server.stdout)}`;
  setVariables({ DISPLAY: display });
  await firstLine(start("openbox", ["--startup", "echo ready"]).stdout);
  return display;
};

export const SWAY_NEEDS = {
  sway: "sway",
  wtype: "wtype",
  setpriv: "util-linux",
};

const NOBODY = 65534;
const A_DAY_MS = "86400000";

/** Resolves to the path of the compositor's socket. */
export const startSway = async ({
  home,
  start,
  run,
  setVariables,
}: Sandbox) => {
  // Sway refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(home, NOBODY, NOBODY);
  const user = isRoot
    ? [`--reuid=${NOBODY}`, `--regid=${NOBODY}`, "--clear-groups"]
    : [];
  writeFileSync(join(home, "sway.conf"), "xwayland disable\nswaybg_command -");
  start("setpriv", [...user, "sway", "--config", "sway.conf"], {
    WLR_BACKENDS: "headless",
    WLR_RENDERER: "pixman",
  });

  const socketLike = (pattern: RegExp) =>
    eventually(() => {
      const name = readdirSync(home).find((entry) => pattern.test(entry));
      if (!name) throw new Error("Sway did not start");
      return name;
    });
  const socket = await socketLike(/^wayland-\d+$/);
  setVariables({
    WAYLAND_DISPLAY: socket,
    SWAYSOCK: await socketLike(/^sway-ipc/),
  });
  await eventually(() => run("swaymsg", "nop"));
  // Windows get the focus only while the seat has a keyboard.
  start("wtype", ["-k", "Shift_L", "-s", A_DAY_MS]);
  return join(home, socket);
};

export const MUTTER_NEEDS = {
  mutter: "mutter",
  Xwayland: "xwayland",
  "dbus-daemon": "dbus-daemon",
};

/** GNOME's compositor. `tap` takes a key's evdev code. */
export const startMutter = async ({ home, start, setVariables }: Sandbox) => {
  const bus = `unix:path=${join(home, "bus")}`;
  await firstLine(
    start("dbus-daemon", ["--session", "--print-address", `--address=${bus}`])
      .stdout,
  );
  const mutter = start(
    "mutter",
    [
      ..."--headless --wayland --virtual-monitor 1024x768 --".split(" "),
      ...[
        "sh",
        "-c",
        "echo $WAYLAND_DISPLAY $DISPLAY $XAUTHORITY; exec tail --pid=$PPID -f /dev/null",
      ],
    ],
    { DBUS_SESSION_BUS_ADDRESS: bus, GSETTINGS_BACKEND: "memory" },
  );
  const [WAYLAND_DISPLAY = "", DISPLAY = "", XAUTHORITY = ""] = (
    await firstLine(mutter.stdout)
  ).split(" ");
  setVariables({ WAYLAND_DISPLAY, DISPLAY, XAUTHORITY });
  const tap = await eventually(() => openRemoteKeyboard(bus));
  return { tap, display: DISPLAY, authority: XAUTHORITY };
};
