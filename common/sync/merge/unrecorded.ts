import { removalOf } from "@jackdaw/common/clips/changes";
import type { Removal } from "@jackdaw/common/clips/clip";
import { byContent, type Change } from "./change";

// Release 1.0 records no removals, and drops them from the clips that it sends on. What its
// versions replaced has to be guessed.

/** As first saved, or as release 1.0 stamps a clip that is copied again, with a new text id. */
export const isPlainCopy = ({ hash, textId, createdAt, updatedAt }: Change) =>
  hash !== null && updatedAt === createdAt && textId === String(createdAt);

export interface Clues {
  /** This device's own version, if its content is in no cloud file. */
  unsent?: Change;
  clears?: ReadonlySet<number>;
}

/** The stamps that several tombstones share, as only a Clear history leaves them. */
export const clearsAmong = (changes: readonly Change[]) => {
  const [seen, clears] = [new Set<number>(), new Set<number>()];
  for (const { hash, removals, updatedAt } of changes)
    if (hash === null && removals.length === 0)
      (seen.has(updatedAt) ? clears : seen).add(updatedAt);
  return clears;
};

const causeOf = (
  older: Change,
  newer: Change,
  { clears }: Clues,
): Removal["by"] => {
  if (newer.hash !== null) return "edit";
  if (clears?.has(newer.updatedAt)) return "clear";
  return newer.updatedAt === older.updatedAt + 1 ? "merge" : "delete";
};

/**
 * A removal for each version from before the record of the later ones begins. So the latest wins,
 * unless it cannot have replaced that version: a mere copy replaces no edit, and nothing an unsent one.
 */
export const guessRemovals = (versions: readonly Change[], clues: Clues) => {
  const guesses = new Map<Change, Removal>();
  let record: { from: number; of: Change } | undefined;

  for (const version of [...versions].sort((a, b) => byContent(b, a))) {
    const isEdit = version.hash !== null && version.removals.length > 0;
    if (
      record &&
      version.updatedAt < record.from &&
      !(isEdit && (version === clues.unsent || isPlainCopy(record.of)))
    ) {
      guesses.set(
        version,
        removalOf(version, causeOf(version, record.of, clues), record.from),
      );
      continue;
    }
    const from = [version, ...version.removals].reduce(
      (first, { textId }) => Math.min(first, parseInt(textId)),
      record?.from ?? Infinity,
    );
    record = { from, of: version };
  }
  return guesses;
};
