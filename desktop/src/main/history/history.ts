import { reportingTo } from "@jackdaw/common/system/faultLog";
import { createSignal } from "@jackdaw/common/system/signal";
import { createStore } from "zustand/vanilla";
import type { CoreCalls, CoreEvents, CoreState } from "./coreCalls";
import { callsOver, type Port } from "./threadCalls";

export type RemoteHistory = Awaited<ReturnType<typeof connectHistory>>;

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

  const faults = reportingTo({
    record: (code) => void core.recordFault(code),
    resolve: (code) => void core.resolveFault(code),
  });

  return { core, state, faults, isPro, onChange: changed.subscribe };
};
