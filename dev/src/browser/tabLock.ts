const LOCK = "jackdaw";

/**
 * Resolves once no other tab has the page open, and keeps the others out until this one closes.
 * A second tab would fail to open SQLite's files.
 */
export const becomeOnlyTab = (onWaiting: () => void) =>
  new Promise<void>((resolve) => {
    const holdForever = () => new Promise(() => resolve());

    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdForever();
      onWaiting();
      return navigator.locks.request(LOCK, holdForever);
    });
  });
