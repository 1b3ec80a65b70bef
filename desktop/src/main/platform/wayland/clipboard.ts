import { isProtected } from "@jackdaw/common/capture/markers";
import { createSignal } from "@jackdaw/common/system/signal";
import { isTerminal } from "../appKinds";
import { formatsOf } from "../linux/formats";
import { HAND_OVER_MS, offerOf } from "../linux/selection";
import type { Offer, SystemClipboard } from "../platform";
import { waitUntil } from "../waitUntil";
import type { Wayland } from "./connection";
import type { DataControl } from "./dataControl";
import type { Toplevel, Toplevels } from "./toplevels";

/** The compositor does not say whose an offer is, so ours carry this format. */
const OURS = "application/x-jackdaw";
/** KDE adds this to a copy that it brings back. */
const BROUGHT_BACK = "application/x-kde-onlyReplaceEmpty";

interface State {
  types: string[];
  at: number;
  /** The one that had the focus. */
  window?: Toplevel;
}

/** The clipboard, watched through the data-control protocol. */
export const openClipboard = (
  wayland: Wayland,
  control: DataControl,
  toplevels: Toplevels,
): SystemClipboard => {
  const changed = createSignal<Promise<Offer>>();
  let latest: State = { types: [], at: -Infinity };
  let latestCopy = latest;

  // A clear and an app that quits look alike, but for the window that stays.
  const wasCleared = async (state: State, { window }: State) =>
    state.types.length === 0 &&
    window !== undefined &&
    !(await waitUntil(() => latest !== state || !toplevels.isOpen(window)));

  // GTK apps also empty the clipboard for a moment, between two copies of their own.
  const isHandedOver = (state: State, gap: State, copy: State) => {
    if (gap === copy || state.at - gap.at > HAND_OVER_MS) return false;
    if (copy.window && !toplevels.isOpen(copy.window)) return true;
    // A command-line tool has no window to close.
    return isTerminal(copy.window?.app) && isProtected(copy);
  };

  control.onSelection((types) => {
    const [former, formerCopy] = [latest, latestCopy];
    if (types.length === 0 && former.types.length === 0) return;

    const state = { types, at: performance.now(), window: toplevels.focused() };
    latest = state;
    if (types.length > 0) latestCopy = state;
    if (types.includes(OURS)) return;

    const offer = offerOf({
      types,
      source: { app: state.window?.app },
      mayBeRepeat:
        types.includes(BROUGHT_BACK) || isHandedOver(state, former, formerCopy),
      isReplaced: () => latest !== state,
      wasCleared: () => wasCleared(state, former),
      read: control.read,
    });
    changed.emit(Promise.resolve(offer));
  });
  // So that the picker warns of it.
  wayland.onClose(() =>
    changed.emit(Promise.reject(new Error("The compositor has hung up"))),
  );

  return {
    onChange: changed.subscribe,
    catchUp: wayland.sync,
    write: async (content) =>
      control.offer("clipboard", {
        ...(await formatsOf(content)),
        [OURS]: Buffer.alloc(0),
      }),
  };
};
