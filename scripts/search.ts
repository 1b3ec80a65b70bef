// For each query, prints the line numbers of the first ten clips that History lists with Pro.
import { textProblem } from "@jackdaw/common/clips/content";
import * as z from "zod/mini";
import { openScratchLibrary } from "./bench/scratchLibrary";
import { exitWith, readJsonLines } from "./jsonLines";

const USAGE =
  'Usage: npm run -s search -- CLIPS QUERIES, with {"text": "…"} lines, newest first, and {"query": "…"} lines';
const RESULTS = 10;

const search = async (clipsPath: string, queriesPath: string) => {
  const clips = readJsonLines(clipsPath, z.object({ text: z.string() }));
  const queries = readJsonLines(queriesPath, z.object({ query: z.string() }));

  // As in a history, a blank text is no clip, and a repeated one stands where it is newest.
  const lineOf = new Map<string, number>();
  clips.forEach(({ text }, line) => {
    if (!lineOf.has(text) && !textProblem(text)) lineOf.set(text, line);
  });

  const { library, close } = await openScratchLibrary([...lineOf.keys()]);
  try {
    for (const { query } of queries) {
      const page = await library.list({ search: query }, { limit: RESULTS });
      const texts = await library.textsOf(page.clips.map(({ id }) => id));
      console.log(JSON.stringify(texts.map((text) => lineOf.get(text))));
    }
  } finally {
    await close();
  }
};

const [clipsPath, queriesPath, ...extra] = process.argv.slice(2);
if (clipsPath && queriesPath && extra.length === 0)
  void search(clipsPath, queriesPath);
else exitWith(USAGE);
