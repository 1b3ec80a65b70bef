import {
  borrowServices,
  runBackgroundSync,
} from "@jackdaw/app/src/app/borrowServices";
import { createSignal } from "@jackdaw/common/system/signal";
import { settled } from "@jackdaw/common/tests/support/handoff";
import { createCloud } from "@jackdaw/common/tests/sync/support/devices";
import { createFakeClipboard } from "@jackdaw/dev/src/fakes/fakeClipboard";
import { createFakePhone } from "@jackdaw/dev/src/fakes/fakePhone";
import { createFakeStore } from "@jackdaw/dev/src/fakes/fakeStore";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { memoryDatabaseFolder } from "@jackdaw/dev/src/fakes/memoryDatabase";
import { createSleepingPhone } from "@jackdaw/dev/src/fakes/sleepingPhone";
import { slicedClipboard } from "@jackdaw/dev/src/fakes/sliced";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";
import { createCopyListener } from "@jackdaw/keyboard/src/engine/clips/everyCopy";
import { createKeyboard } from "@jackdaw/keyboard/src/state/createKeyboard";
import { trayOf } from "@jackdaw/keyboard/src/state/view";

/** The app's real services. Their timers stand still while it sleeps, and their database outlives a kill. */
const installApp = async (cloud, now, given) => {
  const [clock, changed] = [createManualClock(), createSignal()];
  const network = { isOnline: () => app.isOnline, onChange: changed.subscribe };
  const { query } = await memoryDatabaseFolder.open();
  const open = async () => ({ query, close: async () => undefined });
  const ports = createSleepingPhone({
    clock,
    network,
    lifecycle: { isActive: () => app.isOpen, onChange: changed.subscribe },
    databaseFolder: { ...memoryDatabaseFolder, open },
    cloudPlaces: [cloud.placeFor(network, "folder")],
    clipboard: createFakeClipboard(),
    purchaseTrust: testTrust,
    ...given,
  });
  const wake = () => clock.advance(now() - clock.now());
  let loan;

  const app = {
    ports,
    wake,
    look: async () => (await app.library.list()).clips,
    isOnline: true,
    setOnline: (isOnline) => {
      app.isOnline = isOnline;
      if (app.isOpen) changed.emit();
    },
    open: async () => {
      app.isOpen = true;
      wake();
      loan ??= borrowServices(ports);
      Object.assign(app, await loan.services);
      changed.emit();
    },
    sleep: () => {
      app.isOpen = false;
      changed.emit();
    },
    kill: async () => {
      app.isOpen = false;
      loan = await loan?.release();
    },
    runRound: () => {
      wake();
      return runBackgroundSync(ports);
    },
  };
  await app.open();
  return app;
};

/** A phone with the app and the keyboard, and a tablet that shares its cloud. */
export const openDevices = async (platform) => {
  const phone = createFakePhone({ platform });
  const { clock, handoff, archive, crypto } = phone.host;
  const isAndroid = platform === "android";
  const cloud = createCloud();
  const store = createFakeStore({
    store: isAndroid ? "google" : "apple",
    clock,
  });
  const { billing } = store;
  const app = await installApp(cloud, clock.now, { handoff, archive, billing });
  const tablet = await installApp(cloud, clock.now, { deviceName: "Tablet" });
  await app.settings.update({
    autoCaptureOnOpen: true,
    androidFullAccess: isAndroid,
    saveEveryCopy: isAndroid,
  });
  await settled();

  const host = {
    ...phone.host,
    clipboard: slicedClipboard(app.ports.clipboard, crypto),
  };
  const hearCopy = createCopyListener(host);
  const keyboard = {
    ...createKeyboard(host),
    /** Whether it has Full Access. */
    isOpen: true,
    tray: () => trayOf(keyboard.view.getState()),
    look: async () => {
      keyboard.panels.show("clips");
      await settled();
      return keyboard.tray().getState().clips;
    },
    hearCopy: () => hearCopy({ traits: {}, isDeviceLocked: false }),
    reopen: async () => {
      phone.hide();
      await settled();
      phone.show({ hasFullAccess: isAndroid || keyboard.isOpen });
      await settled();
    },
    toggleFullAccess: async () => {
      keyboard.isOpen = !keyboard.isOpen;
      if (isAndroid)
        await app.settings.update({ androidFullAccess: keyboard.isOpen });
      await keyboard.reopen();
    },
  };
  keyboard.start();
  await keyboard.reopen();

  /** Time goes by, and the apps that are open do all that falls due. */
  const pass = async (ms) => {
    const running = [app, tablet].filter(({ isOpen }) => isOpen);
    await settled();
    clock.advance(ms);
    for (const { wake } of running) wake();
    await settled();
    for (const { library, sync } of running)
      await library.tidy().then(sync.runOnce);
    if (app.isOpen) await app.sync.runOnce();
    await settled();
  };

  return { phone, app, tablet, keyboard, cloud, store, isAndroid, pass };
};
