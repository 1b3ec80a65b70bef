/**
 * A change file stays under this, unless one clip is larger. A delete rewrites about this much, and
 * a search may have to wait while this much is sent.
 */
export const BATCH_BYTES = 128 * 1024;

/** The first items that fit in one change file, and at least one. */
export const firstBatch = <Item extends { byteSize: number }>(
  items: readonly Item[],
) => {
  let total = 0;
  return items.filter(
    ({ byteSize }, index) => (total += byteSize) <= BATCH_BYTES || index === 0,
  );
};
