// Tells the value after a label from the code and prose that only speak of one.
import {
  CODE_WORDS,
  eitherOf,
  GRAMMAR_WORDS,
  PASSWORD,
  REMARKS,
} from "./words";

const SHORTEST_VALUE = 4;

const whole = (...patterns: RegExp[]) =>
  new RegExp(`^(?:${eitherOf(...patterns)})$`, "i");

const STAND_IN = whole(
  // Variables and templates
  /\\?[$#][{(].*|\$[a-z_]+(?:[-:[].*)?|[{<[(][\w\s{}<>[\]()%=$.|'!/-]*|%[sv(].*|%\w+%/,
  // Masks and hints
  /[\W_x]+|\d{1,2}-\d{1,3}|\d+%|your[\W_]\D*|true|false|null|none/,
  // Places where the secret is kept
  /[~.]{0,2}\/[a-z.]+(?:\/.*)?|[a-z]:\\.*|\w+:\/\/.*|[\w.+-]+@[a-z.-]+\.[a-z]{2,3}/,
);
const OWN_NAME = whole(
  PASSWORD,
  /(?:my|the|your|user|[a-z_]+_)?(?:pass|pwd|password|api[_-]?key)|!secret|required\|.*/,
);

/** Whether text in a place that only a secret can take is the secret itself. */
export const isFilledIn = (value: string) =>
  value.length >= SHORTEST_VALUE && !STAND_IN.test(value);

/** The same for a place that a remark or a type could take as well. */
export const isSpelledOut = (value: string) =>
  isFilledIn(value) &&
  !OWN_NAME.test(value) &&
  ![GRAMMAR_WORDS, REMARKS, CODE_WORDS].some((words) =>
    words.has(value.toLowerCase()),
  );

/** The same for a place that any word could take. */
export const looksMadeUp = (value: string) =>
  /^(?=.*\d)(?=.*[a-z])(?!0x|\d+-[a-z]+$)[\w!@#$%^&*+/-]{7,}=*$/i.test(value) &&
  isFilledIn(value);

const NAME = /^[!&*@:]{0,2}[a-z_$][\w$]*(?:(?:[?!]?\.|->|::)#?[a-z_$][\w$]*)*/i;
const FIELD = /^(?:self|this)\b|\w\W+(?:env|value|text|data)\b/i;
const NAMES_A_SECRET = /pass|pwd|secret|token|key/i;

/** Whether the rest of a line reads as an expression: `getKey()`, `user.password`, `entered,`. */
export const isExpression = (rest: string) => {
  const name = NAME.exec(rest)?.[0];
  if (!name) return false;
  const after = rest.slice(name.length);
  if (/^(?:\??\.?[([]|<\w)/.test(after)) return true;
  if (/\d/.test(name)) return name.includes(".") && NAMES_A_SECRET.test(name);
  return (
    /^!?(?:[)}]|[,;]\s*(?:$|\/\/|#|\w+\??[=,:])| [|?&=+{}])/.test(after) ||
    (/^[\s,;]|^$/.test(after) &&
      (FIELD.test(name) ||
        (/^[a-z]+[A-Z]|[_.>:]/.test(name) && NAMES_A_SECRET.test(name))))
  );
};

/** A word as it stands in a sentence, with no digit, symbol or inner capital. */
export const isPlainWord = (word: string) =>
  !/[\d!-&*+<-@^_|~]|[a-z][A-Z]/.test(word);

/** Whether words read as a sentence, and not as a passphrase. */
export const isSentence = (words: string[]) =>
  words.some(
    (word) =>
      GRAMMAR_WORDS.has(word.toLowerCase()) ||
      CODE_WORDS.has(word.toLowerCase()) ||
      /^(?:pass\w*|keys?|secrets?|char\w*|letters|digits)\W*$/i.test(word) ||
      PASSWORD.test(word),
  );
