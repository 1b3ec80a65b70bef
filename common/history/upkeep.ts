import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { Database } from "../database/database";
import { createAlarm } from "../system/alarm";
import { createRerun } from "../system/tasks";
import type { LibraryContext, LibraryEvents } from "./context";
import {
  eraseLapsed,
  nextExpiry,
  purgeTombstones,
  type PurgeRecord,
} from "./erasure";
import { readCounters } from "./rows";
import { isVacuumQuick, scrub, vacuumIfDue } from "./scrubbing";
import type { SearchIndex } from "./searchIndex/indexer";

/** Lets the screen that made a change redraw first. */
const SETTLE_MS = 250;
const RETRY_MS = 30_000;
/** A large vacuum holds up every search, so it waits until nothing has changed for this long. */
const QUIET_MS = 2 * millisecondsInMinute;
/** Timers stand still while a device sleeps, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = millisecondsInHour;

interface UpkeepContext extends LibraryContext {
  database: Database;
  index: SearchIndex;
  events: LibraryEvents;
  purgeRecord: PurgeRecord;
}

/** The work that follows changes: indexing, erasing once Undo lapses, and purging tombstones. */
export const createUpkeep = (context: UpkeepContext) => {
  const { database, index, events, clock, faults, purgeRecord } = context;

  const vacuum = () => database.read(vacuumIfDue);
  const quietAlarm = createAlarm(
    clock,
    () => void faults.watch("database.vacuum", vacuum()),
  );

  const tidying = createRerun(async () => {
    const now = clock.now();
    await database.write(async (db) => {
      if (await eraseLapsed(db, now)) db.afterCommit(events.clips.emit);
      await purgeTombstones(db, now, purgeRecord);
    });

    // Counted before indexing, so that the scrub covers only words that have left the index.
    const erasures = await database.read((db) => readCounters(db, "erasures"));
    await index.forgetDeleted();
    if (erasures > 0) {
      await database.read((db) => scrub(db, context, erasures));
      if (await database.read(isVacuumQuick)) await vacuum();
    }
    quietAlarm.ringAfter(QUIET_MS);

    const expiresAt = await database.read((db) => nextExpiry(db, now));
    alarm.ringWithin(Math.min(expiresAt - clock.now(), LONGEST_WAIT_MS));
  });

  const indexAll = () => tidying.run().then(index.complete);

  const alarm = createAlarm(clock, () => {
    indexAll().catch(() => {
      faults.record("database.upkeep");
      alarm.ringWithin(RETRY_MS);
    });
  });
  const tidySoon = () => alarm.ringWithin(SETTLE_MS);
  events.clips.subscribe(tidySoon);
  tidySoon();

  return {
    /** Does now what would otherwise follow shortly, as before the app is suspended. */
    tidy: tidying.run,
    /** The same, and then indexes every clip, however long that takes. */
    indexAll,
    /** Does now what would otherwise wait for a quiet time. */
    vacuum,
    stop: () => {
      index.stop();
      alarm.stop();
      quietAlarm.stop();
    },
  };
};
