import { isLongText, type SharedClip } from "@jackdaw/common/handoff/snapshot";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { fold, hasEveryWord, wordsOf } from "@jackdaw/common/search/match";
import { pause } from "@jackdaw/common/system/tasks";
import { prepareLongText, type LongText } from "./longText";

/** Characters of long texts kept during a search. Any beyond are read again for each query. */
const MOST_KEPT = 3_000_000;

export interface Found {
  clips: SharedClip[];
  words: string[];
  /** False while long texts are still being read. */
  isComplete: boolean;
}

interface Query {
  clips: SharedClip[];
  words: string[];
  /** The matching part of each long text that has been searched, or null. */
  passages: Map<string, string | null>;
}

const textAtHand = ({ text, fileName, preview }: SharedClip) =>
  text ?? fileName ?? preview;

/** Answers at once from what is in memory, and again when the long texts have been read. */
export const createTraySearch = (
  readText: (clip: SharedClip) => Promise<string | null>,
  show: (found: Found | null) => void,
) => {
  const folded = new Map<string, string>();
  const kept = new Map<string, LongText>();
  let keptLength = 0;
  let query: Query | null = null;
  let isReading = false;

  const foldOnce = (clip: SharedClip) => {
    const text = folded.get(clip.hash) ?? fold(textAtHand(clip));
    folded.set(clip.hash, text);
    return text;
  };

  const nextUnread = () =>
    query?.clips.find(
      (clip) => isLongText(clip) && !query?.passages.has(clip.hash),
    );

  const answer = ({ clips, words, passages }: Query) =>
    show({
      clips: clips.filter(
        (clip) =>
          passages.get(clip.hash) ?? hasEveryWord(foldOnce(clip), words),
      ),
      words,
      isComplete: !nextUnread(),
    });

  const take = ({ hash }: SharedClip, text: LongText) => {
    if (!query) return;
    if (keptLength + text.length <= MOST_KEPT) {
      kept.set(hash, text);
      keptLength += text.length;
    }
    const passage = text.passageWith(query.words);
    query.passages.set(hash, passage);
    if (passage !== null || !nextUnread()) answer(query);
  };

  /** One text at a time, whichever query is current by then. */
  const readLongTexts = async () => {
    if (isReading) return;
    isReading = true;
    // The first answer is drawn before any file is parsed.
    await pause();
    for (let clip = nextUnread(); clip; clip = nextUnread())
      take(clip, await prepareLongText((await readText(clip)) ?? ""));
    isReading = false;
  };

  const end = () => {
    query = null;
    folded.clear();
    kept.clear();
    keptLength = 0;
    show(null);
  };

  const search = (clips: SharedClip[], text: string) => {
    const words = wordsOf(text);
    if (words.length === 0) {
      end();
      return;
    }

    query = { clips, words, passages: new Map() };
    for (const [hash, longText] of kept)
      query.passages.set(hash, longText.passageWith(words));
    answer(query);
    void readLongTexts();
  };

  /** The line that a result shows: the preview, or the part of the clip that matches. */
  const excerptOf = (clip: SharedClip) => {
    if (!query) return clip.preview;

    const { words, passages } = query;
    const preview = fold(clip.preview);
    const source = words.some((word) => preview.includes(word))
      ? clip.preview
      : (passages.get(clip.hash) ?? textAtHand(clip));
    return excerpt(source, words);
  };

  return { search, excerptOf };
};
