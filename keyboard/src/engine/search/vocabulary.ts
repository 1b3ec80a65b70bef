import { wordsToRespell } from "@jackdaw/common/search/close";
import type { Search } from "@jackdaw/common/search/search";
import { pastFirstLetter, spellingsOf } from "@jackdaw/common/search/spellings";

/**
 * Gathers, from one source after another, the few words that a query's typos may stand for. `known`
 * keeps them for each typed word, since the next key changes only the last.
 */
export const gatherVocabulary = (
  search: Search,
  known: Map<string, string[]>,
) => {
  const respelled = wordsToRespell(search);
  const sought = respelled
    .filter((typed) => !known.has(typed))
    .map((typed) => ({
      typed,
      pattern: new RegExp(
        ` (?:${typed.charAt(0)}[^ ]*|[^ ](?:${pastFirstLetter(typed).join("|")}))(?= )`,
        "g",
      ),
      seen: new Set<string>(),
      found: Array<string>(),
    }));

  const add = (spaced: () => string) => {
    for (const { typed, pattern, seen, found } of sought) {
      const unseen = spaced()
        .match(pattern)
        ?.filter((word) => !seen.has(word));
      unseen?.forEach((word) => seen.add(word));
      const fresh = new Set(unseen?.map((word) => word.slice(1)));
      if (fresh.delete(typed)) found.push(typed);
      if (fresh.size > 0)
        found.push(...spellingsOf(typed, fresh, false).map(({ word }) => word));
    }
  };

  /** Once every source has been added. */
  const finish = () => {
    for (const { typed, found } of sought) known.set(typed, found);
    return new Set(respelled.flatMap((typed) => known.get(typed) ?? []));
  };

  return { add, finish, isWanted: respelled.length > 0 };
};
