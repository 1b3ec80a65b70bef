import type { IncomingFile } from "@jackdaw/common/clips/content";
import { fileProblem } from "@jackdaw/common/clips/tier";
import { reportingTo } from "@jackdaw/common/system/faultLog";
import { createSignal } from "@jackdaw/common/system/signal";
import { createStore } from "zustand/vanilla";
import type { CoreCalls, CoreEvents, CoreState } from "./coreCalls";
import { callsOver, type Port } from "./threadCalls";

export type History = Awaited<ReturnType<typeof connectHistory>>;

/** The history as the main thread sees it. The core runs on a thread of its own. */
export const connectHistory = async (port: Port) => {
  const changed = createSignal();
  const stateChanged = createSignal<CoreState>();
  const core = callsOver<CoreCalls, CoreEvents>(port, {
    clipsChanged: changed.emit,
    stateChanged: stateChanged.emit,
  });

  const firstState = await core.state();
  const state = createStore(() => firstState);
  stateChanged.subscribe(state.setState);
  const isPro = () => state.getState().isPro;

  // The bytes are read here, while they are still on the clipboard, and only if they can be kept.
  const saveFile = async ({ read, ...file }: IncomingFile) =>
    fileProblem(isPro(), file.byteSize) ?? core.saveFile(file, await read());

  const faults = reportingTo({
    record: (code) => void core.recordFault(code),
    resolve: (code) => void core.resolveFault(code),
  });

  return { core, state, faults, isPro, saveFile, onChange: changed.subscribe };
};
