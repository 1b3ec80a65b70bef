import { assetContent, textContent } from "@jackdaw/common/clips/content";
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { oneLine } from "@jackdaw/common/clips/preview";
import {
  removalsSchema,
  stampSchema,
  textIdSchema,
} from "@jackdaw/common/clips/schemas";
import { branchOf } from "@jackdaw/common/clips/textId";
import { parseJson } from "@jackdaw/common/system/json";
import type { Crypto } from "@jackdaw/common/system/ports";
import * as z from "zod/mini";
import { aliasOf, endsOf, removalsIn, unaliased } from "../merge/aliases";
import { timesOf, tombstoneFrom, type Change } from "../merge/change";

const FORMAT = 1;
/** In characters. Lists load these for every row, so a longer one is cut. */
const MAX_LABEL_LENGTH = 1_000;
const MAX_NOTE_LENGTH = 250_000;

const label = z
  .string()
  .check(z.overwrite((text) => text.slice(0, MAX_LABEL_LENGTH)));

// Release 1.0 neither writes nor reads the fields that may be left out.
const times = {
  id: z
    .string()
    .check(
      z.regex(
        /^(?:-[\da-z]{0,5}(?:-\d{1,9})?_)?[\dA-Za-z][\dA-Za-z-]{0,39}(?:_[\da-z]{1,14})?$/,
      ),
    ),
  createdAt: stampSchema,
  updatedAt: stampSchema,
  pinnedAt: z.nullable(stampSchema),
  pinUpdatedAt: stampSchema,
  nameUpdatedAt: z._default(stampSchema, 0),
  removals: z._default(removalsSchema, []),
};

const live = {
  ...times,
  sourceDevice: label,
  name: z.optional(z.string().check(z.overwrite(oneLine))),
  textId: z.optional(textIdSchema),
};

// Kind and hash are left out and worked out on arrival, so a file cannot lie about them.
const entrySchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("tombstone"),
    ...times,
    deletedAt: z.optional(stampSchema),
    isFormer: z.optional(z.boolean()),
  }),
  z.object({
    type: z.literal("text"),
    ...live,
    text: z.string().check(z.minLength(1), z.maxLength(MAX_TEXT_BYTES)),
  }),
  z.object({
    type: z.literal("asset"),
    ...live,
    assetRef: z.string().check(z.regex(/^[\da-f]{64}$/)),
    fileName: z.nullable(label),
    mimeType: label,
    byteSize: z.int().check(z.nonnegative(), z.maximum(MAX_FILE_BYTES)),
  }),
]);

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

const contentOf = (change: Change) => {
  const { sourceDevice, text, assetRef, fileName, mimeType, byteSize } = change;
  if (change.hash === null) return { type: "tombstone" };
  return assetRef === null
    ? { type: "text", sourceDevice, text }
    : { type: "asset", sourceDevice, assetRef, fileName, mimeType, byteSize };
};

/** The change, and for release 1.0 a tombstone on each of its former branches. */
const entriesOf = (change: Change) => {
  const { id, name, nameUpdatedAt, textId, removals, updatedAt } = change;
  const branch = branchOf(change);
  const ends = endsOf(removalsIn(change));
  const entry = {
    ...timesOf(change),
    ...contentOf(change),
    id: aliasOf(id, branch),
    // So early that on release 1.0 it yields to an edit that has yet to be sent.
    ...(change.hash === null && {
      updatedAt: ends.get(branch) ?? 0,
      deletedAt: updatedAt,
    }),
    name: name ?? undefined,
    nameUpdatedAt: nameUpdatedAt || undefined,
    textId: textId === String(updatedAt) ? undefined : textId,
    removals: removals.length > 0 ? removals : undefined,
  };
  ends.delete(branch);
  const former = [...ends].map(([ended, endedAt]) => ({
    type: "tombstone",
    isFormer: true,
    id: aliasOf(id, ended),
    createdAt: change.createdAt,
    updatedAt: endedAt,
    pinnedAt: null,
    pinUpdatedAt: 0,
  }));
  return [entry, ...former];
};

const changeOf = async (
  entry: z.infer<typeof entrySchema>,
  crypto: Crypto,
): Promise<Change> => {
  if (entry.type === "tombstone")
    return tombstoneFrom({
      ...entry,
      updatedAt: entry.deletedAt ?? entry.updatedAt,
    });

  const content = await (entry.type === "text"
    ? textContent(entry.text, crypto)
    : assetContent(entry, crypto));
  return {
    ...timesOf(entry),
    ...content,
    sourceDevice: entry.sourceDevice,
    name: entry.name || null,
    textId: entry.textId ?? String(entry.updatedAt),
    deletedAt: null,
  };
};

const isSound = ({ text, byteSize, textId, updatedAt }: Change) =>
  parseInt(textId) <= updatedAt &&
  (text === null || byteSize <= MAX_TEXT_BYTES);

export const encodeMarker = () => encode({});

export const encodeChanges = (changes: readonly Change[]) =>
  encode({ changes: changes.flatMap(entriesOf) });

/** Null unless the whole file is sound. */
export const decodeChanges = async (bytes: Uint8Array, crypto: Crypto) => {
  const entries = decode(changesSchema, bytes)?.changes;
  if (!entries) return null;

  const changes = await Promise.all(
    entries
      .filter((entry) => !("isFormer" in entry))
      .map((entry) => changeOf(entry, crypto)),
  );
  return changes.every(isSound) ? changes.map(unaliased) : null;
};

export const encodeNote = (note: string) => encode({ note });

export const decodeNote = (bytes: Uint8Array) =>
  decode(noteSchema, bytes)?.note ?? null;
