import { and, desc, inArray, max, sql, type SQL } from "drizzle-orm";
import { clipKinds, isTextKind } from "../clips/clip";
import { FREE_CLIPS } from "../clips/tier";
import type { Queries } from "../database/database";
import { readCounters } from "../history/counters";
import { isPinned, isUnpinned, summaryColumns } from "../history/rows";
import { clips } from "../history/tables";
import { INLINE_TEXT_BYTES, NEWEST_CLIPS, type Snapshot } from "./snapshot";
import { inboxReceipts } from "./tables";

/** More than the free tier shows, so that a delete in the keyboard reveals the next clip. */
const FREE_WITH_RESERVE = 4 * FREE_CLIPS;

const { deletedAt, syncState, ...sharedColumns } = summaryColumns;
const liveHash = sql<string>`${clips.hash}`;
const inlineText: SQL<string | null> =
  sql`iif(${clips.byteSize} <= ${INLINE_TEXT_BYTES}, ${clips.text}, NULL)`.mapWith(
    clips.text,
  );
// The plus keeps SQLite reading in rank order.
const isText = inArray(sql`+${clips.kind}`, clipKinds.filter(isTextKind));

/** Reads only indexes and the rows that it returns, so its cost does not grow with the history. */
export const takeSnapshot = async (
  db: Queries,
  { isPro, deviceName }: Pick<Snapshot, "isPro" | "deviceName">,
): Promise<Snapshot> => {
  const select = (condition: SQL | undefined) =>
    db
      .select({ ...sharedColumns, hash: liveHash, text: inlineText })
      .from(clips)
      .where(condition);

  const pins = await select(isPinned).orderBy(
    desc(clips.pinnedAt),
    desc(clips.rank),
  );
  const newest = await select(and(isUnpinned, isPro ? undefined : isText))
    .orderBy(desc(clips.rank))
    .limit(isPro ? NEWEST_CLIPS : FREE_WITH_RESERVE);
  const [receipts] = await db
    .select({ latest: max(inboxReceipts.at) })
    .from(inboxReceipts);

  return {
    isPro,
    deviceName,
    latestStamp: await readCounters(db, "latestStamp"),
    takenThrough: receipts?.latest ?? 0,
    clips: [...pins, ...newest],
    hasOlder:
      (await readCounters(db, ...clipKinds)) > pins.length + newest.length,
  };
};
