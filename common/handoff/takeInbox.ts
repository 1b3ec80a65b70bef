import { millisecondsInDay } from "date-fns/constants";
import { lt } from "drizzle-orm";
import { textContent, textProblem } from "../clips/content";
import { isAmong, upsertAll } from "../database/bulk";
import type { Queries } from "../database/connection";
import { hiddenForKeyboard, type ClipEditor } from "../history";
import type { HandoffContext } from "./context";
import {
  groupByClip,
  netEvents,
  pinnedAtAfter,
  type InboxEvent,
} from "./events";
import { inboxPrefix, isHeld, readInbox, type InboxFile } from "./inbox";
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

  // Only the very text that the user saw goes, and no edit of it.
  for (const { hash, at } of deletes) {
    const clip = await editor.withHash(hash);
    if (clip) await editor.erase(clip.id, at);
  }

  const copies = [];
  for (const { id, at, text } of captures)
    if (text !== null && !textProblem(text))
      copies.push({ id, at, content: await textContent(text, crypto) });
  await editor.saveAll(copies);

  for (const event of pins) {
    const id = (await editor.withHash(event.hash))?.id ?? event.clipId;
    await editor.setPin(id, pinnedAtAfter(event), event.at);
  }
};

const deletesIn = (files: InboxFile[]) =>
  files.flatMap(({ events }) => events).filter(({ type }) => type === "delete");

/** Undo takes a delete out of the inbox, so a hidden clip that has none there comes back. */
const restoreUndone = async (
  { library, database }: HandoffContext,
  deletes: InboxEvent[],
) => {
  const undone = (await database.read(hiddenForKeyboard)).filter(
    (clip) =>
      !deletes.some(({ hash, at }) => hash === clip.hash && at === clip.at),
  );
  const ids = undone.map(({ id }) => id);
  // The keyboard has already applied the limit on pins.
  if (ids.length > 0) await library.restore({ ids, pinCount: Infinity });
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

  await restoreUndone(context, deletesIn(files));
  const groups = groupByClip(events);
  while (groups.length > 0) {
    const batch = groups.splice(0, CLIPS_PER_COMMIT).flat();
    await database.write(async (db) =>
      apply(netEvents(await claim(db, batch)), library.editorIn(db), context),
    );
  }
  const held = files.filter((file) => !due.includes(file));
  for (const { hash, at } of deletesIn(held))
    await database.write((db) =>
      library.editorIn(db).hideForKeyboard(hash, at),
    );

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
