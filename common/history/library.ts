import {
  fileContent,
  textContent,
  textProblem,
  type IncomingFile,
} from "../clips/content";
import { MAX_NAME_LENGTH } from "../clips/limits";
import { oneLine } from "../clips/preview";
import { readIfAllowed } from "../clips/tier";
import type { Transaction } from "../database/connection";
import { openDatabase, type Database } from "../database/database";
import {
  createLibraryEvents,
  type LibraryContext,
  type LibraryEvents,
} from "./context";
import type { Clearing } from "./deleting";
import { createClipEditor, type ClipEditor } from "./editor";
import type { PurgeRecord } from "./erasure";
import { createClipReader } from "./reader";
import { salvage, salvageNoticeOf } from "./salvage";
import { createSearchIndex } from "./searchIndex/indexer";
import { createSyncing } from "./syncing";
import { createUpkeep } from "./upkeep";
import { putUserFirst } from "./userFirst";

export type ClipLibrary = ReturnType<typeof createClipLibrary>;

/** The library, and the database in which other subjects keep tables of their own. */
export interface History {
  library: ClipLibrary;
  database: Database;
}

const createClipLibrary = (
  context: LibraryContext,
  database: Database,
  events: LibraryEvents,
  purgeRecord: PurgeRecord,
) => {
  const { assets, crypto, isPro } = context;
  const userFirst = putUserFirst(context.clock);
  const index = createSearchIndex(database, userFirst.giveWay);
  const upkeep = createUpkeep({
    ...context,
    database,
    index,
    events,
    purgeRecord,
  });

  const editorIn = (db: Transaction) => createClipEditor(db, context, events);
  const change = <Result>(work: (editor: ClipEditor) => Promise<Result>) =>
    database.write((db) => work(editorIn(db)));

  /** Stores text that the capture rules have let through. Sync leaves it alone until `heldUntil`. */
  const saveText = async (text: string, hold?: { heldUntil: number }) => {
    const content = await textContent(text, crypto);
    return change(async (editor) => {
      const saved = await editor.save(content);
      if (hold) await editor.holdFromSync(saved.id, hold.heldUntil);
      return saved;
    });
  };

  const saveFile = async (file: IncomingFile) => {
    const bytes = await readIfAllowed(isPro(), file);
    if (typeof bytes === "string") return bytes;

    const content = await fileContent(file, bytes, crypto);
    await change(async (editor) => {
      await editor.save(content);
      await assets.write(content.assetRef, bytes);
    });
    return "saved";
  };

  const editText = async (id: string, text: string) => {
    const problem = textProblem(text);
    if (problem) return problem;

    const content = await textContent(text, crypto);
    return (await change((editor) => editor.edit(id, content)))
      ? "saved"
      : "gone";
  };

  /** A blank name takes the clip's name away. */
  const setName = async (id: string, typed: string) => {
    const name = oneLine(typed);
    if (name.length > MAX_NAME_LENGTH) return "nameTooLong";
    return change((editor) => editor.setName(id, name || null));
  };

  return {
    ...createClipReader(database, index, context),
    saveText,
    saveFile,
    editText,
    setName,
    pin: (id: string) => change((editor) => editor.pin(id)),
    unpin: (id: string) => change((editor) => editor.unpin(id)),
    restorePin: (...args: Parameters<ClipEditor["restorePin"]>) =>
      change((editor) => editor.restorePin(...args)),
    /** Puts a pin straight after another, or first. `gone` if either is no longer pinned. */
    movePin: (id: string, afterId: string | null) =>
      change((editor) => editor.movePin(id, afterId)),
    remove: (ids: string[]) => change((editor) => editor.remove(ids)),
    restore: (...args: Parameters<ClipEditor["restore"]>) =>
      change((editor) => editor.restore(...args)),
    prolongUndo: () => change((editor) => editor.prolongUndo()),
    erase: (id: string) => change((editor) => editor.erase(id)),
    clear: (options: Clearing) => change((editor) => editor.clear(options)),
    /** For changes that must commit together with rows in the caller's own tables. */
    editorIn,
    syncing: createSyncing(context, events),

    onChange: events.clips.subscribe,
    onSyncState: events.syncState.subscribe,
    onAsset: events.asset.subscribe,

    salvageNotice: salvageNoticeOf(database, context, events),
    indexing: index.progress,
    ...upkeep,
    ...userFirst,
  };
};

/** One device's clip history. A call that writes rejects, and changes nothing, if the write fails. */
export const openHistory = async (
  context: LibraryContext,
  purgeRecord: PurgeRecord,
): Promise<History> => {
  const events = createLibraryEvents();
  const database = await openDatabase(context.databaseFolder, (db) =>
    salvage(db, { ...context, purgeRecord }, events),
  );
  const library = createClipLibrary(context, database, events, purgeRecord);
  return { library, database };
};
