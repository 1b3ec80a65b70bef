import { readFileSync } from "node:fs";
import { t } from "@jackdaw/common/translations/translate";
import koffi from "koffi";
import { library, type Handle } from "../ffi";
import type { TrayMenu } from "../platform";
import type { MessageWindow } from "./messageWindow";
import { messageNamed, user32 } from "./user32";

const NOTIFYICONDATAW = koffi.struct("NOTIFYICONDATAW", {
  cbSize: "uint32",
  hWnd: "void *",
  uID: "uint",
  uFlags: "uint",
  uCallbackMessage: "uint",
  hIcon: "void *",
  szTip: "char16[128]",
  dwState: "uint32",
  dwStateMask: "uint32",
  szInfo: "char16[256]",
  uVersion: "uint",
  szInfoTitle: "char16[64]",
  dwInfoFlags: "uint32",
  guidItem: "uint32[4]",
  hBalloonIcon: "void *",
});

const notifyIcon = library("shell32.dll")<
  (action: number, data: object) => number
>("int Shell_NotifyIconW(uint32, NOTIFYICONDATAW *)");
const createIcon = user32<
  (
    png: Buffer,
    length: number,
    isIcon: 1,
    version: number,
    width: 0,
    height: 0,
    flags: 0,
  ) => Handle
>(
  "void *CreateIconFromResourceEx(void *, uint32, int, uint32, int, int, uint)",
);

/** Explorer broadcasts this when it starts, by when it knows of no earlier icon. */
const TASKBAR_CREATED = messageNamed("TaskbarCreated");
const ACTIONS = { add: 0, modify: 1, delete: 2 };
const HAS_MESSAGE_ICON_AND_TIP = 0b111;
const ICON_VERSION = 0x30000;
const WM_APP = 0x8000;
/** The left button's release, and the right's. */
const CLICKS = [0x202, 0x205];

/** Acts on a window's icon. False if the taskbar refuses. */
export const tellTaskbar = (
  action: keyof typeof ACTIONS,
  hWnd: Handle,
  icon = {},
) =>
  notifyIcon(ACTIONS[action], {
    cbSize: koffi.sizeof(NOTIFYICONDATAW),
    hWnd,
    ...icon,
  }) !== 0;

export const showTray = (
  { handle, onMessage }: MessageWindow,
  iconPath: string,
  [first]: TrayMenu,
) => {
  const png = readFileSync(iconPath);
  const icon = {
    uFlags: HAS_MESSAGE_ICON_AND_TIP,
    uCallbackMessage: WM_APP,
    hIcon: createIcon(png, png.length, 1, ICON_VERSION, 0, 0, 0),
    szTip: t("desktop.name"),
  };

  tellTaskbar("add", handle, icon);
  process.once("exit", () => tellTaskbar("delete", handle));
  onMessage(({ message, lParam }) => {
    if (message === TASKBAR_CREATED) tellTaskbar("add", handle, icon);
    if (message === WM_APP && CLICKS.includes(Number(lParam))) first.run();
  });
};
