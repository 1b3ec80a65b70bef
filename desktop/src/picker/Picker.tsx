import { ClipsPane } from "./clips/ClipsPane";
import { Toast } from "./parts/Toast";
import { SettingsPane } from "./settings/SettingsPane";
import { useShell } from "./state/shell";

export const Picker = () => {
  const pane = useShell((shell) => shell.pane);
  const status = useShell((shell) => shell.status);

  return (
    <>
      {pane === "settings" && status ? (
        <SettingsPane status={status} />
      ) : (
        <ClipsPane />
      )}
      <Toast />
    </>
  );
};
