import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Cycle } from "../context";
import {
  parseFileName,
  type CloudFile,
  type FileKind,
} from "../store/fileNames";
import { GRACE_MS } from "../store/skipList";
import { syncFiles, syncUnfinished } from "../tables";
import { forgetFiles } from "./knownFiles";

const namesOf = (files: readonly { name: string }[]) =>
  files.map(({ name }) => name);

/**
 * A missing file never means a delete, and has usually been replaced. Whatever is still without a
 * copy once its successor has had time to arrive is sent again.
 */
export const resendLost = async (cycle: Cycle) => {
  const { files, database, clock } = cycle;
  const now = clock.now();
  const known = await database.read((db) => db.select().from(syncFiles));

  const restamped = known.flatMap((file) => {
    const missingSince = files.has(file.name)
      ? null
      : Math.min(file.missingSince ?? now, now);
    return missingSince === file.missingSince ? [] : { ...file, missingSince };
  });
  if (restamped.length > 0)
    await database.write((db) =>
      upsertAll(db, syncFiles, syncFiles.id, restamped),
    );

  const lost = known.filter(
    ({ name, missingSince }) =>
      !files.has(name) && now - (missingSince ?? now) >= GRACE_MS,
  );
  if (lost.length > 0) await forgetFiles(cycle, namesOf(lost));
};

/** Removes what this device's own writes of these kinds left when they were cut short. */
export const removeUnfinished = async (
  { files, database, skipped }: Cycle,
  kinds: FileKind[],
) => {
  const begun = (await database.read((db) => db.select().from(syncUnfinished)))
    .flatMap(({ name }) => parseFileName(name) ?? [])
    .filter(({ kind }) => kinds.includes(kind));
  // Other devices may rely on a marker, or on a change file that did arrive whole.
  const mayBeInUse = (file: CloudFile) =>
    file.kind === "store" ||
    (file.kind === "changes" && skipped.flawOf(file) !== "torn");
  const names = namesOf(
    begun.filter((file) => !files.has(file.name) || !mayBeInUse(file)),
  );
  if (names.length === 0) return;

  for (const name of names.filter(files.has)) await files.remove(name);
  await database.write((db) =>
    db.delete(syncUnfinished).where(isAmong(syncUnfinished.name, names)),
  );
};
