import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import * as z from "zod/mini";

const ROOT = join(__dirname, "../..");

export const platformSchema = z.enum(["ios", "android"]);
type Platform = z.infer<typeof platformSchema>;

export interface Bundle {
  bytes: number;
  /** Paths from the repository's root, such as `/app/src/index.tsx`. */
  modules: string[];
}

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export const distFolder = (platform: Platform) => join(ROOT, "dist", platform);

/** The source map always goes to `dist`, so that it never ships inside an app. */
const compile = (
  platform: Platform,
  entry: string,
  name: string,
  destination: string,
): Bundle => {
  const output = join(destination, `${name}.jsbundle`);
  const sourceMap = join(distFolder(platform), `${name}.map`);
  const options = {
    platform,
    dev: "false",
    "entry-file": join(ROOT, entry),
    "bundle-output": output,
    "assets-dest": destination,
    "sourcemap-output": sourceMap,
  };

  mkdirSync(distFolder(platform), { recursive: true });
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export:embed",
      "--bytecode",
      ...Object.entries(options).flatMap(([option, value]) => [
        `--${option}`,
        value,
      ]),
    ],
    {
      cwd: join(ROOT, "app"),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "inherit",
    },
  );
  // Expo has already said what went wrong.
  if (status !== 0) process.exit(1);

  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMap, "utf8")),
  );
  return { bytes: statSync(output).size, modules: sources };
};

export const bundleApp = (platform: Platform, destination: string) =>
  compile(platform, "app/src/index.tsx", "app", destination);

/** Writes all that a native host reads: the bytecode, the dictionary and the emoji. */
export const bundleKeyboard = (platform: Platform, destination: string) => {
  cpSync(join(ROOT, "keyboard/assets"), destination, { recursive: true });
  return compile(platform, "app/src/keyboard.tsx", "keyboard", destination);
};
