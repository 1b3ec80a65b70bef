/** Adds a listener. Returns a function that removes it. */
export type Subscribe<Event = void> = (
  listener: (event: Event) => void,
) => () => void;

interface Signal<Event = void> {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
}

export const createSignal = <Event = void>(): Signal<Event> => {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
};
