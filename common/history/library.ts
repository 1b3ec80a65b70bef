import { and, eq } from "drizzle-orm";
import type { Clip, ClipSummary } from "../clips/clip";
import {
  fileContent,
  textContent,
  textProblem,
  type IncomingFile,
} from "../clips/content";
import { MAX_FILE_BYTES } from "../clips/limits";
import type { Queries } from "../database/database";
import { hasBacklog } from "../search/backlog";
import { createSearchIndex } from "../search/indexer";
import { createSignal } from "../system/signal";
import type { LibraryContext } from "./context";
import { createClipEditor, type ClipEditor } from "./editor";
import { createListing, isHiddenWithoutPro } from "./listing";
import type { ClipQuery, PageRequest } from "./query";
import { isLive, summaryColumns } from "./rows";
import { clips } from "./tables";
import { createUpkeep } from "./upkeep";

export type ClipLibrary = ReturnType<typeof createClipLibrary>;

/** One device's clip history. A call that writes rejects, and changes nothing, if the write fails. */
export const createClipLibrary = (context: LibraryContext) => {
  const { database, assets, crypto, isPro } = context;
  const changed = createSignal();
  const index = createSearchIndex(database);
  const upkeep = createUpkeep(context, index, changed.emit);
  upkeep.runSoon();

  /** Every change to clips goes through here, so that listeners and upkeep hear of it. */
  const change = async <Result>(
    work: (editor: ClipEditor, db: Queries) => Promise<Result>,
  ) => {
    const result = await database.write((db) =>
      work(createClipEditor(db, context), db),
    );
    upkeep.runSoon();
    changed.emit();
    return result;
  };

  const ask = async <Answer>(
    query: ClipQuery,
    answer: (listing: ReturnType<typeof createListing>) => Promise<Answer>,
  ) => {
    const read = (db: Queries) => answer(createListing(db, isPro(), query));
    // Each turn can wait behind a long write, so a search takes only one unless the index is behind.
    const answered = await database.read(async (db) =>
      query.search && (await hasBacklog(db)) ? null : read(db),
    );
    return answered ?? index.catchUp().then(() => database.read(read));
  };

  const get = async (id: string): Promise<(Clip & ClipSummary) | null> => {
    const [clip] = await database.read((db) =>
      db
        .select({ ...summaryColumns, text: clips.text })
        .from(clips)
        .where(and(eq(clips.id, id), isLive)),
    );
    return clip ?? null;
  };

  /** Stores text that the capture rules have let through. */
  const saveText = async (text: string) => {
    const content = await textContent(text, crypto);
    return change((editor) => editor.save(content));
  };

  const saveFile = async (file: IncomingFile) => {
    if (!isPro()) return "needsPro";
    if (file.byteSize > MAX_FILE_BYTES) return "fileTooLarge";
    const bytes = await file.read();
    // Some providers announce no size, or a wrong one.
    if (bytes.length > MAX_FILE_BYTES) return "fileTooLarge";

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

  const unpin = (id: string) =>
    change(async (editor, db) => {
      await editor.setPin(id, null);
      return { isNowHidden: !isPro() && (await isHiddenWithoutPro(db, id)) };
    });

  return {
    list: (query: ClipQuery = {}, request: PageRequest = {}) =>
      ask(query, ({ page }) => page(request)),
    count: (query: ClipQuery = {}) => ask(query, ({ count }) => count()),
    get,
    saveText,
    saveFile,
    editText,
    pin: (id: string) => change((editor) => editor.pin(id)),
    unpin,
    restorePin: (id: string, pinnedAt: number) =>
      change((editor) => editor.setPin(id, pinnedAt)),
    remove: (id: string) => change((editor) => editor.remove(id)),
    restore: (id: string) => change((editor) => editor.restore(id)),
    clear: (options: { keepPins: boolean }) =>
      change((editor) => editor.clear(options)),
    change,
    onChange: changed.subscribe,
    /** Does now what would otherwise follow shortly, as before the app is suspended. */
    tidy: upkeep.run,
    stop: upkeep.stop,
  };
};
