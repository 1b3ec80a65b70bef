import type { Folder } from "../system/ports";

/** Somewhere in the user's own cloud that this device can sync through. */
export interface CloudPlace {
  kind: "icloud" | "googleDrive" | "folder";
  /** Never asks the user anything. Null while nobody is signed in, or no folder is chosen. */
  open: () => Promise<CloudFolder | null>;
  /** Asks for the account's consent or for a folder. False when the user declines. */
  connect: () => Promise<boolean>;
}

/** Unlike a local folder, it may show a file late, twice or half written. */
export interface CloudFolder extends Folder {
  /** A chosen folder's name, to show in Settings. */
  label?: string;
}

/** A transfer that is slower than this has stalled. */
export const SLOWEST_BYTES_PER_MS = 16;

export type CloudTrouble = "unreachable" | "refused" | "full" | "missing";

/** A cloud folder rejects with this when it knows the cause. Any other error counts as unreachable. */
export class CloudError extends Error {
  readonly trouble: CloudTrouble;

  constructor(trouble: CloudTrouble, options?: ErrorOptions) {
    super(`Cloud store: ${trouble}`, options);
    this.trouble = trouble;
  }
}

export const troubleOf = (error: unknown): CloudTrouble =>
  error instanceof CloudError ? error.trouble : "unreachable";

export const ERRNO_TROUBLES: Record<string, CloudTrouble> = {
  ENOSPC: "full",
  EDQUOT: "full",
  EACCES: "refused",
  EPERM: "refused",
  EROFS: "refused",
  ENOENT: "missing",
};

export const codeOf = (error: unknown) =>
  (error as { code?: string }).code ?? "";

/** Throws an error again, as a `CloudError` if its `code` is among these. */
export const explainedBy =
  (troubles: Record<string, CloudTrouble>) =>
  (cause: unknown): never => {
    const trouble = troubles[codeOf(cause)];
    throw trouble ? new CloudError(trouble, { cause }) : cause;
  };
