import * as z from "zod/mini";
import { hashSchema, stampSchema } from "./format";
import { sharedClipSchema } from "./snapshot";

/** In the year 2109. A later stamp can only be damage, and would leave the history none to follow it. */
export const LAST_STAMP = 2 ** 42;

const stamp = stampSchema.check(z.lte(LAST_STAMP));
const about = { id: z.string(), at: stamp, hash: hashSchema };

const captureSchema = z.object({
  type: z.literal("capture"),
  ...about,
  kind: z.enum(["text", "link"]),
  preview: z.string(),
  byteSize: z.number(),
  /** Null in the stub that stands for a long text's event among the recent ones. */
  text: z.nullable(z.string()),
});

const pinSchema = z.object({
  type: z.literal("pin"),
  ...about,
  /** Finds the clip if its text, and so its hash, has been edited since. */
  clipId: z.string(),
  isPinned: z.boolean(),
  /** From Undo: the place that the pin had. */
  pinnedAt: z.optional(stamp),
  /** A clip found in the archive, which the tray must show before the app has run. */
  clip: z.optional(sharedClipSchema),
});

export const eventSchema = z.discriminatedUnion("type", [
  captureSchema,
  pinSchema,
  z.object({ type: z.literal("delete"), ...about }),
]);

/** Something that the user did in the keyboard. */
export type InboxEvent = z.infer<typeof eventSchema>;
export type CaptureEvent = z.infer<typeof captureSchema>;
export type PinEvent = z.infer<typeof pinSchema>;

export const pinnedAtAfter = ({ isPinned, at, pinnedAt = at }: PinEvent) =>
  isPinned ? pinnedAt : null;

/** Each clip's events, oldest first. The clip that was touched last comes first. */
export const groupByClip = (events: readonly InboxEvent[]) => {
  const groups = new Map<string, InboxEvent[]>();
  for (const event of [...events].sort((a, b) => b.at - a.at)) {
    const group = groups.get(event.hash);
    if (group) group.unshift(event);
    else groups.set(event.hash, [event]);
  }
  return [...groups.values()];
};

const netOfClip = (events: InboxEvent[]) => {
  if (events.length === 1) return events;

  let latest: Partial<Record<InboxEvent["type"], InboxEvent>> = {};
  for (const event of events) {
    if (event.type === "delete") latest = {};
    latest[event.type] = event;
  }
  // The pin goes last even if it is older, since it may need the capture to make its clip.
  return [latest.delete, latest.capture, latest.pin].filter(
    (event) => event !== undefined,
  );
};

/** The fewest events with the same effect, in the order to apply them. Deleted text drops out. */
export const netEvents = (events: readonly InboxEvent[]) =>
  groupByClip(events).flatMap(netOfClip);
