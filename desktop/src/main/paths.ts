import { mkdirSync } from "node:fs";
import { join } from "node:path";

export type Paths = ReturnType<typeof prepareDataFolder>;

/** Creates whatever is missing of the data folder, and names its parts. */
export const prepareDataFolder = (root: string) => {
  const folder = (name: string) => {
    const path = join(root, name);
    mkdirSync(path, { recursive: true });
    return path;
  };

  return {
    root,
    assets: folder("assets"),
    /** Copies of pasted files, under their own names. */
    pasted: folder("pasted"),
    /** Copied texts that the history has yet to take. */
    unsaved: folder("unsaved"),
    preferences: folder("preferences"),
    device: folder("device"),
    instance: folder("instance"),
  };
};
