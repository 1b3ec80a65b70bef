import type { IncomingFile } from "../clips/content";

/** What can be known of the clipboard without reading it, and so without a paste prompt. */
export interface ClipboardDescription {
  /** Differs after every copy. It can restart at a reboot, so compare it only for equality. */
  changeCount: number;
  /**
   * The system's own names for the formats on offer. A marker that has a value, such as Android's
   * sensitive flag, is listed only when that value asks for secrecy.
   */
  types: string[];
  hasText: boolean;
  /** An image, or on a desktop also copied files. */
  hasFiles: boolean;
  /** Desktop only: the window class, bundle id or program name of the app that copied. */
  sourceApp?: string;
}

export interface ClipboardReader {
  describe: () => Promise<ClipboardDescription>;
  /** Resolves to null when the user or the system refuses the read. */
  readText: () => Promise<string | null>;
  /** Resolves to no files when the read is refused. */
  readFiles: () => Promise<IncomingFile[]>;
}
