import type { Clip } from "../clips/clip";

/** One whole version of a clip, as it travels between devices. */
export type Change = Omit<Clip, "syncState">;

/** A delete that can still be undone is nobody else's business, so that clip travels as a live one. */
export const toChange = ({ syncState, ...clip }: Clip): Change =>
  clip.hash === null ? clip : { ...clip, deletedAt: null };

/** Settles equal stamps alike on every device. A tombstone sorts first, so it loses. */
const contentKey = ({ hash, fileName, mimeType, sourceDevice }: Change) =>
  JSON.stringify([hash ?? "", fileName, mimeType, sourceDevice]);

export const compareText = (a: string, b: string) =>
  Number(a > b) - Number(a < b);

const byContent = (a: Change, b: Change) =>
  a.updatedAt - b.updatedAt || compareText(contentKey(a), contentKey(b));

const byPin = (a: Change, b: Change) =>
  a.pinUpdatedAt - b.pinUpdatedAt || (a.pinnedAt ?? -1) - (b.pinnedAt ?? -1);

const byName = (a: Change, b: Change) =>
  a.nameUpdatedAt - b.nameUpdatedAt || compareText(a.name ?? "", b.name ?? "");

export const isSameVersion = (a: Change, b: Change) =>
  a.createdAt === b.createdAt &&
  [byPin, byName, byContent].every((order) => order(a, b) === 0);

/**
 * Two versions of one clip as one: the later content or delete, and the later pin, name and copy.
 * Neither the order of merging nor a repeat changes the result, which is why devices converge.
 */
export const merge = (a: Change, b: Change): Change => {
  const { pinnedAt, pinUpdatedAt } = byPin(a, b) > 0 ? a : b;
  const { name, nameUpdatedAt } = byName(a, b) > 0 ? a : b;
  const content = byContent(a, b) > 0 ? a : b;
  return {
    ...content,
    name: content.hash === null ? null : name,
    nameUpdatedAt,
    pinnedAt,
    pinUpdatedAt,
    createdAt: Math.max(a.createdAt, b.createdAt),
  };
};
