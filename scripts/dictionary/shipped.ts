import { readFile } from "node:fs/promises";
import { join } from "node:path";

export const DICTIONARY_PATH = join(
  __dirname,
  "../../keyboard/assets/dictionary.bin",
);

export const loadShippedDictionary = async () =>
  new Uint8Array(await readFile(DICTIONARY_PATH)).buffer;
