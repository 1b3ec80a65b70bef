import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { refresh, setSearch, startVisit } from "./list";
import { main, news } from "./main";
import { stopNaming } from "./naming";
import { followHighlight } from "./preview";
import { attempt, toasts, useShell } from "./shell";

const isHidden = () => useShell.getState().pane === null;
const reload = () => (isHidden() ? setSearch("") : refresh());
const setStatus = (status: Status) => useShell.setState({ status });

/** Keeps the page in step with the main process, also while hidden, so that it opens ready drawn. */
export const followMain = () => {
  news.statusChanged.subscribe(setStatus);
  useShell.subscribe(({ status }, before) => {
    if (status?.isPro !== before.status?.isPro) reload();
  });
  news.clipsChanged.subscribe(reload);
  news.paneChanged.subscribe((pane) => {
    if (pane === null) setSearch("");
    else if (isHidden()) startVisit();
    useShell.setState({ pane });
    stopNaming();
    toasts.dismissNews();
  });
  followHighlight();

  attempt(main.status().then(setStatus));
  refresh();
};
