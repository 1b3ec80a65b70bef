import type { SqlDriver } from "./driver";

export const inTransaction = async <Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
) => {
  await driver.query("BEGIN IMMEDIATE", []);
  try {
    const result = await work();
    await driver.query("COMMIT", []);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and that second error would hide the first.
    await driver.query("ROLLBACK", []).catch(() => undefined);
    throw error;
  }
};
