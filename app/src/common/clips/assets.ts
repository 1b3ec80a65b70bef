import { thumbnailName, type StoredAsset } from "@jackdaw/common/clips/assets";
import type { ClipContent } from "@jackdaw/common/clips/clip";
import { createQueue } from "@jackdaw/common/system/tasks";
import type { AppPorts } from "../ports";

const THUMBNAIL_PIXELS = 200;

/** Null for a text or a link. */
export const assetOf = ({
  assetRef,
  mimeType,
  fileName,
}: Pick<ClipContent, keyof StoredAsset>): StoredAsset | null =>
  assetRef === null || mimeType === null
    ? null
    : { assetRef, mimeType, fileName };

/** Gives an image's thumbnail as a `data:` address. Each is scaled once, and one at a time to spare memory. */
export const createThumbnailer = ({
  assets,
  images,
}: Pick<AppPorts, "assets" | "images">) => {
  const inTurn = createQueue();
  return (asset: StoredAsset) =>
    inTurn(async () => {
      const name = thumbnailName(asset.assetRef);
      const kept = await assets.read(name);
      if (kept) return new TextDecoder().decode(kept);

      const uri = await images.scaled(asset, THUMBNAIL_PIXELS);
      await assets.write(name, new TextEncoder().encode(uri));
      return uri;
    });
};
