/** The letters that follow each of a to z in all but a few words and names. */
const USUAL_FOLLOWERS = `
  abcdfgiklmnprstuvwxy abceilorsuy acehiklorstuy acdefgilorsuvy abcdefghijklmnopqrstuvwxy
  aefilortuy aeghilnorsu aehimorstuy abcdefgklmnoprstvxz aeosu aeilos abcdeilopstuvy abeilmopsuy
  abcdefgiklmnoprstuvy abcdfgiklmnoprstuvwx acdehiloprstuy u abcdefgiklmnoprstuvy
  acefhiklmnopstuwy acefhilmnoprstuwy abcdefgilmnprst aeio aehinors ceipt aceimnopst aeio
`
  .trim()
  .split(/\s+/);

const isUsualPair = (pair: string) =>
  USUAL_FOLLOWERS[pair.charCodeAt(0) - "a".charCodeAt(0)]?.includes(
    pair.charAt(1),
  );

/**
 * How much likelier a pair of neighbours is in a generated password than in a name, in bits, as
 * counted in generators' output and in software manuals. The first row that fits counts.
 */
const EVIDENCE: [pair: RegExp, bits: number][] = [
  [/[a-z][A-Z]/, 2],
  [/[A-Z][A-Z]/, 0.5],
  [/[a-z][a-z]|\d\d/i, -2],
  [/[_./-]/, -1],
  [/[a-z]\d|[a-z\d][!@#$%^&*~?]/i, 3.5],
  [/[a-z\d]/i, 2],
];
/** For two letters that no word has side by side, unless a capital starts a new word there. */
const UNUSUAL_PAIR_BITS = 3.5;

const evidenceIn = (pair: string) =>
  /[a-zA-Z][a-z]|[A-Z][A-Z]/.test(pair) && !isUsualPair(pair.toLowerCase())
    ? UNUSUAL_PAIR_BITS
    : (EVIDENCE.find(([pattern]) => pattern.test(pair))?.[1] ?? 0);

/** Terms of computing that read as noise. A generator seldom draws one by chance. */
const JARGON =
  /[Ii][Pp]v[46]|[IiLlAa]1[018][ny]|[Kk]8s|(?:SHA|Sha|sha|AES|Aes|aes|RSA|Rsa|rsa)\d{3,4}|(?:UTF|Utf|utf)(?:8|16)|[Xx](?:64|86|509)|HTTP[S23]?|HTML5?|JSON|UUID|USB|HDMI|SSL|TLS|XML|SQL|[GMk]Hz/g;
/** Takes a term's place, as a word that any name might hold. */
const PLAIN_WORD = "Term";

/** Positive for what a generator would draw, negative for what a person would write. */
export const randomnessOf = (token: string) => {
  const plain = token.replace(JARGON, PLAIN_WORD);
  let bits = 0;
  for (let at = 1; at < plain.length; at += 1)
    bits += evidenceIn(plain.slice(at - 1, at + 1));
  return bits;
};
