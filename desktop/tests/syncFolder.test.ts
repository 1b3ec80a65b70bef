import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { openHeadless } from "./support/headless";

// Sync's own retries never come.
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "setImmediate", "Date", "performance"],
  }),
);
afterEach(() => jest.useRealTimers());

test.each([
  ["the picker opens", ({ picker }) => picker.open()],
  ["the user asks", ({ ask }) => ask.retrySync()],
])("a folder that has returned is noticed when %s", async (_, look) => {
  const desktop = await openHeadless();
  const phaseBecomes = async (phase) => {
    while ((await desktop.ask.status()).sync.phase !== phase)
      await new Promise(setImmediate);
    return (await desktop.ask.status()).sync;
  };
  const drive = join(scratchFolder(), "drive");
  await desktop.history.core.setSyncFolder(drive);
  await phaseBecomes("missing");

  mkdirSync(drive);
  await look(desktop);
  expect(await phaseBecomes("ready")).toMatchObject({ label: drive });
});
