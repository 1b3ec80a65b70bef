import { homedir } from "node:os";
import { join, resolve } from "node:path";
import publisher from "@jackdaw/common/publisher.json";
import envPaths from "env-paths";

const variables: NodeJS.Dict<string> = process.env;

// npm runs a script in its workspace, and tells where the user was in INIT_CWD.
const folderNamedBy = (variable: string) => {
  const path = variables[variable];
  return path ? resolve(variables.INIT_CWD ?? "", path) : null;
};

const iCloudContainer = join(
  homedir(),
  "Library/Mobile Documents",
  publisher.iCloudContainer.replaceAll(".", "~"),
  "Documents",
);

export const displayName = variables.DISPLAY ?? "";

export const dataFolder =
  folderNamedBy("JACKDAW_DATA_DIR") ?? envPaths("jackdaw", { suffix: "" }).data;

export const syncFolders = {
  fixed: folderNamedBy("JACKDAW_SYNC_DIR"),
  usual: process.platform === "darwin" ? iCloudContainer : null,
};
