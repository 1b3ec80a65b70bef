import { byCost, costToByte } from "../cost";
import { ALPHABET, keysOf } from "../keys";
import { capitalize } from "../spelling";
import { type Lexicon, WordKind } from "./lexicon";

export interface Entry {
  spelling: string;
  cost: number;
  /** Why the word is never offered. */
  restriction?: "unlisted" | "offensive";
}

interface Node {
  symbol: number;
  /** The letters above its children. */
  depth: number;
  /** The words at or below it, cheapest first. */
  members: [Member, ...Member[]];
}

interface Member {
  entry: Entry;
  keys: string;
}

const kindOf = ({ entry: { spelling, restriction }, keys }: Member) => {
  if (restriction) return WordKind[restriction];
  if (spelling === keys) return WordKind.lowerCase;
  return spelling === capitalize(keys)
    ? WordKind.capitalized
    : WordKind.irregular;
};

const childrenOf = ({ depth, members }: Node) => {
  const children: Node[] = [];
  const branches: (Node | undefined)[] = [];
  for (const member of members) {
    const key = member.keys[depth];
    const symbol = key ? ALPHABET.indexOf(key) : kindOf(member);
    const branch = branches[symbol];
    if (branch) {
      branch.members.push(member);
      continue;
    }
    const child: Node = { symbol, depth: depth + 1, members: [member] };
    children.push(child);
    if (key) branches[symbol] = child;
  }
  return children;
};

/** Packs words into a lexicon, and tells which number each was given. */
export const buildLexicon = (entries: readonly Entry[]) => {
  const [first, ...others] = [...entries]
    .sort(byCost)
    .map((entry) => ({ entry, keys: keysOf(entry.spelling) }));
  const nodes: Node[] = first
    ? [{ symbol: 0, depth: 0, members: [first, ...others] }]
    : [];
  const numbers = new Map<Entry, number>();
  const firstChildren: number[] = [];
  const irregularWords: number[] = [];
  const irregularStarts = [0];
  let irregularText = "";

  // The list grows while it is walked, which makes the order breadth first.
  for (const node of nodes) {
    const number = firstChildren.push(nodes.length) - 1;
    if (node.symbol < WordKind.lowerCase) {
      nodes.push(...childrenOf(node));
      continue;
    }
    const { entry } = node.members[0];
    numbers.set(entry, number);
    if (node.symbol !== WordKind.irregular) continue;
    irregularText += entry.spelling;
    irregularWords.push(number);
    irregularStarts.push(irregularText.length);
  }
  firstChildren.push(nodes.length);

  const lexicon: Lexicon = {
    symbols: new Uint8Array(nodes.map(({ symbol }) => symbol)),
    costs: new Uint8Array(
      nodes.map(({ members }) => costToByte(members[0].entry.cost)),
    ),
    firstChildren: new Int32Array(firstChildren),
    irregularWords: new Int32Array(irregularWords),
    irregularStarts: new Int32Array(irregularStarts),
    irregularText: Uint16Array.from(irregularText, (unit) =>
      unit.charCodeAt(0),
    ),
  };
  return { lexicon, numbers };
};
