import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { thumbnailName } from "@jackdaw/common/clips/assets";
import type { Faults } from "@jackdaw/common/system/faultLog";
import { createQueue } from "@jackdaw/common/system/tasks";
import type { Requests } from "@jackdaw/desktop/src/contracts/messages";
import { nodeFolder } from "../storage/nodeFolder";

/**
 * Returns a way to get an asset's thumbnail as a data URL. Pictures are decoded in a short-lived
 * process, so a huge or broken one costs the app neither memory nor a crash.
 */
export const createThumbnails = (
  assetsPath: string,
  shrinkScript: string,
  faults: Faults,
): Requests["picture"] => {
  const assets = nodeFolder(assetsPath);
  const inTurn = createQueue();

  /** A picture that failed once would only fail again. */
  const undrawable = new Set<string>();

  const make = async (assetRef: string, size: string, name: string) => {
    const path = join(assetsPath, assetRef);
    if (undrawable.has(assetRef) || !existsSync(path)) return null;

    undrawable.add(assetRef);
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [shrinkScript, path, size],
      { encoding: "buffer", maxBuffer: Infinity, windowsHide: true },
    );
    undrawable.delete(assetRef);
    await assets.write(name, stdout);
    return stdout;
  };

  return async ({ assetRef, size }) => {
    const name = thumbnailName(
      size === "tile" ? assetRef : `${assetRef}.${size}`,
    );
    const png =
      (await assets.read(name)) ??
      (await inTurn(() =>
        faults.watch("thumbnail.draw", make(assetRef, size, name)),
      ));
    return png
      ? `data:image/png;base64,${Buffer.from(png).toString("base64")}`
      : null;
  };
};
