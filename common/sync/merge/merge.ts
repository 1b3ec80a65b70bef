import { removalOf, savedAt, touchedAt } from "@jackdaw/common/clips/changes";
import type { Removal } from "@jackdaw/common/clips/clip";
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
import { guessRemovals, isPlainCopy, type Clues } from "./unrecorded";

/** Release 1.0 keeps no text ids. For a text that has passed through it, `updatedAt` stands in. */
const namesTextOf = ({ textId }: Pick<Removal, "textId">, version: Change) =>
  textId === version.textId ||
  textId === String(version.updatedAt) ||
  textId.startsWith(`${version.textId}-`);

/** A clip that its pin has spared from a Clear is stamped after it, and stays when it is unpinned. */
const isEarlyEnough = (version: Change, { before, by }: Removal) =>
  savedAt(version) < before &&
  !(by === "clear" && version.pinUpdatedAt > 0 && version.updatedAt >= before);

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
const outcomeOver = (latest: Change, text: Change | undefined): Change => {
  const isSame = latest.hash === (text?.hash ?? null);
  const updatedAt = Math.max(
    latest.updatedAt + (isSame ? 0 : 1),
    text?.updatedAt ?? 0,
  );
  return text
    ? { ...text, updatedAt }
    : tombstoneFrom({ ...latest, updatedAt });
};

/** Every device gives it the same id, so that it is made only once. */
const splitOff = (text: Change): Change => ({
  ...text,
  id: `${familyOf(text)}_${text.textId.replace(/^\d+/, savedAt(text).toString(36))}`,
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
  clues: Clues = {},
): [clip: Change, ...splitOff: Change[]] => {
  const texts = versions.filter(({ hash }) => hash !== null);
  const tombstones = versions.filter(({ hash }) => hash === null);
  const guesses = guessRemovals(versions, clues);
  const removals = [
    ...versions.flatMap((version) =>
      guesses.has(version) ? [] : version.removals,
    ),
    ...relatives
      .flatMap((relative) => relative.removals)
      .filter(
        (removal) =>
          removal.by !== "merge" &&
          texts.some(
            (text) =>
              namesTextOf(removal, text) && isEarlyEnough(text, removal),
          ),
      ),
  ];

  // A plain copy's text id may be unknown to the others, so any later removal is taken to mean it.
  const removalsOf = (text: Change) =>
    removals
      .filter((removal) => namesTextOf(removal, text) || isPlainCopy(text))
      .concat(guesses.get(text) ?? [])
      .filter((removal) => isEarlyEnough(text, removal));
  const spare = () =>
    texts
      .filter((text) =>
        isSpared(text, tombstones, [
          ...removalsOf(text),
          ...removals.filter(({ before }) => before > touchedAt(text)),
        ]),
      )
      .sort((a, b) => byContent(b, a))
      .slice(0, 1)
      .map((text) => removalsOf(text).reduce(stampedPast, text));

  const standing = texts.filter((text) => removalsOf(text).length === 0);
  const kept = distinctTexts(standing.length > 0 ? standing : spare());
  // Two devices may have typed the same text, which goes on under one of its ids.
  const duplicates = standing.filter(
    (text) => !kept.some((other) => namesTextOf(other, text)),
  );

  const outcome = outcomeOver(latestBy(byContent, versions), kept[0]);
  const { pinnedAt, pinUpdatedAt } = latestBy(byPin, versions);
  const { name, nameUpdatedAt } = latestBy(byName, versions);
  const clip = {
    ...outcome,
    pinnedAt,
    pinUpdatedAt,
    name: outcome.hash === null ? null : name,
    nameUpdatedAt,
    removals: joinRemovals([
      ...removals,
      ...duplicates.map((text) => removalOf(text, "merge")),
    ]),
  };
  return [clip, ...kept.slice(1).map(splitOff)];
};
