import {
  heartbeatFile,
  settingsFile,
  typingCountsFile,
} from "@jackdaw/common/handoff/statusFiles";
import type { TypingStat } from "@jackdaw/common/insights/typingStat";
import {
  defaultSettings,
  type Settings,
} from "@jackdaw/common/settings/settings";
import {
  writeFaults,
  type FaultLog,
  type Faults,
} from "@jackdaw/common/system/faultLog";
import { createRerun } from "@jackdaw/common/system/tasks";
import { isPrivateField } from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import {
  isSameField,
  looksAlike,
  type Session,
} from "@jackdaw/keyboard/src/contracts/session";
import { createStore } from "zustand/vanilla";
import { guardClipboard, guardFolder, guardSyncRequests } from "./guardedHost";
import { openTray, type Tray } from "./tray";
import { workOn } from "./work";

/** The host without what needs Full Access. Only the gate is handed the whole of it. */
export type TypingHost = Omit<
  KeyboardHost,
  "handoff" | "archive" | "clipboard" | "pasteAsset" | "haptic" | "requestSync"
> & { faults: Faults };

type Obstacle = "noFullAccess" | "switchedOff" | "locked";

/** Behind a closed gate there is no tray to ask. `checking` also holds while hidden. */
export type Access =
  { status: "open"; tray: Tray } | { status: "checking" | Obstacle };

export type Gate = ReturnType<typeof createGate>;

const obstacleIn = (session: Session): Obstacle | null => {
  if (session.isDeviceLocked) return "locked";
  return session.hasFullAccess ? null : "noFullAccess";
};

/** Decides, for each opening of the keyboard, whether it may do more than type. */
export const createGate = (host: KeyboardHost, faults: FaultLog) => {
  const { clock, crypto } = host;
  const { setState, ...store } = createStore<{
    settings: Settings;
    access: Access;
  }>(() => ({ settings: defaultSettings, access: { status: "checking" } }));
  const work = workOn(host);

  let shown: Session | null = null;
  let opening = 0;
  let decision = Promise.resolve();
  // Outlasts its session, so that a write can finish as the keyboard hides.
  let mayUseFolder = false;
  const permit = { isGranted: () => mayUseFolder, decided: () => decision };
  const handoff = guardFolder(host.handoff, permit);
  const archive = guardFolder(host.archive, permit);
  const requestSync = guardSyncRequests(host, faults, permit);

  /** Follows each change to the log, so its own failure cannot go there. */
  const { run: shareFaults } = createRerun(async () => {
    const log = faults.getState();
    if (log.length > 0) await writeFaults(handoff, log).catch(() => undefined);
  });

  const readSettings = (session: Session) => {
    const reading = settingsFile.read(host.handoff);
    // Behind a closed gate, the system may refuse even this.
    return obstacleIn(session)
      ? reading.catch(() => null)
      : faults.watch("handoff.settings", reading);
  };

  const decide = async (session: Session, isCurrent: () => boolean) => {
    const settings = (await readSettings(session)) ?? defaultSettings;
    if (!isCurrent()) return;

    const isOff = host.platform === "android" && !settings.androidFullAccess;
    const obstacle = obstacleIn(session) ?? (isOff ? "switchedOff" : null);
    if (obstacle) {
      setState({ settings, access: { status: obstacle } });
      return;
    }

    mayUseFolder = true;
    const clipboard = guardClipboard(host, { isGranted: isCurrent });
    work.openTray = openTray({
      host: {
        clock,
        crypto,
        faults,
        handoff,
        archive,
        requestSync,
        ...clipboard,
      },
      canSave: !isPrivateField(session.traits),
      autoCaptures: settings.autoCaptureOnOpen,
      queues: work.queues,
    });
    const { tray } = work.openTray;
    setState({ settings, access: { status: "open", tray } });
    const heartbeat = heartbeatFile.write(handoff, { seenAt: clock.now() });
    void faults.watch("handoff.status", heartbeat);
    void faults.load();
  };

  const follow = (session: Session | null) => {
    const hasTurned =
      shown &&
      session &&
      isSameField(shown, session) &&
      !looksAlike(shown, session);
    shown = session;
    // The tray stays open, and with it the offer to undo.
    if (hasTurned) return;

    // First, while the tray may still look at the clipboard.
    work.openTray?.close();
    work.openTray = undefined;
    const thisOpening = ++opening;
    if (session) {
      mayUseFolder = false;
      decision = decide(session, () => opening === thisOpening);
    }
    setState({
      access: { status: (session && obstacleIn(session)) ?? "checking" },
    });
  };
  const subscriptions = [
    host.onSession(follow),
    faults.subscribe(() => void shareFaults()),
  ];

  return {
    ...store,
    /** Resolves once the settings for this opening have been read. */
    decided: () => decision,
    haptic: (strength: Parameters<KeyboardHost["haptic"]>[0]) => {
      const { access, settings } = store.getState();
      if (access.status === "open" && settings.haptics) host.haptic(strength);
    },
    /** Totals that cannot be handed over now go with the next ones. */
    shareTypingCounts: (days: TypingStat[]) =>
      faults.watch("handoff.status", typingCountsFile.write(handoff, days)),
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      follow(null);
    },
  };
};
