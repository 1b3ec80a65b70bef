import { setTimeout as sleep } from "node:timers/promises";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import { MAX_FILE_BYTES } from "@jackdaw/common/clips/limits";
import { createSignal } from "@jackdaw/common/system/signal";
import { createStore } from "zustand/vanilla";
import type { Paths } from "../paths";
import { openReader } from "./reader";
import { callsOver, type Port } from "./threadCalls";
import type { Writer, WriterEvents, WriterState } from "./writer";

/** About as long as a hand takes from the shortcut to the first letter. */
const INDEX_WAIT_MS = 250;

export type History = Awaited<ReturnType<typeof connectHistory>>;

/** The history as the main thread sees it: it reads for itself, and sends every change to the writer. */
export const connectHistory = async (port: Port, paths: Paths) => {
  const committed = createSignal();
  const stateChanged = createSignal<WriterState>();
  const writer = callsOver<Writer, WriterEvents>(port, {
    committed: committed.emit,
    stateChanged: stateChanged.emit,
  });

  const firstState = await writer.state();
  const state = createStore(() => firstState);
  stateChanged.subscribe(state.setState);
  const isPro = () => state.getState().isPro;
  const reader = await openReader(paths.database, isPro);

  // The bytes are read here, while they are still on the clipboard, and only if they can be kept.
  const saveFile = async ({ read, ...file }: IncomingFile) => {
    if (!isPro()) return "needsPro";
    if (file.byteSize > MAX_FILE_BYTES) return "fileTooLarge";
    return writer.saveFile(file, await read());
  };

  let indexed: Promise<unknown> = Promise.resolve();

  /** Gets the latest copies into the index, unless the writer is too busy to do it in time. */
  const expectSearch = () => {
    indexed = Promise.any([
      writer.tidy(),
      sleep(INDEX_WAIT_MS, null, { ref: false }),
    ]);
  };

  const list: typeof reader.list = async (query) => {
    if (query.search) await indexed;
    return reader.list(query);
  };

  const close = async () => {
    await reader.close();
    await writer.close();
  };

  return {
    state,
    isPro,
    expectSearch,
    list,
    get: reader.get,
    writer,
    saveFile,
    onChange: committed.subscribe,
    close,
  };
};
