import type { Subscribe } from "./signal";
/** A flat folder of whole files. Names are plain names, never paths. */
export interface Folder<Content = Uint8Array> {
  list: () => Promise<string[]>;
  /** Resolves to null when there is no such file. */
  read: (name: string) => Promise<Content | null>;
  /** Replaces the file atomically: a reader sees the old content or the new. */
  write: (name: string, content: Content) => Promise<void>;
  /** Succeeds when there is no such file. */
  remove: (name: string) => Promise<void>;
}

export type TextFolder = Folder<string>;

/** Small values that outlive a launch. AsyncStorage has this shape. */
export interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Crypto {
  /** Lower-case hex. Text is hashed as UTF-8. */
  sha256: (data: string | Uint8Array) => Promise<string>;
  /** A random UUID. */
  newId: () => string;
}

export interface Network {
  isOnline: () => boolean;
  onChange: Subscribe;
}
