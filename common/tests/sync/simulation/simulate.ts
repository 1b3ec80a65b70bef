import assert from "node:assert/strict";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createUnreliableDrive } from "@jackdaw/dev/src/fakes/unreliableDrive";
import { createDice } from "@jackdaw/dev/src/samples/dice";
import { DAY_MS, HOUR_MS } from "../support/devices";
import { install } from "./installation";
import {
  checkCloudHoldsOnly,
  checkInStep,
  checkNothingLost,
  checkNothingRevived,
  checkStaysDeleted,
} from "./promises";
import { createUser } from "./user";

const STEPS = 40;
const MOST_DEVICES = 4;
const MOST_ROUNDS = 8;
const YEAR_MS = 365 * DAY_MS;
const SKEWS_MS = [
  0,
  0,
  0,
  3_000,
  -HOUR_MS,
  DAY_MS,
  30 * YEAR_MS,
  -27 * YEAR_MS,
];
const PAUSES_MS = [0, 0, 0, 1, 1, 50, 400, 10_000, 10_000, 2 * HOUR_MS];

/** Three devices live through random days on an unreliable drive. Rejects if a promise is broken. */
export const simulate = async (seed) => {
  const dice = createDice(seed);
  const drive = createUnreliableDrive(dice);
  const user = createUser(dice);
  let time = Date.UTC(2027, 0, 6);
  let hasReinstalled = false;

  const join = (original) =>
    install({
      now: () => time,
      // Ids settle ties, so they too must follow from the seed.
      crypto: {
        ...nodeCrypto,
        newId: () => String(dice.between(1e11, 1e12 - 1)),
      },
      folder: drive.addReplica(),
      deviceName: dice.pick(["Phone", "Tablet"]),
      original,
    });
  const devices = [await join(), await join(), await join()];

  const sync = (device) => device.sync();
  const duringSync = (work) => async (device) => {
    const cycle = device.sync();
    for (let turns = dice.between(0, 600); turns > 0; turns -= 1) await null;
    await Promise.all([work(device), cycle]);
  };
  const reinstall = async (device) => {
    await device.sync();
    if (!(await device.hasSentAll()) || device.status().phase !== "ready")
      return;
    await device.uninstall();
    hasReinstalled = true;
    devices[devices.indexOf(device)] = await join();
  };
  const copyDataFolder = async (device) => {
    if (devices.length < MOST_DEVICES) devices.push(await join(device));
  };
  const setClock = (device) => (device.skew = dice.pick(SKEWS_MS));
  const mishaps = [
    duringSync((device) => device.relaunch()),
    duringSync(user.save),
    reinstall,
    copyDataFolder,
    setClock,
    setClock,
    () => (time += 45 * DAY_MS),
  ];

  for (let step = 0; step < STEPS; step += 1) {
    const index = dice.between(0, devices.length - 1);
    const event =
      dice.fraction() < 0.15 ? dice.pick(mishaps) : dice.pick([user.act, sync]);
    await event(devices[index]);
    time += dice.pick(PAUSES_MS);
    checkStaysDeleted(user.diary, devices[index], await devices[index].clips());
  }

  /** Syncs each device in turn until all have had a cycle that left the cloud as it was. */
  const settle = async () => {
    for (let turn = 0, idle = 0; idle < devices.length; turn += 1) {
      assert(
        turn < MOST_ROUNDS * devices.length,
        "The devices never come to rest",
      );
      const before = [...drive.files.keys()].join();
      await devices[turn % devices.length].sync();
      idle = [...drive.files.keys()].join() === before ? idle + 1 : 1;
    }
  };

  drive.calm();
  // Long enough for every retry, and for the clips of a missing file to be sent again.
  for (const ms of [2 * HOUR_MS, HOUR_MS]) {
    time += ms;
    await settle();
  }
  // What a former installation left half done looks like a late file, and is given a month.
  for (
    let day = 0;
    hasReinstalled && (await devices[0].hasStrays());
    day += 1
  ) {
    assert(day < 60, "A stray file is never given up");
    time += DAY_MS;
    await devices[0].sync();
    await settle();
  }
  devices.push(await join());
  await devices.at(-1).sync();

  const clips = await devices[0].clips();
  await checkInStep(user.diary, devices, clips);
  checkNothingLost(user.diary, clips);
  checkNothingRevived(user.diary, clips);
  checkCloudHoldsOnly(drive, clips);
  for (const device of devices) await device.uninstall();
};
