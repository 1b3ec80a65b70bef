import { removalOf, savedAt, touchedAt } from "@jackdaw/common/clips/changes";
import type { Removal } from "@jackdaw/common/clips/clip";
import { branchOf, parseTextId } from "@jackdaw/common/clips/textId";
import { removalsIn } from "./aliases";
import type { Change } from "./change";

type HasText = Pick<Removal, "textId">;

const stampOf = ({ textId }: HasText) => parseInt(textId);

const isSameText = (a: HasText, b: HasText) =>
  stampOf(a) === stampOf(b) &&
  parseTextId(a.textId).tag === parseTextId(b.textId).tag;

/** Only release 1.0 puts a second text on a branch, and each replaces those before it. */
const namesTextOf = (removal: Removal, text: Change) =>
  branchOf(removal) === branchOf(text)
    ? stampOf(text) < removal.updatedAt
    : removal.by !== "merge" && isSameText(removal, text);

/** A clip that its pin has spared from a Clear is stamped after it, and stays when it is unpinned. */
const isEarlyEnough = (text: Change, { before, by }: Removal) =>
  savedAt(text) < before &&
  !(by === "clear" && text.pinUpdatedAt > 0 && text.updatedAt >= before);

/** Release 1.0 merges a twin away with a tombstone just after it. Any other may be from a Clear. */
const withCause = (removal: Removal, text: Change): Removal => {
  if (removal.by !== "unknown") return removal;
  const isMerge = removal.updatedAt === text.updatedAt + 1;
  return { ...removal, by: isMerge ? "merge" : "clear" };
};

/** What these versions of a clip have removed, and what its relatives have removed of its texts. */
export const gatherRemovals = (
  versions: readonly Change[],
  relatives: readonly Change[],
) => {
  const texts = versions.filter(({ hash }) => hash !== null);
  const isOfAText = (removal: Removal) =>
    removal.by !== "merge" &&
    texts.some(
      (text) => isSameText(removal, text) && isEarlyEnough(text, removal),
    );
  const all = [
    ...versions.flatMap(removalsIn),
    ...relatives.flatMap(({ removals }) => removals).filter(isOfAText),
  ];

  /** Release 1.0 records no edit, but makes it on a branch that the old text has had. */
  const unrecordedEdits = (text: Change) => {
    const branches = [text, ...text.removals]
      .filter((former) => isSameText(former, text))
      .map(branchOf);
    return texts
      .filter(
        (other) =>
          other.hash !== text.hash &&
          stampOf(other) > stampOf(text) &&
          branches.includes(branchOf(other)),
      )
      .map((edit) => removalOf(text, "edit", stampOf(edit)));
  };

  const asTheyAffect = (text: Change) =>
    all.map((removal) => withCause(removal, text));

  return {
    all,
    /** Those that take this text away. */
    of: (text: Change) =>
      asTheyAffect(text)
        .filter((removal) => namesTextOf(removal, text))
        .concat(unrecordedEdits(text))
        .filter((removal) => isEarlyEnough(text, removal)),
    /** Those that came after it, whichever text they took. */
    after: (text: Change) =>
      asTheyAffect(text).filter(({ before }) => before > touchedAt(text)),
  };
};
