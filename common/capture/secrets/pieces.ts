import { eitherOf } from "./words";

/** Terms that are much commoner than their letters suggest. A generator seldom draws one. */
const JARGON = new RegExp(
  eitherOf(
    /[Ii][Pp]v[46]|[IiLlAa]1[018][ny]|[Kk]8s|(?:SHA|Sha|sha|AES|Aes|aes|RSA|Rsa|rsa)\d{3,4}|(?:UTF|Utf|utf)(?:8|16)|[Xx](?:64|86|509)/,
    /HTTPS?|HTML|JSON|HDMI|UUID|USB|SSL|TLS|XML|SQL|Array|Buffer|Config|Data|Error|File|List|Name|Type|User|Value|Cfg|Ctx|Idx|Msg|Ptr|Src|Vpc/,
    /WiFi|FRITZ|[GMk]Hz|^(?:2?4|[25])G(?:Hz)?$/,
  ),
);

/** What people write with letters and digits, each under its letter in a token's outline. */
const WRITTEN = {
  j: JARGON,
  A: /[A-Z]{2,}(?![a-z])/,
  C: /[A-Z][a-z]+/,
  a: /[a-z]{2,}/,
  X: /[A-Z]/,
  x: /[a-z]/,
  N: /\d{2,}/,
  n: /\d/,
};
const KINDS = Object.keys(WRITTEN);
const PIECE = new RegExp(
  Object.values(WRITTEN)
    .map(({ source }) => `(${source})`)
    .join("|"),
  "g",
);

/** What machines put into ordinary tokens: hashes, order numbers, the ends of network names. */
const IDS = [
  { kind: "h", form: /^(?:[\da-f]{2,}|[\dA-F]{2,})$/, bitsEach: 4 },
  { kind: "I", form: /^[\dA-Z]{4,}$/, bitsEach: 5.3 },
  { kind: "i", form: /^[\da-z]{4,}$/, bitsEach: 5.3 },
  { kind: "M", form: /^.{4,}$/, bitsEach: 6.6 },
];

export interface Piece {
  text: string;
  kind: string;
  /** What a character of an id costs: a little more than drawing it, since long ids are rarer. */
  bitsEach?: number;
}

const writtenPieces = (run: string): Piece[] =>
  Array.from(run.matchAll(PIECE), ([text, ...groups]) => ({
    text,
    kind: KINDS[groups.findIndex(Boolean)] ?? "",
  }));

/** The lengths of the serial numbers that are joined to a name without a symbol. */
const SERIAL_LENGTHS = [4, 5, 6];

/** A number is no id. Nor is a long run of letters in one case, since a machine would have drawn a digit. */
const NO_ID = /^(?:\d*|[a-z]{7,}|[A-Z]{7,})$/;

/** The ways to read a run of letters and digits: as words and numbers, as an id, or as one and then the other. */
export const readingsOf = (run: string): Piece[][] => [
  writtenPieces(run),
  ...[run.length, ...SERIAL_LENGTHS.filter((length) => length + 2 < run.length)]
    .map((length) => run.slice(-length))
    .filter((text) => !NO_ID.test(text))
    .flatMap((text) =>
      IDS.filter(({ form }) => form.test(text)).map(({ kind, bitsEach }) => [
        ...writtenPieces(run.slice(0, -text.length)),
        { text, kind, bitsEach },
      ]),
    ),
];

export const outlineOf = (pieces: Piece[]) =>
  pieces.map(({ kind }) => kind).join("");

export const isWord = ({ kind }: Piece) => "aAC".includes(kind);

export const isJargon = ({ kind }: Piece) => kind === "j";
