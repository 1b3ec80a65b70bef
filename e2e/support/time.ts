import { READING_MS, UNDO_MS } from "@jackdaw/common/clips/limits";

export const LONG_PRESS_MS = 500;

const dropTimers = (delays) => {
  const start = setTimeout;
  window.setTimeout = (task, delay, ...rest) =>
    delays.includes(delay) ? 0 : start(task, delay, ...rest);
};

/** Keeps each toast until the next replaces it, so that a slow machine misses none. */
export const holdToasts = (context) =>
  context.addInitScript(dropTimers, [READING_MS, UNDO_MS]);

/** From here on Undo never lapses. Playwright's own clock would let the toasts run out again. */
export const stopTime = (page) =>
  page.evaluate(() => {
    const now = Date.now();
    Date.now = () => now;
  });

/** From here on a press stays a tap, however long the test keeps the finger down. */
export const stopLongPresses = (page) =>
  page.evaluate(dropTimers, [LONG_PRESS_MS]);
