import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  cpSync,
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
} from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";

const APP = join(__dirname, "../../..");
const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "native",
  "plugins",
];

/** Expo draws the ids in an Xcode project at random, and the file is sorted by them. */
const withoutIds = (project) =>
  project
    .replace(/\b[\dA-FX]{24}\b/g, "")
    .split("\n")
    .sort()
    .join("\n");

const checksumOf = (path) => {
  const content = readFileSync(path, "latin1");
  return createHash("sha256")
    .update(path.endsWith(".pbxproj") ? withoutIds(content) : content)
    .digest("hex");
};

/** A copy of the app's native side, for `expo prebuild` to write into. */
export const scratchApp = () => {
  const root = scratchFolder();
  const pathOf = (path) => join(root, "app", path);
  symlinkSync(
    join(APP, "../node_modules"),
    join(root, "node_modules"),
    "junction",
  );
  for (const input of PREBUILD_INPUTS)
    cpSync(join(APP, input), pathOf(input), { recursive: true });

  return {
    pathOf,
    read: (path) => readFileSync(pathOf(path), "utf8"),
    prebuild: () =>
      execFileSync(
        process.execPath,
        [require.resolve("expo/bin/cli"), "prebuild", "--no-install"],
        {
          cwd: pathOf("."),
          env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
          stdio: "pipe",
        },
      ),
    checksums: () =>
      Object.fromEntries(
        readdirSync(pathOf("."), { recursive: true })
          .filter(
            (path) =>
              !path.startsWith(".expo") && statSync(pathOf(path)).isFile(),
          )
          .map((path) => [path, checksumOf(pathOf(path))]),
      ),
  };
};
