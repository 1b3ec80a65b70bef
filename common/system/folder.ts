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
