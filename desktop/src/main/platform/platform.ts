import type {
  ClipboardDescription,
  ClipboardReader,
} from "@jackdaw/common/capture/clipboard";
import type { Subscribe } from "@jackdaw/common/system/signal";
import type { Shortcut, System } from "@jackdaw/desktop/src/contracts/shortcut";

/** A clip on its way to the clipboard. A picture is a PNG that never had a file name. */
export type Outgoing =
  { kind: "text"; text: string } | { kind: "picture" | "file"; path: string };

/** Where a copy was made. What a system does not tell is left out. */
export interface CopySource {
  /** The app that had the focus. */
  app?: string;
  /** The app's other names, and that of the program that owns the clipboard. */
  otherNames?: string[];
  /** Whether the app itself made the copy, and not some program without a window. */
  isByApp?: boolean;
}

/** What one change put on the clipboard. Nothing of its content has been read. */
export interface Offer
  extends
    Pick<ClipboardDescription, "types" | "hasText" | "hasFiles">,
    Pick<ClipboardReader, "readText" | "readFiles"> {
  source: CopySource;
  /** It looks like the last copy, which the desktop offers again now that its app has quit. */
  mayBeRepeat?: boolean;
  isReplaced: () => boolean;
  /** Whether the clipboard was emptied on purpose, and not because an app quit. */
  wasCleared: () => Eventually<boolean>;
}

export interface SystemClipboard {
  /** Another app has changed the clipboard. Our own writes are not reported. */
  onChange: Subscribe<Promise<Offer>>;
  /** Resolves once every change made so far has been reported. */
  catchUp: () => Eventually<unknown>;
  write: (content: Outgoing) => Promise<void>;
}

type Eventually<Value> = Value | Promise<Value>;

/** The window that had focus before the picker opened. */
export interface PasteTarget {
  app?: string;
  /** False when it is gone. */
  focus: () => Eventually<boolean>;
  /** False when the system does not permit it. Missing where it never does. */
  pressPaste?: (content: Outgoing) => Eventually<boolean>;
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

/** The system's note to run one command at login. A note of any other command counts as off. */
export interface LoginItem {
  isOn: () => Eventually<boolean>;
  set: (isOn: boolean) => Eventually<unknown>;
}

/** What Jackdaw needs from a desktop system. All of it lasts as long as the process. */
export interface Platform {
  system: System;
  clipboard: SystemClipboard;
  window: PickerWindow;
  /** Resolves once the shown window has the keyboard. */
  focusPicker: () => Promise<unknown>;
  focusedWindow: () => Eventually<PasteTarget | null>;
  /** Whether a key is down that would mix into a paste. */
  isKeyHeld: () => Eventually<boolean>;
  /** False on Wayland, where only the compositor can bind a key for every window. */
  hasGlobalShortcuts: boolean;
  /** Resolves to a function that releases the shortcut, or to null when another app has it. */
  registerShortcut: (
    shortcut: Shortcut,
    onPress: () => Promise<void>,
  ) => Promise<(() => void) | null>;
  loginItem: (command: string[]) => LoginItem;
  /** Null when the user cancels. */
  chooseFolder: (title: string) => Promise<string | null>;
  /** In the browser, mail app or dialler. False when there is none. */
  openLink: (url: string) => Promise<boolean>;
  /** Does nothing on a desktop that has no tray. */
  showTray: (iconPath: string, menu: TrayMenu) => void;
}
