import type { Preferences } from "@jackdaw/common/system/ports";
import { loadStoredValue } from "@jackdaw/common/system/storedValue";
import * as z from "zod/mini";
import { DEFAULT_SHORTCUT, shortcutSchema } from "../contracts/shortcut";

const schema = z.object({
  version: z._default(z.literal(1), 1),
  shortcut: z._default(shortcutSchema, DEFAULT_SHORTCUT),
  isPaused: z._default(z.boolean(), false),
});

export type Settings = Awaited<ReturnType<typeof loadSettings>>;

export const loadSettings = (preferences: Preferences) =>
  loadStoredValue(preferences, "desktop", schema);
