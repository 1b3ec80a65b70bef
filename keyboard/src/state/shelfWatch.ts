import type { Clock } from "@jackdaw/common/system/clock";
import { isSearching, shelfOf, type View, type ViewState } from "./view";

const WATCH_MS = 1_000;

const mayShowClips = (state: ViewState) =>
  state.panel === "keys"
    ? !state.hasTyped || state.offer.kind === "clips"
    : state.panel === "clips" && !isSearching(state);

/** A copy can be made, or the app used alongside, while the keyboard stays up. Neither can call us. */
export const watchShelf = (view: View, clock: Clock) => {
  let cancel: (() => void) | undefined;

  const lookLater = () => {
    cancel = clock.after(WATCH_MS, () => {
      const state = view.getState();
      if (mayShowClips(state)) void shelfOf(state)?.refresh();
      lookLater();
    });
  };

  const unsubscribe = view.subscribe((state, previous) => {
    if (state.access === previous.access) return;
    cancel?.();
    if (shelfOf(state)) lookLater();
  });

  return () => {
    unsubscribe();
    cancel?.();
  };
};
