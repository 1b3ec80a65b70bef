import { clipKinds } from "@jackdaw/common/clips/clip";
import type { Queries, Turns } from "@jackdaw/common/database/connection";
import type { Database } from "@jackdaw/common/database/database";
import { createQueue, createRerun, pause } from "@jackdaw/common/system/tasks";
import { sql } from "drizzle-orm";
import { createStore } from "zustand/vanilla";
import { readCounters } from "../rows";
import { searchUnindexed } from "../tables";
import { addBatch, removeBatch } from "./batches";
import { workOffQueue } from "./entries";

/** Fewer clips are indexed before anyone could read of it. */
const MANY = 1_000;

/** Dropping the index of database 5 takes too long for a migration, which holds up the opening. */
const dropFormerIndex = (db: Queries) =>
  db.run(sql`DROP TABLE IF EXISTS search_grams`);

const readProgress = async (db: Queries) => {
  const waiting = await db.$count(searchUnindexed);
  if (waiting < MANY) return null;
  const share = 1 - waiting / (await readCounters(db, ...clipKinds));
  return Math.max(0, Math.floor(share * 100));
};

export type SearchIndex = ReturnType<typeof createSearchIndex>;

/** Keeps the index in step with the clips, so that neither a save nor a search waits for it. */
export const createSearchIndex = (
  database: Database,
  giveWay: () => Promise<void>,
) => {
  const { setState: setProgress, ...progress } = createStore<number | null>(
    () => null,
  );
  const queue = createQueue();
  const inTurn = <Result>(work: (turns: Turns) => Promise<Result>) =>
    queue(() => database.inSeveralTurns(work));
  let isStopped = false;

  const removeAll = async () => {
    for (let turn = 0; !isStopped && (await inTurn(removeBatch)); turn += 1)
      if (turn > 0) await pause().then(giveWay);
  };

  // An edited clip keeps its row id, so its old entry must be out before the new one goes in.
  const step = async (turns: Turns) =>
    !isStopped && ((await removeBatch(turns)) || addBatch(turns));

  const indexAll = async () => {
    for (let turn = 0; !isStopped; turn += 1) {
      const share = await database.read(readProgress);
      setProgress(share);
      if (share !== null || turn > 1) await pause().then(giveWay);
      if (!(await inTurn(step))) return;
    }
  };

  return {
    /** The percentage of clips that are indexed, while many are not. Otherwise null. */
    progress,
    /** Resolves once a search would see every change made so far. */
    catchUp: () => inTurn(workOffQueue),
    /** Resolves once the index also holds no word that has been deleted. */
    forgetDeleted: async () => {
      await inTurn(workOffQueue);
      await database.read(dropFormerIndex);
      await removeAll();
    },
    /** Resolves once every entry is indexed, which can take minutes. */
    complete: createRerun(indexAll).run,
    stop: () => {
      isStopped = true;
    },
  };
};
