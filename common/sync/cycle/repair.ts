import { upsertAll } from "@jackdaw/common/database/bulk";
import { millisecondsInHour } from "date-fns/constants";
import { subDays } from "date-fns/subDays";
import type { Cycle } from "../context";
import type { CloudFile } from "../store/fileNames";
import { syncFiles, syncStrays } from "../tables";
import { SILENT_DAYS } from "./compaction";
import { forgetFiles } from "./knownFiles";

/** A file that goes missing has usually been replaced. This is the time its successor has to arrive. */
const GRACE_MS = millisecondsInHour;

const namesOf = (files: readonly { name: string }[]) =>
  files.map(({ name }) => name);

/** A missing file never means a delete. Whatever is still without a copy after a while is sent again. */
export const resendLost = async (cycle: Cycle) => {
  const { store, database, clock } = cycle;
  const now = clock.now();
  const known = await database.read((db) => db.select().from(syncFiles));

  const restamped = known.flatMap((file) => {
    const missingSince = store.has(file.name)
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
      !store.has(name) && now - (missingSince ?? now) >= GRACE_MS,
  );
  if (lost.length > 0) await forgetFiles(cycle, namesOf(lost));
};

/** An asset that no clip refers to may only be ahead of its clip, so it is given a long time. */
export const removeStrays = async (
  { store, database, clock }: Cycle,
  strays: readonly CloudFile[],
) => {
  const now = clock.now();
  const noted = await database.read((db) => db.select().from(syncStrays));
  const firstSeen = new Map(noted.map(({ name, since }) => [name, since]));
  const since = ({ name }: CloudFile) => firstSeen.get(name) ?? now;

  if (namesOf(noted).sort().join() !== namesOf(strays).sort().join())
    await database.write(async (db) => {
      const rows = strays.map((file) => ({ ...file, since: since(file) }));
      await db.delete(syncStrays);
      await upsertAll(db, syncStrays, syncStrays.name, rows);
    });

  const giveUpBefore = subDays(now, SILENT_DAYS).getTime();
  for (const file of strays) {
    if (since(file) <= giveUpBefore) await store.delete(file.name);
  }
};
