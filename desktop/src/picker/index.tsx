import { createRoot } from "react-dom/client";
import { guardClicks } from "./clicks";
import { ClipsPane } from "./clips/ClipsPane";
import { Toasts } from "./parts/Toasts";
import { SettingsPane } from "./settings/SettingsPane";
import { followMain } from "./state/follow";
import { useShell } from "./state/shell";

const Picker = () => {
  const pane = useShell((shell) => shell.pane);
  const status = useShell((shell) => shell.status);

  return (
    <>
      {pane === "settings" && status ? (
        <SettingsPane status={status} />
      ) : (
        <ClipsPane />
      )}
      <Toasts />
    </>
  );
};

// The web view's own menu, and a dropped file, could each take it away from this page.
for (const name of ["contextmenu", "dragover", "drop"])
  addEventListener(name, (event) => event.preventDefault());

guardClicks();
followMain();
createRoot(document.body.appendChild(document.createElement("main"))).render(
  <Picker />,
);
