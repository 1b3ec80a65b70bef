// Everything that the picker's page and the main process say to each other.
import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import type { Outcome } from "@jackdaw/common/clips/changes";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import type { ClipCounts } from "@jackdaw/common/clips/query";
import type { SyncStatus } from "@jackdaw/common/sync/status";
import type { Fault } from "@jackdaw/common/system/faultLog";
import * as z from "zod/mini";
import { shortcutSchema, type Shortcut } from "./shortcut";

export interface Listing {
  rows: ClipSummary[];
  counts: ClipCounts;
  hasMore: boolean;
}

export interface Status {
  isPro: boolean;
  isPaused: boolean;
  shortcut: Shortcut;
  isShortcutTaken: boolean;
  sync: Pick<SyncStatus, "phase" | "label" | "skippedFiles">;
  /** The environment names the sync folder, so the user cannot choose one. */
  isSyncFolderFixed: boolean;
  /** Why the copy that is on the clipboard now was not saved. */
  skipped: CaptureOutcome | null;
  /** How many clips came back from a damaged history, until the user has read of it. */
  salvagedClips: number | null;
  faults: Fault[];
}

export type Pane = "clips" | "settings";

/** The clip is on the clipboard, but could not be pasted. */
type PasteObstacle = "noWindow" | "notPermitted" | "keyHeld";

const clipId = z.string();
const nothing = z.void();

/** The input of each request that the page can make. */
export const requestSchemas = {
  status: nothing,
  list: z.object({ search: z.string(), limit: z.int().check(z.positive()) }),
  thumbnail: z.hash("sha256"),
  paste: clipId,
  pin: clipId,
  unpin: clipId,
  restorePin: z.object({ id: clipId, pinnedAt: z.int() }),
  remove: z.array(clipId),
  restore: z.array(clipId),
  prolongUndo: nothing,
  clear: z.object({ keepPins: z.boolean() }),
  dismissSalvageNotice: nothing,
  saveAnyway: nothing,
  setPaused: z.boolean(),
  setShortcut: shortcutSchema,
  setSyncOn: z.boolean(),
  chooseSyncFolder: nothing,
  acceptSyncStore: nothing,
  copyFaultLog: nothing,
  close: nothing,
  quit: nothing,
};

interface Answers {
  status: Status;
  list: Listing;
  /** A data URL, or null for a picture that cannot be drawn. */
  thumbnail: string | null;
  paste: PasteObstacle | "pasted" | "gone" | "needsPro" | "notHereYet";
  pin: Outcome;
  unpin: { isNowHidden: boolean };
  restorePin: Outcome;
  restore: Outcome;
  /** False when another app has the shortcut. */
  setShortcut: boolean;
}

export type RequestName = keyof typeof requestSchemas;

export type Requests = {
  [Name in RequestName]: (
    input: z.infer<(typeof requestSchemas)[Name]>,
  ) => Promise<Name extends keyof Answers ? Answers[Name] : unknown>;
};

/** What the main process tells the page unasked. */
export interface PageEvents {
  /** Null when the picker is hidden. */
  paneChanged: (pane: Pane | null) => void;
  clipsChanged: () => void;
  statusChanged: (status: Status) => void;
}
