// The licences of the keyboard's data ask that their text ship with it. The app shows these.
import { readFileSync } from "node:fs";
import { readPackageFile } from "./sources";

const SPHINX_COPYRIGHT_PATH = "/usr/share/doc/pocketsphinx-en-us/copyright";

const textOf = (packageName: string, file: string) =>
  readPackageFile(packageName, file).toString();

const passage = (text: string, pattern: RegExp) => {
  const found = pattern.exec(text)?.[0];
  if (!found) throw new Error(`A licence no longer holds ${String(pattern)}`);
  return found;
};

/** Leaves the wrapping of each paragraph to the screen. */
const unwrap = (text: string) =>
  text
    .trim()
    .split(/\n\s*\.?\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");

export const readNotices = () =>
  Object.entries({
    "CMU Sphinx": passage(
      readFileSync(SPHINX_COPYRIGHT_PATH, "utf8"),
      /Copyright:.*?SUCH DAMAGE\./s,
    ),
    "CSpell dictionaries": textOf("@cspell/dict-en_us", "LICENSE"),
    SCOWL: passage(
      textOf("@cspell/dict-en_us", "src/hunspell/README_en_US-large.txt"),
      /The collective work.*SUCH DAMAGE\./s,
    ),
    "popular-english-words":
      "By Tim Koop, under the ISC License (https://opensource.org/license/isc-license-txt).",
    "naughty-words":
      "© 2012–2020 Shutterstock, Inc., under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). Jackdaw adds some words and removes others.",
    Emojibase: textOf("emojibase-data", "LICENSE"),
  }).map(([title, text]) => ({ title, text: unwrap(text) }));
