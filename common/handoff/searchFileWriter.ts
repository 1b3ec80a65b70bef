import { and, desc, eq, gt, sql } from "drizzle-orm";
import type { Queries } from "../database/connection";
import type { Database } from "../database/database";
import {
  clipsInSpan,
  sizesInSpan,
  type History,
  type RankSpan,
} from "../history";
import { longTextNames, type Archive } from "./archive";
import {
  chunkListOf,
  searchFile,
  searchFileFormat,
  searchTextOf,
  spacedVocabulary,
} from "./searchFile";
import { chunkFile, INLINE_TEXT_BYTES } from "./snapshot";
import { searchFiles } from "./tables";

// In bytes.
/** Copying an old clip again rewrites two search files. */
const SEARCH_FILE_BYTES = 96 * 1024;
/** What a search file holds for a clip besides its text. */
const CLIP_OVERHEAD = 16;

type Row = typeof searchFiles.$inferSelect;

/** Where the newest part of a span begins. A span that is too large gives up half a file, which leaves room to grow. */
const firstRankToWrite = async (database: Database, span: RankSpan) => {
  const sizes = await database.read((db) =>
    sizesInSpan(db, span, SEARCH_FILE_BYTES / CLIP_OVERHEAD, INLINE_TEXT_BYTES),
  );
  let [total, middle] = [0, span.from];
  for (const [rank, bytes] of sizes) {
    if (total < SEARCH_FILE_BYTES / 2) middle = rank;
    total += bytes + CLIP_OVERHEAD;
    if (total > SEARCH_FILE_BYTES) return middle;
  }
  return span.from;
};

export const hasOutdatedSearchFile = async (db: Queries) =>
  (await db.$count(searchFiles, gt(searchFiles.changes, 0))) > 0;

/** Keeps the search files in step with the history. Triggers count each change against the one that it falls in. */
export const createSearchFileWriter = (
  { database, library }: History,
  archive: Archive,
) => {
  const list = () =>
    database.read((db) =>
      db.select().from(searchFiles).orderBy(desc(searchFiles.firstRank)),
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
    const text = searchTextOf(found);
    const vocabulary = spacedVocabulary(text.lines);
    const json = searchFileFormat.encode({
      ...text,
      vocabulary,
      chunks: chunkListOf(chunks),
    });
    const hash = await archive.putHashed(searchFile, json);
    const files = [
      searchFile(hash).name,
      ...chunks.map((chunk) => chunkFile(chunk.hash).name),
      ...longTextNames(clips),
    ];
    return { hash, files };
  };

  const rewrite = async (row: Row, before: number) => {
    await library.giveWay();
    const span = { from: row.firstRank, before };
    const firstRank = await firstRankToWrite(database, span);
    const written = await writeFiles({ from: firstRank, before });

    // Changes made meanwhile still count, also against a new search file that they may fall in.
    const changes = sql`(SELECT changes FROM ${searchFiles} WHERE first_rank = ${row.firstRank}) - ${row.changes}`;
    await database.write(async (db) => {
      await db
        .insert(searchFiles)
        .values({ firstRank, changes, ...written })
        .onConflictDoUpdate({
          target: searchFiles.firstRank,
          set: { changes, ...written },
        });
      if (written.hash === null)
        await db
          .delete(searchFiles)
          .where(
            and(
              eq(searchFiles.firstRank, firstRank),
              gt(searchFiles.firstRank, 0),
              eq(searchFiles.changes, 0),
            ),
          );
    });
  };

  /** Rewrites the newest search file that is out of date. False when none is. */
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
        db.insert(searchFiles).values({ firstRank: 0, changes: 1, files: [] }),
      );
    return at >= 0 || rows.length === 0;
  };

  /** The search files that hold nothing deleted, and all that they need in the archive. */
  const current = async () => {
    const rows = await list();
    const kept = rows.filter(isCurrent);
    return {
      catalog: {
        searchFiles: kept.flatMap(({ hash }) => hash ?? []),
        isComplete: kept.length === rows.length,
      },
      files: kept.flatMap(({ files }) => files),
      outdatedFiles: rows.flatMap((row) => (isCurrent(row) ? [] : row.files)),
    };
  };

  const dropAll = async () => {
    if ((await list()).length > 0)
      await database.write((db) => db.delete(searchFiles));
  };

  return { rewriteNext, current, dropAll };
};
