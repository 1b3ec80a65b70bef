import { removalOf } from "@jackdaw/common/clips/changes";
import type { Removal } from "@jackdaw/common/clips/clip";
import { byContent, type Change } from "./change";

// Release 1.0 records no removals, and drops them from the clips that it sends on. What its
// versions replaced has to be guessed.

/** As first saved, or as release 1.0 stamps a clip that is copied again, with a new text id. */
export const isPlainCopy = ({ hash, textId, createdAt, updatedAt }: Change) =>
  hash !== null && updatedAt === createdAt && textId === String(createdAt);

const causeOf = (older: Change, newer: Change): Removal["by"] => {
  if (newer.hash !== null) return "edit";
  return parseInt(newer.textId) === older.updatedAt + 1 ? "merge" : "delete";
};

/**
 * A removal for each version from before the record of the later ones begins. So the latest wins,
 * unless it cannot have replaced that version: a mere copy replaces no edit, and nothing an unsent one.
 */
export const guessRemovals = (versions: readonly Change[], unsent?: Change) => {
  const guesses = new Map<Change, Removal>();
  let record: { from: number; of: Change } | undefined;

  for (const version of [...versions].sort((a, b) => byContent(b, a))) {
    const isEdit = version.hash !== null && version.removals.length > 0;
    if (
      record &&
      version.updatedAt < record.from &&
      !(isEdit && (version === unsent || isPlainCopy(record.of)))
    ) {
      guesses.set(
        version,
        removalOf(version, causeOf(version, record.of), record.from),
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
