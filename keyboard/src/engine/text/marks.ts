// How each mark joins its neighbours: whether it ends a word, and where it takes a space.
import { anyOf } from "@jackdaw/common/finds/patterns";

/** The sides on which a space belongs. A `paired` mark opens and closes by turns. */
type Spaces = "before" | "after" | "both" | "neither" | "paired";

/** For patterns. Near enough to `\p{L}` and its marks, which take 5 KB of bytecode at each use. */
export const LETTERS = "a-zA-Z\\u00c0-\\u1fff\\u3040-\\ud7ff";

/** Any code point of an emoji, but for a keycap's digit. */
export const EMOJI = /\p{Extended_Pictographic}|(?![\d#*])\p{Emoji_Component}/u;

const MARKS: { marks: RegExp; spaces: Spaces; endsWord: boolean }[] = [
  { marks: /\s/, spaces: "neither", endsWord: true },
  { marks: /[.,;:!?…)\]}”»]/, spaces: "after", endsWord: true },
  { marks: /[([{“‘«„¿¡]/, spaces: "before", endsWord: true },
  { marks: /"/, spaces: "paired", endsWord: true },
  { marks: /[-—]/, spaces: "neither", endsWord: true },
  { marks: /[–•]/, spaces: "both", endsWord: true },
  { marks: EMOJI, spaces: "both", endsWord: true },
  { marks: /[%‰°¢’]/, spaces: "after", endsWord: false },
  { marks: /[$€£¥₹₩#§~]/, spaces: "before", endsWord: false },
  { marks: /['*`]/, spaces: "paired", endsWord: false },
  { marks: /[/\\_@^]/, spaces: "neither", endsWord: false },
  // Words, and the signs that stand for one: & + = < >
  { marks: /./, spaces: "both", endsWord: false },
];

/** Of sites and files. Those that often begin a sentence, such as `it` and `me`, are left out. */
const ADDRESS_ENDING = new RegExp(
  `^${anyOf(`
    com? org net edu gov info biz io ai app dev tv xyz ly uk eu ca au nz de fr nl es ch jp cn ru br
    pdf txt md docx? xlsx? pptx? csv json xml html? css [jt]s py jpe?g png gif svg mp[34] zip exe
  `)}$`,
  "i",
);

/** Neighbours that belong together, whatever their marks would do apart. */
const BOUND: [left: RegExp, right: RegExp][] = [
  // tomorrow's, o'clock
  [new RegExp(`[0-9${LETTERS}]['’]$`), /^(s|t|d|m|ll?|re?|ve?)\b/i],
  [/\b[dloy]['’]$/i, /^/],
  // i.e., google.com, john.smith@, www.google, @example.shop
  [/\bi\.$/i, /^e$/i],
  [/\w\.$/, ADDRESS_ENDING],
  [/\w\.$/, /^[a-z]\w*[@/]/i],
  [/(\bwww|(\w@|\/\/)[\w-]+)\.$/i, /^/],
  // 1,000, +44, <3, <=, C#
  [/\d,$/, /^\d/],
  [/[+<>]$/, /^\d/],
  [/[&+=<>|]$/, /^[&+=<>|]/],
  [/(^|\s)[A-Fb-f]$/, /^[+#]/],
  // :-(
  [/ [:;]-?$/, /^[(DP]$/],
];

const APOSTROPHES = new RegExp(`(?<=[${LETTERS}])['’](?=[${LETTERS}])`, "g");
const SMILEY = /^[:;]-?(\)|[(DP]$)/;
const WHERE_QUOTES_OPEN = /(^|[\s([{“‘«„])["'*`]*$/;
/** An apostrophe after these is the word's own: `the dogs'`, `goin'`. */
const TAKES_APOSTROPHE = /(s|\w\win)$/i;

export const hasLetterOrDigit = (text: string) => /[\p{L}\p{N}]/u.test(text);

const rowOf = (mark: string) => MARKS.find(({ marks }) => marks.test(mark));

export const endsWord = (mark: string) => rowOf(mark)?.endsWord ?? false;

/** Whether the text ends inside a pair of this mark. */
export const isOpen = (mark: string, text: string) => {
  const line = text.slice(text.lastIndexOf("\n") + 1).replace(APOSTROPHES, "");
  if (mark === "’") return /‘[^’]*$/.test(line);
  const at = line.lastIndexOf(mark);
  return (
    at >= 0 &&
    (WHERE_QUOTES_OPEN.test(line.slice(0, at)) ||
      hasLetterOrDigit(line.charAt(at + 1)))
  );
};

const areBound = (left: string, right: string) =>
  BOUND.some(([ends, starts]) => starts.test(right) && ends.test(left));

const opensPair = (left: string, mark: string, rest: string) => {
  if (isOpen(mark, left) || /\d$/.test(left)) return false;
  return (
    mark !== "'" ||
    (hasLetterOrDigit(rest.charAt(0)) &&
      !TAKES_APOSTROPHE.test(left) &&
      !areBound(left + mark, rest))
  );
};

/** What belongs between two texts: a space or nothing. */
export const gapBetween = (left: string, right: string) => {
  const last = Array.from(left.slice(-2)).pop() ?? "";
  const [first = ""] = right;
  const leftSpaces = rowOf(last)?.spaces;
  const rightSpaces = SMILEY.test(right) ? "before" : rowOf(first)?.spaces;

  const leftEnds =
    leftSpaces === "paired"
      ? !WHERE_QUOTES_OPEN.test(left)
      : leftSpaces === "after" || leftSpaces === "both";
  const rightBegins =
    rightSpaces === "paired"
      ? opensPair(left, first, right.slice(1))
      : rightSpaces === "before" || rightSpaces === "both";
  const areEmoji = EMOJI.test(last) && EMOJI.test(first);
  return leftEnds && rightBegins && !areEmoji && !areBound(left, right)
    ? " "
    : "";
};

/** Puts the spaces around the marks that a text begins with. From its first word on, it stays as it is. */
export const spaced = (before: string, text: string): string => {
  const [first = ""] = text;
  const gap = gapBetween(before, text);
  if (first && !hasLetterOrDigit(first))
    return gap + first + spaced(before + gap + first, text.slice(first.length));

  // The full stop brought a capital, and has turned out to end no sentence.
  const isInAddress = !gap && before.endsWith(".") && !/^.[A-Z]/.test(text);
  return gap + (isInAddress ? text.replace(first, first.toLowerCase()) : text);
};
