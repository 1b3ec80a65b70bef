import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { main } from "../state/main";
import { attempt, toasts } from "../state/shell";
import { Setting } from "./Setting";

const Question = ({ onAnswered }: { onAnswered: () => void }) => {
  const [keepPins, setKeepPins] = useState(true);

  const clear = async () => {
    onAnswered();
    await main.clear({ keepPins });
    toasts.show(t("settings.clear.done"));
  };

  return (
    <>
      <label className="check">
        <input
          type="checkbox"
          checked={keepPins}
          onChange={({ target }) => setKeepPins(target.checked)}
        />
        {t("desktop.settings.keepPins")}
      </label>
      <button className="pill danger" onClick={() => attempt(clear())}>
        {t("settings.clear.title")}
      </button>
    </>
  );
};

export const ClearHistory = () => {
  const [isAsking, setAsking] = useState(false);

  // Cancel takes the place of the button that asked, so a double click clears nothing.
  return (
    <Setting
      title={t("settings.clear.title")}
      detail={t(`desktop.settings.${isAsking ? "clearWarning" : "clearHint"}`)}
    >
      {isAsking && <Question onAnswered={() => setAsking(false)} />}
      <button className="pill" onClick={() => setAsking(!isAsking)}>
        {t(isAsking ? "app.cancel" : "desktop.settings.clearStart")}
      </button>
    </Setting>
  );
};
