import { wordsOf } from "@jackdaw/common/search/fold";
import { stemmer } from "stemmer";
import type { Emoji } from "./catalog";

const MAX_RESULTS = 40;

/** How well an emoji fits, the best lowest. */
const FIT = {
  name: 0,
  nickname: 2,
  inName: 4,
  inTags: 5,
  begunInName: 6,
  begun: 7,
};
/** One of the most used comes before the others of the next better fit. */
const POPULAR_LEAD = 1.5;

const holds = (terms: string, words: readonly string[][]) =>
  words.every((spellings) => spellings.some((each) => terms.includes(each)));

/** Each word of the query, or its stem, must be or begin a word: `laughing` finds `laugh`. */
export const searchEmoji = (catalog: readonly Emoji[], query: string) => {
  const words = wordsOf(query.replaceAll("-", " "));
  const phrase = words.join(" ");
  const [asName, asNickname] = [` ${phrase} `, `:${phrase}:`];
  const spellings = (ending: string) =>
    words.map((word) => {
      const stem = stemmer(word);
      return stem === word
        ? [` ${word}${ending}`]
        : [` ${word}${ending}`, ` ${stem} `];
    });
  const [begun, whole] = [spellings(""), spellings(" ")];

  const fitOf = ({ name, terms }: Emoji) => {
    const inName = terms.slice(0, name.length + 2);
    if (inName === asName) return FIT.name;
    if (terms.includes(asNickname)) return FIT.nickname;
    if (holds(terms, whole))
      return holds(inName, whole) ? FIT.inName : FIT.inTags;
    return holds(inName, begun) ? FIT.begunInName : FIT.begun;
  };

  return catalog
    .filter(({ terms }) => holds(terms, begun))
    .map((emoji) => ({
      emoji,
      order: fitOf(emoji) - (emoji.rank === undefined ? 0 : POPULAR_LEAD),
    }))
    .sort(
      (a, b) => a.order - b.order || (a.emoji.rank ?? 0) - (b.emoji.rank ?? 0),
    )
    .slice(0, MAX_RESULTS)
    .map(({ emoji }) => emoji);
};
