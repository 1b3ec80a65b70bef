import { millisecondsInDay } from "date-fns/constants";
import { lt } from "drizzle-orm";
import { textContent, textProblem } from "../clips/content";
import { isAmong, upsertAll } from "../database/bulk";
import type { Queries } from "../database/connection";
import type { ClipEditor } from "../history";
import type { HandoffContext } from "./context";
import { groupByClip, netEvents, type InboxEvent } from "./events";
import { inboxPrefix, isHeld, readInbox } from "./inbox";
import { inboxReceipts } from "./tables";

/** Few enough that History, which waits its turn at the database, stays responsive. */
const CLIPS_PER_COMMIT = 100;
/** A receipt outlives its file, since the keyboard may be compacting that into a new one. */
const RECEIPT_LIFE_MS = 30 * millisecondsInDay;

const isStub = (event: InboxEvent) =>
  event.type === "capture" && event.text === null;

/** Gives each event a receipt, and returns those that had none. */
const claim = async (db: Queries, events: InboxEvent[]) => {
  const ids = events.map(({ id }) => id);
  const receipts = await db
    .select()
    .from(inboxReceipts)
    .where(isAmong(inboxReceipts.id, ids));
  const applied = new Set(receipts.map(({ id }) => id));

  const fresh = events.filter(({ id }) => !applied.has(id));
  const rows = fresh.map(({ id, at }) => ({ id, at }));
  await upsertAll(db, inboxReceipts, inboxReceipts.id, rows);
  return fresh;
};

/** A clip has at most one net event of each type, and takes them in this order. */
const apply = async (
  events: InboxEvent[],
  editor: ClipEditor,
  { crypto }: HandoffContext,
) => {
  const deletes = events.filter((event) => event.type === "delete");
  const captures = events.filter((event) => event.type === "capture");
  const pins = events.filter((event) => event.type === "pin");
  const idOf = async ({ hash, clipId }: { hash: string; clipId: string }) =>
    (await editor.withHash(hash))?.id ?? clipId;

  for (const event of deletes) await editor.erase(await idOf(event), event.at);

  const copies = [];
  for (const { id, at, text } of captures)
    if (text !== null && !textProblem(text))
      copies.push({ id, at, content: await textContent(text, crypto) });
  await editor.saveAll(copies);

  for (const { isPinned, at, ...event } of pins)
    await editor.setPin(await idOf(event), isPinned ? at : null, at);
};

/** Commits the keyboard's events, each exactly once. Returns the files that are now spent. */
export const takeInbox = async (context: HandoffContext) => {
  const { folder, library, database, clock } = context;
  // Read first: an Undo made while the files are being read must find its delete still held.
  const startedAt = clock.now();
  const { files } = await readInbox(folder, inboxPrefix.any);
  const due = files.filter(
    (file) => !isHeld(file, startedAt) && !isHeld(file, clock.now()),
  );
  const events = due
    .flatMap((file) => file.events)
    .filter((event) => !isStub(event));

  const groups = groupByClip(events);
  while (groups.length > 0) {
    const batch = groups.splice(0, CLIPS_PER_COMMIT).flat();
    await database.write(async (db) =>
      apply(netEvents(await claim(db, batch)), library.editorIn(db), context),
    );
  }

  if (events.length > 0) {
    const oldest = events.reduce(
      (at, event) => Math.min(at, event.at),
      Infinity,
    );
    await database.write((db) =>
      db
        .delete(inboxReceipts)
        .where(lt(inboxReceipts.at, oldest - RECEIPT_LIFE_MS)),
    );
  }
  return due;
};
