import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** A store of the page's own that survives a reload. */
export const createKeptStore = <State>(
  name: string,
  initial: State,
  storage = localStorage,
): StoreApi<State> =>
  createStore(
    persist(() => initial, { name, storage: createJSONStorage(() => storage) }),
  );
