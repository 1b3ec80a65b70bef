import { existsSync } from "node:fs";
import { constants, copyFile, mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { assetOf } from "@jackdaw/common/clips/assets";
import type { Clip } from "@jackdaw/common/clips/clip";
import { exportName } from "@jackdaw/common/clips/exportName";
import type { Folder } from "@jackdaw/common/system/ports";
import type { Paths } from "../paths";
import type { Outgoing } from "../platform/platform";
import { nodeFolder } from "../storage/nodeFolder";

/**
 * Null while sync has yet to bring the clip's bytes. A file goes out as a copy under its own name,
 * which the app that takes it may keep or change.
 */
export const outgoingOf = async (
  paths: Paths,
  clip: Clip,
): Promise<Outgoing | null> => {
  const asset = assetOf(clip);
  if (!asset) return { kind: "text", text: clip.text ?? "" };

  const stored = join(paths.assets, asset.assetRef);
  if (!existsSync(stored)) return null;
  if (asset.mimeType === "image/png" && asset.fileName === null)
    return { kind: "picture", path: stored };

  const folder = join(paths.pasted, asset.assetRef);
  const path = join(folder, exportName(asset));
  await mkdir(folder, { recursive: true });
  await copyFile(stored, path, constants.COPYFILE_FICLONE);
  return { kind: "file", path };
};

/** The asset folder, where erasing an asset erases its pasted copy too. */
export const assetFolder = (paths: Paths): Folder => {
  const folder = nodeFolder(paths.assets);
  return {
    ...folder,
    remove: async (name) => {
      await rm(join(paths.pasted, name), { recursive: true, force: true });
      await folder.remove(name);
    },
  };
};
