import { wordsToRespell } from "@jackdaw/common/search/close";
import type { Search } from "@jackdaw/common/search/search";
import { spellingsOf, tailsOf } from "@jackdaw/common/search/spellings";

/** Gathers, from one source after another, the few words that a query's typos may stand for. */
export const gatherVocabulary = (search: Search) => {
  const words = new Set<string>();
  const respelled = wordsToRespell(search).map((typed) => ({
    typed,
    pattern: new RegExp(
      ` (?:${typed.charAt(0)}[^ ]*|[^ ](?:${tailsOf(typed).join("|")}))(?= )`,
      "g",
    ),
    seen: new Set<string>(),
  }));

  const add = (spaced: () => string) => {
    for (const { typed, pattern, seen } of respelled) {
      const fresh = new Set<string>();
      spaced()
        .match(pattern)
        ?.forEach((word) => {
          if (seen.size < seen.add(word).size) fresh.add(word.slice(1));
        });
      if (fresh.delete(typed)) words.add(typed);
      if (fresh.size > 0)
        for (const { word } of spellingsOf(typed, fresh, false))
          words.add(word);
    }
  };

  return { words, add, isWanted: respelled.length > 0 };
};
