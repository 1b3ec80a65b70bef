import { isLongText, type SharedClip } from "@jackdaw/common/handoff/snapshot";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { fold, hasEveryWord, wordsOf } from "@jackdaw/common/search/match";
import { pause } from "@jackdaw/common/system/tasks";
import { slicesOf } from "./clipText";
import type { InboxHost } from "./guardedHost";
import { createLongSearch, type LongSearch } from "./longSearch";

export interface Found {
  clips: SharedClip[];
  words: string[];
  /** False while long texts are still being read. */
  isComplete: boolean;
}

interface Query {
  clips: SharedClip[];
  words: string[];
  /** The long texts still to be searched, shortest first. */
  unread: SharedClip[];
  matchedHashes: Set<string>;
}

const textAtHand = ({ text, fileName, preview }: SharedClip) =>
  text ?? fileName ?? preview;

/** Answers at once from what is in memory, and again when the long texts have been read. */
export const createTraySearch = (
  { handoff, faults }: InboxHost,
  show: (found: Found | null) => void,
) => {
  const folded = new Map<string, string>();
  const searches = new Map<string, LongSearch>();
  /** Where each long text last matched. It keeps that clip in sight from one key to the next. */
  const lines = new Map<string, string>();
  let query: Query | null = null;
  let isReading = false;

  const foldOnce = (clip: SharedClip) => {
    const text =
      folded.get(clip.hash) ??
      fold(`${textAtHand(clip)} ${lines.get(clip.hash)?.slice(1) ?? ""}`);
    folded.set(clip.hash, text);
    return text;
  };

  const answer = ({ clips, words, unread, matchedHashes }: Query) =>
    show({
      clips: clips.filter(
        (clip) =>
          matchedHashes.has(clip.hash) || hasEveryWord(foldOnce(clip), words),
      ),
      words,
      isComplete: unread.length === 0,
    });

  const searchLongText = async (clip: SharedClip, asked: Query) => {
    const { hash } = clip;
    const search =
      searches.get(hash) ?? createLongSearch(() => slicesOf(handoff, clip));
    searches.set(hash, search);
    const searching = search(asked.words, () => query === asked);
    const line = await faults.watch("tray.read", searching);
    if (query !== asked) return;

    asked.unread.shift();
    if (line) {
      asked.matchedHashes.add(hash);
      lines.set(hash, line);
      folded.delete(hash);
    }
    if (line || asked.unread.length === 0) answer(asked);
  };

  /** One text at a time, whichever query is current by then. */
  const readLongTexts = async () => {
    if (isReading) return;
    isReading = true;
    // The first answer is drawn before any file is parsed.
    await pause();
    while (query?.unread[0]) await searchLongText(query.unread[0], query);
    isReading = false;
  };

  const end = () => {
    query = null;
    [folded, searches, lines].forEach((kept) => kept.clear());
    show(null);
  };

  const search = (clips: SharedClip[], text: string) => {
    const words = wordsOf(text);
    if (words.length === 0) {
      end();
      return;
    }

    const unread = clips
      .filter(isLongText)
      .sort((a, b) => a.byteSize - b.byteSize);
    query = { clips, words, unread, matchedHashes: new Set() };
    answer(query);
    void readLongTexts();
  };

  /** The line that a result shows: the preview, or the part of the clip that matches. */
  const excerptOf = (clip: SharedClip) => {
    if (!query) return clip.preview;

    const { words } = query;
    const preview = fold(clip.preview);
    const source = words.some((word) => preview.includes(word))
      ? clip.preview
      : (lines.get(clip.hash) ?? textAtHand(clip));
    return excerpt(source, words);
  };

  return { search, excerptOf };
};
