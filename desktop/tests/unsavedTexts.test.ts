import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileOf, numbered } from "@jackdaw/common/tests/support/library";
import {
  filesWithMarker,
  MARKER,
  scratchFolder,
} from "@jackdaw/common/tests/support/scratch";
import { eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  PATIENCE_MS,
  keepUnsavedTexts,
} from "../src/main/capture/unsavedTexts";
import { prepareDataFolder } from "../src/main/paths";
import { openHeadless } from "./support/headless";

const expectKept = (folder, texts) =>
  eventually(() =>
    expect(
      readdirSync(folder)
        .sort()
        .map(
          (name) => JSON.parse(readFileSync(join(folder, name), "utf8")).text,
        ),
    ).toEqual(texts),
  );

test("copies that wait for a busy core outlive a kill, in order", async () => {
  const paths = prepareDataFolder(scratchFolder());
  const clock = createManualClock();
  const { save } = keepUnsavedTexts(
    paths.unsaved,
    clock,
    () => new Promise(() => undefined),
  );
  for (const text of numbered(40)) void save({ text });
  clock.advance(PATIENCE_MS);
  await expectKept(paths.unsaved, numbered(40));

  const { copy, previews } = await openHeadless({
    folder: paths.root,
    isPro: true,
  });
  await copy("after the kill");
  expect(await previews()).toEqual([
    "after the kill",
    ...numbered(40).reverse(),
  ]);
});

test("a saved text leaves no file, whether its save was quick or slow", async () => {
  const folder = scratchFolder();
  const clock = createManualClock();
  let finish;
  const saves = [
    Promise.resolve(),
    new Promise((resolve) => (finish = resolve)),
  ];
  const { save } = keepUnsavedTexts(folder, clock, () => saves.shift());
  await save({ text: "quick" });
  void save({ text: "slow" });
  clock.advance(PATIENCE_MS);
  await expectKept(folder, ["slow"]);
  finish();
  await expectKept(folder, []);
});

test("copies that had to wait, were named or pasted, and then cleared, are in no byte of the data folder", async () => {
  const { root, unsaved } = prepareDataFolder(scratchFolder());
  const left = { version: 1, text: `left by a kill ${MARKER}` };
  writeFileSync(join(unsaved, "0.json"), JSON.stringify(left));
  writeFileSync(join(unsaved, "1.json"), JSON.stringify(left).slice(0, -1));
  const { history, clock, platform, ask, copy, rows, stop } =
    await openHeadless({ folder: root, isPro: true });

  await copy({ files: [fileOf(`${MARKER}.pdf`, "application/pdf")] });
  await platform.press();
  const [{ id }] = await rows();
  await ask.setName({ id, name: MARKER });
  await ask.paste(id);

  await expectKept(unsaved, []);
  const text = `kept waiting ${MARKER}`;
  const saving = keepUnsavedTexts(unsaved, clock, async (waiting) => {
    await expectKept(unsaved, [text]);
    await history.core.saveText(waiting);
  }).save({ text });
  clock.advance(PATIENCE_MS);
  await saving;
  expect(await rows()).toHaveLength(3);

  await ask.clear({ keepPins: false });
  await stop();
  expect(filesWithMarker(root)).toEqual([]);
});

test("the sample of version 1 opens whole, beside a file that was cut short", async () => {
  const folder = scratchFolder();
  cpSync(join(__dirname, "samples/unsaved-1"), folder, { recursive: true });
  writeFileSync(join(folder, "0.json"), '{"version":1,"te');
  const save = jest.fn();
  await keepUnsavedTexts(folder, createManualClock(), save).recovered;

  expect(save.mock.calls.flat()).toMatchObject([
    { text: "\t a\r\nb\0 Łódź" },
    { text: "marzipan", isSuspect: true },
  ]);
  expect(readdirSync(folder)).toEqual([]);
});
