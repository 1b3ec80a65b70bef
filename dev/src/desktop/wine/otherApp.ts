// Any other Windows program, and the user's hands and eyes.
import { setTimeout as sleep } from "node:timers/promises";
import publisher from "@jackdaw/common/publisher.json";
import { callsOver } from "@jackdaw/desktop/src/main/history/threadCalls";
import type { Handle } from "@jackdaw/desktop/src/main/platform/ffi";
import { holdClipboard } from "@jackdaw/desktop/src/main/platform/windows/clipboardAccess";
import {
  formatsOf,
  readPaths,
} from "@jackdaw/desktop/src/main/platform/windows/formats";
import { createMessageWindow } from "@jackdaw/desktop/src/main/platform/windows/messageWindow";
import { tellTaskbar } from "@jackdaw/desktop/src/main/platform/windows/notifyIcon";
import { pressTogether } from "@jackdaw/desktop/src/main/platform/windows/pasteTarget";
import {
  activate,
  foregroundWindow,
  messageNamed,
  user32,
} from "@jackdaw/desktop/src/main/platform/windows/user32";
import { channelsToStarter } from "./channels";

type Name = string | null;
const findIn = user32<
  (parent: Handle, after: null, kind: Name, title: Name) => Handle
>("void *FindWindowExW(void *, void *, str16, str16)");
const send = user32<
  (window: Handle, message: number, room: number, text: Buffer | null) => number
>("intptr_t SendMessageW(void *, uint, uintptr_t, void *)");

const WM_GETTEXT = 0xd;
const EVERY_WINDOW = 0xffffn;
const TEXT_CHARACTERS = 1024;

const { handle } = createMessageWindow("other");
const notepad = () => findIn(null, null, "Notepad", null);
const iconWindow = () => findIn(null, null, null, publisher.appId);

const textOf = (window: Handle) => {
  const text = Buffer.alloc(2 * TEXT_CHARACTERS);
  const length = send(window, WM_GETTEXT, TEXT_CHARACTERS, text);
  return text.toString("utf16le", 0, 2 * length);
};

const copy = (formats: Record<string, Buffer>) =>
  holdClipboard(handle, ({ replace }) => replace(formats));

const channel = channelsToStarter();

const hold = (ms: number) =>
  holdClipboard(handle, () => {
    channel("holding").postMessage(null);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);
  });

const actions = {
  copy,
  hold,
  copyAndHold: (formats: Record<string, Buffer>, ms: number) =>
    copy(formats).then(() => hold(ms)),
  copyEach: async (texts: string[], gapMs: number) => {
    for (const text of texts)
      await Promise.all([
        sleep(gapMs),
        copy(await formatsOf({ kind: "text", text })),
      ]);
  },
  read: (format: string) =>
    holdClipboard(handle, ({ read }) => read(format, Infinity)),
  readPaths: () => holdClipboard(handle, readPaths),
  press: pressTogether,
  focusNotepad: () => activate(notepad()),
  notepadText: () => textOf(findIn(notepad(), null, "Edit", null)),
  foregroundTitle: () => textOf(foregroundWindow()),
  hasTrayIcon: () => tellTaskbar("modify", iconWindow()),
  /** All that a program sees of it: its icon is gone, and a broadcast says why. */
  restartExplorer: () => {
    tellTaskbar("delete", iconWindow());
    send(EVERY_WINDOW, messageNamed("TaskbarCreated"), 0, null);
  },
};

export type OtherApp = typeof actions;
callsOver(channel("actions"), actions);
