import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import { isSearching, shelfOf, type View, type ViewState } from "./view";

const WATCH_MS = 1_000;

const showsClips = (state: ViewState) =>
  state.panel === "keys"
    ? state.offer.kind === "clips"
    : state.panel === "clips" && !isSearching(state);

/** A copy can be made, or the app used alongside, while the keyboard stays up. Neither can call us. */
export const watchShelf = (view: View, clock: Clock) => {
  const alarm = createAlarm(clock, () => {
    const state = view.getState();
    const shelf = shelfOf(state);
    // Reading the clips anew could hold up a key.
    void (showsClips(state) ? shelf?.refresh() : shelf?.updateOffers());
    alarm.ringWithin(WATCH_MS);
  });

  const unsubscribe = view.subscribe((state, previous) => {
    if (state.access === previous.access) return;
    alarm.cancel();
    if (shelfOf(state)) alarm.ringWithin(WATCH_MS);
  });

  return () => {
    unsubscribe();
    alarm.stop();
  };
};
