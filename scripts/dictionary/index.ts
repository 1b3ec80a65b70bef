// Builds keyboard/assets/dictionary.bin and its notices. The same sources always give the same bytes.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildLexicon } from "@jackdaw/keyboard/src/engine/language/dictionary/buildLexicon";
import { dictionaryParts } from "@jackdaw/keyboard/src/engine/language/dictionary/format";
import {
  FIRST_PAIR_KEY,
  SENTENCE_START,
} from "@jackdaw/keyboard/src/engine/language/dictionary/ngrams";
import { exitWith } from "../jsonLines";
import { chooseEntries } from "./entries";
import { letterCostsOf } from "./letterCosts";
import { readNotices } from "./notices";
import { packNgrams } from "./packNgrams";
import { DICTIONARY_PATH } from "./shipped";
import { readWordSources } from "./sources";
import { readSphinxModel } from "./sphinxModel";

const MODEL_PATH = "/usr/share/pocketsphinx/model/en-us/en-us.lm.bin";
const NOTICES_PATH = join(DICTIONARY_PATH, "../notices.json");

const build = async () => {
  if (!existsSync(MODEL_PATH))
    exitWith(`${MODEL_PATH} is missing: install pocketsphinx-en-us.`);

  const model = readSphinxModel(readFileSync(MODEL_PATH));
  const entries = chooseEntries(await readWordSources(), model);
  const { lexicon, numbers } = buildLexicon([...entries.values()]);
  if (lexicon.symbols.length > FIRST_PAIR_KEY)
    exitWith("The trie has more nodes than the format can number.");

  const modelNumbers = model.unigrams.map(({ word }) => {
    if (word === "<s>") return SENTENCE_START;
    const entry = entries.get(word);
    return entry && !entry.restriction ? numbers.get(entry) : undefined;
  });

  const file = Buffer.concat(
    dictionaryParts({
      ...lexicon,
      ...packNgrams(model, modelNumbers),
      letterCosts: letterCostsOf(entries.keys()),
    }).map(({ buffer }) => Buffer.from(buffer)),
  );
  writeFileSync(DICTIONARY_PATH, file);
  writeFileSync(NOTICES_PATH, `${JSON.stringify(readNotices(), null, 2)}\n`);
  console.log(`${entries.size} words in ${file.length} bytes`);
};

void build();
