import { unpack } from "./chain";
import { readAsWriting } from "./writing";
import stored from "./writingModel.json";

export const model = {
  outlines: unpack(stored.outlines),
  words: unpack(stored.words),
};

/**
 * The symbols that generators draw from; the first set that fits counts. `doubt` is how far
 * chance must beat writing, in bits. It is least where ordinary tokens are rarest.
 */
const SYMBOL_SETS = [
  { symbols: "", doubt: 19 },
  { symbols: "!@#$%^&*", doubt: 7 },
  { symbols: "-_.:!", doubt: 13 },
  { symbols: "!@.-_*", doubt: 13 },
  { symbols: "!@#$%^&*()-_=+?", doubt: 11 },
  { symbols: "!\"#$%&'()*+,-./:;<=>?@[\\]^_`{|}~", doubt: 13 },
];

const CLASSES = [
  { members: /[a-z]/, size: 26 },
  { members: /[A-Z]/, size: 26 },
  { members: /\d/, size: 10 },
];

/** An id that mixes letters and digits opens with a name, or has groups of one length. These do neither. */
const areJumbled = (groups: string[]) =>
  !/^[a-z]{2,}$/i.test(groups[0] ?? "") &&
  new Set(groups.map(({ length }) => length)).size === groups.length &&
  groups.some(
    (group) => /[g-z]/i.test(group) && /\d[a-z]+\d|[a-z]\d+[a-z]/i.test(group),
  );

/** Forms that are ordinary far more often than the counts, which come from English, can know. */
const formDoubt = (token: string) => {
  // A word of any language, as a hashtag or at the end of a sentence
  if (/^(?:[#@]\w[a-z]+\d{0,4}|\w[a-z]+[!.?]+)$/.test(token)) return 12;
  // Order numbers and licence keys: groups in one case, mostly with one separator
  if (/[a-z]/.test(token) && /[A-Z]/.test(token)) return 0;
  if (!/^[a-z\d]+(?:(?:[-_.:/]|::|#(?=\d{4}))[a-z\d]+)+$/i.test(token))
    return 0;
  const groups = token.split(/[\W_]+/);
  if (areJumbled(groups)) return 0;
  const isRegular =
    new Set(token.match(/[\W_]/g)).size === 1 &&
    groups.every((group) => group.length > 1);
  return isRegular ? 18 : 6;
};

/**
 * How many more bits an ASCII token takes to spell as writing than to draw by chance.
 * Positive for what a generator would draw, negative for what a person would write.
 */
export const randomnessOf = (token: string) => {
  const used = token.match(/[\W_]/g) ?? [];
  const set = SYMBOL_SETS.find(({ symbols }) =>
    used.every((symbol) => symbols.includes(symbol)),
  );
  if (!set) return -Infinity;

  const choices = CLASSES.filter(({ members }) => members.test(token)).reduce(
    (sum, { size }) => sum + size,
    set.symbols.length,
  );
  const byChance = token.length * Math.log2(choices);
  return (
    readAsWriting(model, token).bits - byChance - set.doubt - formDoubt(token)
  );
};
