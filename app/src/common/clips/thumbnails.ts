import { thumbnailName, type StoredAsset } from "@jackdaw/common/clips/assets";
import { createQueue } from "@jackdaw/common/system/tasks";
import type { AppPorts } from "../ports";

const THUMBNAIL_PIXELS = 200;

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
      // Its clip may have been erased while it was being scaled.
      if (!(await assets.list()).includes(asset.assetRef))
        await assets.remove(name);
      return uri;
    });
};
