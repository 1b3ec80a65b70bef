/** How likely each character is after the few before it. */
export interface Chain {
  alphabet: string;
  /** For each context, a base-36 digit for each character of the alphabet: its cost in half bits. */
  rows: Record<string, string>;
}

/** Stands before a text's first character and after its last. */
export const EDGE = " ";
export const LONGEST_CONTEXT = 3;

// A chain is stored as one string, which takes a third less bytecode than an object.
export const pack = ({ alphabet, rows }: Chain) =>
  [alphabet, ...Object.entries(rows).map((row) => row.join("\t"))].join("\n");

export const unpack = (packed: string): Chain => {
  const [alphabet = "", ...lines] = packed.split("\n");
  const rows = lines.map((line) => line.split("\t") as [string, string]);
  return { alphabet, rows: Object.fromEntries(rows) };
};

const rowAfter = (chain: Chain, context: string): string =>
  chain.rows[context] ?? rowAfter(chain, context.slice(1));

/** The bits that it takes to go on from `before` with `text`. */
export const costAfter = (chain: Chain, before: string, text: string) => {
  let context = before;
  let halfBits = 0;
  for (const character of text) {
    context = context.slice(-LONGEST_CONTEXT);
    const column = chain.alphabet.indexOf(character);
    halfBits += parseInt(rowAfter(chain, context).charAt(column), 36);
    context += character;
  }
  return halfBits / 2;
};
