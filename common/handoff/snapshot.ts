import * as z from "zod/mini";
import { clipKinds, isTextKind } from "../clips/clip";
import { defineFormat, hashSchema, stampSchema } from "./format";

/** How many clips the keyboard holds, pins aside. */
export const NEWEST_CLIPS = 500;
/** A longer text has a file of its own, which is read only to paste or search it. */
export const INLINE_TEXT_BYTES = 1024;

const optionalText = z.nullable(z.string());

export const sharedClipSchema = z.object({
  id: z.string(),
  kind: z.enum(clipKinds),
  hash: hashSchema,
  preview: z.string(),
  /** Null for an image, a file or a long text. */
  text: optionalText,
  byteSize: z.number(),
  fileName: optionalText,
  mimeType: optionalText,
  assetRef: z.nullable(hashSchema),
  sourceDevice: z.string(),
  copiedAt: stampSchema,
  createdAt: stampSchema,
  updatedAt: stampSchema,
  pinnedAt: z.nullable(stampSchema),
  pinUpdatedAt: stampSchema,
});

/** A live clip as the keyboard knows it. There its hash is its identity. */
export type SharedClip = z.infer<typeof sharedClipSchema>;

export const isLongText = ({ kind, text }: SharedClip) =>
  isTextKind(kind) && text === null;

const snapshotSchema = z.object({
  isPro: z.boolean(),
  deviceName: z.string(),
  latestStamp: stampSchema,
  /** The stamp of the latest inbox event that these clips take account of. */
  takenThrough: stampSchema,
  clips: z.array(sharedClipSchema),
  hasOlder: z.boolean(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotFile = defineFormat(snapshotSchema).named("snapshot.json");

const plainText = defineFormat(z.string());

/** Changes just after each snapshot, so that an open keyboard can watch for one cheaply. */
export const snapshotIdFile = plainText.named("edition.json");

export const longTextFile = (hash: string) =>
  plainText.named(`text-${hash}.json`);

/** Holds a `data:` address. */
export const thumbnailFile = (hash: string) =>
  plainText.named(`thumbnail-${hash}.json`);

export const isAttachment = (name: string) => /^(?:text|thumbnail)-/.test(name);
