import * as z from "zod/mini";
import { HOLD_MS } from "../clips/limits";
import type { TextFolder } from "../system/ports";
import { eventSchema, type InboxEvent } from "./events";
import { defineFormat, isFromLaterRelease } from "./format";

/** The starts of file names. The rest is unique, and a file never changes once it is written. */
export const inboxPrefix = {
  any: "inbox-",
  /** The only ones that the keyboard reads when it opens. */
  recent: "inbox-recent-",
  /** About clips that have dropped off the end of the tray. */
  older: "inbox-older-",
  /** One capture, with its long text. */
  long: (hash: string) => `inbox-long-${hash}-`,
};

export interface Batch {
  events: InboxEvent[];
  /** On a delete that Undo can still take back: when Undo was last offered, by the device's clock. */
  heldAt?: number;
  /** Events were lost, from this file or from one that it replaced. The app tells the user. */
  isDamaged?: boolean;
}

const batchSchema = z.pipe(
  z.object({
    // One damaged event does not cost the rest of its file.
    events: z.array(z.catch(z.nullable(eventSchema), null)),
    heldAt: z.optional(z.number()),
    isDamaged: z.optional(z.boolean()),
  }),
  z.transform(({ events, heldAt, isDamaged }): Batch => ({
    events: events.filter((event) => event !== null),
    heldAt,
    isDamaged: events.includes(null) || isDamaged,
  })),
);

export type InboxFile = Batch & { name: string };

export const batchFormat = defineFormat(batchSchema);

const UNREADABLE: Batch = { events: [], isDamaged: true };

/** A clock that has been set back ends the hold too. */
export const isHeld = ({ heldAt }: Batch, now: number) =>
  heldAt !== undefined && Math.abs(now - heldAt) < HOLD_MS;

/**
 * Reads the files with this prefix, but for those already known. A damaged file reads as empty,
 * and one from a later release is left out, so that nobody removes it.
 */
export const readInbox = async (
  folder: TextFolder,
  prefix: string,
  known: readonly InboxFile[] = [],
): Promise<{ files: InboxFile[]; names: string[] }> => {
  const seen = new Map<string, InboxFile | null>(
    known.map((file) => [file.name, file]),
  );
  const visit = async (name: string) => {
    const json = await folder.read(name);
    const batch = batchFormat.decode(json);
    const isOurs =
      batch !== null || (json !== null && !isFromLaterRelease(json));
    seen.set(name, isOurs ? { ...(batch ?? UNREADABLE), name } : null);
    return json === null ? "gone" : "read";
  };

  // A file that goes before it is read has been compacted into a new one, or taken by the app.
  for (;;) {
    const names = await folder.list();
    const wanted = names.filter((name) => name.startsWith(prefix));
    const visits = wanted.filter((name) => !seen.has(name)).map(visit);
    if (!(await Promise.all(visits)).includes("gone"))
      return { files: wanted.flatMap((name) => seen.get(name) ?? []), names };
  }
};
