import { and, desc, eq, gt, sql } from "drizzle-orm";
import type { Queries } from "../database/connection";
import type { Database } from "../database/database";
import { clipsInSpan, sizesInSpan, type RankSpan } from "../history";
import { longTextNames, type Archive } from "./archive";
import { chunkFile, INLINE_TEXT_BYTES } from "./snapshot";
import { volumes } from "./tables";
import {
  chunkListOf,
  spacedVocabulary,
  volumeFile,
  volumeFormat,
  volumeTextOf,
} from "./volume";

// In bytes.
/** Copying an old clip again rewrites two volumes. */
const VOLUME_BYTES = 96 * 1024;
/** What a volume holds for a clip besides its text. */
const CLIP_OVERHEAD = 16;

type Row = typeof volumes.$inferSelect;

/** Where the newest part of a span begins. A span that is too large gives up half a volume, which leaves room to grow. */
const firstRankToWrite = async (database: Database, span: RankSpan) => {
  const sizes = await database.read((db) =>
    sizesInSpan(db, span, VOLUME_BYTES / CLIP_OVERHEAD, INLINE_TEXT_BYTES),
  );
  let [total, middle] = [0, span.from];
  for (const [rank, bytes] of sizes) {
    if (total < VOLUME_BYTES / 2) middle = rank;
    total += bytes + CLIP_OVERHEAD;
    if (total > VOLUME_BYTES) return middle;
  }
  return span.from;
};

export const hasOutdatedVolume = async (db: Queries) =>
  (await db.$count(volumes, gt(volumes.changes, 0))) > 0;

/** Keeps the volumes in step with the history. Triggers count each change against the volume that it falls in. */
export const createVolumeWriter = (database: Database, archive: Archive) => {
  const list = () =>
    database.read((db) =>
      db.select().from(volumes).orderBy(desc(volumes.firstRank)),
    );

  const isCurrent = ({ changes, files }: Row) =>
    changes === 0 && files.every(archive.has);

  const writeFiles = async (span: RankSpan) => {
    const found = await database.read((db) =>
      clipsInSpan(db, span, INLINE_TEXT_BYTES),
    );
    if (found.length === 0) return { hash: null, files: [] };

    const clips = found.map(({ head, ...clip }) => clip);
    const chunks = await archive.putClips(clips);
    const text = volumeTextOf(found);
    const vocabulary = spacedVocabulary(text.lines);
    const json = volumeFormat.encode({
      ...text,
      vocabulary,
      chunks: chunkListOf(chunks),
    });
    const hash = await archive.putHashed(volumeFile, json);
    const files = [
      volumeFile(hash).name,
      ...chunks.map((chunk) => chunkFile(chunk.hash).name),
      ...longTextNames(clips),
    ];
    return { hash, files };
  };

  const rewrite = async (row: Row, before: number) => {
    const span = { from: row.firstRank, before };
    const firstRank = await firstRankToWrite(database, span);
    const written = await writeFiles({ from: firstRank, before });

    // Changes made meanwhile still count, also against a new volume that they may fall in.
    const changes = sql`(SELECT changes FROM ${volumes} WHERE first_rank = ${row.firstRank}) - ${row.changes}`;
    await database.write(async (db) => {
      await db
        .insert(volumes)
        .values({ firstRank, changes, ...written })
        .onConflictDoUpdate({
          target: volumes.firstRank,
          set: { changes, ...written },
        });
      if (written.hash === null)
        await db
          .delete(volumes)
          .where(
            and(
              eq(volumes.firstRank, firstRank),
              gt(volumes.firstRank, 0),
              eq(volumes.changes, 0),
            ),
          );
    });
  };

  /** Rewrites the newest volume that is out of date. False when none is. */
  const rewriteNext = async () => {
    const rows = await list();
    const at = rows.findIndex((row) => !isCurrent(row));
    if (rows[at])
      await rewrite(
        rows[at],
        rows[at - 1]?.firstRank ?? Number.MAX_SAFE_INTEGER,
      );
    else if (rows.length === 0)
      await database.write((db) =>
        db.insert(volumes).values({ firstRank: 0, changes: 1, files: [] }),
      );
    return at >= 0 || rows.length === 0;
  };

  /** The volumes that hold nothing deleted, and the files that they need. */
  const current = async () => {
    const rows = await list();
    const kept = rows.filter(isCurrent);
    return {
      catalog: {
        volumes: kept.flatMap(({ hash }) => hash ?? []),
        isComplete: kept.length === rows.length,
      },
      files: kept.flatMap(({ files }) => files),
      outdatedFiles: rows.flatMap((row) => (isCurrent(row) ? [] : row.files)),
    };
  };

  const dropAll = async () => {
    if ((await list()).length > 0)
      await database.write((db) => db.delete(volumes));
  };

  return { rewriteNext, current, dropAll };
};
