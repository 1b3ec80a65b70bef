import type { ClipboardReader } from "@jackdaw/common/capture/clipboard";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Crypto, TextFolder } from "@jackdaw/common/system/ports";
import type { Subscribe } from "@jackdaw/common/system/signal";
import type { SlicedFolder, Slices } from "@jackdaw/common/system/slices";
import type { TextField } from "./field";
import type { Session } from "./session";

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextReplacement {
  shortcut: string;
  phrase: string;
}

/** A copied text that stays with the host, since JavaScript has no room for a long one. */
export interface HeldText {
  byteSize: number;
  /** SHA-256 of its UTF-8, in lower-case hex. */
  hash: string;
  slices: () => Slices;
}

interface KeyboardClipboard extends Pick<ClipboardReader, "describe"> {
  /** Null when the read is refused. The host holds one text at a time, until it is released. */
  readText: () => Promise<HeldText | null>;
  releaseText: () => void;
}

/** All that the keyboard needs from the system that shows it. */
export interface KeyboardHost {
  platform: "ios" | "android";
  clock: Clock;
  crypto: Pick<Crypto, "newId">;

  /** Reports the current session to a new listener, then each later one. Null when hidden. */
  onSession: Subscribe<Session | null>;
  field: TextField;

  /** Shared with the app. Behind a closed gate, only the settings file may be read. */
  handoff: SlicedFolder;
  /** Its subfolder, with the clips that the app publishes. */
  archive: SlicedFolder;
  /** The keyboard's own files. Always writable, and outside backups and sync. */
  learning: TextFolder;
  /** The files in `keyboard/assets`, which ship beside the bundle: `dictionary.bin` and `emoji.json`. */
  loadDictionary: () => Promise<ArrayBuffer>;
  loadEmoji: () => Promise<string>;
  /** Names from the user's contacts. Empty without permission. */
  contactNames: () => Promise<string[]>;
  /** Those that the user has set up in the system's settings. Null when the host cannot ask just now. */
  textReplacements: () => Promise<TextReplacement[] | null>;

  // These four need Full Access.
  clipboard: KeyboardClipboard;
  /** Puts an image or file into the field if that takes it, and otherwise on the clipboard. */
  pasteAsset: (asset: StoredAsset) => Promise<"inserted" | "copied">;
  haptic: (strength: "light" | "firm") => void;
  /** Asks the system to run the app's background sync. Android does at once, and iOS when it likes. */
  requestSync: () => Promise<void>;

  setHeight: (points: number) => void;
  switchKeyboard: () => void;
  hideKeyboard: () => void;
  /** Opens Settings on iOS, and the app on Android. False if the system refuses. */
  openAccessSetting: () => Promise<boolean>;
  /** iOS lays its own control over the globe key, which alone can offer the list of keyboards. */
  placeGlobeKey: (frame: Frame | null) => void;
  /** iOS only: an image address for an emoji, since each one drawn as text stays in memory for good. */
  emojiImage?: (emoji: string, points: number) => Promise<string>;
  /** The keys are on screen and work. Until then the host counts the launch as failed. */
  reportReady: () => void;
}
