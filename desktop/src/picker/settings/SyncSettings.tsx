import { isPaused, isQuestion } from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { main } from "../state/main";
import { attempt } from "../state/shell";
import { Setting, SwitchSetting } from "./Setting";

const describeSync = ({ phase, skippedFiles }: Status["sync"]) => {
  if (isPaused(phase)) return t("desktop.settings.waiting");
  if (phase === "localOnly") return t("sync.localOnly.folder");
  if (phase !== "ready") return t(`sync.${phase}`);
  return skippedFiles > 0
    ? t("sync.skipped", { count: skippedFiles })
    : t("desktop.settings.syncing");
};

export const SyncSettings = ({ status }: { status: Status }) => {
  const { hasSyncFolder } = status;
  const sync: Status["sync"] = hasSyncFolder
    ? status.sync
    : { ...status.sync, phase: "localOnly" };
  const { phase, label } = sync;

  return (
    <div className="card">
      <SwitchSetting
        title={t("sync.switch")}
        detail={describeSync(sync)}
        isOn={hasSyncFolder && phase !== "off"}
        onChange={(isOn) =>
          attempt(
            hasSyncFolder ? main.setSyncOn(isOn) : main.chooseSyncFolder(),
          )
        }
      />
      {isPaused(phase) && (
        <Setting title={t("sync.paused")} detail={t(`sync.reason.${phase}`)}>
          {isQuestion(phase) && (
            <button
              className="pill"
              onClick={() => attempt(main.acceptSyncStore())}
            >
              {t(`sync.accept.${phase}`)}
            </button>
          )}
        </Setting>
      )}
      <Setting
        title={t("desktop.settings.folder")}
        detail={label ?? t("desktop.settings.folderHint")}
      >
        {!status.isSyncFolderFixed && (
          <button
            className="pill"
            onClick={() => attempt(main.chooseSyncFolder())}
          >
            {t("desktop.settings.chooseFolder")}
          </button>
        )}
      </Setting>
    </div>
  );
};
