import { startOfMonth } from "date-fns/startOfMonth";
import { and, eq, gt, lt, max, min } from "drizzle-orm";
import type { Clip, ClipSummary } from "../clips/clip";
import { MOST_COUNTED, type ClipQuery, type PageRequest } from "../clips/query";
import { inOrderOf, isAmong } from "../database/bulk";
import type { Queries, Reading } from "../database/connection";
import type { Database } from "../database/database";
import { isBlank, searchFor } from "../search/search";
import type { LibraryContext } from "./context";
import { filterOf } from "./filter";
import { browsing, countsOf, searching, type Listing } from "./listing";
import { isLive, summaryColumns } from "./rows";
import { createBacklogReader } from "./searchIndex/backlog";
import type { SearchIndex } from "./searchIndex/indexer";
import { clips } from "./tables";

const PAGE_SIZE = 50;
/** Each write makes a search of unindexed clips start over, so after this many steps it keeps its turn. */
const MOST_STEPS = 50;

interface Patience {
  /** How many matches to look for among unindexed clips, a step in each turn, before the answer. */
  readAhead?: number;
  signal?: AbortSignal;
}

const isLiveAmong = (ids: string[]) => and(isAmong(clips.id, ids), isLive);

// Both hop through an index from one value to the next, and so read no clip.

const readDevices = async (db: Queries, after = ""): Promise<string[]> => {
  const [next] = await db
    .select({ device: min(clips.sourceDevice) })
    .from(clips)
    .where(and(isLive, gt(clips.sourceDevice, after)));
  return next?.device
    ? [next.device, ...(await readDevices(db, next.device))]
    : [];
};

const readMonths = async (
  db: Queries,
  before = Number.MAX_SAFE_INTEGER,
): Promise<number[]> => {
  const [next] = await db
    .select({ time: max(clips.copiedAt) })
    .from(clips)
    .where(and(isLive, lt(clips.copiedAt, before)));
  if (!next?.time) return [];
  const month = startOfMonth(next.time).getTime();
  return [month, ...(await readMonths(db, month))];
};

/** Lists, searches and opens clips. A search sees every change that was made before it. */
export const createClipReader = (
  database: Database,
  index: SearchIndex,
  { clock, isPro }: LibraryContext,
) => {
  const readBacklog = createBacklogReader();

  const ask = async <Answer>(
    { search: typed = "", ...query }: ClipQuery,
    answer: (listing: Listing) => Promise<Answer>,
    { readAhead = 0, signal }: Patience = {},
  ): Promise<Answer> => {
    const filter = filterOf(query, clock.now());
    if (isBlank(typed))
      return database.read((db) => answer(browsing(db, isPro(), filter)));

    const search = searchFor(typed);
    return database.inSeveralTurns(async (turns) => {
      let hasCaughtUp = false;
      let stepsLeft = MOST_STEPS;
      // Each turn can wait behind a long write, so a search takes only one unless the index is behind.
      const attempt = async (db: Reading) => {
        const backlog = await readBacklog(db, filter);
        if (backlog.isBehind && !hasCaughtUp) return "behind";
        if (stepsLeft-- > 0 && !(await backlog.siftToward(search, readAhead)))
          return "sifting";
        return {
          value: await answer(searching(db, isPro(), filter, search, backlog)),
        };
      };

      for (;;) {
        const outcome = await turns.read(attempt);
        if (typeof outcome === "object") return outcome.value;
        if (signal?.aborted) throw new Error("The answer is no longer wanted");
        if (outcome === "behind") await index.catchUp();
        hasCaughtUp = true;
      }
    });
  };

  return {
    list: (
      query: ClipQuery = {},
      { after = null, limit = PAGE_SIZE }: PageRequest = {},
    ) => ask(query, ({ page }) => page(after, limit)),
    /** Among many unindexed clips this takes long, so it lets other work through, and can be called off. */
    count: (query: ClipQuery = {}, signal?: AbortSignal) =>
      ask(query, (listing) => countsOf(listing, isPro()), {
        readAhead: MOST_COUNTED + 1,
        signal,
      }),
    idsOf: (query: ClipQuery) => ask(query, ({ ids }) => ids()),
    /** The names of the devices that clips came from. */
    devices: () => database.read((db) => readDevices(db)),
    /** The start of each month in which a clip was copied, latest first. */
    months: () => database.read((db) => readMonths(db)),
    get: async (id: string): Promise<(Clip & ClipSummary) | null> => {
      const [clip] = await database.read((db) =>
        db
          .select({ ...summaryColumns, text: clips.text })
          .from(clips)
          .where(and(eq(clips.id, id), isLive)),
      );
      return clip ?? null;
    },
    /** Also of a deleted clip, for as long as Undo can restore it. */
    textWith: async (hash: string) => {
      const [clip] = await database.read((db) =>
        db.select({ text: clips.text }).from(clips).where(eq(clips.hash, hash)),
      );
      return clip?.text;
    },
    // These two keep the order given, and leave out any clip that is gone.
    summariesOf: async (ids: string[]) => {
      const { id, kind, name, preview, pinnedAt, byteSize } = clips;
      const rows = await database.read((db) =>
        db
          .select({ id, kind, name, preview, pinnedAt, byteSize })
          .from(clips)
          .where(isLiveAmong(ids)),
      );
      return inOrderOf(ids, "id", rows);
    },
    textsOf: async (ids: string[]) => {
      const { id, text } = clips;
      const rows = await database.read((db) =>
        db.select({ id, text }).from(clips).where(isLiveAmong(ids)),
      );
      return inOrderOf(ids, "id", rows).flatMap((row) => row.text ?? []);
    },
  };
};
