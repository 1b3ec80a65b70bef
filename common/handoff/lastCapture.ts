import * as z from "zod/mini";
import type { TextFolder } from "../system/ports";
import { defineFormat } from "./format";

const lastCaptureSchema = z.object({
  changeCount: z.number(),
  /** Why the keyboard passed this clipboard over. Absent if Jackdaw saved or wrote it. */
  skipped: z.optional(z.enum(["likelySecret", "unsaved"])),
});

export type LastCaptureNote = z.infer<typeof lastCaptureSchema>;

/**
 * Both sides write this one file, and the later write stands. With a count for each side, an old
 * one would come round again after a reboot and hide a new copy.
 */
export const lastCaptureFile =
  defineFormat(lastCaptureSchema).named("last-capture.json");

export const sharedLastCapture = (folder: TextFolder) => ({
  get: async () => (await lastCaptureFile.read(folder))?.changeCount ?? null,
  set: (changeCount: number) => lastCaptureFile.write(folder, { changeCount }),
});
