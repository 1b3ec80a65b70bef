import { createAlarm } from "@jackdaw/common/system/alarm";
import { systemClock } from "@jackdaw/common/system/clock";
import type { PageEvents, Pane } from "@jackdaw/desktop/src/contracts/messages";
import type { History } from "../history/history";
import type { Picker } from "./picker";

/** How long changes gather before the list is drawn again. */
const REDRAW_MS = { open: 40, hidden: 250 };

/** Keeps the list drawn while hidden too, so that opening waits for nothing. Returns how to stop. */
export const keepDrawn = (
  { history, picker }: { history: History; picker: Picker },
  page: PageEvents,
) => {
  let isBehind = false;
  const redraw = () => {
    isBehind = false;
    page.clipsChanged();
  };
  const alarm = createAlarm(systemClock, redraw);

  const onChange = () => {
    isBehind = true;
    alarm.ringWithin(picker.isOpen() ? REDRAW_MS.open : REDRAW_MS.hidden);
  };

  const onPaneChange = (pane: Pane | null) => {
    if (isBehind) redraw();
    page.paneChanged(pane);
    // The clips have aged since they were drawn.
    if (pane !== null) alarm.ringWithin(REDRAW_MS.open);
  };

  return [
    alarm.stop,
    history.onChange(onChange),
    picker.onPaneChange(onPaneChange),
  ];
};
