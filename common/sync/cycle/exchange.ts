import type { Cycle } from "../context";
import type { Batch } from "../store/cloudStore";
import { stampOf } from "../store/fileNames";
import { adoptAliased } from "./adoption";
import { applyBatches } from "./applyBatches";
import { compactSome } from "./compaction";
import { knownNames } from "./knownFiles";
import { sendSome } from "./outbox";
import { removeUnfinished, resendLost } from "./repair";
import { claimAssets } from "./strays";

/** After this many files a long upload looks for news from the other devices. */
const WRITES_PER_PASS = 8;

/** A batch that the database refuses must not hold up the others. */
const applyEach = async (cycle: Cycle, batches: readonly Batch[]) => {
  for (const batch of batches)
    await applyBatches(cycle, [batch]).catch(() => {
      cycle.faults.record("sync.apply");
      cycle.skipped.add(batch.file, "unapplied");
    });
};

/** Returns the stamp from which on the cloud has now been read, which is 0 once all of it has. */
const pullSome = async (cycle: Cycle, known: ReadonlySet<string>) => {
  const { store, files, skipped, faults } = cycle;
  const { batches, nextToken } = await store.pull(known);
  await claimAssets(
    cycle,
    batches.flatMap(({ changes }) => changes),
  );
  // In one commit: one file may explain another, and in a long history each commit rewrites most of an index.
  if (batches.length > 0)
    await applyBatches(cycle, batches).catch(() => applyEach(cycle, batches));
  if (
    !files.list("changes").some((file) => skipped.flawOf(file) === "unapplied")
  )
    faults.resolve("sync.apply");

  const last = nextToken && batches.at(-1);
  return last ? stampOf(last.file) + 1 : 0;
};

/** One pass of fetching and sending, newest first. True when there is more to do. */
export const exchangeSome = async (cycle: Cycle) => {
  await adoptAliased(cycle);
  const known = await cycle.database.read(knownNames);
  // Older changes wait, since the files that are still unread may hold them, or their deletes.
  const since = await pullSome(cycle, known);
  const isRead = since === 0;
  if (isRead) {
    await removeUnfinished(cycle, ["store", "changes", "note"]);
    await resendLost(cycle);
  }

  const uploadedAssets = new Set(
    cycle.files
      .list("asset")
      .flatMap(({ name, checksum }) => (known.has(name) ? checksum : [])),
  );
  for (let writes = 0; writes < WRITES_PER_PASS; writes += 1) {
    const hasWritten =
      (await sendSome(cycle, uploadedAssets, since)) ||
      (isRead && (await compactSome(cycle)));
    if (!hasWritten) return !isRead;
  }
  return true;
};
