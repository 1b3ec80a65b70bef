// Builds keyboard/assets/dictionary.bin. The same sources always give the same bytes.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { buildLexicon } from "@jackdaw/keyboard/src/engine/language/dictionary/buildLexicon";
import { dictionaryParts } from "@jackdaw/keyboard/src/engine/language/dictionary/format";
import {
  FIRST_PAIR_KEY,
  SENTENCE_START,
} from "@jackdaw/keyboard/src/engine/language/dictionary/ngrams";
import { exitWith } from "../jsonLines";
import { chooseEntries } from "./entries";
import { letterCostsOf } from "./letterCosts";
import { packNgrams } from "./packNgrams";
import { DICTIONARY_PATH } from "./shipped";
import { readWordSources } from "./sources";
import { readSphinxModel } from "./sphinxModel";

const DEBIAN_MODEL_PATH = "/usr/share/pocketsphinx/model/en-us/en-us.lm.bin";

const build = async (modelPath: string) => {
  if (!existsSync(modelPath))
    exitWith(
      `${modelPath} is missing. Install Debian's pocketsphinx-en-us, or give the path of its en-us.lm.bin.`,
    );

  const model = readSphinxModel(readFileSync(modelPath));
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
  console.log(`${entries.size} words in ${file.length} bytes`);
};

void build(process.argv[2] ?? DEBIAN_MODEL_PATH);
