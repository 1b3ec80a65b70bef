/** Letters that Unicode does not decompose, but that people type without their stroke or ligature. */
const PLAIN_FORMS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ß: "ss",
  ς: "σ",
  // Phones type these in place of the straight ones.
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  ʼ: "'",
  "‐": "-",
  "‒": "-",
  "–": "-",
  "—": "-",
  "−": "-",
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join("")}]`,
  "g",
);

// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. Other marks, such as
// Devanagari vowels and kana voicing, make a different letter and so stay.
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cs}]/gu;
// Arabic, Persian, the scripts of India, Thai, Lao, Tibetan, Burmese and Khmer.
const ZEROS = Array.from("٠۰०০੦૦୦௦౦೦൦๐໐༠၀០", (zero) => zero.charCodeAt(0));
const OTHER_DIGITS = new RegExp(
  `[${ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join("")}]`,
  "g",
);
const CONTROLS = /\p{Cc}/gu;
/** From a character beyond plain ASCII to the end of its line. The rest needs only lower case. */
const BEYOND_ASCII = /[^ -~\t\r\n][^\t\r\n]*/g;

const plainDigit = (digit: string) => {
  const code = digit.charCodeAt(0);
  return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
};

const foldScripts = (text: string) =>
  text
    .replace(CONTROLS, " ")
    .replace(INVISIBLE, "")
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toUpperCase()
    .toLowerCase()
    .replace(OTHER_DIGITS, plainDigit)
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);

/**
 * Text as search compares it: without case, accents or width forms. Each character folds on its
 * own, so folding the parts of a text gives the parts of its folded form.
 */
export const fold = (text: string) =>
  text.replace(BEYOND_ASCII, foldScripts).toLowerCase();

const ESCAPES = /(?:%[\da-f]{2}){1,300}/gi;

/** `Caf%C3%A9` as a browser shows it. What is not UTF-8, such as `5%de`, stays. */
export const decodeEscapes = (text: string) =>
  text.replace(ESCAPES, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });

type Texts = (string | null | undefined)[];

/** The texts as one, with their escaped words once more, decoded. */
export const withDecoded = (...texts: Texts) => {
  const text = texts.filter(Boolean).join("\n");
  const isEscaped = (part: string) => part.search(ESCAPES) >= 0;
  const escaped = isEscaped(text) ? text.split(/\s+/).filter(isEscaped) : [];
  return [text, ...escaped.map(decodeEscapes)].join("\n");
};

/** What search looks through for a clip, given its name and its text or file name. */
export const searchable = (...texts: Texts) => fold(withDecoded(...texts));

/** The distinct folded words of a query, or of a text. Punctuation is part of a word. */
export const wordsOf = (text: string): string[] => [
  ...new Set(fold(text).match(/\S+/g)),
];
