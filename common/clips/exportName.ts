import mime from "mime/lite";
import sanitize from "sanitize-filename";
import type { StoredAsset } from "./assets";

/** The name under which another app receives an asset. It is safe as the last part of a path. */
export const exportName = ({ fileName, mimeType }: StoredAsset) =>
  sanitize(fileName ?? "") || `Clip.${mime.getExtension(mimeType) ?? "bin"}`;
