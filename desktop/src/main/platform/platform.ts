import type { ClipboardReader } from "@jackdaw/common/capture/clipboard";
import type { Subscribe } from "@jackdaw/common/system/signal";

import type { Shortcut } from "@jackdaw/desktop/src/contracts/shortcut";

/** A clip on its way to the clipboard. A picture is a PNG that never had a file name. */
export type Outgoing =
  { kind: "text"; text: string } | { kind: "picture" | "file"; path: string };

export interface SystemClipboard extends ClipboardReader {
  /** Another app has changed the clipboard. Our own writes are not reported. */
  onChange: Subscribe;
  /** Whether the latest change left no format at all on purpose, and not because an app quit. */
  wasCleared: () => Promise<boolean>;
  write: (content: Outgoing) => Promise<void>;
}

type Eventually<Value> = Value | Promise<Value>;

/** The window that had focus before the picker opened. */
export interface PasteTarget {
  /** False when it is gone. */
  focus: () => Promise<boolean>;
  /** False when the system does not permit it. */
  pressPaste: (content: Outgoing) => Eventually<boolean>;
}

export interface PickerWindow {
  /** Resolves at the page's first message. */
  load: (html: string) => Promise<void>;
  show: () => void;
  hide: () => void;
  send: (message: string) => void;
  onMessage: Subscribe<string>;
  /** It has lost focus, or the system asks it to close. */
  onDismiss: Subscribe;
}

/** The first item is what a plain click on the icon does, where the tray has no menu. */
export type TrayMenu = [TrayItem, ...TrayItem[]];

interface TrayItem {
  label: string;
  run: () => void;
}

/** What Jackdaw needs from a desktop system. All of it lasts as long as the process. */
export interface Platform {
  clipboard: SystemClipboard;
  window: PickerWindow;
  /** Resolves once the shown window has the keyboard. */
  focusPicker: () => Promise<unknown>;
  focusedWindow: () => Eventually<PasteTarget | null>;
  /** Whether a key is down that would mix into a paste. */
  isKeyHeld: () => Eventually<boolean>;
  /** Resolves to a function that releases the shortcut, or to null when another app has it. */
  registerShortcut: (
    shortcut: Shortcut,
    onPress: () => Promise<void>,
  ) => Promise<(() => void) | null>;
  /** Null when the user cancels. */
  chooseFolder: (title: string) => Promise<string | null>;
  /** Does nothing on a desktop that has no tray. */
  showTray: (iconPath: string, menu: TrayMenu) => void;
}
