// Writes a migration for the changes to common/*/tables.ts, then gathers every migration into one
// JSON file, which each bundler can load with no plugin. Arguments go to `drizzle-kit generate`.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrationsFolder = "common/database/migrations";

execFileSync(
  process.execPath,
  [
    "node_modules/drizzle-kit/bin.cjs",
    "generate",
    "--dialect=sqlite",
    "--schema=common/*/tables.ts",
    `--out=${migrationsFolder}`,
    ...process.argv.slice(2),
  ],
  { stdio: "inherit" },
);

const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${migrationsFolder}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
