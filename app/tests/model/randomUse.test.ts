// Set SIMULATIONS to run more seeds, and SEED to start from another.
import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { createDice } from "@jackdaw/dev/src/samples/dice";
import { openDevices } from "./devices";
import { createModel, isFile } from "./model";
import { chooseAction, textOf, titleOf, TITLES } from "./user";

const STEPS = 40;
/** So that no step falls between the end of Undo's offer and the end of its margin. */
const STEP_MS = 1_190;

const seeds = Array.from(
  { length: Number(process.env.SIMULATIONS ?? 3) },
  (_, index) => Number(process.env.SEED ?? 1) + index,
);

const lineOf = ({ title, name, pin }) =>
  [title, name, pin && "pinned"].filter(Boolean).join(", ");

const play = async (devices, dice, story) => {
  const { phone, app, tablet, keyboard, cloud } = devices;
  const model = createModel(phone.clock.now);

  const compareAfter = async (ms) => {
    await devices.pass(ms);
    model.exchange(
      app.isOpen && ["keyboard", "app"],
      app.isOpen && app.isOnline && ["app", "cloud"],
      tablet.isOnline && ["tablet", "cloud"],
    );
    expect(keyboard.tray() !== null).toBe(keyboard.isOpen);
    for (const [place, real] of Object.entries({ app, keyboard, tablet })) {
      if (!real.isOpen) continue;
      real.rows = await real.look();
      const lines = real.rows.map((row) =>
        lineOf({ ...row, title: titleOf(row), pin: row.pinnedAt }),
      );
      expect([place, lines]).toEqual([
        place,
        model.at(place).shown().map(lineOf),
      ]);
    }
  };

  // More than the free tier shows.
  for (const title of TITLES.slice(0, 30).filter((it) => !isFile(it))) {
    await app.library.saveText(textOf(title));
    model.at("app").save(title);
    phone.clock.advance(1);
  }
  for (let step = 0; step < STEPS; step += 1) {
    await compareAfter(STEP_MS);
    const { description, take } = chooseAction(devices, model, dice);
    story.push(description);
    await take();
  }
  await compareAfter(HOLD_MS);

  story.push("buy, so that nothing is hidden, and bring all in step");
  await app.open();
  await app.purchases.buy();
  model.at("app").setPro(true);
  for (const { setOnline } of [app, tablet]) setOnline(true);
  await compareAfter(STEP_MS);

  const stored = [cloud, phone.host.handoff, phone.host.archive]
    .flatMap(({ files }) => [...files.values()].map((it) => Buffer.from(it)))
    .join();
  expect(TITLES.filter((title) => stored.includes(title)).sort()).toEqual(
    app.rows.map(titleOf).sort(),
  );
  for (const { faults } of [app.ports, tablet.ports, keyboard.host])
    expect(faults.getState()).toEqual([]);
};

test.each(seeds)(
  "History, the tray and a second device show what the user should have (seed %i)",
  async (seed) => {
    const devices = await openDevices(seed % 2 ? "ios" : "android");
    const story = [];
    await play(devices, createDice(seed), story)
      .catch((cause) => {
        throw new Error([...story, cause.message].join("\n"), { cause });
      })
      .finally(() => devices.app.kill().then(devices.tablet.kill));
  },
);
