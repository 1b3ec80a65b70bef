import { and, desc, eq, isNotNull, lt, not, sql } from "drizzle-orm";
import {
  deleted,
  erasedAt,
  touchedAt,
  withPin,
  type Outcome,
} from "../clips/changes";
import type { Removal } from "../clips/clip";
import { HOLD_MS } from "../clips/limits";
import type { When } from "../clips/period";
import { mayPinAgain, type PinsBefore } from "../clips/tier";
import { isAmong } from "../database/bulk";
import type { Transaction } from "../database/connection";
import type { LibraryContext } from "./context";
import { filterOf, passes } from "./filter";
import {
  isLive,
  isPinned,
  isUnerased,
  selectClips,
  textId,
  tombstoneExpiry,
  UP_TO_KEYBOARD,
} from "./rows";
import { clips } from "./tables";
import type { ClipWriter } from "./writer";

export interface Clearing {
  keepPins: boolean;
  when?: When;
}

/** What `deleted` does, for any number of rows. A hidden clip was deleted on its own. */
const tombstoneColumns = (by: Removal["by"], at: number, now: number) => ({
  ...erasedAt(at),
  removals: sql`json_insert(${clips.removals}, '$[#]', json_object(
    'textId', ${textId}, 'before', ifnull(${clips.deletedAt}, ${at}),
    'updatedAt', ${clips.updatedAt} + 1, 'by', iif(${isLive}, ${by}, 'delete')))`,
  preview: "",
  expiresAt: tombstoneExpiry(now),
});

/** The editor's ways to delete clips, and to take that back. */
export const createDeleting = (
  db: Transaction,
  { clock, isPro }: LibraryContext,
  { stamp, findUnerased, withHash, countPins, write, update }: ClipWriter,
) => ({
  /** Hides the clips at once. Their content stays until Undo lapses. */
  remove: async (ids: string[]): Promise<PinsBefore> => {
    const pinCount = await countPins();
    await update(
      { deletedAt: await stamp(), expiresAt: clock.now() + HOLD_MS },
      and(isAmong(clips.id, ids), isLive),
    );
    return { pinCount };
  },

  /** Hides a clip whose Undo is the keyboard's. It stays so until it is erased or restored. */
  hideForKeyboard: async (hash: string, at: number) => {
    const clip = await withHash(hash);
    if (clip?.deletedAt === null && at > touchedAt(clip))
      await update(
        { deletedAt: at, expiresAt: UP_TO_KEYBOARD },
        eq(clips.id, clip.id),
      );
  },

  prolongUndo: async () => {
    const expiresAt = clock.now() + HOLD_MS;
    await db
      .update(clips)
      .set({ expiresAt })
      .where(and(lt(clips.expiresAt, expiresAt), isUnerased));
  },

  /** A clip whose pin has been given to another meanwhile comes back unpinned. */
  restore: async ({
    ids,
    ...before
  }: PinsBefore & { ids: string[] }): Promise<Outcome> => {
    const isKept = and(isAmong(clips.id, ids), isUnerased);
    const isRestorable = and(isKept, isNotNull(clips.deletedAt));
    let outcome: Outcome =
      (await db.$count(clips, isKept)) < ids.length ? "gone" : "done";

    const limitedPins = isPro()
      ? []
      : await selectClips(
          db,
          and(isRestorable, isNotNull(clips.pinnedAt)),
        ).orderBy(desc(clips.pinnedAt));
    for (const hidden of limitedPins) {
      const clip = { ...hidden, deletedAt: null };
      const hasRoom = mayPinAgain(false, await countPins(), before);
      await write(hasRoom ? clip : withPin(clip, null, await stamp()));
      if (!hasRoom) outcome = "pinLimit";
    }
    await update({ deletedAt: null, expiresAt: null }, isRestorable);
    return outcome;
  },

  /** Deletes with no Undo. */
  erase: async (id: string, earlierAt?: number) => {
    const at = earlierAt ?? (await stamp());
    const clip = await findUnerased(id);
    if (clip && at > touchedAt(clip)) await write(deleted(clip, at));
  },

  clear: async ({ keepPins, when }: Clearing) =>
    update(
      tombstoneColumns(
        keepPins ? "clear" : "delete",
        await stamp(),
        clock.now(),
      ),
      and(
        isNotNull(clips.hash),
        passes(filterOf({ when }, clock.now())),
        keepPins ? not(sql`(${isPinned})`) : undefined,
      ),
    ),
});
