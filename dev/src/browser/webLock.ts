/** Resolves once this tab or worker has the lock, which it then keeps until it ends. */
export const holdLock = (name: string, onWaiting?: () => void) =>
  new Promise<void>((resolve) => {
    const holdForever = () => new Promise(() => resolve());

    void navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      if (lock) return holdForever();
      onWaiting?.();
      return navigator.locks.request(name, holdForever);
    });
  });
