import { createKeptStore } from "../browser/keptStore";
import type { Sleep } from "../device/sleep";

export const layout = createKeptStore(
  "layout",
  /** At phone width the side pane covers the app, so there it opens and closes. */
  { isSideOpen: false, isPanelOpen: false },
  sessionStorage,
);

/** Brings the app to the front, as a link or a share does. */
export const showApp = ({ sleep }: { sleep: Sleep }) => {
  sleep.setState({ isAsleep: false });
  layout.setState({ isSideOpen: false });
};

export const showDevicePanel = () =>
  layout.setState({ isSideOpen: true, isPanelOpen: true });
