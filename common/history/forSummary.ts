import { and, desc, eq, lt, sql } from "drizzle-orm";
import { isAmong } from "../database/bulk";
import type { Queries } from "../database/connection";
import { isLive } from "./rows";
import { clips } from "./tables";

// What the weekly summary reads.

/** The previews of the newest text clips that were copied before a time. */
export const textsBefore = (db: Queries, time: number, limit: number) =>
  db
    .select({
      hash: sql<string>`${clips.hash}`,
      preview: clips.preview,
      copiedAt: clips.copiedAt,
    })
    .from(clips)
    .where(and(isLive, eq(clips.kind, "text"), lt(clips.copiedAt, time)))
    .orderBy(desc(clips.rank))
    .limit(limit);

export const areAllLive = async (db: Queries, texts: { hash: string }[]) => {
  const hashes = texts.map(({ hash }) => hash);
  const live = await db.$count(clips, and(isAmong(clips.hash, hashes), isLive));
  return live === hashes.length;
};
