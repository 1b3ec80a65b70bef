import type { ConnectionContext } from "./context";

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 600_000;

/** How long to wait after this many failures in a row. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

export interface Setback {
  failures: number;
  /** When the last of them was. */
  at: number;
}

/** Also true once the clock has been set back. */
export const isRetryDue = (setback: Setback | undefined, now: number) =>
  !setback || Math.abs(now - setback.at) >= backoffMs(setback.failures);

/** Marks the waiting clips as failed, unless the call was merely cut off by a stop or a lost network. */
export const noteFailure = async (
  { database, library, faults, network, signal }: ConnectionContext,
  step: "sync.cycle" | "sync.transfer",
) => {
  if (signal.aborted || !network.isOnline()) return;

  faults.record(step);
  const which = step === "sync.cycle" ? "all" : "assets";
  // On a full disk they stay pending, which is retried just the same.
  await faults.watch(
    "sync.mark",
    database.write((db) => library.syncing.markFailed(db, which)),
  );
};
