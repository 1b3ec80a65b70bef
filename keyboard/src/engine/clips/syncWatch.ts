import { describeAge } from "@jackdaw/common/clips/age";
import {
  syncFile,
  type SyncProgress,
} from "@jackdaw/common/handoff/statusFiles";
import { t } from "@jackdaw/common/translations/translate";
import { millisecondsInMinute } from "date-fns/constants";
import type { InboxHost } from "./guardedHost";

/** Sync that is no further behind than this needs no mention. */
const FRESH_MS = 5 * millisecondsInMinute;

const noteOn = ({ isOn, syncedAt }: SyncProgress, now: number) => {
  if (!isOn) return null;
  if (syncedAt === null) return t("tray.notSynced");
  return now - syncedAt > FRESH_MS
    ? t("tray.synced", { age: describeAge(syncedAt, now) })
    : null;
};

/**
 * Returns a function that says how far sync is behind, or null. The keyboard cannot sync, so the
 * first call asks for the app's background sync, and later ones do once a minute.
 */
export const createSyncWatch = ({ handoff, clock, requestSync }: InboxHost) => {
  let askedAt = -Infinity;

  return async () => {
    const progress = await syncFile.read(handoff);
    const now = clock.now();
    if (
      progress?.isOn !== false &&
      Math.abs(now - askedAt) >= millisecondsInMinute
    ) {
      askedAt = now;
      requestSync();
    }
    return progress && noteOn(progress, now);
  };
};
