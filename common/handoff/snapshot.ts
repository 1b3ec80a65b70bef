import * as z from "zod/mini";
import { clipKinds, isTextKind } from "../clips/clip";
import { findTypes } from "../clips/find";
import { FREE_CLIPS, isLocked } from "../clips/tier";
import { defineFormat, hashSchema, stampSchema } from "./format";

/** How many clips the keyboard holds, pins aside. */
export const NEWEST_CLIPS = 500;
/** Without Pro it is more than shows, so that a delete in the keyboard reveals the next clip. */
export const publishedCount = (isPro: boolean) =>
  isPro ? NEWEST_CLIPS : 4 * FREE_CLIPS;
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
  name: z._default(optionalText, null),
  /** Missing without Pro, and until the app has scanned the clip. */
  finds: z.optional(
    z.array(z.object({ type: z.enum(findTypes), value: z.string() })),
  ),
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
  hasOlder: z.boolean(),
  /** The files that hold the pins and the newest clips. */
  chunks: z._default(z.array(hashSchema), []),
  /** Version 1 held them here. */
  clips: z.optional(z.array(sharedClipSchema)),
});

export type Snapshot = Required<Omit<z.infer<typeof snapshotSchema>, "chunks">>;

/** Whether the app would leave this unpinned clip out. */
export const isBeyond = ({ isPro, clips }: Snapshot, clip: SharedClip) =>
  isLocked(isPro, clip) ||
  clips.filter(({ createdAt }) => createdAt >= clip.createdAt).length >=
    publishedCount(isPro);

export const snapshotFile = defineFormat(snapshotSchema).named("snapshot.json");

// The rest is in the archive.

const chunkFormat = defineFormat(z.array(sharedClipSchema));

/** Named for its content, so it never changes. */
export const chunkFile = (hash: string) =>
  chunkFormat.named(`chunk-${hash}.json`);

const plainText = defineFormat(z.string());

export const longTextFile = (hash: string) =>
  plainText.named(`text-${hash}.json`);

/** Holds a `data:` address. */
export const thumbnailFile = (hash: string) =>
  plainText.named(`thumbnail-${hash}.json`);

/** That version had no archive, and kept these beside the snapshot. */
export const isLeftByVersion1 = (name: string) =>
  /^(?:text-|thumbnail-|edition\.)/.test(name);
