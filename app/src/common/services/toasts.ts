import { UNDO_MS } from "@jackdaw/common/clips/limits";
import type { Clock } from "@jackdaw/common/system/clock";
import { t } from "@jackdaw/common/translations/translate";
import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand/vanilla";
import { createRequiredContext } from "../hooks/createRequiredContext";

/** Long enough to read a sentence. A toast with an action stays as long as Undo does. */
const READING_MS = 4_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export type Toasts = ReturnType<typeof createToasts>;

/** One short message at a time. A new one replaces the last. */
export const createToasts = (clock: Clock) => {
  const current = createStore<Toast | null>(() => null);
  let cancelTimer: (() => void) | undefined;

  const dismiss = () => {
    cancelTimer?.();
    current.setState(null, true);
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
    work().catch(() => show(failure));
  };

  return { current, show, dismiss, attempt };
};

export const [ToastsContext, useToasts] =
  createRequiredContext<Toasts>("Toasts");
