import { constants, copyFile, mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Clip } from "@jackdaw/common/clips/clip";
import type { Folder } from "@jackdaw/common/system/folder";
import { t } from "@jackdaw/common/translations/translate";
import mime from "mime";
import sanitize from "sanitize-filename";
import type { Paths } from "../paths";
import type { Outgoing } from "../platform/platform";
import { nodeFolder } from "../storage/nodeFolder";

const safeName = ({ kind, fileName, mimeType }: Clip) =>
  sanitize(fileName ?? "") ||
  `${t(`clip.kind.${kind}`)}.${mime.getExtension(mimeType ?? "") ?? "bin"}`;

/** A file goes out as a copy under its own name, which the app that takes it may keep or change. */
export const outgoingOf = async (
  paths: Paths,
  clip: Clip,
): Promise<Outgoing> => {
  if (clip.assetRef === null) return { kind: "text", text: clip.text ?? "" };

  const asset = join(paths.assets, clip.assetRef);
  if (clip.mimeType === "image/png" && clip.fileName === null)
    return { kind: "picture", path: asset };

  const folder = join(paths.pasted, clip.assetRef);
  const path = join(folder, safeName(clip));
  await mkdir(folder, { recursive: true });
  await copyFile(asset, path, constants.COPYFILE_FICLONE);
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
