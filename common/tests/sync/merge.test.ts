import { erasedAt } from "@jackdaw/common/clips/changes";
import { merge, toChange } from "@jackdaw/common/sync/merge";
import { reconcile } from "@jackdaw/common/sync/reconcile";
import fc from "fast-check";

// Few values, so that stamps and hashes often tie.
const stamp = fc.integer({ min: 0, max: 4 });

const versionOf = (ids) =>
  fc
    .record({
      id: fc.constantFrom(...ids),
      hash: fc.constantFrom("a", "b", "c", null),
      sourceDevice: fc.constantFrom("Phone", "Tablet"),
      createdAt: stamp,
      updatedAt: stamp,
      pinnedAt: fc.option(stamp),
      pinUpdatedAt: stamp,
      nameUpdatedAt: stamp,
    })
    .map((fields) => {
      const blank = erasedAt(fields.updatedAt);
      return toChange(
        fields.hash === null
          ? { ...fields, ...blank }
          : { ...blank, ...fields, text: fields.hash },
      );
    });
const version = versionOf(["x"]);

test("versions merge to the same clip in any order, with any repeats", () => {
  const twoOrders = fc
    .array(version, { minLength: 1, maxLength: 6 })
    .chain((versions) =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray([...versions, ...versions], {
          minLength: 2 * versions.length,
        }),
      ),
    );
  fc.assert(
    fc.property(twoOrders, ([versions, shuffled]) => {
      expect(shuffled.reduce(merge)).toEqual(versions.reduce(merge));
    }),
    { numRuns: 500 },
  );
});

test("it makes no difference which device merges first", () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    }),
    { numRuns: 500 },
  );
});

test("a pin never changes content or revives a clip", () => {
  fc.assert(
    fc.property(version, version, (a, b) => {
      const { hash, deletedAt } = merge(a, b);
      const pinned = { ...b, pinnedAt: 9, pinUpdatedAt: 9 };
      expect(merge(a, pinned)).toMatchObject({ hash, deletedAt, pinnedAt: 9 });
    }),
  );
});

test("twins leave exactly one live clip of each content, pinned if any was", () => {
  const clips = fc.uniqueArray(versionOf(["v", "w", "x", "y", "z"]), {
    selector: ({ id }) => id,
  });
  const isPinned = ({ pinnedAt }) => pinnedAt !== null;

  fc.assert(
    fc.property(clips, (changes) => {
      const result = [...reconcile(new Map(), changes).values()];
      for (const { hash } of changes.filter((change) => change.hash)) {
        const twins = changes.filter((change) => change.hash === hash);
        const kept = result.filter((clip) => clip.hash === hash);
        expect(kept.map(isPinned)).toEqual([twins.some(isPinned)]);
        expect(kept[0].createdAt).toBe(
          Math.max(...twins.map(({ createdAt }) => createdAt)),
        );
      }
    }),
  );
});
