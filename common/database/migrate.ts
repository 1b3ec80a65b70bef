import type { SqlDriver } from "./driver";
import migrations from "./migrations/statements.json";
import { inTransaction } from "./transaction";

/** The database was written by a later release, and is left untouched. */
export class NewerDatabaseError extends Error {}

export const migrate = async (driver: SqlDriver) => {
  const [row] = await driver.query("PRAGMA user_version", []);
  const version = Number(row?.[0]);
  if (version > migrations.length)
    throw new NewerDatabaseError(`Database version ${version}`);
  if (version === migrations.length) return;

  await inTransaction(driver, async () => {
    for (const statement of migrations.slice(version).flat())
      await driver.query(statement, []);
    await driver.query(`PRAGMA user_version = ${migrations.length}`, []);
  });
};
