import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Clip } from "@jackdaw/common/clips/clip";
import Sqlite from "better-sqlite3";
import { end, firstLine, type Sandbox } from "./sandbox";

const ALL = -1;

interface Options {
  /** The built main.mjs. */
  program: string;
  dataFolder: string;
  syncFolder?: string;
  isFirstRun?: boolean;
}

const skipWelcome = (dataFolder: string) => {
  const preferences = join(dataFolder, "preferences");
  mkdirSync(preferences, { recursive: true, mode: 0o700 });
  writeFileSync(join(preferences, "desktop.json"), '{"isWelcomed":true}', {
    mode: 0o600,
  });
};

/** Runs Jackdaw in a sandbox, and looks into its database from outside. */
export const startJackdaw = async (
  sandbox: Sandbox,
  { program, dataFolder, syncFolder, isFirstRun }: Options,
) => {
  if (!isFirstRun) skipWelcome(dataFolder);
  const child = sandbox.start(process.execPath, [program], {
    JACKDAW_DATA_DIR: dataFolder,
    JACKDAW_SYNC_DIR: syncFolder,
  });
  const greeting = await firstLine(child.stdout);

  const database = new Sqlite(join(dataFolder, "clips.db"), { readonly: true });
  const newest = database.prepare<
    number,
    Pick<Clip, "kind" | "text" | "fileName" | "pinnedAt">
  >(`
    SELECT kind, text ->> '$' AS text, file_name AS fileName, pinned_at AS pinnedAt
    FROM clips WHERE deleted_at IS NULL ORDER BY rank DESC LIMIT ?`);

  return {
    process: child,
    greeting,
    dataFolder,
    isIndexed: () =>
      !database
        .prepare(
          "SELECT 1 FROM search_queue UNION ALL SELECT 1 FROM search_unindexed",
        )
        .get(),
    clips: () => newest.all(ALL),
    texts: (count = ALL) => newest.all(count).map(({ text }) => text ?? ""),
    stop: (signal?: NodeJS.Signals) => {
      database.close();
      return end(child, signal);
    },
  };
};
