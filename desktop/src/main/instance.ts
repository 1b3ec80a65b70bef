import { rmSync, watch, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createSignal } from "@jackdaw/common/system/signal";
import Sqlite from "better-sqlite3";

const DOORBELL = "doorbell";

/** Node has no file locks and SQLite does. The system frees one however its process ends. */
const tryLock = (path: string) => {
  const lock = new Sqlite(path, { timeout: 0 });
  try {
    return lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code === "SQLITE_BUSY") return null;
    throw error;
  }
};

/** Makes this the folder's one instance. If there is one already, rings its bell and returns null. */
export const claimInstance = (folder: string) => {
  const lock = tryLock(join(folder, "lock"));
  if (!lock) {
    // An empty file fits on a full disk.
    writeFileSync(join(folder, DOORBELL), "");
    rmSync(join(folder, DOORBELL), { force: true });
    return null;
  }

  const startedAgain = createSignal();
  const watcher = watch(folder, (_event, name) => {
    if (name === DOORBELL) startedAgain.emit();
  });
  const release = () => {
    watcher.close();
    lock.close();
  };
  return { onStartedAgain: startedAgain.subscribe, release };
};
