import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { excludeApp } from "../state/actions";
import { main } from "../state/main";
import { attempt } from "../state/shell";
import { Setting } from "./Setting";

export const ExcludedApps = ({ status }: { status: Status }) => {
  const { excludedApps, targetApp, canOnlyCopy } = status;
  const isAppHidden = canOnlyCopy && !targetApp;

  return (
    <div className="card">
      <Setting
        title={t("desktop.excluded.title")}
        detail={t(`desktop.excluded.${isAppHidden ? "unknown" : "hint"}`)}
      />
      {excludedApps.map((app) => (
        <Setting key={app} title={app} detail={t("desktop.excluded.listed")}>
          <button
            className="pill"
            onClick={() =>
              attempt(main.setExcluded({ app, isExcluded: false }))
            }
          >
            {t("desktop.excluded.remove")}
          </button>
        </Setting>
      ))}
      {targetApp && !excludedApps.includes(targetApp) && (
        <Setting title={targetApp} detail={t("desktop.excluded.current")}>
          <button
            className="pill"
            onClick={() => attempt(excludeApp(targetApp))}
          >
            {t("desktop.excluded.add")}
          </button>
        </Setting>
      )}
    </div>
  );
};
