import type { Preferences } from "@jackdaw/common/system/ports";
import { loadStoredValue } from "@jackdaw/common/system/storedValue";
import { createQueue } from "@jackdaw/common/system/tasks";
import * as z from "zod/mini";
import {
  defaultShortcut,
  shortcutSchema,
  type System,
} from "../contracts/shortcut";

const schemaFor = (system: System) =>
  z.object({
    version: z._default(z.literal(1), 1),
    shortcut: z._default(shortcutSchema, defaultShortcut(system)),
    isPaused: z._default(z.boolean(), false),
    /** Nothing that is copied in these apps is read. */
    excludedApps: z._default(z.array(z.string()), []),
    isWelcomed: z._default(z.boolean(), false),
  });

export type Settings = Awaited<ReturnType<typeof loadSettings>>;

export const loadSettings = async (
  preferences: Preferences,
  system: System,
) => {
  const stored = await loadStoredValue(
    preferences,
    "desktop",
    schemaFor(system),
  );
  const inTurn = createQueue();

  const setExcluded = (change: { app: string; isExcluded: boolean }) =>
    inTurn(() => {
      const apps = new Set(stored.getState().excludedApps);
      if (change.isExcluded) apps.add(change.app);
      else apps.delete(change.app);
      return stored.update({ excludedApps: [...apps] });
    });

  return { ...stored, setExcluded };
};
