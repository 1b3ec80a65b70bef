import { erasedAt } from "@jackdaw/common/clips/changes";
import { assetContent, textContent } from "@jackdaw/common/clips/content";
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { oneLine } from "@jackdaw/common/clips/preview";
import { parseJson } from "@jackdaw/common/system/json";
import type { Crypto } from "@jackdaw/common/system/ports";
import { addYears } from "date-fns/addYears";
import * as z from "zod/mini";
import { toChange, type Change } from "../merge";

const FORMAT = 1;
/** A wrongly set clock is within this. A stamp beyond it would drag every later stamp along. */
const MAX_YEARS_AHEAD = 25;
/** In characters. Lists load names for every row, so a longer one is cut. */
const MAX_NAME_LENGTH = 1_000;
const MAX_NOTE_LENGTH = 250_000;

const stamp = z.int().check(z.nonnegative());
const name = z
  .string()
  .check(z.overwrite((text) => text.slice(0, MAX_NAME_LENGTH)));

const times = {
  id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  createdAt: stamp,
  updatedAt: stamp,
  pinnedAt: z.nullable(stamp),
  pinUpdatedAt: stamp,
  nameUpdatedAt: z._default(stamp, 0),
};

const clipName = z.optional(z.string().check(z.overwrite(oneLine)));

// Kind and hash are left out and worked out on arrival, so a file cannot lie about them.
const entrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("tombstone"), ...times }),
  z.object({
    type: z.literal("text"),
    ...times,
    sourceDevice: name,
    name: clipName,
    text: z.string().check(z.minLength(1), z.maxLength(MAX_TEXT_BYTES)),
  }),
  z.object({
    type: z.literal("asset"),
    ...times,
    sourceDevice: name,
    name: clipName,
    assetRef: z.string().check(z.regex(/^[\da-f]{64}$/)),
    fileName: z.nullable(name),
    mimeType: name,
    byteSize: z.int().check(z.nonnegative(), z.maximum(MAX_FILE_BYTES)),
  }),
]);

type Entry = z.infer<typeof entrySchema>;

const format = z.literal(FORMAT);
const changesSchema = z.object({ format, changes: z.array(entrySchema) });
const noteSchema = z.object({
  format,
  note: z.string().check(z.maxLength(MAX_NOTE_LENGTH)),
});

const encode = (body: object) =>
  new TextEncoder().encode(JSON.stringify({ format: FORMAT, ...body }));

const decode = <Body>(schema: z.ZodMiniType<Body>, bytes: Uint8Array) =>
  parseJson(schema, new TextDecoder().decode(bytes));

const timesOf = (clip: Change | Entry) => {
  const { id, createdAt, updatedAt, pinnedAt, pinUpdatedAt, nameUpdatedAt } =
    clip;
  return { id, createdAt, updatedAt, pinnedAt, pinUpdatedAt, nameUpdatedAt };
};

const contentOf = (change: Change) => {
  const { sourceDevice, text, assetRef, fileName, mimeType, byteSize } = change;
  if (change.hash === null) return { type: "tombstone" };
  return assetRef === null
    ? { type: "text", sourceDevice, text }
    : { type: "asset", sourceDevice, assetRef, fileName, mimeType, byteSize };
};

const changeOf = async (entry: Entry, crypto: Crypto): Promise<Change> => {
  if (entry.type === "tombstone")
    return toChange({ ...timesOf(entry), ...erasedAt(entry.updatedAt) });

  const content = await (entry.type === "text"
    ? textContent(entry.text, crypto)
    : assetContent(entry, crypto));
  const { sourceDevice } = entry;
  return {
    ...timesOf(entry),
    ...content,
    sourceDevice,
    name: entry.name || null,
    deletedAt: null,
  };
};

export const encodeMarker = () => encode({});

export const encodeChanges = (changes: readonly Change[]) =>
  encode({
    changes: changes.map((change) => ({
      ...timesOf(change),
      ...contentOf(change),
      name: change.name ?? undefined,
    })),
  });

/** Null unless the whole file is sound. */
export const decodeChanges = async (
  bytes: Uint8Array,
  crypto: Crypto,
  now: number,
) => {
  const entries = decode(changesSchema, bytes)?.changes;
  if (!entries) return null;

  const horizon = addYears(now, MAX_YEARS_AHEAD).getTime();
  const isPlausible = (change: Change) =>
    Math.max(change.createdAt, change.updatedAt, change.nameUpdatedAt) <=
      horizon &&
    Math.max(change.pinnedAt ?? 0, change.pinUpdatedAt) <= horizon &&
    (change.text === null || change.byteSize <= MAX_TEXT_BYTES);

  const changes = await Promise.all(
    entries.map((entry) => changeOf(entry, crypto)),
  );
  return changes.every(isPlausible) ? changes : null;
};

export const encodeNote = (note: string) => encode({ note });

export const decodeNote = (bytes: Uint8Array) =>
  decode(noteSchema, bytes)?.note ?? null;
