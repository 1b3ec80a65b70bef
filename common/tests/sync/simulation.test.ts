// Set SIMULATIONS to run more seeds, and SEED to start from another.
import { simulate, versionOf } from "./support/simulation";

const seeds = Array.from(
  { length: Number(process.env.SIMULATIONS ?? 6) },
  (_, index) => Number(process.env.SEED ?? 1) + index,
);

const expectConverged = async (devices, clips) => {
  const assetRefs = clips.flatMap(({ assetRef }) => assetRef ?? []);
  const byId = (a, b) => a.id.localeCompare(b.id);
  for (const device of devices) {
    expect((await device.live()).sort(byId)).toEqual([...clips].sort(byId));
    expect(await device.assets.list()).toEqual(
      expect.arrayContaining(assetRefs),
    );
    expect(device.status()).toMatchObject({ phase: "ready", skippedFiles: 0 });
  }
};

/** Content may be gone only if a user changed that very clip after it was last saved. */
const expectNothingLost = (authored, versions) => {
  const isReplaced = (saved) =>
    authored.some(
      ({ id, content, at }) =>
        id === saved.id && content !== saved.content && at >= saved.at,
    );
  const isLost = ({ content }) => {
    if (content === null || versions.some((live) => live.content === content))
      return false;
    const saves = authored.filter((version) => version.content === content);
    const lastAt = Math.max(...saves.map(({ at }) => at));
    return !saves.some((saved) => saved.at === lastAt && isReplaced(saved));
  };
  expect(authored.filter(isLost)).toEqual([]);
};

/** After a delete, a clip may show only in a version that is at least as new. */
const expectNothingRevived = (history) => {
  const deletedAt = new Map();
  const revived = history.filter(({ id, content, at }) => {
    const lastDelete = deletedAt.get(id) ?? 0;
    if (content === null) deletedAt.set(id, Math.max(lastDelete, at));
    return content !== null && at < lastDelete;
  });
  expect(revived).toEqual([]);
};

const expectNoDeletedContent = (drive, versions) => {
  const stored = Buffer.concat([...drive.files.values()]).toString();
  expect(new Set(stored.match(/<\d+>!?/g))).toEqual(
    new Set(versions.map(({ content }) => content)),
  );
};

test.each(seeds)(
  "three devices converge, and lose and revive nothing (seed %i)",
  async (seed) => {
    const { devices, authored, sightings, drive } = await simulate(seed);
    const clips = await devices[0].live();
    const versions = clips.map(versionOf);

    await expectConverged(devices, clips);
    expect(authored).toEqual(expect.arrayContaining(versions));
    expectNothingLost(authored, versions);
    const deletes = authored.filter(({ content }) => content === null);
    for (const history of [deletes, ...sightings])
      expectNothingRevived([...history, ...versions]);
    expectNoDeletedContent(drive, versions);
    for (const { database } of devices) await database.close();
  },
);
