import type { Removal } from "@jackdaw/common/clips/clip";
import {
  branchOf,
  formatTextId,
  parseTextId,
} from "@jackdaw/common/clips/textId";
import type { Change } from "./change";

// Release 1.0 keeps only the latest version of an id, and drops the fields that it does not know.
// So each branch of a clip travels under an id of its own. What 1.0 does to one cannot overwrite
// another, and the id tells which text it saw.

/** Every alias starts so, and no clip's own id. */
export const ALIAS_START = "-";

export const aliasOf = (id: string, branch: string) =>
  branch === "" ? id : `${branch}_${id}`;

/** A tombstone of release 1.0 records none, and stands for this one. */
export const removalsIn = ({ hash, removals, updatedAt }: Change): Removal[] =>
  hash === null && removals.length === 0
    ? [
        {
          textId: String(updatedAt),
          before: updatedAt,
          updatedAt,
          by: "unknown",
        },
      ]
    : removals;

/** The stamp of the tombstone on each branch that has lost a text. */
export const endsOf = (removals: readonly Removal[]) =>
  new Map(
    [...removals]
      .sort((a, b) => a.updatedAt - b.updatedAt)
      .map((removal) => [branchOf(removal), removal.updatedAt]),
  );

/** Gives a version its own id, and back the branch that release 1.0 has dropped from its text ids. */
export const unaliased = (change: Change): Change => {
  const [, branch, id] = /^(-.+?)_(.+)$/.exec(change.id) ?? [];
  if (!branch || !id) return change;

  if (branchOf(change) === branch) return { ...change, id };

  const alias = parseTextId(branch);
  const onBranch = (textId: string) => {
    const { stamp, tag, pins } = parseTextId(textId);
    return tag
      ? textId
      : formatTextId({ ...alias, stamp, pins: alias.pins + pins });
  };
  return {
    ...change,
    id,
    textId: change.hash === null ? change.textId : onBranch(change.textId),
    removals: removalsIn(change).map((removal) => ({
      ...removal,
      textId: onBranch(removal.textId),
    })),
  };
};
