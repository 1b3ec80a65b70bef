import * as z from "zod/mini";
import { parseJson } from "../system/json";
import type { TextFolder } from "../system/ports";
import type { SlicedFolder, Slices } from "../system/slices";
import { encodeText } from "./slicedJson";

const VERSION = 2;

export const stampSchema = z.int().check(z.nonnegative());
/** Hashes become parts of file names, so nothing else may pass for one. */
export const hashSchema = z.string().check(z.regex(/^[\da-f]{64}$/));

const laterFormat = z.object({ version: z.int().check(z.gt(VERSION)) });

export const isFromLaterRelease = (json: string) =>
  parseJson(laterFormat, json) !== null;

/** A file's text, given its content's JSON. */
export const wrap = (json: string) =>
  `{"version":${VERSION},"content":${json}}`;

/** One kind of file in the hand-off folder. A missing, damaged or later file decodes to null. */
export const defineFormat = <Content>(schema: z.ZodMiniType<Content>) => {
  const envelope = z.object({
    version: z.literal([1, VERSION]),
    content: schema,
  });
  const decode = (json: string | null): Content | null =>
    parseJson(envelope, json)?.content ?? null;
  const encode = (content: Content) => wrap(JSON.stringify(content));

  const named = (name: string) => ({
    name,
    decode,
    encode,
    read: async (folder: Pick<TextFolder, "read">) =>
      decode(await folder.read(name)),
    write: (folder: TextFolder, content: Content) =>
      folder.write(name, encode(content)),
    /** Writes only what differs from the file. */
    update: async (folder: TextFolder, content: Content) => {
      const json = encode(content);
      if (json !== (await folder.read(name))) await folder.write(name, json);
    },
    /** The content must end with an empty string, whose place the text takes. */
    writeWithText: (folder: SlicedFolder, content: Content, text: Slices) =>
      folder.writeSlices(name, encodeText(encode(content), text)),
  });

  return { decode, encode, named };
};
