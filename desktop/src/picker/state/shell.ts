import { createToasts } from "@jackdaw/common/actions/toasts";
import { systemClock } from "@jackdaw/common/system/clock";
import type { Pane, Status } from "@jackdaw/desktop/src/contracts/messages";
import { create } from "zustand";

interface Shell {
  /** Null while the picker is hidden. */
  pane: Pane | null;
  status: Status | null;
}

export const useShell = create<Shell>(() => ({
  pane: null,
  status: null,
}));

export const showPane = (pane: Pane) => useShell.setState({ pane });

export const toasts = createToasts(systemClock);

/** Lets the work run, and tells the user if it fails. */
export const attempt = (work: Promise<unknown>) => toasts.attempt(() => work);
