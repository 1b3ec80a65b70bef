import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import naughtyWords from "naughty-words/en.json";
import { words as wikipedia } from "popular-english-words";
import { isWord } from "@jackdaw/keyboard/src/engine/language/spelling";

/** These packages' export maps hide their data files from `require.resolve`. */
export const readPackageFile = (packageName: string, file: string) =>
  readFileSync(join(__dirname, "../../node_modules", packageName, file));

const spellingList = async (packageName: string, file: string) => {
  // It ships only as an ES module.
  const { decodeTrie } = await import("cspell-trie-lib");

  const trie = decodeTrie(
    gunzipSync(readPackageFile(packageName, file)).toString(),
  );
  return [...trie.words()].filter(
    (word) => isWord(word) && !word.endsWith("'"),
  );
};

const ownList = (name: string) =>
  readFileSync(join(__dirname, "lists", `${name}.txt`), "utf8")
    .replace(/#.*/g, "")
    .trim()
    .split(/\s+/);

export const readWordSources = async () => ({
  american: await spellingList("@cspell/dict-en_us", "en_US.trie.gz"),
  british: await spellingList("@cspell/dict-en-gb-mit", "en_GB.trie.gz"),
  /** Commonest first. It holds misspellings and markup, so no word is offered on its say. */
  wikipedia: wikipedia.getAll(),
  names: ownList("names"),
  short: ownList("short"),
  informal: ownList("informal"),
  offensive: [...naughtyWords.filter(isWord), ...ownList("offensive")],
  harmless: ownList("harmless"),
});

export type WordSources = Awaited<ReturnType<typeof readWordSources>>;
