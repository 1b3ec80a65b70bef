// Plays recorded typing into the shipped engine. Each user gets an engine of their own.
import type { Language } from "@jackdaw/keyboard/src/engine/language/language";
import { loadShippedDictionary } from "../dictionary/shipped";
import { exitWith } from "../jsonLines";
import { accuracyBySource, type Result } from "./accuracy";
import { replayKeys } from "./keys";
import { MODES, type Trial } from "./modes";
import { openLanguage } from "./openLanguage";

const NO_ADAPTIVE = "--no-adaptive";
const USAGE = `Usage: npm run -s replay -- ${Object.keys(MODES).join("|")}|keys FILE [${NO_ADAPTIVE}]`;
const WORD_COUNT = 3;

const replay = async (trials: Trial[], adaptive: boolean) => {
  const dictionary = loadShippedDictionary();
  const host = { loadDictionary: () => dictionary };
  const engines = new Map<Trial["user"], Language>();
  const results: Result[] = [];

  for (const trial of trials) {
    const language =
      engines.get(trial.user) ?? (await openLanguage(host, { adaptive }));
    engines.set(trial.user, language);
    const words = [...new Set(trial.play(language))].slice(0, WORD_COUNT);
    console.log(JSON.stringify(words));
    results.push({ ...trial, words });
  }
  for (const line of accuracyBySource(results)) console.error(line);
};

const [mode = "", path = exitWith(USAGE), ...options] = process.argv.slice(2);
if (options.some((option) => option !== NO_ADAPTIVE)) exitWith(USAGE);
const isAdaptive = options.length === 0;
const readTrials = new Map(Object.entries(MODES)).get(mode);

if (readTrials) void replay(readTrials(path), isAdaptive);
else if (mode === "keys") void replayKeys(path, isAdaptive);
else exitWith(USAGE);
