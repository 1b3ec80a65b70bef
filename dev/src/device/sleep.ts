import { createStore } from "zustand";

/** Whether the app is off the screen, where it runs only when the system lets it. A reload opens it. */
export const createSleep = (isAsleep: boolean) =>
  createStore(() => ({
    isAsleep,
    /** iOS only: the keyboard has asked for a sync, and the system has not granted it yet. */
    isRefreshRequested: false,
  }));

export type Sleep = ReturnType<typeof createSleep>;
