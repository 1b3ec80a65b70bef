import type { SearchIndex } from "../search/indexer";
import { createAlarm } from "../system/alarm";
import { createQueue } from "../system/queue";
import type { LibraryContext } from "./context";
import { readCounters } from "./counters";
import { eraseLapsed, nextExpiry, purgeTombstones, scrub } from "./erasure";

/** Lets the screen that made a change redraw first. */
const SETTLE_MS = 250;
const RETRY_MS = 30_000;
/** Timers stand still while a device sleeps, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = 3_600_000;

/** The work that follows changes: indexing, erasing once Undo lapses, and purging tombstones. */
export const createUpkeep = (
  { database, assets, clock }: LibraryContext,
  index: SearchIndex,
  onErased: () => void,
) => {
  const inTurn = createQueue();
  const alarm = createAlarm(clock, () => {
    run().catch(() => alarm.ringWithin(RETRY_MS));
  });

  const run = (): Promise<void> =>
    inTurn(async () => {
      const now = clock.now();
      if (await database.write((db) => eraseLapsed(db, now))) onErased();
      await database.write((db) => purgeTombstones(db, now));

      // Counted before indexing, so that the scrub covers only words that have left the index.
      const erasures = await database.read((db) =>
        readCounters(db, "erasures"),
      );
      await index.catchUp();
      if (erasures > 0)
        await database.read((db) => scrub(db, assets, erasures));

      const expiresAt = await database.read((db) => nextExpiry(db, now));
      alarm.ringWithin(Math.min(expiresAt - clock.now(), LONGEST_WAIT_MS));
    });

  return { run, runSoon: () => alarm.ringWithin(SETTLE_MS), stop: alarm.stop };
};
