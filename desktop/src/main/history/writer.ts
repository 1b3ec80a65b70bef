import { isDeepStrictEqual } from "node:util";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import { createSignal } from "@jackdaw/common/system/signal";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { openServices, type HistorySetup } from "./services";
import { callsOver, type Port } from "./threadCalls";

export type WriterState = Pick<
  Status,
  "isPro" | "sync" | "isSyncFolderFixed" | "wasDatabaseSetAside"
>;

export interface WriterEvents {
  committed: () => void;
  stateChanged: (state: WriterState) => void;
}

export type Writer = Awaited<ReturnType<typeof serveWriter>>;

/** Makes every change to the history, at the request of the thread at the port's other end. */
export const serveWriter = async (port: Port, setup: HistorySetup) => {
  const committed = createSignal();
  const services = await openServices(setup, committed.emit);
  const { entitlement, library, sync, syncFolder } = services;

  const state = (): WriterState => {
    const { phase, label, skippedFiles } = sync.status.getState();
    return {
      isPro: entitlement.getState().pro,
      sync: { phase, label, skippedFiles },
      isSyncFolderFixed: setup.syncFolders.fixed !== null,
      wasDatabaseSetAside: services.database.wasSetAside,
    };
  };

  const writer = {
    ...services.timedClear,
    state,
    saveFile: (file: Omit<IncomingFile, "read">, bytes: Uint8Array) =>
      library.saveFile({ ...file, read: () => Promise.resolve(bytes) }),
    tidy: library.tidy,
    pin: library.pin,
    unpin: library.unpin,
    restorePin: library.restorePin,
    remove: library.remove,
    restore: library.restore,
    clear: library.clear,
    setSyncOn: sync.setOn,
    setSyncFolder: (path: string) =>
      syncFolder.choose(path).then(() => sync.choosePlace("folder")),
    acceptSyncStore: sync.acceptStore,
    close: services.close,
  };
  const events: WriterEvents = callsOver<WriterEvents, object>(port, writer);

  committed.subscribe(events.committed);

  let told = state();
  const tellIfChanged = () => {
    if (isDeepStrictEqual(told, state())) return;
    told = state();
    events.stateChanged(told);
  };
  entitlement.subscribe(tellIfChanged);
  sync.status.subscribe(tellIfChanged);

  return writer;
};
