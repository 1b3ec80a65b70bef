import { createCapture } from "@jackdaw/common/capture/capture";
import { createHandoff } from "@jackdaw/common/handoff/handoff";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { createSignal } from "@jackdaw/common/system/signal";
import { createFakeClipboard } from "@jackdaw/dev/src/fakes/fakeClipboard";
import { createFakeSessions } from "@jackdaw/dev/src/fakes/fakeSessions";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";
import {
  joined,
  slicedClipboard,
  slicedFolder,
} from "@jackdaw/dev/src/fakes/sliced";
import { createGate } from "@jackdaw/keyboard/src/engine/clips/gate";
import { createStore } from "zustand/vanilla";
import { openLibrary } from "./library";

/** The stand-ins answer in promises alone, so one turn of the event loop ends all their work. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

export const longText = (label) =>
  `${label} ${"and so on ".repeat(150)}end of ${label}`;

const startKeyboard = (ports) => {
  const sessions = createFakeSessions();
  const host = {
    platform: "ios",
    onSession: sessions.onSession,
    pasteAsset: jest.fn(async () => "inserted"),
    haptic: jest.fn(),
    requestSync: jest.fn(async () => undefined),
    learning: createMemoryFolder(),
    ...ports,
    handoff: { ...slicedFolder(ports.handoff), ...ports.handoff },
    archive: { ...slicedFolder(ports.archive), ...ports.archive },
    clipboard: slicedClipboard(ports.clipboard, ports.crypto),
  };
  const faults = memoryFaultLog(host.clock);
  const gate = createGate(host, faults);

  const show = (session = {}) =>
    sessions.show({
      hasFullAccess: true,
      isDeviceLocked: false,
      traits: {},
      ...session,
    });
  /** Returns the tray, if the gate opens. */
  const open = async (session) => {
    show(session);
    await settled();
    return gate.getState().access.tray;
  };
  const hide = () => {
    sessions.show(null);
    return settled();
  };
  return { host, gate, faults, show, open, hide };
};

/** A phone whose app and keyboard can each be started, any number of times, on one folder. */
export const openPhone = async (
  { isPro = true, ...chosenSettings } = {},
  storage = {},
) => {
  const device = await openLibrary({ isPro, ...storage });
  const { library, clock, crypto } = device;
  const folder = createMemoryFolder();
  const archive = createMemoryFolder();
  const clipboard = createFakeClipboard();
  jest.spyOn(clipboard, "readText");
  const settings = createStore(() => ({
    ...defaultSettings,
    ...chosenSettings,
  }));
  const tierChanges = createSignal();
  const activity = createStore(() => ({ isActive: true }));

  const startApp = async (ports = {}) => {
    const handoff = createHandoff({
      ...device,
      folder,
      archive,
      settings,
      onTierChange: tierChanges.subscribe,
      lifecycle: {
        isActive: () => activity.getState().isActive,
        onChange: activity.subscribe,
      },
      thumbnail: async ({ fileName }) => `data:,${fileName}`,
      syncProgress: () => null,
      saveTypingCounts: async () => undefined,
      ...ports,
    });
    await settled();
    const { lastCapture } = handoff;
    return {
      ...handoff,
      capture: createCapture({
        ...library,
        faults: device.faults,
        clipboard,
        lastCapture,
      }),
    };
  };

  return {
    ...device,
    folder,
    archive,
    clipboard,
    settings,
    activity,
    startApp,
    /** The app is opened, does this, and is closed again. */
    inApp: async (work) => {
      const app = await startApp();
      await work?.(app);
      await settled();
      app.stop();
    },
    startKeyboard: (ports = {}) =>
      startKeyboard({
        clock,
        crypto,
        clipboard,
        handoff: folder,
        archive,
        ...ports,
      }),
    setPro: (value) => {
      device.tier.isPro = value;
      tierChanges.emit();
    },
    saveWith: async (tray, ...texts) => {
      for (const text of texts) {
        clipboard.copy(text);
        expect(await tray.saveClipboard()).toBe("saved");
      }
    },
    inboxNames: () =>
      [...folder.files.keys()].filter((name) => name.startsWith("inbox-")),
    allOnDisk: () => [...folder.files, ...archive.files].flat().join("\n"),
  };
};

export const previewsIn = (tray) =>
  tray.getState().clips.map(({ preview }) => preview);

/** Resolves to what the tray finds, once it has searched everything. */
export const searchIn = (tray, query) =>
  new Promise((resolve) => {
    const unsubscribe = tray.subscribe(({ found }, previous) => {
      if (!found?.isComplete || found === previous.found) return;
      unsubscribe();
      resolve(found);
    });
    tray.search(query);
  });

export const clipIn = (tray, start) =>
  tray.getState().clips.find(({ preview }) => preview.startsWith(start));

/** Stands in for the field. `texts` holds each paste that it got. */
export const createInsert = () => {
  const texts = [];
  const insert = async (slices) => void texts.push(await joined(slices));
  return Object.assign(insert, { texts });
};

/** What tapping the clip puts into the field, or null. */
export const pastedFrom = async (tray, clip = tray.getState().clips[0]) => {
  const insert = createInsert();
  await tray.paste(clip, insert);
  return insert.texts[0] ?? null;
};

/** The same calls, each of which first runs `before`. */
export const intercepted = (calls, before) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      async (...args) => {
        await before(name, ...args);
        return call(...args);
      },
    ]),
  );
