import { READING_MS, UNDO_MS } from "@jackdaw/common/clips/limits";
import { t } from "@jackdaw/common/translations/translate";
import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand/vanilla";
import { createRequiredContext } from "../hooks/createRequiredContext";
import type { AppPorts } from "../ports";

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export type Toasts = ReturnType<typeof createToasts>;

/** One short message at a time. A new one replaces the last. */
export const createToasts = ({ clock, faults }: AppPorts) => {
  const current = createStore<Toast | null>(() => null);
  let cancelTimer: (() => void) | undefined;

  const dismiss = () => {
    cancelTimer?.();
    current.setState(null, true);
  };

  /** An offer such as Undo is left standing. */
  const dismissNews = () => {
    if (!current.getState()?.action) dismiss();
  };

  const show = (message: string, action?: Toast["action"]) => {
    cancelTimer?.();
    cancelTimer = clock.after(action ? UNDO_MS : READING_MS, dismiss);
    current.setState({ message, action }, true);
    AccessibilityInfo.announceForAccessibility(message);
  };

  /** Starts the work, and tells the user if it fails. */
  const attempt = (
    work: () => Promise<unknown>,
    failure: string = t("app.failed"),
  ) => {
    work().catch(() => {
      faults.record("app.action");
      show(failure);
    });
  };

  return { current, show, dismiss, dismissNews, attempt };
};

export const [ToastsContext, useToasts] =
  createRequiredContext<Toasts>("Toasts");
