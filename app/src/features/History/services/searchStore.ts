import type { ClipQuery } from "@jackdaw/common/clips/query";
import { Keyboard } from "react-native";
import { createStore } from "zustand/vanilla";

interface Search {
  /** From the moment that the field is focused until the search is ended. */
  isOpen: boolean;
  query: ClipQuery;
  /** Rises with each `end`, which also takes the list back to its top. */
  resets: number;
  showsAllPins: boolean;
  /** The ids of the selected clips, in the list's order. Null unless rows are being selected. */
  selected: ReadonlySet<string> | null;
  open: () => void;
  narrow: (change: ClipQuery) => void;
  end: () => void;
  togglePins: () => void;
  select: (ids: string[] | null) => void;
  toggleSelected: (id: string, listedIds: string[]) => void;
}

export type SearchStore = ReturnType<typeof createSearchStore>;

const AT_REST = {
  isOpen: false,
  query: {},
  showsAllPins: false,
  selected: null,
};

/** A store, so that a key redraws the field and the results and nothing around them. */
export const createSearchStore = () =>
  createStore<Search>((set, get) => ({
    ...AT_REST,
    resets: 0,
    open: () => set({ isOpen: true }),
    // A selection never reaches clips that the list no longer shows.
    narrow: (change) =>
      set(({ query, selected }) => ({
        isOpen: true,
        query: { ...query, ...change },
        selected: selected?.size ? new Set() : selected,
      })),
    end: () => {
      Keyboard.dismiss();
      set(({ resets }) => ({ ...AT_REST, resets: resets + 1 }));
    },
    togglePins: () => set({ showsAllPins: !get().showsAllPins }),
    select: (ids) => {
      Keyboard.dismiss();
      set({ selected: ids && new Set(ids) });
    },
    toggleSelected: (id, listedIds) => {
      const ids = new Set(get().selected);
      if (!ids.delete(id)) ids.add(id);
      get().select([...listedIds.filter((listed) => ids.has(listed)), ...ids]);
    },
  }));
