const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 600_000;

/** How long to wait after this many failures in a row. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
