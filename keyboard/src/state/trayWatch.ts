import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import { isSearching, trayOf, type View, type ViewState } from "./view";

const WATCH_MS = 1_000;

const showsClips = (state: ViewState) =>
  state.panel === "keys"
    ? state.offer.kind === "clips"
    : state.panel === "clips" && !isSearching(state);

const clipQuery = ({ panel, query }: ViewState) =>
  panel === "clips" ? query : null;

/** The query outlives its tray when Android hides the keyboard to turn it. */
export const keepTraySearched = (view: View) =>
  view.subscribe((state, previous) => {
    const query = clipQuery(state);
    if (query !== clipQuery(previous) || state.access !== previous.access)
      trayOf(state)?.search(query);
  });

/** A copy can be made, or the app used alongside, while the keyboard stays up. Neither can call us. */
export const watchTray = (view: View, clock: Clock) => {
  const alarm = createAlarm(clock, () => {
    const state = view.getState();
    const tray = trayOf(state);
    // Reading the clips anew could hold up a key.
    void (showsClips(state) ? tray?.refresh() : tray?.updateOffers());
    alarm.ringWithin(WATCH_MS);
  });

  const unsubscribe = view.subscribe((state, previous) => {
    if (state.access === previous.access) return;
    alarm.cancel();
    if (trayOf(state)) alarm.ringWithin(WATCH_MS);
  });

  return () => {
    unsubscribe();
    alarm.stop();
  };
};
