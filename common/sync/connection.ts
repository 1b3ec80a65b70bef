import type { Turns } from "../database/connection";
import { troubleOf, type CloudPlace } from "./cloudPlace";
import type { Cycle, SyncContext } from "./context";
import { compactSome } from "./cycle/compaction";
import { pullAll, pushAll } from "./cycle/exchange";
import { enterStore, loadWriter } from "./cycle/membership";
import { createNoteReader, publishNote } from "./cycle/notes";
import { noteFailure } from "./cycle/outbox";
import { resendLost } from "./cycle/repair";
import { interruptible } from "./interruptible";
import { createSchedule } from "./schedule";
import type { SyncStatus } from "./status";
import { openCloudStore } from "./store/cloudStore";
import { createSkipList } from "./store/skipList";
import { createTransfers } from "./transfers";

interface ConnectionOptions {
  place: CloudPlace;
  /** The user has agreed to join whatever store is there now. */
  hasConsent: boolean;
  isInUse: () => boolean;
  onStatus: (news: Partial<SyncStatus>) => void;
}

export type Connection = ReturnType<typeof createConnection>;

/** Syncs with one place until it is stopped. */
export const createConnection = (
  syncContext: SyncContext,
  { place, hasConsent, isInUse, onStatus }: ConnectionOptions,
) => {
  const stopper = new AbortController();
  const context = { ...syncContext, signal: stopper.signal };
  const { clock, network, signal } = context;
  const openFolder = interruptible(place.open, signal);
  const skipped = createSkipList(clock);
  const readNotes = createNoteReader();
  let hasEntered = false;

  const report = (news: Partial<SyncStatus>) => {
    if (!signal.aborted) onStatus(news);
  };

  const exchange = async (cycle: Cycle) => {
    await readNotes(cycle);
    await pullAll(cycle);
    await resendLost(cycle);
    // New clips go out between the steps of a long compaction.
    do {
      await pushAll(cycle);
    } while (await compactSome(cycle));
    await publishNote(cycle);
  };

  const visit = async (database: Turns): Promise<Partial<SyncStatus>> => {
    const folder = await openFolder();
    report({ label: folder?.label ?? null });
    if (!folder) return { phase: "localOnly" };
    if (!network.isOnline()) return { phase: "offline" };

    // Asked before the listing, which must not predate the end of the last round.
    const mayTransfer = transfers.mayStart();
    const writer = await loadWriter({ ...context, database });
    const store = await openCloudStore(folder, { ...context, writer, skipped });
    const cycle = { ...context, database, store };
    const question = await enterStore(cycle, hasConsent && !hasEntered);
    if (question) return { phase: question };
    if (!hasEntered) report({ phase: "starting" });
    hasEntered = true;

    try {
      await exchange(cycle);
    } finally {
      // Also after a failure: removing a deleted file is what makes room in a full cloud.
      if (mayTransfer) transfers.start(cycle);
    }
    return {
      phase: transfers.trouble() ?? "ready",
      lastSyncedAt: clock.now(),
      skippedFiles: store.list().filter(skipped.has).length,
    };
  };

  const runCycle = async () => {
    try {
      report(await context.database.inSeveralTurns(visit));
      context.faults.resolve("sync.cycle");
      return true;
    } catch (error) {
      await noteFailure(context, "sync.cycle");
      report({ phase: network.isOnline() ? troubleOf(error) : "offline" });
      return false;
    }
  };

  const schedule = createSchedule(clock, runCycle, isInUse);
  const transfers = createTransfers(clock, schedule.runSoon);

  const runToEnd = async () => {
    await transfers.finish();
    do {
      await schedule.runNow();
    } while ((await transfers.finish()) && !signal.aborted);
  };

  const stop = async () => {
    stopper.abort();
    await schedule.stop();
    await transfers.finish();
    // No more clips are expected from this place.
    context.faults.resolve("sync.apply");
  };

  return { runNow: schedule.runNow, runSoon: schedule.runSoon, runToEnd, stop };
};
