import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Slices } from "@jackdaw/common/system/slices";
import { createQueue } from "@jackdaw/common/system/tasks";
import type { TextContext } from "../contracts/field";
import type { Typist } from "../engine/typing/typist";
import { isSearching, trayOf, type View } from "./view";

export type Editing = ReturnType<typeof createEditing>;

/** Runs edits through the session's typist, and keeps shift and the strip in step with them. */
export const createEditing = (
  view: View,
  clock: Clock,
  onPasteCut: () => void,
) => {
  let typist: Typist | null = null;
  const inTurn = createQueue();
  let queued = 0;
  let fieldsLeft = 0;

  const updateOffer = () => {
    alarm.cancel();
    if (!typist) return;
    view.setState({
      offer: typist.offer(view.getState().shift),
      isFieldEmpty: typist.isFieldEmpty(),
      typedLine: typist.typedLine(),
      canUndoPaste: typist.canUndoPaste(),
    });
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

  const editNow = <Result>(change: (typist: Typist) => Result) => {
    if (!typist) return null;
    const result = change(typist);
    const tray = trayOf(view.getState());
    tray?.toasts.dismissNews();
    tray?.dismissPaste();
    updateShift();
    updateOfferSoon();
    return result;
  };

  const leaveField = () => {
    fieldsLeft += 1;
  };

  /** What waits its turn must not go on into another field, which did not ask for it. */
  const enqueue = (work: (isWanted: () => boolean) => unknown) => {
    const askedAt = fieldsLeft;
    queued += 1;
    return inTurn(async () => {
      await work(() => fieldsLeft === askedAt);
    }).finally(() => (queued -= 1));
  };

  /** Null unless done at once. During a paste it waits, or it would break into the text. */
  const afterPaste = <Result>(act: () => Result) => {
    if (queued === 0) return act();
    void enqueue((isWanted) => isWanted() && act());
    return null;
  };

  return {
    updateShift,
    updateOfferSoon,
    maySwipe: () => typist?.rules().swipes ?? false,

    afterPaste,
    edit: <Result>(change: (typist: Typist) => Result) =>
      afterPaste(() => editNow(change)),

    /** `typed` gives way to the text, if it still stands before the cursor. */
    paste: (text: Slices, typed?: string) =>
      enqueue(async (isWanted) => {
        let add: ReturnType<Typist["beginPaste"]> | undefined;
        for await (const slice of text) {
          const isAdded =
            isWanted() &&
            editNow(({ beginPaste }) => (add ??= beginPaste(typed))(slice));
          if (isAdded) continue;
          if (isWanted()) leaveField();
          if (add) onPasteCut();
          return;
        }
      }),

    hear: (report: TextContext) => {
      if (!typist) return;
      const wantedCapital = typist.wantsCapital();
      typist.hear(report);
      // A mere echo must not undo a tap on Shift.
      if (typist.wantsCapital() !== wantedCapital) updateShift();
      updateOfferSoon();
    },

    leaveField,

    handOver: (next: Typist | null) => {
      typist?.end();
      typist = next;
      updateShift();
      updateOffer();
    },
  };
};
