import { spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

export const PROJECT = join(__dirname, "..");
const PUBLIC = join(PROJECT, "public");

/** What the page loads beside its bundle. Built apart, so that Metro needs no resolver of ours. */
const fillPublicFolder = async () => {
  await build({
    entryPoints: [join(PROJECT, "src/browser/sqliteWorker.ts")],
    outdir: PUBLIC,
    bundle: true,
    format: "esm",
    minify: true,
  });
  await cp(
    require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"),
    join(PUBLIC, "sqlite3.wasm"),
  );
  await cp(join(PROJECT, "../keyboard/assets"), PUBLIC, { recursive: true });
};

/** Runs an Expo command on the dev page, with no download or telemetry. Resolves to its exit code. */
export const runExpo = async (args: string[], stdio: StdioOptions) => {
  await fillPublicFolder();
  const cli = require.resolve("expo/bin/cli");
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: PROJECT,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      // The types are checked from the repository root.
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      BROWSER: "none",
    },
  });

  const stop = () => expo.kill();
  process.once("SIGTERM", stop);
  await once(expo, "exit");
  process.off("SIGTERM", stop);
  return expo.exitCode ?? 1;
};
