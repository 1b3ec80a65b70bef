import { existsSync } from "node:fs";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import publisher from "@jackdaw/common/publisher.json";
import envPaths from "env-paths";

const variables: NodeJS.Dict<string> = process.env;

const { values: options } = parseArgs({
  options: { "data-dir": { type: "string" }, "sync-dir": { type: "string" } },
  strict: false,
});

// npm runs a script in its workspace, and tells where the user was in INIT_CWD.
const folderAt = (path: unknown) =>
  typeof path === "string" && path
    ? resolve(variables.INIT_CWD ?? "", path)
    : null;

const namedFolders = {
  "data-dir": folderAt(options["data-dir"] ?? variables.JACKDAW_DATA_DIR),
  "sync-dir": folderAt(options["sync-dir"] ?? variables.JACKDAW_SYNC_DIR),
};

const iCloudContainer = join(
  homedir(),
  "Library/Mobile Documents",
  publisher.iCloudContainer.replaceAll(".", "~"),
  "Documents",
);

/** A file that the build puts beside this program. */
export const built = (name: string) => join(import.meta.dirname, name);

/** Starts this same Jackdaw from where our variables are not set, such as a login. */
export const ownCommand = [
  process.execPath,
  built("main.mjs"),
  ...Object.entries(namedFolders).flatMap(([option, path]) =>
    path === null ? [] : [`--${option}`, path],
  ),
];

export const displayName = variables.DISPLAY ?? "";

const namedSocket = resolve(
  variables.XDG_RUNTIME_DIR ?? "",
  variables.WAYLAND_DISPLAY ?? "",
);

/** Null outside a Wayland session. A terminal multiplexer can keep the variable from an earlier one. */
export const waylandSocket =
  variables.WAYLAND_DISPLAY && existsSync(namedSocket) ? namedSocket : null;

export const configFolder =
  folderAt(variables.XDG_CONFIG_HOME) ?? join(homedir(), ".config");

export const dataFolder =
  namedFolders["data-dir"] ?? envPaths("jackdaw", { suffix: "" }).data;

export const syncFolders = {
  fixed: namedFolders["sync-dir"],
  usual: process.platform === "darwin" ? iCloudContainer : null,
};
