import { createRoot } from "react-dom/client";
import { guardClicks } from "./clicks";
import { ClipsPane } from "./clips/ClipsPane";
import { Toasts } from "./parts/Toasts";
import { SettingsPane } from "./settings/SettingsPane";
import { WelcomePane } from "./settings/WelcomePane";
import { followMain } from "./state/follow";
import { useShell } from "./state/shell";

const CurrentPane = () => {
  const pane = useShell((shell) => shell.pane);
  const status = useShell((shell) => shell.status);

  if (status && pane === "settings") return <SettingsPane status={status} />;
  if (status && pane === "welcome") return <WelcomePane status={status} />;
  return <ClipsPane />;
};

// The web view's own menu, and a dropped file, could each take it away from this page.
for (const name of ["contextmenu", "dragover", "drop"])
  addEventListener(name, (event) => event.preventDefault());

guardClicks();
followMain();
createRoot(document.body.appendChild(document.createElement("main"))).render(
  <>
    <CurrentPane />
    <Toasts />
  </>,
);
