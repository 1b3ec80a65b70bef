import { existsSync } from "node:fs";
import {
  ERRNO_TROUBLES,
  explainedBy,
  type CloudPlace,
} from "@jackdaw/common/sync/cloudPlace";
import type { Preferences } from "@jackdaw/common/system/ports";
import { loadStoredValue } from "@jackdaw/common/system/storedValue";
import * as z from "zod/mini";
import { nodeFolder } from "../storage/nodeFolder";

export interface SyncFolders {
  /** Overrules the user's choice. */
  fixed: string | null;
  /** Used until the user chooses one, if it exists. */
  usual: string | null;
}

const choiceSchema = z.object({
  version: z._default(z.literal(1), 1),
  path: z._default(z.nullable(z.string()), null),
});

const explain = explainedBy(ERRNO_TROUBLES);

const cloudFolder = (path: string) => {
  const folder = nodeFolder(path);
  return {
    ...folder,
    label: path,
    list: () => folder.list().catch(explain),
    write: (name: string, content: Uint8Array) =>
      folder.write(name, content).catch(explain),
  };
};

/** The folder to sync through, which the user's own cloud drive keeps in step. */
export const loadSyncFolder = async (
  preferences: Preferences,
  { fixed, usual }: SyncFolders,
) => {
  const choice = await loadStoredValue(preferences, "syncFolder", choiceSchema);
  const usualIfThere = () =>
    usual !== null && existsSync(usual) ? usual : null;
  const currentPath = () => fixed ?? choice.getState().path ?? usualIfThere();

  const place: CloudPlace = {
    kind: "folder",
    open: () => {
      const path = currentPath();
      return Promise.resolve(path === null ? null : cloudFolder(path));
    },
    // The system's folder dialog belongs to the main thread, which has asked by now.
    connect: () => Promise.resolve(true),
  };
  return {
    place,
    path: currentPath,
    choose: (path: string) => choice.update({ path }),
  };
};
