import { eq, or } from "drizzle-orm";
import {
  copiedAgain,
  created,
  edited,
  mergedAway,
  withFileName,
  withName,
  withPin,
  withTwin,
  type Outcome,
} from "../clips/changes";
import type { ClipContent, StoredClip } from "../clips/clip";
import { placesAfterMove } from "../clips/pinOrder";
import { mayPin, mayPinAgain, type PinsBefore } from "../clips/tier";
import { isAmong } from "../database/bulk";
import type { Transaction } from "../database/connection";
import type { LibraryContext, LibraryEvents } from "./context";
import { createDeleting } from "./deleting";
import { isHiddenWithoutPro } from "./listing";
import { selectClips } from "./rows";
import { clips } from "./tables";
import { createClipWriter } from "./writer";

type HashedContent = ClipContent & { hash: string };

interface StampedCopy {
  content: HashedContent;
  /** For its clip, if that is new. */
  id: string;
  at: number;
}

export type ClipEditor = ReturnType<typeof createClipEditor>;

/**
 * The changes that can be made inside one transaction. A change that happened earlier, as in the
 * keyboard, brings its own stamp and yields to whatever has happened since.
 */
export const createClipEditor = (
  db: Transaction,
  context: LibraryContext,
  events: LibraryEvents,
) => {
  const { crypto, deviceName, isPro } = context;
  const writer = createClipWriter(db, context, events);
  const { stamp, findLive, withHash, pins, countPins, write, writeAll } =
    writer;

  /** Stores many copies in one write. Returns the clips that already had their contents. */
  const saveAll = async (copies: readonly StampedCopy[]) => {
    const hashes = copies.map(({ content }) => content.hash);
    const twins = await selectClips(db, isAmong(clips.hash, hashes));
    const byHash = new Map(twins.map((clip) => [clip.hash, clip]));
    for (const { content, id, at } of copies) {
      const twin = byHash.get(content.hash);
      if (!twin) byHash.set(content.hash, created(id, content, deviceName, at));
      else if (at > (twin.deletedAt ?? twin.createdAt))
        byHash.set(
          content.hash,
          copiedAgain(withFileName(twin, content), deviceName, at),
        );
    }
    await writeAll(
      [...byHash.values()].filter((clip) => !twins.includes(clip)),
    );
    return twins;
  };

  const save = async (content: HashedContent) => {
    const id = crypto.newId();
    const [twin] = await saveAll([{ content, id, at: await stamp() }]);
    return { id: twin?.id ?? id, isNew: !twin };
  };

  /** Adds whole clips, but for those whose id or content is here already. Returns how many now show. */
  const addMissing = async (incoming: readonly StoredClip[]) => {
    const keysOf = ({ id, hash }: StoredClip) =>
      hash === null ? [id] : [id, hash];
    const keys = incoming.flatMap(keysOf);
    const stored = await selectClips(
      db,
      or(isAmong(clips.id, keys), isAmong(clips.hash, keys)),
    );
    const taken = new Set(stored.flatMap(keysOf));
    const missing: StoredClip[] = [];
    for (const clip of incoming) {
      if (keysOf(clip).some((key) => taken.has(key))) continue;
      keysOf(clip).forEach((key) => taken.add(key));
      missing.push(clip);
    }

    await writeAll(missing);
    return missing.filter(({ deletedAt }) => deletedAt === null).length;
  };

  /** Sets the pin exactly, whatever the tier allows. */
  const setPin = async (
    id: string,
    pinnedAt: number | null,
    earlierAt?: number,
  ) => {
    const at = earlierAt ?? (await stamp());
    const clip = await findLive(id);
    if (clip && at > clip.pinUpdatedAt)
      await write(withPin(clip, pinnedAt, at));
  };

  const pin = async (id: string): Promise<Outcome> => {
    const clip = await findLive(id);
    if (clip?.pinnedAt !== null) return clip ? "done" : "gone";
    if (!mayPin(isPro(), await countPins())) return "pinLimit";

    const at = await stamp();
    await write(withPin(clip, at, at));
    return "done";
  };

  /** Gives a pin its place back. */
  const restorePin = async ({
    id,
    pinnedAt,
    ...before
  }: PinsBefore & { id: string; pinnedAt: number }): Promise<Outcome> => {
    const clip = await findLive(id);
    if (clip?.pinnedAt !== null) return clip ? "done" : "gone";
    if (!mayPinAgain(isPro(), await countPins(), before)) return "pinLimit";

    await write(withPin(clip, pinnedAt, await stamp()));
    return "done";
  };

  const unpin = async (id: string) => {
    const pinCount = await countPins();
    await setPin(id, null);
    const isNowHidden = !isPro() && (await isHiddenWithoutPro(db, id));
    return { pinCount, isNowHidden };
  };

  const movePin = async (id: string, afterId: string | null) => {
    const places = placesAfterMove(await pins(), id, afterId, await stamp());
    for (const place of places ?? []) await setPin(place.id, place.pinnedAt);
    return places ? "done" : "gone";
  };

  const setName = async (id: string, name: string | null) => {
    const clip = await findLive(id);
    if (clip) await write(withName(clip, name, await stamp()));
    return clip ? "done" : "gone";
  };

  /** A clip that already has the new text is merged into this one. False when the clip is gone. */
  const edit = async (id: string, content: HashedContent) => {
    const clip = await findLive(id);
    if (!clip) return false;
    if (clip.hash === content.hash) return true;

    const changed = edited(clip, content, await stamp(), crypto.newId());
    const twin = await withHash(content.hash);
    if (twin) await write(mergedAway(twin));
    await write(twin ? withTwin(changed, twin) : changed);
    return true;
  };

  const holdFromSync = async (id: string, heldUntil: number) => {
    await db.update(clips).set({ heldUntil }).where(eq(clips.id, id));
  };

  return {
    ...createDeleting(db, context, writer),
    withHash,
    save,
    saveAll,
    addMissing,
    pin,
    unpin,
    restorePin,
    setPin,
    movePin,
    setName,
    edit,
    holdFromSync,
  };
};
