import { startOfMinute } from "date-fns/startOfMinute";
import type { CloudPlace, CloudTrouble } from "./cloudPlace";

type SyncPhase =
  /** The first cycle has not ended yet. */
  | "starting"
  | "ready"
  | "off"
  /** Nobody is signed in, or no folder is chosen. */
  | "localOnly"
  | PauseReason;

/** The store is not the one that this device knows, so sync waits for the user's word. */
export type StoreQuestion = "wiped" | "foreign";

export type PauseReason = "offline" | CloudTrouble | StoreQuestion;

export interface SyncStatus {
  phase: SyncPhase;
  place: CloudPlace["kind"] | null;
  /** A chosen folder's name. */
  label: string | null;
  lastSyncedAt: number | null;
  /** How many files in the store could not be read, and were skipped. */
  skippedFiles: number;
  /** How many have yet to arrive whole. */
  lateFiles: number;
  isClockWrong: boolean;
}

export const isQuestion = (phase: SyncPhase): phase is StoreQuestion =>
  phase === "wiped" || phase === "foreign";

export const isPaused = (phase: SyncPhase): phase is PauseReason =>
  !["starting", "ready", "off", "localOnly"].includes(phase);

/** What the keyboard is told. It is to the minute, so that each poll does not rewrite a file. */
export const progressOf = ({ phase, lastSyncedAt }: SyncStatus) =>
  phase === "starting"
    ? null
    : {
        isOn: phase === "ready" || isPaused(phase),
        syncedAt: lastSyncedAt && startOfMinute(lastSyncedAt).getTime(),
      };
