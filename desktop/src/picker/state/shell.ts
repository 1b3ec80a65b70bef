import { UNDO_MS } from "@jackdaw/common/clips/limits";
import { t } from "@jackdaw/common/translations/translate";
import type { Pane, Status } from "@jackdaw/desktop/src/contracts/messages";
import { create } from "zustand";

interface Shell {
  /** Null while the picker is hidden. */
  pane: Pane | null;
  status: Status | null;
  toast: { text: string; undo?: () => Promise<unknown> } | null;
}

export const useShell = create<Shell>(() => ({
  pane: null,
  status: null,
  toast: null,
}));

export const showPane = (pane: Pane) => useShell.setState({ pane });

let toastTimer: number | undefined;

export const showToast = (toast: Shell["toast"]) => {
  clearTimeout(toastTimer);
  // One that comes after the picker has closed would greet the next visit.
  useShell.setState(({ pane }) => ({ toast: pane && toast }));
  if (toast) toastTimer = window.setTimeout(showToast, UNDO_MS, null);
};

/** Lets the work run, and tells the user if it fails. */
export const attempt = (work: Promise<unknown>) => {
  work.catch(() => showToast({ text: t("desktop.failed") }));
};

export const undo = () => {
  const { toast } = useShell.getState();
  if (!toast?.undo) return;
  showToast(null);
  attempt(toast.undo());
};
