import { isDeepStrictEqual } from "node:util";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import type { Requests, Status } from "@jackdaw/desktop/src/contracts/messages";
import { openDesktopCore, type HistorySetup } from "./desktopCore";
import { createDetails } from "./details";
import { callsOver, type Port } from "./threadCalls";
import { createTimedClear } from "./timedClear";

export type CoreState = Pick<
  Status,
  | "isPro"
  | "sync"
  | "hasSyncFolder"
  | "isSyncFolderFixed"
  | "salvagedClips"
  | "indexing"
  | "faults"
>;

export interface CoreEvents {
  clipsChanged: () => void;
  stateChanged: (state: CoreState) => void;
}

export interface TextCopy {
  text: string;
  app?: string;
  /** A clear of the clipboard would give it away as a password. */
  isSuspect?: boolean;
}

export type CoreCalls = Awaited<ReturnType<typeof serveCore>>;

/** Opens the core, and offers it to the thread at the port's other end. */
export const serveCore = async (port: Port, setup: HistorySetup) => {
  const core = await openDesktopCore(setup);
  const { entitlement, faults, library, sync, syncFolder } = core;

  const state = (): CoreState => {
    const { lastSyncedAt, ...syncStatus } = sync.status.getState();
    return {
      isPro: core.isPro(),
      sync: syncStatus,
      hasSyncFolder: syncFolder.path() !== null,
      isSyncFolderFixed: setup.syncFolders.fixed !== null,
      salvagedClips: library.salvageNotice.getState(),
      indexing: library.indexing.getState(),
      faults: faults.getState(),
    };
  };

  const list: Requests["list"] = async ({ search, limit }) => {
    if (search) library.expectUser();
    // However many pins there are, the newest clip is among the first rows.
    const pins = search
      ? 0
      : (await library.count({ pinnedOnly: true })).visible;
    const { clips, next } = await library.list(
      { search },
      { limit: pins + limit },
    );
    const hidden = core.isPro() ? 0 : (await library.count({ search })).hidden;
    return { rows: clips, hasMore: next !== null, hidden };
  };

  const { saveSuspect, eraseCleared } = createTimedClear(core);
  const { detail, noteApp } = createDetails(core);

  const calls = {
    state,
    list,
    detail,
    get: library.get,
    saveText: async ({ text, app, isSuspect }: TextCopy) => {
      const { id } = await (isSuspect ? saveSuspect : library.saveText)(text);
      noteApp(id, app);
      // The first look for finds takes half a second, so it waits for a lull in the copying.
      library.expectUser();
    },
    saveFile: async (
      file: Omit<IncomingFile, "read">,
      bytes: Uint8Array,
      app?: string,
    ) => {
      noteApp(await core.crypto.sha256(bytes), app);
      await library.saveFile({ ...file, read: () => Promise.resolve(bytes) });
    },
    eraseCleared,
    pin: library.pin,
    unpin: library.unpin,
    restorePin: library.restorePin,
    setName: library.setName,
    remove: library.remove,
    restore: library.restore,
    prolongUndo: library.prolongUndo,
    clear: library.clear,
    dismissSalvageNotice: library.salvageNotice.dismiss,
    recordFault: faults.record,
    resolveFault: faults.resolve,
    setSyncOn: sync.setOn,
    setSyncFolder: (path: string) =>
      syncFolder.choose(path).then(() => sync.choosePlace("folder")),
    acceptSyncStore: sync.acceptStore,
    retrySync: () => void sync.retry(),
    close: () =>
      faults
        .watch("database.upkeep", library.tidy().then(library.vacuum))
        .then(core.close),
  };
  const events: CoreEvents = callsOver<CoreEvents, object>(port, calls);
  library.onChange(events.clipsChanged);

  let told = state();
  const tellIfChanged = () => {
    if (isDeepStrictEqual(told, state())) return;
    told = state();
    events.stateChanged(told);
  };
  for (const store of [
    entitlement,
    sync.status,
    library.salvageNotice,
    library.indexing,
    faults,
  ])
    store.subscribe(tellIfChanged);

  return calls;
};
