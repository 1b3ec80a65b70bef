import { shallow } from "zustand/vanilla/shallow";
import { placeKeys } from "../engine/layout/board";
import { BAR_HEIGHT, keysHeight } from "../engine/layout/heights";
import { layoutFor } from "../engine/layout/layouts";
import { isSearching, type View, type ViewState } from "./view";

/** From this many points, search results fit beside the query. */
const WIDE_SEARCH = 520;

/** A narrow keyboard takes the room for its results from the keys. */
export const hasResultsRow = (state: ViewState) =>
  isSearching(state) && state.width < WIDE_SEARCH;

const boardFor = (state: ViewState) => {
  const { session, width, page } = state;
  if (!session || width === 0) return null;

  const kind = isSearching(state) ? "text" : session.traits.kind;
  const height = keysHeight(session) - (hasResultsRow(state) ? BAR_HEIGHT : 0);
  return placeKeys(layoutFor({ ...session, page, kind }), width, height);
};

const inputsOf = (state: ViewState) => [
  state.session,
  state.width,
  state.page,
  isSearching(state),
];

/** Places the keys anew only when they move, so that typing redraws none of them. */
export const keepBoardPlaced = (view: View) =>
  view.subscribe((state, previous) => {
    if (!shallow(inputsOf(state), inputsOf(previous)))
      view.setState({ board: boardFor(state) });
  });
