import * as z from "zod/mini";
import { searchable } from "../search/fold";
import { priorityOf } from "../search/results";
import { vocabularyOf } from "../search/words";
import { defineFormat, hashSchema } from "./format";
import type { SharedClip } from "./snapshot";

// The keyboard has no index, and no room for a whole history. It reads one search file at a time.

/** Enough of a hash to tell a million clips apart. */
const KEY_LENGTH = 12;

export const keyOf = (hash: string) => hash.slice(0, KEY_LENGTH);

// Each part is one string, since Hermes scans a string far faster than it walks an array.
const searchFileSchema = z.object({
  /** The `searchable` text of each clip, newest first. */
  lines: z.string(),
  keys: z.string(),
  /** A digit for each clip. */
  priorities: z.string(),
  vocabulary: z.string(),
  /** Where the clips themselves are, in the same order: `HASH:COUNT` for each chunk. */
  chunks: z.string(),
});

/** A stretch of the history, in the form that search takes. */
export type SearchFile = z.infer<typeof searchFileSchema>;
type SearchText = Pick<SearchFile, "lines" | "keys" | "priorities">;

export const keyAt = ({ keys }: SearchText, index: number) =>
  keys.slice(index * KEY_LENGTH, (index + 1) * KEY_LENGTH);

export const chunkListOf = (chunks: { hash: string; count: number }[]) =>
  chunks.map(({ hash, count }) => `${hash}:${count}`).join(" ");

/** The chunk that holds a search file's clip, and the clip's place in it. */
export const placeIn = (chunks: SearchFile["chunks"], index: number) => {
  let place = index;
  for (const [, hash = "", count] of chunks.matchAll(/([\da-f]{64}):(\d+)/g)) {
    if (place < Number(count)) return { hash, place };
    place -= Number(count);
  }
  return null;
};

/** Search takes either line break for the same thing. */
export const asOneLine = (text: string) => text.split("\n").join("\r");

/** `head` is the start of a long text. */
export const searchTextOf = (
  clips: readonly (SharedClip & { head?: string | null })[],
): SearchText => ({
  lines: clips
    .map(({ name, text, head, fileName, preview }) =>
      asOneLine(searchable(name, text ?? head ?? fileName ?? preview)),
    )
    .join("\n"),
  keys: clips.map(({ hash }) => keyOf(hash)).join(""),
  priorities: clips.map(priorityOf).join(""),
});

/** The words that a typo may stand for, each between spaces. */
export const spacedVocabulary = (text: string) =>
  ` ${vocabularyOf(text).join(" ")} `;

export const searchFileFormat = defineFormat(searchFileSchema);

/** Named for its content, as a chunk is. */
export const searchFile = (hash: string) =>
  searchFileFormat.named(`search-${hash}.json`);

export const catalogFile = defineFormat(
  z.object({
    /** Newest first. */
    searchFiles: z.array(hashSchema),
    /** False while the app has yet to write some. */
    isComplete: z.boolean(),
  }),
).named("catalog.json");
