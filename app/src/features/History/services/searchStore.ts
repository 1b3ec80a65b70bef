import type { ClipQuery } from "@jackdaw/common/clips/query";
import { Keyboard } from "react-native";
import { createStore } from "zustand/vanilla";

interface Search {
  /** From the moment that the field is focused until the search is ended. */
  isOpen: boolean;
  query: ClipQuery;
  /** Rises with each `end`, which also takes the list back to its top. */
  round: number;
  open: () => void;
  narrow: (change: ClipQuery) => void;
  end: () => void;
}

export type SearchStore = ReturnType<typeof createSearchStore>;

/** A store, so that a key redraws the field and the results and nothing around them. */
export const createSearchStore = () =>
  createStore<Search>((set) => ({
    isOpen: false,
    query: {},
    round: 0,
    open: () => set({ isOpen: true }),
    narrow: (change) =>
      set(({ query }) => ({ isOpen: true, query: { ...query, ...change } })),
    end: () => {
      Keyboard.dismiss();
      set(({ round }) => ({ isOpen: false, query: {}, round: round + 1 }));
    },
  }));
