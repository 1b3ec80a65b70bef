import { createStore } from "zustand/vanilla";
import { READING_MS, UNDO_MS } from "../clips/limits";
import { createAlarm } from "../system/alarm";
import type { Clock } from "../system/clock";
import { t } from "../translations/translate";

export interface Toast {
  message: string;
  /** The message in one word, for where only the action has room. */
  gist?: string;
  action?: { label: string; onPress: () => unknown };
}

/** A failure whose message is for the user, and which trying again will not mend. */
export class Explained extends Error {}

type Shown = Record<"news" | "undo", Toast | null>;

export type Toasts = ReturnType<typeof createToasts>;

/** Short messages. News replaces news, but never the offer to undo. */
export const createToasts = (clock: Clock, onFailure?: () => void) => {
  const { setState, ...store } = createStore<Shown>(() => ({
    news: null,
    undo: null,
  }));

  const setterOf = (place: keyof Shown) => {
    const alarm = createAlarm(clock, () => setState({ [place]: null }));
    return (toast: Toast | null) => {
      alarm.cancel();
      if (toast) alarm.ringWithin(toast.action ? UNDO_MS : READING_MS);
      if (toast !== store.getState()[place]) setState({ [place]: toast });
    };
  };
  const setNews = setterOf("news");
  const setUndo = setterOf("undo");
  const show = (message: string, action?: Toast["action"]) =>
    setNews({ message, action });
  const showFailure = (message: string = t("app.failed")) => {
    onFailure?.();
    show(message);
  };

  return {
    ...store,
    show,
    showFailure,
    dismissNews: () => setNews(null),
    setUndo,
    clear: () => [setNews, setUndo].forEach((set) => set(null)),
    /** Starts the work, and tells the user if it fails. */
    attempt: (work: () => Promise<unknown>, failure?: string) =>
      void work().catch((error: unknown) =>
        error instanceof Explained ? show(error.message) : showFailure(failure),
      ),
  };
};
