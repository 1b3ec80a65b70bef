import type { Editing } from "./editing";
import { HOME, trayOf, type Panel, type Place, type View } from "./view";

export type Panels = ReturnType<typeof createPanels>;

export const createPanels = (view: View, editing: Editing) => {
  const moveTo = (place: Partial<Place>) => {
    view.setState({ ...place, justSaved: null });
    editing.updateShift();
    trayOf(view.getState())?.toasts.dismissNews();
  };

  const endSearch = () => moveTo({ query: null, isTypingQuery: false });

  return {
    moveTo,
    endSearch,
    /** Begins a search, or goes on typing the one whose matches show. */
    beginSearch: () =>
      moveTo({
        query: view.getState().query ?? "",
        isTypingQuery: true,
        reading: null,
        page: "letters",
      }),
    setQuery: (query: string) => moveTo({ query }),
    /** Puts the keys away. In the tray the matches stay, as its tiles. */
    finishQuery: () => {
      const { panel, query } = view.getState();
      if (panel === "clips" && query?.trim()) moveTo({ isTypingQuery: false });
      else endSearch();
    },
    show: (panel: Panel) => {
      moveTo({ ...HOME, panel });
      if (panel === "clips") void trayOf(view.getState())?.refresh();
    },
  };
};
