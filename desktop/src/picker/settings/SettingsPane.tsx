import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { mdiArrowLeft } from "@mdi/js";
import { useKeys } from "../keys";
import { Banner } from "../parts/Banner";
import { Hints } from "../parts/Hints";
import { IconButton } from "../parts/Icon";
import { main } from "../state/main";
import { attempt, showPane } from "../state/shell";
import { ClearHistory } from "./ClearHistory";
import { ExcludedApps } from "./ExcludedApps";
import { faultBanner, FaultLog } from "./FaultLog";
import { Setting, SwitchSetting } from "./Setting";
import { StartSettings } from "./StartSettings";
import { SyncSettings } from "./SyncSettings";

const goBack = () => showPane("clips");
const KEYS = { Escape: goBack };

export const SettingsPane = ({ status }: { status: Status }) => {
  useKeys(KEYS);
  const tier = status.isPro ? "pro" : "free";
  const warning = faultBanner(status.faults);

  return (
    <div className="pane settings">
      <header>
        <IconButton
          icon={mdiArrowLeft}
          label={t("app.back")}
          onClick={goBack}
          autoFocus
        />
        <h1>{t("desktop.settings.title")}</h1>
        <button className="pill" onClick={() => attempt(main.quit())}>
          {t("desktop.quit")}
        </button>
      </header>
      {warning && <Banner {...warning} />}
      <div className="scroller">
        <div className="card">
          <StartSettings status={status} />
          <SwitchSetting
            title={t("desktop.settings.pause")}
            detail={t("desktop.settings.pauseHint")}
            isOn={status.isPaused}
            onChange={(isPaused) => attempt(main.setPaused(isPaused))}
          />
          <ClearHistory />
        </div>
        <div className="card">
          <Setting
            title={t(`desktop.settings.${tier}`)}
            detail={t(`desktop.settings.${tier}Hint`)}
          />
        </div>
        <SyncSettings status={status} />
        <ExcludedApps status={status} />
        <FaultLog log={status.faults} />
      </div>
      <Hints hints={{ Esc: t("app.back") }} />
    </div>
  );
};
