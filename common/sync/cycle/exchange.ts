import type { Cycle } from "../context";
import type { Change } from "../merge";
import type { Batch } from "../store/cloudStore";
import { applyBatch } from "./applyBatch";
import { knownNames } from "./knownFiles";
import { nextToSend } from "./outbox";

/** In one transaction, since a commit costs more the longer the history is. */
const apply = ({ database, library }: Cycle, batches: readonly Batch[]) =>
  database.write(async (db) => {
    for (const batch of batches) await applyBatch(db, library, batch);
  });

/** A batch that the database refuses must not hold up the others. */
const applyEach = async (cycle: Cycle, batches: readonly Batch[]) => {
  for (const batch of batches)
    await apply(cycle, [batch]).catch(() => {
      cycle.faults.record("sync.apply");
      cycle.store.skipped.add(batch.file, "unapplied");
    });
};

export const pullAll = async (cycle: Cycle) => {
  const { database, store } = cycle;
  const known = await database.read(knownNames);
  // A compaction that was cut short may have failed to read a file that is already taken in.
  store
    .list("changes")
    .filter(({ name }) => known.has(name))
    .forEach(store.skipped.remove);

  let token: ReadonlySet<string> | null = known;
  while (token) {
    const { batches, nextToken } = await store.pull(token);
    if (batches.length > 0)
      await apply(cycle, batches).catch(() => applyEach(cycle, batches));
    token = nextToken;
  }
  if (!store.list("changes").some(store.skipped.isUnapplied))
    cycle.faults.resolve("sync.apply");
};

export const push = async (cycle: Cycle, changes: readonly Change[]) =>
  apply(cycle, [await cycle.store.push(changes)]);

export const pushAll = async (cycle: Cycle) => {
  const { database, library, store } = cycle;
  const known = await database.read(knownNames);
  const uploadedAssets = store
    .list("asset")
    .filter(({ name }) => known.has(name))
    .map(({ checksum }) => checksum);

  for (;;) {
    const changes = await database.read((db) =>
      nextToSend(db, library, uploadedAssets),
    );
    if (changes.length === 0) return;
    await push(cycle, changes);
  }
};
