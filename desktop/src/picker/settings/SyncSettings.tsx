import { isPaused, isQuestion } from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { useEffect } from "react";
import { main } from "../state/main";
import { attempt } from "../state/shell";
import { Setting, SwitchSetting } from "./Setting";

const describeSync = ({ phase, skippedFiles, lateFiles }: Status["sync"]) => {
  if (isPaused(phase)) return t("desktop.settings.waiting");
  if (phase === "localOnly") return t("sync.localOnly.folder");
  if (phase !== "ready") return t(`sync.${phase}`);
  if (lateFiles > 0) return t("sync.late", { count: lateFiles });
  return skippedFiles > 0
    ? t("sync.skipped", { count: skippedFiles })
    : t("desktop.settings.syncing");
};

const retry = () => attempt(main.retrySync());

export const SyncSettings = ({ status }: { status: Status }) => {
  const { hasSyncFolder } = status;
  const sync: Status["sync"] = hasSyncFolder
    ? status.sync
    : { ...status.sync, phase: "localOnly" };
  const { phase, label, isClockWrong } = sync;
  useEffect(retry, []);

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
          {isQuestion(phase) ? (
            <button
              className="pill"
              onClick={() => attempt(main.acceptSyncStore())}
            >
              {t(`sync.accept.${phase}`)}
            </button>
          ) : (
            <button className="pill" onClick={retry}>
              {t("sync.retry")}
            </button>
          )}
        </Setting>
      )}
      {isClockWrong && (
        <Setting
          title={t("sync.wrongClock")}
          detail={t("sync.wrongClockWhy")}
        />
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
