import { and, eq } from "drizzle-orm";
import type { Clip, ClipSummary } from "../clips/clip";
import type { ClipQuery, PageRequest } from "../clips/query";
import type { Queries } from "../database/connection";
import type { Database } from "../database/database";
import { createListing } from "./listing";
import { isLive, summaryColumns } from "./rows";
import { hasBacklog } from "./searchIndex/backlog";
import type { SearchIndex } from "./searchIndex/indexer";
import { clips } from "./tables";

/** Lists, searches and opens clips. A search first waits for any indexing that is due. */
export const createClipReader = (
  database: Database,
  index: SearchIndex,
  isPro: () => boolean,
) => {
  const ask = async <Answer>(
    query: ClipQuery,
    answer: (listing: ReturnType<typeof createListing>) => Promise<Answer>,
  ): Promise<Answer> => {
    const read = (db: Queries) => answer(createListing(db, isPro(), query));
    return database.inSeveralTurns(async (turns) => {
      // Each turn can wait behind a long write, so a search takes only one unless the index is behind.
      const answered = await turns.read(async (db) =>
        query.search && (await hasBacklog(db)) ? null : read(db),
      );
      return answered ?? index.catchUp().then(() => turns.read(read));
    });
  };

  return {
    list: (query: ClipQuery = {}, request: PageRequest = {}) =>
      ask(query, ({ page }) => page(request)),
    count: (query: ClipQuery = {}) => ask(query, ({ count }) => count()),
    get: async (id: string): Promise<(Clip & ClipSummary) | null> => {
      const [clip] = await database.read((db) =>
        db
          .select({ ...summaryColumns, text: clips.text })
          .from(clips)
          .where(and(eq(clips.id, id), isLive)),
      );
      return clip ?? null;
    },
  };
};
