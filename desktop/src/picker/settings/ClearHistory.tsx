import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { main } from "../state/main";
import { attempt, toasts } from "../state/shell";
import { Setting } from "./Setting";

export const ClearHistory = () => {
  const [isAsking, setAsking] = useState(false);

  const clear = async (keepPins: boolean) => {
    setAsking(false);
    await main.clear({ keepPins });
    toasts.show(t("desktop.settings.cleared"));
  };

  // Cancel takes the place of the button that asked, so a double click clears nothing.
  return (
    <Setting
      title={t("desktop.settings.clear")}
      detail={t(`desktop.settings.${isAsking ? "clearWarning" : "clearHint"}`)}
    >
      {isAsking && (
        <>
          <button className="pill danger" onClick={() => attempt(clear(false))}>
            {t("desktop.settings.clearAll")}
          </button>
          <button className="pill danger" onClick={() => attempt(clear(true))}>
            {t("desktop.settings.clearKeepingPins")}
          </button>
        </>
      )}
      <button className="pill" onClick={() => setAsking(!isAsking)}>
        {t(`desktop.settings.${isAsking ? "cancel" : "clearStart"}`)}
      </button>
    </Setting>
  );
};
