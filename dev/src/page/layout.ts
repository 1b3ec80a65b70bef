import { createKeptStore } from "../browser/keptStore";

export const layout = createKeptStore(
  "layout",
  /** At phone width the side pane covers the app, so there it opens and closes. */
  { isSideOpen: false, isPanelOpen: false },
  sessionStorage,
);

export const showDevicePanel = () =>
  layout.setState({ isSideOpen: true, isPanelOpen: true });
