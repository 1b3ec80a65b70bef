import { counted } from "@jackdaw/common/clips/query";
import { isPaused } from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import type {
  CopyOutcome,
  Status,
} from "@jackdaw/desktop/src/contracts/messages";
import { shortcutLabel } from "@jackdaw/desktop/src/contracts/shortcut";
import {
  mdiAlertCircleOutline,
  mdiClipboardOffOutline,
  mdiCloudOffOutline,
  mdiKeyboardOutline,
  mdiMagnify,
  mdiPause,
} from "@mdi/js";
import { Banner, type BannerProps } from "../parts/Banner";
import { faultBanner } from "../settings/FaultLog";
import { main } from "../state/main";
import { attempt, showPane, useShell } from "../state/shell";

const toSettings = (label: string) => ({
  label,
  run: () => showPane("settings"),
});

const describeSkip = (outcome: CopyOutcome) =>
  outcome === "excludedApp" || outcome === "folder" || outcome === "refused"
    ? t(`desktop.skipped.${outcome}`)
    : t(`capture.outcome.${outcome}`);

const saveAnyway = (save: () => Promise<unknown>) => ({
  label: t("capture.saveAnyway"),
  run: () => attempt(save()),
});

const mostPressing = (status: Status): BannerProps | null => {
  if (status.salvagedClips !== null)
    return {
      icon: mdiAlertCircleOutline,
      text: `${t("history.salvaged.title")}. ${t("history.salvaged.message", counted(status.salvagedClips, false))}`,
      action: {
        label: t("app.ok"),
        run: () => attempt(main.dismissSalvageNotice()),
      },
    };
  if (status.isPaused)
    return {
      icon: mdiPause,
      text: t("desktop.notice.paused"),
      action: {
        label: t("desktop.notice.resume"),
        run: () => attempt(main.setPaused(false)),
      },
    };
  if (status.skipped)
    return {
      icon: mdiClipboardOffOutline,
      text: describeSkip(status.skipped),
      action: status.skipped === "likelySecret" && saveAnyway(main.saveSkipped),
    };
  if (status.waitingCopies > 0)
    return {
      icon: mdiAlertCircleOutline,
      text: t("desktop.notice.waiting", { count: status.waitingCopies }),
    };
  const warning = faultBanner(status.faults);
  if (warning) return warning;
  if (status.isShortcutTaken)
    return {
      icon: mdiKeyboardOutline,
      text: t("desktop.notice.shortcutTaken", {
        shortcut: shortcutLabel(status.shortcut, status.system),
      }),
      action: toSettings(t("desktop.notice.chooseAnother")),
    };
  if (isPaused(status.sync.phase))
    return {
      icon: mdiCloudOffOutline,
      text: t("sync.paused"),
      action: toSettings(t("desktop.notice.details")),
    };
  return null;
};

export const Notice = () => {
  const status = useShell((shell) => shell.status);
  const notice = status && mostPressing(status);

  // The offer lasts only minutes, so no other notice may hide it.
  return (
    <>
      {notice && <Banner {...notice} />}
      {status && status.indexing !== null && (
        <Banner
          isProgress
          icon={mdiMagnify}
          text={t("clip.indexing", { percent: status.indexing })}
        />
      )}
      {status?.hasErasedText && (
        <Banner
          icon={mdiClipboardOffOutline}
          text={t("desktop.notice.erased")}
          action={saveAnyway(main.saveErased)}
        />
      )}
    </>
  );
};
