import {
  copiedAgain,
  created,
  deleted,
  edited,
  withName,
  withPin,
} from "@jackdaw/common/clips/changes";
import { isSameVersion, toChange } from "@jackdaw/common/sync/merge/change";
import { merge } from "@jackdaw/common/sync/merge/merge";
import { reconcile } from "@jackdaw/common/sync/merge/reconcile";
import fc from "fast-check";

const contentOf = (text) => ({
  kind: "text",
  text,
  hash: text,
  fileName: null,
  mimeType: null,
});

const deeds = {
  edit: (clip, at, tag) => edited(clip, contentOf(tag), at, tag),
  copy: (clip, at) => copiedAgain(clip, "Tablet", at),
  pin: (clip, at) => withPin(clip, clip.pinnedAt ? null : at, at),
  name: (clip, at, tag) => withName(clip, tag, at),
  delete: deleted,
};

// Small steps in time, so that stamps often tie.
const history = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(deeds)),
    fc.integer({ min: 1, max: 2 }),
  ),
  { maxLength: 4 },
);

/** What becomes of one clip on devices that are apart. */
const versions = fc
  .array(history, { minLength: 2, maxLength: 3 })
  .map((histories) =>
    histories.map((steps, device) => {
      let [clip, at] = [created("x", contentOf("first"), "Phone", 1), 1];
      for (const [deed, wait] of steps)
        if (clip.hash !== null)
          clip = deeds[deed](clip, (at += wait), `${device}x${at}`);
      return toChange(clip);
    }),
  );

test("versions merge alike in any order, and meeting one of them again changes nothing", () => {
  fc.assert(
    fc.property(versions, (all) => {
      const [clip, ...splitOff] = merge(all);
      expect(merge([...all, ...all].reverse())).toEqual([clip, ...splitOff]);
      for (const version of all)
        expect(isSameVersion(merge([clip, version])[0], clip)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test("every edit that its own device kept survives the merge", () => {
  fc.assert(
    fc.property(versions, (all) => {
      const editsIn = (clips) =>
        clips
          .flatMap(({ text }) =>
            text === null || text === "first" ? [] : text,
          )
          .sort();
      expect(editsIn(merge(all))).toEqual(editsIn(all));
    }),
    { numRuns: 500 },
  );
});

test("twins leave exactly one live clip of each content, pinned if any was", () => {
  const saves = fc.array(
    fc.tuple(fc.constantFrom("a", "b"), fc.nat(4), fc.option(fc.nat(4))),
  );
  const isPinned = ({ pinnedAt }) => pinnedAt !== null;

  fc.assert(
    fc.property(saves, (all) => {
      const changes = all.map(([text, at, pin], id) =>
        toChange(
          withPin(created(`${id}`, contentOf(text), "Phone", at), pin, pin),
        ),
      );
      const result = [...reconcile(new Map(), changes).values()];
      for (const { hash } of changes) {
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
