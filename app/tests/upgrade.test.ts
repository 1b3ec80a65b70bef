// The sample is a phone and its cloud as release 1.0 left them: offline, with changes unsent and an
// inbox that the app has not taken in. Never change it.
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createFaultLog } from "@jackdaw/common/system/faultLog";
import {
  intercepted,
  longText,
  openPhone,
  pastedFrom,
} from "@jackdaw/common/tests/support/handoff";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import {
  cloudAt,
  DAY_MS,
  openDevice,
} from "@jackdaw/common/tests/sync/support/devices";
import { betterSqliteFolder } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { createFakeStore } from "@jackdaw/dev/src/fakes/fakeStore";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";
import { createSleepingPhone } from "@jackdaw/dev/src/fakes/sleepingPhone";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";
import { createServices } from "../src/app/createServices";

const SAMPLE = join(__dirname, "samples/phone-1.0");
const PINS = ["pinned in the tray", "pinned offline", "Crème brûlée"];
const CLIPS = [
  ...PINS,
  "saved in the tray",
  longText("recipe"),
  "saved offline",
  "copied again",
  "the bytes of cat.png",
  "the bytes of plan.pdf",
  "Your code is 482 913",
  longText("letter"),
  "room 14",
];
const ERASED = /deleted (?:offline|within|in the)|room 12/;

const folderFrom = (name, encoding) => {
  const folder = createMemoryFolder();
  for (const file of readdirSync(join(SAMPLE, name)))
    folder.files.set(file, readFileSync(join(SAMPLE, name, file), encoding));
  return folder;
};

const copySample = () => {
  const path = scratchFolder();
  cpSync(join(SAMPLE, "clips.db"), join(path, "clips.db"));
  const folders = {
    assets: folderFrom("assets"),
    cloud: folderFrom("cloud"),
    deviceOnly: folderFrom("deviceOnly", "utf8"),
    handoff: folderFrom("handoff", "utf8"),
    preferences: folderFrom("preferences", "utf8"),
    archive: createMemoryFolder(),
  };
  return { path, folders, clock: createManualClock(Date.UTC(2027, 0, 7)) };
};

/** Starts the app, whose store is out of reach. `beforeStep` hears each query and folder call. */
const launch = ({ path, folders, clock }, beforeStep = () => undefined) => {
  const { cloud, deviceOnly, preferences, ...others } = Object.fromEntries(
    Object.entries(folders).map(([name, folder]) => [
      name,
      intercepted(folder, beforeStep),
    ]),
  );
  const databases = betterSqliteFolder(path);
  const open = async (name) => {
    const { query, close } = await databases.open(name);
    return { close, ...intercepted({ query }, (_, sql) => beforeStep(sql)) };
  };

  const ports = createSleepingPhone({
    ...others,
    clock,
    databaseFolder: { ...databases, open },
    preferences: {
      getItem: (key) => preferences.read(`${key}.json`),
      setItem: (key, value) => preferences.write(`${key}.json`, value),
    },
    faults: createFaultLog(deviceOnly, clock),
    cloudPlaces: [cloudAt(cloud).placeFor(null, "icloud")],
    billing: createFakeStore({ isOnline: () => false }).billing,
    purchaseTrust: testTrust,
  });
  return createServices(ports);
};

const runOneRound = async (phone, beforeStep) => {
  const app = await launch(phone, beforeStep);
  await app.catchUp().finally(app.stop);
};

const contentsIn = async (library, assets, query = {}) => {
  const { clips } = await library.list(query);
  const contents = clips.map(async ({ id, assetRef }) =>
    String((await library.get(id)).text ?? (await assets.read(assetRef))),
  );
  return Promise.all(contents);
};

const contentsInTray = async ({ folders: { assets, ...shared }, clock }) => {
  const keyboard = (await openPhone()).startKeyboard({ ...shared, clock });
  const tray = await keyboard.open();
  const contents = tray
    .getState()
    .clips.map(async (clip) =>
      String(
        (await pastedFrom(tray, clip)) ?? (await assets.read(clip.assetRef)),
      ),
    );
  return Promise.all(contents);
};

const expectWholeAfterLaunch = async (phone) => {
  const { path, folders, clock } = phone;
  const app = await launch(phone);
  await app.catchUp();
  const found = (query) => contentsIn(app.library, folders.assets, query);

  expect(await found()).toEqual(CLIPS);
  expect(await found({ pinnedOnly: true })).toEqual(PINS);
  expect(await found({ search: "482913" })).toEqual(["Your code is 482 913"]);
  expect(app.sync.status.getState().phase).toBe("ready");
  await app.stop();

  const tablet = await openDevice(cloudAt(folders.cloud), { clock });
  await tablet.sync.runOnce();
  expect(await contentsIn(tablet.library, tablet.assets)).toEqual(CLIPS);
  expect(await contentsInTray(phone)).toEqual(CLIPS);

  const stored = [
    ...readdirSync(path).map((name) => readFileSync(join(path, name))),
    ...Object.values(folders).flatMap(({ files }) => [...files.values()]),
  ];
  expect(ERASED.exec(stored.join())?.[0]).toBeUndefined();
};

test("the purchase and the settings are kept", async () => {
  const { entitlement, settings, flags, stop } = await launch(copySample());
  await stop();

  expect(entitlement.getState().pro).toBe(true);
  expect(settings.getState()).toMatchObject({
    swipe: false,
    autoCaptureOnOpen: true,
  });
  expect(flags.getState()).toMatchObject({
    isOnboarded: true,
    hasLiveActivity: true,
  });
});

test("the keyboard pastes every clip before the app has run", async () => {
  expect(await contentsInTray(copySample())).toEqual(CLIPS);
});

test("app, keyboard and cloud have every change, wherever the first launch is killed", async () => {
  // Every fourth write is tried, and the seed says which.
  const first = Number(process.env.SEED ?? 1) % 4;
  for (let fatal = first, isDead = true; isDead; fatal += 4) {
    const phone = copySample();
    let writes = 0;
    isDead = false;
    await runOneRound(phone, (step) => {
      isDead ||=
        /^(?:write|remove|COMMIT|DROP|VACUUM)/.test(step) && writes++ === fatal;
      if (isDead) throw new Error("Killed");
    }).catch(() => expect(isDead).toBe(true));

    expect(await contentsInTray(phone)).toEqual(CLIPS);
    await expectWholeAfterLaunch(phone);
  }
}, 120_000);

test("a database that 1.0 set aside gives back its clips, but none that was deleted since", async () => {
  const phone = copySample();
  const earlier = await launch(phone);
  const [dessert] = (await earlier.library.list({ search: "creme" })).clips;
  await earlier.library.erase(dessert.id);
  await earlier.catchUp();
  await earlier.stop();
  phone.clock.advance(31 * DAY_MS);
  await runOneRound(phone);

  [SAMPLE, "common/tests/samples/database-5"].forEach((folder, time) =>
    cpSync(
      join(folder, "clips.db"),
      join(phone.path, `clips.db.unreadable-${time}`),
    ),
  );
  const { library, stop } = await launch(phone);
  expect(await contentsIn(library, null, { search: "creme" })).toEqual([
    "Crème brûlée in Łódź",
  ]);
  await stop();
});
