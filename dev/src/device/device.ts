import { runBackgroundSync } from "@jackdaw/app/src/app/borrowServices";
import type { AppPorts } from "@jackdaw/app/src/common/ports";
import type { KeyboardSetup } from "@jackdaw/app/src/common/ports/keyboardSetup";
import type { Share } from "@jackdaw/common/capture/share";
import { systemClock } from "@jackdaw/common/system/clock";
import { createFaultLog } from "@jackdaw/common/system/faultLog";
import type { Network } from "@jackdaw/common/system/ports";
import {
  canvasImages,
  downloadSharing,
  fileInputPicker,
} from "../browser/files";
import { indexedDbFolder } from "../browser/indexedDbFolder";
import { createKeptStore } from "../browser/keptStore";
import { wasmSqliteFolder } from "../browser/wasmSqlite";
import { webCrypto } from "../browser/webCrypto";
import { cloud } from "../cloud/cloud";
import { createFakeStore, newAccount } from "../fakes/fakeStore";
import { createFakeSummarizer } from "../fakes/fakeSummarizer";
import { testTrust } from "../fakes/testProofs";
import { showDevicePanel } from "../page/layout";
import { createClipboard } from "./clipboard";
import { createKeyboardServices } from "./keyboardServices";
import { createLifecycle } from "./lifecycle";
import { createLinks } from "./links";
import { createMailbox } from "./mailbox";
import { createSleep } from "./sleep";
import { createSystem, type System } from "./system";
import { createWidgets } from "./widgets";

/** All that an install keeps on a device, and that a reinstall erases. */
const createStorage = (deviceName: string) => ({
  databaseFolder: wasmSqliteFolder(deviceName),
  assets: indexedDbFolder(`${deviceName}/assets`),
  preferences: indexedDbFolder<string>(`${deviceName}/preferences`),
  handoff: indexedDbFolder<string>(`${deviceName}/handoff`),
  archive: indexedDbFolder<string>(`${deviceName}/handoff/archive`),
  deviceOnly: indexedDbFolder<string>(`${deviceName}/deviceOnly`),
  learning: indexedDbFolder<string>(`${deviceName}/learning`),
});

const createNetwork = (system: System): Network => ({
  isOnline: () => !system.getState().isAirplaneMode,
  onChange: (listener) =>
    system.subscribe((now, before) => {
      if (now.isAirplaneMode !== before.isAirplaneMode) listener();
    }),
});

const createKeyboardSetup = (system: System): KeyboardSetup => ({
  status: () => {
    const { isKeyboardEnabled: isEnabled, ...state } = system.getState();
    const mayReadClipboard =
      state.platform === "ios" ? state.hasFullAccess : state.isKeyboardCurrent;
    return Promise.resolve({
      isEnabled,
      hasAccess: isEnabled && mayReadClipboard,
    });
  },
  openSettings: () => Promise.resolve().then(showDevicePanel),
  requestContacts: () => Promise.resolve(system.getState().allowsContacts),
  mayReadContacts: () => Promise.resolve(system.getState().allowsContacts),
});

export type Device = ReturnType<typeof createDevice>;

/** A whole phone, played by the browser. Make each name once: it lasts as long as the page. */
export const createDevice = (name: string, { isAppAsleep = false } = {}) => {
  const system = createSystem(name);
  const { platform } = system.getState();
  const storage = createStorage(name);
  const { assets, preferences, learning } = storage;
  const sleep = createSleep(isAppAsleep);
  const lifecycle = createLifecycle(sleep);
  const network = createNetwork(system);
  const links = createLinks();
  const shares = createMailbox<Share>();
  const { widgets, homeScreen } = createWidgets(platform);
  const store = createFakeStore({
    store: platform === "ios" ? "apple" : "google",
    account: createKeptStore(`${name}/storeAccount`, newAccount),
    isOnline: network.isOnline,
  });
  system.subscribe(lifecycle.leaveAndReturn);

  const ports: AppPorts = {
    platform,
    deviceName: name,
    clock: systemClock,
    crypto: webCrypto,
    lifecycle,
    network,
    databaseFolder: storage.databaseFolder,
    preferences: { getItem: preferences.read, setItem: preferences.write },
    assets,
    handoff: storage.handoff,
    archive: storage.archive,
    faults: createFaultLog(storage.deviceOnly, systemClock),
    clipboard: createClipboard(system, assets),
    keyboardSetup: createKeyboardSetup(system),
    documents: fileInputPicker,
    sharing: downloadSharing(assets),
    onShare: shares.listen,
    images: canvasImages(assets),
    links,
    privacyPolicyUrl: "https://example.com/jackdaw/privacy",
    widgets,
    haptic: () => undefined,
    cloudPlaces: [
      cloud.placeFor(network, platform === "ios" ? "icloud" : "googleDrive"),
      cloud.placeFor(network, "folder"),
    ],
    billing: store.billing,
    purchaseTrust: testTrust,
    summarizer: createFakeSummarizer(() =>
      platform === "ios" ? system.getState().model : "missing",
    ),
    detectFinds: () => Promise.resolve([]),
  };

  const runSync = () => {
    sleep.setState({ isRefreshRequested: false });
    void runBackgroundSync(ports);
  };
  const onSyncRequested = () => {
    if (!sleep.getState().isAsleep) return;
    if (platform === "android") runSync();
    else sleep.setState({ isRefreshRequested: true });
  };

  return {
    name,
    system,
    sleep,
    runSync,
    ports,
    keyboard: createKeyboardServices({
      system,
      ports,
      learning,
      onHandoffWritten: lifecycle.leaveAndReturn,
      onSyncRequested,
    }),
    store,
    homeScreen,
    sendLink: links.send,
    sendShare: shares.send,
    /** Only while the app is not running. */
    uninstall: async () => {
      await Promise.all(Object.values(storage).map(({ erase }) => erase()));
    },
  };
};
