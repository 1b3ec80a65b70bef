import { fileOf } from "@jackdaw/common/tests/support/library";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { createUnreliableDrive } from "@jackdaw/dev/src/fakes/unreliableDrive";
import { createDice } from "@jackdaw/dev/src/samples/dice";
import {
  cloudAt,
  DAY_MS,
  flush,
  HOUR_MS,
  openDevice,
  syncAll,
  waitAll,
} from "./devices";

const STEPS = 60;
const START = Date.UTC(2027, 0, 6);
const SKEWS_MS = [0, 0, 3_000, -HOUR_MS, DAY_MS];
const PAUSES_MS = [0, 0, 0, 0, 1, 1, 50, 50, 400, 10_000, 2 * HOUR_MS];

/** What the user knows a clip by, and when that was last so. `content` is null once it is deleted. */
export const versionOf = ({ id, text, fileName, updatedAt, deletedAt }) => ({
  id,
  content: deletedAt === null ? (text ?? fileName) : null,
  at: deletedAt ?? updatedAt,
});

/** Three devices live through random days. Returns them, settled, with all that their users did. */
export const simulate = async (seed) => {
  const dice = createDice(seed);
  const drive = createUnreliableDrive(dice);
  // Ids settle ties, so they too must follow from the seed.
  jest
    .spyOn(nodeCrypto, "newId")
    .mockImplementation(() => String(dice.between(1e11, 1e12 - 1)));
  const join = (time) =>
    openDevice(cloudAt(drive.addReplica()), { clock: createManualClock(time) });
  const devices = [];
  while (devices.length < 3)
    devices.push(await join(START + dice.pick(SKEWS_MS)));

  const authored = [];
  const sightings = devices.map(() => []);
  const someText = () => `<${dice.between(1, dice.pick([4, 99_999]))}>`;

  const byUser = (act) => async (device, id) => {
    const versions = async () =>
      (await device.rows()).map((row) => JSON.stringify(versionOf(row)));
    const before = new Set(await versions());
    await act(device.library, id);
    for (const version of await versions())
      if (!before.has(version)) authored.push(JSON.parse(version));
  };
  const save = byUser((library) => library.saveText(someText()));
  const remove = byUser((library, id) => library.remove([id]));
  const sync = (device) => device.sync.runOnce();

  const actions = [
    ...[save, save, save, sync, sync, sync, remove],
    byUser((library) =>
      library.saveFile(fileOf(`${someText()}!`, "image/png")),
    ),
    byUser((library, id) => library.editText(id, someText())),
    ({ library }, id) => library.pin(id),
    ({ library }, id) => library.unpin(id),
    async (device, id) => {
      const { length } = authored;
      await remove(device, id);
      await sync(device);
      if ((await device.library.restore([id])) === "done")
        authored.length = length;
    },
    ({ network }) => network.set(dice.fraction() < 0.6),
    async (device) => {
      const cycle = sync(device);
      for (let turns = dice.between(0, 400); turns > 0; turns -= 1) await null;
      await Promise.all([device.relaunch(), cycle]);
    },
    () => waitAll(dice.pick([0, 0, 45 * DAY_MS]), ...devices),
  ];

  for (let step = 0; step < STEPS; step += 1) {
    const index = dice.between(0, 2);
    const device = devices[index];
    const id = dice.pick(await device.live())?.id ?? "none";
    await dice.pick(actions)(device, id);
    await flush();
    await waitAll(dice.pick(PAUSES_MS), ...devices);
    sightings[index].push(...(await device.rows()).map(versionOf));
  }

  drive.calm();
  for (const { network } of devices) await network.set(true);
  // Long enough for every retry, and for the clips of a missing file to be sent again.
  for (const ms of [HOUR_MS, HOUR_MS]) {
    await waitAll(ms, ...devices);
    await syncAll(...devices);
  }
  const newcomer = await join(devices[0].clock.now());
  await syncAll(newcomer);
  return { devices: [...devices, newcomer], authored, sightings, drive };
};
