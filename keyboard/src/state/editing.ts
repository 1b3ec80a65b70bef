import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import type { TextContext } from "../contracts/field";
import type { Typist } from "../engine/typing/typist";
import { isSearching, trayOf, type View } from "./view";

export type Editing = ReturnType<typeof createEditing>;

/** Runs edits through the session's typist, and keeps shift and the strip in step with them. */
export const createEditing = (view: View, clock: Clock) => {
  let typist: Typist | null = null;

  const updateOffer = () => {
    alarm.cancel();
    if (typist) view.setState({ offer: typist.offer(view.getState().shift) });
  };

  const alarm = createAlarm(clock, updateOffer);
  /** Suggestions wait for the next turn, so that a letter never waits for them. */
  const updateOfferSoon = () => alarm.ringWithin(0);

  const updateShift = () => {
    const state = view.getState();
    if (state.shift === "locked") return;
    const isOn = !isSearching(state) && typist?.wantsCapital();
    view.setState({ shift: isOn ? "once" : "off" });
  };

  return {
    updateShift,
    updateOfferSoon,
    maySwipe: () => typist?.rules().swipes ?? false,

    edit: <Result>(change: (typist: Typist) => Result) => {
      if (!typist) return null;
      const result = change(typist);
      const tray = trayOf(view.getState());
      tray?.toasts.dismissNews();
      tray?.dismissPaste();
      updateShift();
      updateOfferSoon();
      return result;
    },

    hear: (report: TextContext) => {
      if (!typist) return;
      const wantedCapital = typist.wantsCapital();
      typist.hear(report);
      // A mere echo must not undo a tap on Shift.
      if (typist.wantsCapital() !== wantedCapital) updateShift();
      updateOfferSoon();
    },

    handOver: (next: Typist | null) => {
      typist?.end();
      typist = next;
      updateShift();
      updateOffer();
    },
  };
};
