import type { Editing } from "./editing";
import { trayOf, type Panel, type View } from "./view";

export type Panels = ReturnType<typeof createPanels>;

export const createPanels = (view: View, editing: Editing) => {
  /** Null ends the search. */
  const setQuery = (query: string | null) => {
    view.setState({ query });
    editing.updateShift();
    const state = view.getState();
    trayOf(state)?.toasts.dismissNews();
    trayOf(state)?.search(state.panel === "clips" ? (query ?? "") : "");
  };

  return {
    setQuery,
    beginSearch: () => {
      view.setState({ page: "letters" });
      setQuery("");
    },
    show: (panel: Panel) => {
      view.setState({ panel, page: "letters", openHash: null });
      setQuery(null);
      if (panel === "clips") void trayOf(view.getState())?.refresh();
    },
  };
};
