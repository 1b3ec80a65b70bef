import {
  catalogFile,
  keyAt,
  keyOf,
  placeIn,
  searchFile,
  searchTextOf,
  spacedVocabulary,
  type SearchFile,
} from "@jackdaw/common/handoff/searchFile";
import {
  chunkFile,
  INLINE_TEXT_BYTES,
  isLongText,
  type SharedClip,
} from "@jackdaw/common/handoff/snapshot";
import { priorityOf, type Placed } from "@jackdaw/common/search/results";
import type { Term } from "@jackdaw/common/search/term";
import { pageOf, slicesOf } from "../clips/clipText";
import { readOrDiscard } from "../clips/folderReader";
import type { InboxHost } from "../clips/guardedHost";
import { createLongSearch, type LongSearch } from "./longSearch";

/** As many as a phone folds in a few milliseconds. */
const CLIPS_AT_ONCE = 40;

/** A clip, and the part of its text in which a match lies. */
export interface Hit {
  clip: SharedClip;
  text: string;
}

export interface Entry extends Placed {
  key: string;
  /** Missing until a clip of the archive has been loaded. */
  hit?: Hit | null;
  load?: () => Promise<Hit | null>;
}

/** Some clips that are searched in one step. */
export interface Source {
  id: string;
  lines: string;
  bestPriority: number;
  vocabulary: () => string;
  /** Null for a clip that another source knows better. */
  entryAt: (index: number) => Entry | null;
}

export interface SearchScope {
  /** The clips that the tray shows. */
  clips: SharedClip[];
  /** Deleted in the keyboard, and perhaps still in the archive. */
  deletedHashes: string[];
  /** With Pro: the clips past the tray's end, and all whose state the archive may not show. */
  readRest?: () => Promise<{ clips: SharedClip[]; knownHashes: string[] }>;
}

const once = <Value>(make: () => Value) => {
  let value: Value | undefined;
  return () => (value ??= make());
};

export const entryOf = (clip: SharedClip, text?: string): Entry => ({
  key: keyOf(clip.hash),
  priority: priorityOf(clip),
  rank: clip.createdAt,
  hit: { clip, text: text ?? clip.text ?? clip.fileName ?? clip.preview },
});

/** Pins first, since they are the likeliest to be wanted. */
const inScanOrder = (clips: readonly SharedClip[]) =>
  [...clips].sort(
    (a, b) =>
      Number(a.pinnedAt === null) - Number(b.pinnedAt === null) ||
      b.createdAt - a.createdAt,
  );

const sourcesOf = (unordered: readonly SharedClip[]) => {
  const all = inScanOrder(unordered);
  const sources: (() => Source)[] = [];
  while (all.length > 0) {
    const clips = all.splice(0, CLIPS_AT_ONCE);
    const make = (): Source => {
      const { lines, keys } = searchTextOf(clips);
      return {
        id: keys,
        lines,
        bestPriority: Math.min(...clips.map(priorityOf)),
        vocabulary: once(() => spacedVocabulary(lines)),
        entryAt: (index) => (clips[index] ? entryOf(clips[index]) : null),
      };
    };
    sources.push(once(make));
  }
  return sources;
};

const loadHit = async (
  host: InboxHost,
  chunks: SearchFile["chunks"],
  at: number,
) => {
  const chunk = placeIn(chunks, at);
  const clips = chunk && (await readOrDiscard(host, chunkFile(chunk.hash)));
  const clip = chunk && clips?.[chunk.place];
  if (!clip) return null;

  const start = isLongText(clip) ? await pageOf(host, clip, 0) : null;
  return entryOf(clip, start?.text.slice(0, INLINE_TEXT_BYTES)).hit ?? null;
};

/** Apart from its search file, so that a result does not keep all of that in memory. */
const loaderOf =
  (...place: Parameters<typeof loadHit>) =>
  () =>
    loadHit(...place);

export type Sources = ReturnType<typeof openSources>;

/** All that a search looks through, from new to old. What is worked out for one query serves the next. */
export const openSources = (
  host: InboxHost,
  { clips, readRest }: SearchScope,
) => {
  const isShort = (clip: SharedClip) => !isLongText(clip);
  const longTextsOf = (some: SharedClip[]) =>
    some
      .filter(isLongText)
      .sort((a, b) => a.byteSize - b.byteSize)
      .map((clip): LongSearch & { clip: SharedClip } => ({
        clip,
        ...createLongSearch(() => slicesOf(host, clip)),
      }));

  const shown = sourcesOf(clips.filter(isShort));
  const shownLong = longTextsOf(clips);
  const rest = once(async () => {
    const { clips: others = [], knownHashes = [] } = (await readRest?.()) ?? {};
    return {
      sources: sourcesOf(others.filter(isShort)),
      longTexts: [...shownLong, ...longTextsOf(others)],
      known: new Set(knownHashes.map(keyOf)),
    };
  });

  /** Null stands for clips that the app has yet to publish. */
  const archived = async function* () {
    const { known } = await rest();
    const catalog = await catalogFile.read(host.archive);
    if (!catalog?.isComplete) yield null;

    const hashes = catalog?.searchFiles ?? [];
    const read = (hash?: string) =>
      hash &&
      host.faults.watch("tray.read", readOrDiscard(host, searchFile(hash)));
    let [coming, passed] = [read(hashes[0]), 0];
    for (let next = 1; next <= hashes.length; next++) {
      const file = await coming;
      // The host reads one while we search another.
      coming = read(hashes[next]);
      if (!file) {
        yield null;
        continue;
      }

      const first = passed;
      passed += file.priorities.length;
      yield {
        id: hashes[next - 1] ?? "",
        lines: file.lines,
        // Every pin is in the tray.
        bestPriority: 1,
        vocabulary: () => file.vocabulary,
        entryAt: (index: number) => {
          const key = keyAt(file, index);
          if (known.has(key)) return null;
          const priority = Number(file.priorities[index]);
          const load = loaderOf(host, file.chunks, index);
          return { key, priority, rank: -(first + index), load };
        },
      } satisfies Source;
    }
  };

  const older = async function* () {
    if (!readRest) return;
    for (const source of (await rest()).sources) yield source();
    yield* archived();
  };

  return {
    shown,
    /** Until they have been read, these are known by their first words. */
    unread: shownLong.map(({ clip }) => entryOf(clip)),
    older,
    /** For each source, terms that no line of it holds together. */
    missingTerms: new Map<string, Term[]>(),
    spellings: new Map<string, string[]>(),
    longTexts: async () => (await rest()).longTexts,
  };
};
