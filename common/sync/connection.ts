import type { Turns } from "../database/connection";
import { FIRST_DATE, LAST_DATE } from "../system/clock";
import { troubleOf, type CloudFolder, type CloudPlace } from "./cloudPlace";
import type { Cycle, SyncContext } from "./context";
import { createNoteReader, publishNote } from "./cycle/deviceNotes";
import { exchangeSome } from "./cycle/exchange";
import { recordUnfinished } from "./cycle/knownFiles";
import { enterStore, type Consent, type LastMarker } from "./cycle/membership";
import { noteFailure } from "./failures";
import { interruptible } from "./interruptible";
import { createSchedule } from "./schedule";
import type { SyncStatus } from "./status";
import { openCloudFiles } from "./store/cloudFiles";
import { cloudStoreOn } from "./store/cloudStore";
import { createSkipList } from "./store/skipList";
import { createTransfers } from "./transfers";

const WRITER_LENGTH = 12;

interface ConnectionOptions {
  place: CloudPlace;
  consent: Consent;
  lastMarker: LastMarker;
  isInUse: () => boolean;
  onStatus: (news: Partial<SyncStatus>) => void;
}

/** A cycle does not count as a sync while it still waits for another device's changes. */
const statusAfter = ({ files, skipped, clock }: Cycle): Partial<SyncStatus> => {
  const unread = files.list().filter(skipped.flawOf);
  const late = unread.filter(skipped.isLate);
  const isBehind = late.some(
    (file) => file.kind === "changes" && skipped.flawOf(file) === "absent",
  );
  return {
    lateFiles: late.length,
    skippedFiles: unread.length - late.length,
    ...(!isBehind && { lastSyncedAt: clock.now() }),
  };
};

export type Connection = ReturnType<typeof createConnection>;

/** Syncs with one place until it is stopped. */
export const createConnection = (
  syncContext: SyncContext,
  { place, consent, lastMarker, isInUse, onStatus }: ConnectionOptions,
) => {
  const stopper = new AbortController();
  const context = { ...syncContext, signal: stopper.signal };
  const { clock, crypto, network, signal } = context;
  const openFolder = interruptible(place.open, signal);
  const writer = crypto.newId().slice(-WRITER_LENGTH);
  const skipped = createSkipList(clock);
  const readNotes = createNoteReader();
  let hasEntered = false;

  const report = (news: Partial<SyncStatus>) => {
    if (!signal.aborted) onStatus(news);
  };

  const openCycle = async (
    folder: CloudFolder,
    database: Turns,
  ): Promise<Cycle> => {
    const files = await openCloudFiles(folder, {
      ...context,
      writer,
      skipped,
      beforeWrite: (file) => database.write((db) => recordUnfinished(db, file)),
    });
    const store = cloudStoreOn(files, crypto, skipped.mayTry);
    return { ...context, database, files, store, skipped };
  };

  /** Null when there is more to do, which starts from a fresh listing. */
  const visit = async (
    database: Turns,
  ): Promise<Partial<SyncStatus> | null> => {
    const folder = await openFolder();
    report({ label: folder?.label ?? null });
    if (!folder) return { phase: "localOnly" };
    if (!network.isOnline()) return { phase: "offline" };

    // Asked before the listing, which must not predate the end of the last transfers.
    const mayTransfer = transfers.mayStart();
    const cycle = await openCycle(folder, database);
    const question = await enterStore(
      cycle,
      hasEntered ? "none" : consent,
      lastMarker,
    );
    if (question) return { phase: question };
    if (!hasEntered) report({ phase: "starting" });
    hasEntered = true;

    try {
      await readNotes(cycle);
      const hasMore = await exchangeSome(cycle);
      await publishNote(cycle);
      return hasMore
        ? null
        : { phase: transfers.trouble() ?? "ready", ...statusAfter(cycle) };
    } finally {
      // Also after a failure: removing a deleted file is what makes room in a full cloud.
      if (mayTransfer) transfers.start(cycle);
    }
  };

  const runCycle = async () => {
    report({
      isClockWrong: clock.now() < FIRST_DATE || clock.now() >= LAST_DATE,
    });
    try {
      let outcome = null;
      while (!outcome) outcome = await context.database.inSeveralTurns(visit);
      report(outcome);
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

  const runNow = () => {
    transfers.endBackoff();
    return schedule.runNow();
  };

  const stop = async () => {
    stopper.abort();
    await schedule.stop();
    await transfers.finish();
    // No more clips are expected from this place.
    context.faults.resolve("sync.apply");
  };

  return { runNow, runSoon: schedule.runSoon, runToEnd, stop };
};
