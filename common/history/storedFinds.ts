import { and, desc, eq, sql } from "drizzle-orm";
import type { Find } from "../clips/find";
import { isAmong, rowsUpTo, upsertAll } from "../database/bulk";
import type { Queries } from "../database/connection";
import { ranksOf } from "./rows";
import { clipFinds, clips } from "./tables";

const SLICE_CLIPS = 25;
const SLICE_BYTES = 8 * 1024;

// Spelled as in its partial index.
const isUnscanned = sql`NOT ${clips.isScannedForFinds}`;

/** The newest clips that have not been scanned: a few short ones, or as far as one long one. */
export const nextUnscanned = async (db: Queries) => {
  const waiting = await db
    .select({ rank: clips.rank, bytes: clips.byteSize })
    .from(clips)
    .where(isUnscanned)
    .orderBy(desc(clips.rank))
    .limit(SLICE_CLIPS);

  const ranks = ranksOf(rowsUpTo(SLICE_BYTES, waiting));
  const { id, hash, text, copiedAt } = clips;
  return db
    .select({ id, hash, text, copiedAt })
    .from(clips)
    .where(isAmong(clips.rank, ranks));
};

interface ScannedClip {
  id: string;
  hash: string | null;
  finds: Find[];
}

/** Leaves out any clip that was edited or erased while it was being scanned. */
export const storeFinds = async (db: Queries, scanned: ScannedClip[]) => {
  const ids = scanned.map(({ id }) => id);
  const contents = scanned.map(({ id, hash }) => `${id}${hash ?? ""}`);
  const marked = await db
    .update(clips)
    .set({ isScannedForFinds: true })
    .where(
      and(
        isAmong(clips.id, ids),
        sql`${clips.id} || ifnull(${clips.hash}, '') IN ${contents}`,
      ),
    )
    .returning({ id: clips.id });

  const unchanged = marked.map(({ id }) => id);
  const rows = scanned
    .filter(({ id }) => unchanged.includes(id))
    .flatMap(({ id, finds }) =>
      finds.map(({ reading, ...find }) => ({ ...find, clipId: id })),
    );
  await db.delete(clipFinds).where(isAmong(clipFinds.clipId, unchanged));
  await upsertAll(db, clipFinds, clipFinds.id, rows);
};

export const storedLinks = async (db: Queries, clipId: string) => {
  const links = await db
    .select({ value: clipFinds.value })
    .from(clipFinds)
    .where(and(eq(clipFinds.clipId, clipId), eq(clipFinds.type, "link")))
    .orderBy(clipFinds.start);
  return links.map(({ value }) => value);
};
