import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { NewerDatabaseError } from "@jackdaw/common/database/database";
import statements from "@jackdaw/common/database/migrations/statements.json";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

test("clips are there after reopening", async () => {
  const folder = scratchFolder();
  await (await openLibrary({ folder })).saveAll("kept");
  const { library, previews } = await openLibrary({ folder });

  expect(await previews({ search: "kep" })).toEqual(["kept"]);
  expect(library.salvageNotice.getState()).toBe(null);
});

test("an unreadable database is set aside whole, and reported", async () => {
  const folder = scratchFolder();
  const rubbish = "not a database ".repeat(500);
  writeFileSync(join(folder, "clips.db"), rubbish);
  const { library, saveAll, previews } = await openLibrary({
    folder,
  });
  await saveAll("fresh start");

  expect(library.salvageNotice.getState()).toBe(0);
  expect(await previews()).toEqual(["fresh start"]);
  const aside = readdirSync(folder).find((name) => name.includes("unreadable"));
  expect(readFileSync(join(folder, aside), "utf8")).toBe(rubbish);
});

test("a later release's database is refused and left where it is", async () => {
  const folder = scratchFolder();
  const { database } = await openLibrary({ folder });
  await database.read((db) => db.run(sql`PRAGMA user_version = 999`));
  await database.close();

  await expect(openLibrary({ folder })).rejects.toThrow(NewerDatabaseError);
  expect(readdirSync(folder)).toEqual(["clips.db"]);
});

test("the bundled statements are the committed migrations", () => {
  const files = readMigrationFiles({
    migrationsFolder: "common/database/migrations",
  });
  expect(statements).toEqual(
    files.map((file) => file.sql.map((statement) => statement.trim())),
  );
});
