import { readFile } from "node:fs/promises";
import { Worker } from "node:worker_threads";
import { systemClock } from "@jackdaw/common/system/clock";
import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "../contracts/messages";
import { shortcutLabel } from "../contracts/shortcut";
import { startDesktop } from "./desktop";
import { built, dataFolder, ownCommand, syncFolders } from "./environment";
import type { HistorySetup } from "./history/desktopCore";
import { connectHistory } from "./history/history";
import { claimInstance } from "./instance";
import { prepareDataFolder } from "./paths";
import { statusOf } from "./picker/status";
import { openPlatform } from "./platform/openPlatform";
import { onceThereIsRoom } from "./storage/fullDisk";
import { createThumbnails } from "./thumbnails/thumbnails";

const OWNER_ONLY_MASK = 0o077;

const fail = (error: unknown) => {
  const reason = error instanceof Error ? error.message : String(error);
  console.error(t("desktop.start.failed", { reason }));
  process.exit(1);
};

const greetingFor = (status: Status) => {
  if (status.commandToBind !== null)
    return t("desktop.start.withCommand", { command: status.commandToBind });
  const shortcut = shortcutLabel(status.shortcut, status.system);
  return status.isShortcutTaken
    ? t("desktop.start.withoutShortcut", { shortcut })
    : t("desktop.start.running", { shortcut });
};

const run = async (purchases: HistorySetup["purchases"]) => {
  process.umask(OWNER_ONLY_MASK);
  const paths = await onceThereIsRoom(() => prepareDataFolder(dataFolder));
  const instance = claimInstance(paths.instance);
  if (!instance) return t("desktop.start.alreadyRunning");

  const setup: HistorySetup = { paths, syncFolders, purchases };
  const thread = new Worker(built("thread.mjs"), { workerData: setup });
  const [history, platform] = await Promise.all([
    connectHistory(thread.on("error", fail)),
    openPlatform(),
  ]);

  const quit = async () => {
    await desktop.stop().catch(fail);
    instance.release();
    process.exit();
  };
  const picture = createThumbnails(
    paths.assets,
    built("shrink.mjs"),
    history.faults,
  );
  const pageHtml = await readFile(built("picker.html"), "utf8");
  const desktop = await startDesktop({
    paths,
    platform,
    history,
    pageHtml,
    command: ownCommand,
    clock: systemClock,
    picture,
    quit,
  });

  const { open } = desktop.picker;
  instance.onStartedAgain(() => void open());
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => void quit());
  platform.showTray(built("tray.png"), [
    { label: t("desktop.showClips"), run: () => void open() },
    { label: t("desktop.settings.title"), run: () => void open("settings") },
    { label: t("desktop.quit"), run: () => void quit() },
  ]);

  const status = statusOf(desktop);
  const { settings } = desktop;
  if (!settings.getState().isWelcomed) {
    await open("welcome");
    await history.faults.watch(
      "preferences.write",
      settings.update({ isWelcomed: true }),
    );
  } else if (status.isShortcutTaken || status.salvagedClips !== null) {
    await open();
  }
  return greetingFor(status);
};

/** Starts Jackdaw, and says on the terminal how that went. */
export const launch = (purchases: HistorySetup["purchases"]) =>
  run(purchases).then(console.log, fail);
