import type { Editing } from "./editing";
import { shelfOf, type Panel, type View } from "./view";

export type Panels = ReturnType<typeof createPanels>;

export const createPanels = (view: View, editing: Editing) => {
  /** Null ends the search. */
  const setQuery = (query: string | null) => {
    view.setState({ query });
    editing.updateShift();
    const state = view.getState();
    shelfOf(state)?.search(state.panel === "clips" ? (query ?? "") : "");
  };

  return {
    setQuery,
    beginSearch: () => {
      view.setState({ page: "letters", notice: null });
      setQuery("");
    },
    show: (panel: Panel) => {
      view.setState({ panel, page: "letters", openHash: null, notice: null });
      setQuery(null);
      if (panel === "clips") void shelfOf(view.getState())?.refresh();
    },
  };
};
