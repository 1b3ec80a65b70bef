import * as z from "zod/mini";
import { typingStatSchema } from "../insights/typingStat";
import { settingsSchema } from "../settings/settings";
import { defineFormat } from "./format";

// The small files in which one side tells the other how things stand.

/** From the app. It is the only file that the keyboard reads behind a closed gate. */
export const settingsFile = defineFormat(settingsSchema).named("settings.json");

const syncProgressSchema = z.object({
  isOn: z.boolean(),
  /** When this device last exchanged changes with the cloud. */
  syncedAt: z.nullable(z.number()),
});

export type SyncProgress = z.infer<typeof syncProgressSchema>;

/** From the app. */
export const syncFile = defineFormat(syncProgressSchema).named("sync.json");

/** From the keyboard, at each opening. That it could write at all proves Full Access. */
export const heartbeatFile = defineFormat(
  z.object({ seenAt: z.number() }),
).named("heartbeat.json");

/** From the keyboard: running totals, so that reading them twice counts nothing twice. */
export const typingCountsFile = defineFormat(z.array(typingStatSchema)).named(
  "typing-counts.json",
);
