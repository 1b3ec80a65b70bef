import { removalOf, savedAt } from "@jackdaw/common/clips/changes";
import type { Removal } from "@jackdaw/common/clips/clip";
import { branchOf, parseTextId } from "@jackdaw/common/clips/textId";
import { endsOf } from "./aliases";
import {
  byContent,
  byCopy,
  byName,
  byPin,
  byTextId,
  compareText,
  familyOf,
  joinRemovals,
  latestBy,
  tombstoneFrom,
  type Change,
} from "./change";
import { gatherRemovals } from "./removals";

/** A pin that the tombstones know nothing of outlasts all but a delete, and a name all but a Clear too. */
const isSpared = (
  version: Change,
  tombstones: Change[],
  threats: Removal[],
) => {
  const isThreatened = (cause: Removal["by"]) =>
    threats.some(({ by }) => by === cause);
  if (isThreatened("delete")) return false;

  const hasNewPin =
    version.pinnedAt !== null &&
    tombstones.every((tombstone) => byPin(version, tombstone) > 0);
  const hasNewName =
    version.name !== null &&
    tombstones.every(
      ({ nameUpdatedAt }) => version.nameUpdatedAt > nameUpdatedAt,
    );
  return hasNewPin || (hasNewName && !isThreatened("clear"));
};

const stampedPast = (version: Change, { before, by }: Removal): Change =>
  by === "clear"
    ? { ...version, updatedAt: Math.max(version.updatedAt, before) }
    : { ...version, createdAt: Math.max(version.createdAt, before) };

/** As first saved, or as release 1.0 stamps a clip that is copied again. */
const isPlainCopy = ({ textId, createdAt, updatedAt }: Change) =>
  updatedAt === createdAt && parseInt(textId) === createdAt;

/** One version for each content, the latest edit first. */
const distinctTexts = (versions: readonly Change[]) => {
  const hashes = new Set(versions.map(({ hash }) => hash));
  const texts = [...hashes].map((hash): Change => {
    const same = versions.filter((version) => version.hash === hash);
    return {
      ...latestBy(byCopy, same),
      updatedAt: latestBy(byContent, same).updatedAt,
      textId: latestBy(byTextId, same).textId,
    };
  });
  return texts.sort(
    (a, b) =>
      Number(isPlainCopy(a)) - Number(isPlainCopy(b)) ||
      byTextId(b, a) ||
      compareText(b.hash ?? "", a.hash ?? ""),
  );
};

/** The latest `updatedAt` wins, so any other outcome is stamped after it. */
const outcomeOver = (
  latest: Change,
  text: Change | undefined,
  ends: ReadonlyMap<string, number>,
): Change => {
  const isSame = latest.hash === (text?.hash ?? null);
  const updatedAt = latest.updatedAt + (isSame ? 0 : 1);
  return text
    ? {
        ...text,
        updatedAt: Math.max(
          updatedAt,
          text.updatedAt,
          ends.get(branchOf(text)) ?? 0,
        ),
      }
    : tombstoneFrom({ ...latest, updatedAt });
};

/** Every device gives it the same id, so that it is made only once. */
const splitOff = (text: Change): Change => ({
  ...text,
  id: `${familyOf(text)}_${savedAt(text).toString(36)}${parseTextId(text.textId).tag}`,
  updatedAt: parseInt(text.textId),
  pinnedAt: null,
  pinUpdatedAt: 0,
  name: null,
  nameUpdatedAt: 0,
  removals: [],
});

/**
 * Versions of one clip as one, with the latest edit, pin and name. A text goes only if it was itself
 * removed, from this clip or from a relative. Any other that loses the clip becomes a clip of its own.
 */
export const merge = (
  versions: readonly Change[],
  relatives: readonly Change[] = [],
): [clip: Change, ...splitOff: Change[]] => {
  const texts = versions.filter(({ hash }) => hash !== null);
  const tombstones = versions.filter(({ hash }) => hash === null);
  const removals = gatherRemovals(versions, relatives);
  const spare = () =>
    texts
      .filter((text) =>
        isSpared(text, tombstones, [
          ...removals.of(text),
          ...removals.after(text),
        ]),
      )
      .sort((a, b) => byContent(b, a))
      .slice(0, 1)
      .map((text) => removals.of(text).reduce(stampedPast, text));

  const standing = texts.filter((text) => removals.of(text).length === 0);
  const [winner, ...losers] = distinctTexts(
    standing.length > 0 ? standing : spare(),
  );
  const ends = endsOf(removals.all);
  const isOpen = (text: Change) =>
    standing.includes(text) ||
    (ends.get(branchOf(text)) ?? 0) <= text.updatedAt;
  // Only the winner's branch goes on. Another's text was removed, is split off, or was typed twice.
  const ending = texts.filter(
    (text) => isOpen(text) && !(winner && branchOf(text) === branchOf(winner)),
  );

  const outcome = outcomeOver(latestBy(byContent, versions), winner, ends);
  const { pinnedAt, pinUpdatedAt } = latestBy(byPin, versions);
  const { name, nameUpdatedAt } = latestBy(byName, versions);
  const clip = {
    ...outcome,
    pinnedAt,
    pinUpdatedAt,
    name: outcome.hash === null ? null : name,
    nameUpdatedAt,
    removals: joinRemovals([
      ...removals.all,
      ...ending.map((text) => removalOf(text, "merge")),
    ]),
  };
  return [clip, ...losers.map(splitOff)];
};
