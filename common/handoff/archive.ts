import { utf8Length } from "../clips/content";
import type { HandoffContext } from "./context";
import {
  chunkFile,
  chunkFormat,
  isLongText,
  longTextFile,
  type SharedClip,
} from "./snapshot";

/** A save rewrites a few chunks, and an opening keyboard reads about a dozen. */
const CHUNK_BYTES = 40 * 1024;

interface Sized {
  clip: SharedClip;
  bytes: number;
}

/** Cuts before the lowest hash, and not by count, so that one clip more or less leaves the other chunks as they are. */
const cut = (clips: Sized[]): Sized[][] => {
  const bytes = clips.reduce((sum, each) => sum + each.bytes, 0);
  if (bytes <= CHUNK_BYTES || clips.length === 1) return [clips];

  const lowest = clips
    .slice(1)
    .reduce((a, b) => (b.clip.hash < a.clip.hash ? b : a));
  const at = clips.indexOf(lowest);
  return [clips.slice(0, at), clips.slice(at)].flatMap(cut);
};

const chunksOf = (clips: readonly SharedClip[]) =>
  cut(clips.map((clip) => ({ clip, bytes: utf8Length(JSON.stringify(clip)) })))
    .filter((chunk) => chunk.length > 0)
    .map((chunk) => chunk.map(({ clip }) => clip));

export const longTextNames = (clips: readonly SharedClip[]) =>
  clips.filter(isLongText).map(({ hash }) => longTextFile(hash).name);

export type Archive = Awaited<ReturnType<typeof openArchive>>;

/** The app's side of the archive, for one publishing. A file there is named for its content, and so is written once. */
export const openArchive = async ({
  archive: folder,
  library,
  crypto,
}: Pick<HandoffContext, "archive" | "library" | "crypto">) => {
  const present = new Set(await folder.list());

  const put = async (name: string, json: string) => {
    if (!present.has(name)) await folder.write(name, json);
    present.add(name);
  };

  /** Returns the hash that names the file. */
  const putHashed = async (
    fileOf: (hash: string) => { name: string },
    json: string,
  ) => {
    const hash = await crypto.sha256(json);
    // A file with no percent sign crosses a phone's bridge as it is.
    await put(fileOf(hash).name, json.replaceAll("%", "\\u0025"));
    return hash;
  };

  const putLongText = async ({ hash }: SharedClip) => {
    const file = longTextFile(hash);
    const text = present.has(file.name) ? null : await library.textWith(hash);
    if (text) await put(file.name, file.encode(text));
  };

  const putClips = async (clips: readonly SharedClip[]) => {
    for (const clip of clips.filter(isLongText)) await putLongText(clip);
    const chunks = [];
    for (const chunk of chunksOf(clips))
      chunks.push({
        hash: await putHashed(chunkFile, chunkFormat.encode(chunk)),
        count: chunk.length,
      });
    return chunks;
  };

  const removeAllBut = async (names: readonly string[]) => {
    const kept = new Set(names);
    for (const name of present) if (!kept.has(name)) await folder.remove(name);
  };

  return {
    has: (name: string) => present.has(name),
    putHashed,
    putClips,
    removeAllBut,
  };
};
