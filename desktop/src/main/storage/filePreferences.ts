import type { Preferences } from "@jackdaw/common/system/preferences";
import { nodeTextFolder } from "./nodeFolder";

/** One file for each key, so two threads can keep their own keys in the same folder. */
export const filePreferences = (path: string): Preferences => {
  const folder = nodeTextFolder(path);
  return {
    getItem: (key) => folder.read(`${key}.json`),
    setItem: (key, value) => folder.write(`${key}.json`, value),
  };
};
