import { utf8Length } from "../clips/content";
import type { HandoffContext } from "./context";
import { wrap } from "./format";
import {
  chunkFile,
  isLongText,
  longTextFile,
  type SharedClip,
} from "./snapshot";

/** A save rewrites a few chunks, and an opening keyboard reads about a dozen. */
const CHUNK_BYTES = 40 * 1024;

interface Sized {
  hash: string;
  json: string;
  bytes: number;
}

/** Cuts before the lowest hash, and not by count, so that one clip more or less leaves the other chunks as they are. */
const cut = (clips: Sized[]): Sized[][] => {
  const bytes = clips.reduce((sum, each) => sum + each.bytes, 0);
  if (bytes <= CHUNK_BYTES || clips.length === 1) return [clips];

  const lowest = clips.slice(1).reduce((a, b) => (b.hash < a.hash ? b : a));
  const at = clips.indexOf(lowest);
  return [clips.slice(0, at), clips.slice(at)].flatMap(cut);
};

const sized = (clip: SharedClip): Sized => {
  const json = JSON.stringify(clip);
  return { hash: clip.hash, json, bytes: utf8Length(json) };
};

/** Each is a list of its clips' JSON. */
const chunksOf = (clips: readonly SharedClip[]) =>
  cut(clips.map(sized))
    .filter((chunk) => chunk.length > 0)
    .map((chunk) => chunk.map(({ json }) => json));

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
    await folder.write(name, json);
    present.add(name);
  };

  /** Returns the hash that names the file. */
  const putHashed = async (
    fileOf: (hash: string) => { name: string },
    json: string,
  ) => {
    const hash = await crypto.sha256(json);
    const { name } = fileOf(hash);
    // A file with no percent sign crosses a phone's bridge as it is.
    if (!present.has(name)) await put(name, json.replaceAll("%", "\\u0025"));
    return hash;
  };

  const putLongText = async ({ hash }: SharedClip) => {
    const file = longTextFile(hash);
    const text = present.has(file.name) ? null : await library.textWith(hash);
    if (text) await put(file.name, file.encode(text));
  };

  const putClips = async (clips: readonly SharedClip[]) => {
    for (const clip of clips.filter(isLongText)) await putLongText(clip);
    return Promise.all(
      chunksOf(clips).map(async (chunk) => ({
        hash: await putHashed(chunkFile, wrap(`[${chunk.join()}]`)),
        count: chunk.length,
      })),
    );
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
