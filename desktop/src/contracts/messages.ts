// Everything that the picker's page and the main process say to each other.
import type { NamingOutcome } from "@jackdaw/common/actions/naming";
import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import type { Outcome } from "@jackdaw/common/clips/changes";
import { openableUrl } from "@jackdaw/common/clips/link";
import type { ListedClip } from "@jackdaw/common/clips/query";
import type { PinsBefore } from "@jackdaw/common/clips/tier";
import type { SyncStatus } from "@jackdaw/common/sync/status";
import type { Fault } from "@jackdaw/common/system/faultLog";
import * as z from "zod/mini";
import { shortcutSchema, type Shortcut, type System } from "./shortcut";

export interface Listing {
  rows: ListedClip[];
  /** How many more Pro would show. */
  hidden: number;
  hasMore: boolean;
}

/** The selected clip. A long text comes a part at a time, and a file's text is its name. */
export interface Detail {
  passages: string[];
  part: number;
  parts: number;
  /** Its web, e-mail and phone links, with Pro. */
  links: string[];
  /** Where it was copied, if that was on this device since Jackdaw started. */
  app?: string;
}

export type CopyOutcome = CaptureOutcome | "excludedApp" | "folder";

export interface Status {
  system: System;
  isPro: boolean;
  isPaused: boolean;
  shortcut: Shortcut;
  isShortcutTaken: boolean;
  /** What opens the picker, on a desktop where only the user can bind a key. */
  commandToBind: string | null;
  startsAtLogin: boolean;
  excludedApps: string[];
  /** The app that the picker was opened over. */
  targetApp?: string;
  /** The desktop lets no app paste into that one. */
  canOnlyCopy: boolean;
  sync: Omit<SyncStatus, "lastSyncedAt">;
  hasSyncFolder: boolean;
  /** The environment names the sync folder, so the user cannot choose one. */
  isSyncFolderFixed: boolean;
  /** Why the copy that is on the clipboard now was not saved. */
  skipped: CopyOutcome | null;
  /** A clear of the clipboard has erased a clip, which can still be saved. */
  hasErasedText: boolean;
  /** How many copies wait in memory until they can be stored. */
  waitingCopies: number;
  /** How many clips came back from a damaged history, until the user has read of it. */
  salvagedClips: number | null;
  /** The percentage of clips that are indexed, while many are not. */
  indexing: number | null;
  faults: Fault[];
}

export type Pane = "clips" | "settings" | "welcome";

/** The clip is on the clipboard, but could not be pasted. */
type PasteObstacle = "noWindow" | "notPermitted" | "keyHeld" | "onlyCopied";

const clipId = z.string();
const nothing = z.void();

/** The input of each request that the page can make. */
export const requestSchemas = {
  status: nothing,
  list: z.object({ search: z.string(), limit: z.int().check(z.positive()) }),
  /** Answers once the latest copy is in the history. */
  catchUp: nothing,
  /** Without a part, it asks for the one with the first match. */
  detail: z.object({
    id: clipId,
    search: z.string(),
    part: z.optional(z.int().check(z.nonnegative())),
  }),
  picture: z.object({
    assetRef: z.hash("sha256"),
    size: z.enum(["tile", "preview"]),
  }),
  paste: clipId,
  openLink: z.string().check(z.refine((url) => openableUrl(url) === url)),
  pin: clipId,
  unpin: clipId,
  restorePin: z.object({ id: clipId, pinnedAt: z.int(), pinCount: z.int() }),
  setName: z.object({ id: clipId, name: z.string() }),
  remove: z.array(clipId),
  restore: z.object({ ids: z.array(clipId), pinCount: z.int() }),
  prolongUndo: nothing,
  clear: z.object({ keepPins: z.boolean() }),
  dismissSalvageNotice: nothing,
  saveSkipped: nothing,
  saveErased: nothing,
  setPaused: z.boolean(),
  setExcluded: z.object({
    app: z.string().check(z.minLength(1)),
    isExcluded: z.boolean(),
  }),
  setStartAtLogin: z.boolean(),
  setShortcut: shortcutSchema,
  copyCommand: nothing,
  setSyncOn: z.boolean(),
  chooseSyncFolder: nothing,
  acceptSyncStore: nothing,
  retrySync: nothing,
  copyFaultLog: nothing,
  close: nothing,
  quit: nothing,
};

interface Answers {
  status: Status;
  list: Listing;
  detail: Detail | null;
  /** A data URL, or null for a picture that cannot be drawn. */
  picture: string | null;
  paste: PasteObstacle | "pasted" | "gone" | "needsPro" | "notHereYet";
  /** False when no app opens it. */
  openLink: boolean;
  pin: Outcome;
  unpin: PinsBefore & { isNowHidden: boolean };
  restorePin: Outcome;
  setName: NamingOutcome;
  remove: PinsBefore;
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
