import { createStore } from "zustand/vanilla";
import type { Settings } from "../settings/settings";
import { createAlarm } from "../system/alarm";
import { readFaults, type Fault } from "../system/faultLog";
import { createRerun } from "../system/tasks";
import type { HandoffContext } from "./context";
import { sharedLastCapture } from "./lastCapture";
import { createPublisher } from "./publisher";
import {
  heartbeatFile,
  settingsFile,
  syncFile,
  typingCountsFile,
} from "./statusFiles";
import { takeInbox } from "./takeInbox";

/** The keyboard can be in use while the app is in front, and has no way to call it. */
const WATCH_MS = 1_000;

/** The app's side of the folder that it shares with the keyboard. See docs/handoff.md. */
export const createHandoff = (context: HandoffContext) => {
  const { folder, library, clock, faults, settings, lifecycle } = context;
  const publisher = createPublisher(context);
  const { setState: setKeyboard, ...keyboard } = createStore<{
    /** When the keyboard last opened with Full Access. */
    seenAt: number | null;
    /** Its fault log, as it stood then. */
    faults: Fault[];
  }>(() => ({ seenAt: null, faults: [] }));

  let isSnapshotStale = true;
  let sentSettings: Settings | null = null;
  let takenCounts: string | null = null;
  let isStopped = false;

  const sendSettings = async () => {
    const current = settings.getState();
    if (current !== sentSettings) await settingsFile.write(folder, current);
    sentSettings = current;
  };

  const sendSyncProgress = async () => {
    const progress = context.syncProgress();
    if (progress) await syncFile.update(folder, progress);
  };

  const takeStatus = async () => {
    const known = keyboard.getState();
    const status = {
      ...known,
      ...(await heartbeatFile.read(folder)),
      faults: await readFaults(folder),
    };
    if (JSON.stringify(status) !== JSON.stringify(known)) setKeyboard(status);

    const counts = await folder.read(typingCountsFile.name);
    const days = counts !== takenCounts && typingCountsFile.decode(counts);
    if (days) await context.saveTypingCounts(days);
    takenCounts = counts;
  };

  const publishIfStale = async () => {
    if (!isSnapshotStale && !(await publisher.lacksFinds())) return;
    isSnapshotStale = false;
    try {
      if (!(await publisher.publish())) republish();
    } catch (error) {
      isSnapshotStale = true;
      throw error;
    }
  };

  const exchangeClips = async () => {
    // An inbox that cannot be taken must not keep a deleted clip in the tray.
    const spent = await faults.watch("inbox.take", takeInbox(context));
    await publishIfStale();
    for (const { name, isDamaged } of spent ?? []) {
      await folder.remove(name);
      if (isDamaged) faults.record("inbox.damaged");
    }
    await publisher.drawThumbnails(
      () => isStopped || refreshing.isAskedAgain(),
    );
  };

  const alarm = createAlarm(clock, () => void refresh());

  const refreshing = createRerun(async () => {
    if (isStopped) return;
    await Promise.all([
      faults.watch("handoff.settings", sendSettings().then(sendSyncProgress)),
      faults.watch("handoff.status", takeStatus()),
      faults.watch("handoff.snapshot", exchangeClips()),
    ]);
    alarm.cancel();
    if (lifecycle.isActive()) alarm.ringWithin(WATCH_MS);
  });
  /** Never rejects: a step that fails leaves its work for the next refresh. */
  const refresh = refreshing.run;

  const republish = () => {
    isSnapshotStale = true;
    void refresh();
  };

  const subscriptions = [
    library.onChange(republish),
    library.onAsset(republish),
    context.onTierChange(republish),
    settings.subscribe(() => void refresh()),
    // Opening the app replaces a damaged snapshot or settings file.
    lifecycle.onChange(() => {
      sentSettings = null;
      republish();
    }),
  ];
  void refresh();

  const stop = () => {
    isStopped = true;
    alarm.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  return { lastCapture: sharedLastCapture(folder), keyboard, refresh, stop };
};
