import { READING_MS, UNDO_MS } from "@jackdaw/common/clips/limits";

/** Keeps each toast until the next replaces it, so that a slow machine misses none. */
export const holdToasts = (context) =>
  context.addInitScript(
    (lifetimes) => {
      const start = setTimeout;
      window.setTimeout = (task, delay, ...rest) =>
        lifetimes.includes(delay) ? 0 : start(task, delay, ...rest);
    },
    [READING_MS, UNDO_MS],
  );

/** From here on Undo never lapses. Playwright's own clock would let the toasts run out again. */
export const stopTime = (page) =>
  page.evaluate(() => {
    const now = Date.now();
    Date.now = () => now;
  });
