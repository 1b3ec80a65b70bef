import { createAlarm } from "@jackdaw/common/system/alarm";
import { systemClock } from "@jackdaw/common/system/clock";
import type { PageEvents } from "@jackdaw/desktop/src/contracts/messages";
import type { RemoteHistory } from "../history/history";
import type { Picker } from "./picker";

/** How long changes gather before the list is drawn again. */
const REDRAW_MS = { open: 40, hidden: 250 };

/** Keeps the list drawn while hidden too, so that opening waits for nothing. Returns how to stop. */
export const keepDrawn = (
  { history, picker }: { history: RemoteHistory; picker: Picker },
  page: PageEvents,
) => {
  const alarm = createAlarm(systemClock, () => page.clipsChanged());
  const onChange = () =>
    alarm.ringWithin(
      picker.visit.getState() ? REDRAW_MS.open : REDRAW_MS.hidden,
    );

  return [
    alarm.stop,
    history.onChange(onChange),
    picker.onPaneChange(page.paneChanged),
  ];
};
