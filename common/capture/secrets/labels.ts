import { isPasswordShaped } from "./passwordShape";
import type { Clue } from "./scan";
import {
  isExpression,
  isFilledIn,
  isPlainWord,
  isSentence,
  isSpelledOut,
  looksMadeUp,
} from "./values";
import { eitherOf, listOf, PASSWORD } from "./words";

const SURE_NAMES = eitherOf(
  PASSWORD,
  /p(?:s?wd|(?<![a-z]p)(?:\/?w|sk))/,
  // "Pass" also ends other words, and means a ticket or a round.
  /pass(?<=(?:wi-?fi |db|user|admin|smtp)pass)/,
  /pass(?=["'*]{0,2} ?[:=])(?<!(?:[a-z]|(?:ing|day|ski|bus|rail|season|mountain|first|second|third|last|final|next|this|each|one|single|tests?|to|--)[ -])pass)/,
  /key(?<=(?:api|access|account|encryption|network|private|secret|security|shared|wi-?fi|wpa2?)[ _-]?key)/,
  /secret(?<=(?:[_.-]|api ?|app ?|client ?|jwt)secret)/,
  /token(?<=(?:access|api|auth|refresh)[ _-]?token)/,
);
/** These have harmless meanings too, so their value has to look the part. */
const VAGUE_NAMES =
  /pass(?:code)?|secret|token|bearer|authorization: basic|key(?==\S{16})(?<=(?<!public)_key)/;

/** `: `, `" => `, `: string = ` */
const SIGN =
  /["'*\]]{0,3}(?:: ?\w{1,12}(?= =)| is)?[ \t]{0,30}(?::=|=>|→|[:=：](?![:=] ))(?:\*\*(?= ))?[ \t]{0,30}/;
const VERB =
  /(?:['’]s| is| was| will be|(?: is| was| has been)?(?: (?:re)?set| changed)? to)(?: now| still| just)? /;
const GAP =
  /(?: (?:->?|–|ist|est?|lautet) |[ \t]{1,30})(?=\S{7})|(?=[\r\n]{1,4}\S{7})/;
/** "The password for the guest network is …" */
const PURPOSE =
  / (?:for|to|of|on) [^\n:=,]{1,40}?(?=:| is\b)| \([\w .]{1,30}\)/;

const LABEL = new RegExp(
  `(${SURE_NAMES}|(${VAGUE_NAMES.source}))(?:${PURPOSE.source})?` +
    `(?:(${SIGN.source})|(${VERB.source})|${GAP.source})`,
  "iy",
);

/** Characters on each side of a label that are looked at, which keeps the search linear. */
const REACH = 300;
const LEAD = 40;

/** A meeting's password is sent to all who may join. */
const INVITATION = /(?:meeting|webinar)[ -](?:id|number|password)|[?&]pwd=/i;
/** A one-time password is a code, and 1Password an app. */
const OTHER_THING = /(?:one[- ]time |动态|\b1)$/i;
const IN_LINK = /[?&#/~][\w.;-]*$/;
const DECLARATION = /\b(?:const|let|var|val|self|this|if|not)[ .]+[\w$]*$/;
/** Any password, as in "a good password is …" or "if the password is …". */
const IN_GENERAL =
  /\b(?:an?|any|every|no|if|when|whether|unless) (?:\w+ ){0,2}$/i;
/** What follows is about the password, as in "Forgot password: help". */
const TOPIC = /\b(?:forg[eo]t|lost|change|re:|subject:) (?:\w+ )?$/i;

/** In `"Password: " + typed`, the quote opens nothing. */
const STRING_END = /^["'`][\s,;)+.]/;
const AFTER_VALUE = /["`;].*|\\n.*|[.,:!?)']+$/g;
const QUOTED = /^(?:"(.*?)"|'(.*?)'|`(.*?)`|[“‘«„](.*?)[”’»“])(?!\w)/;
const CLAUSE_END =
  /[.,;:!?)"']*$|[.,;!?] | (?:[^\w\s]|(?:and|but|for|if|then|so|btw|let|thanks|enjoy)\b|\w+[:=])|\t| {2}/;
const PARTICIPLE = /\w{3}ed$/;
const ADJECTIVE = /\w{3}(?:[ai]ble|ive|ing|ous|ful|less|ial|[ao]ry)$/;

interface Label {
  /** What stands before the name, on its line. */
  lead: string;
  name: string;
  isVague: boolean;
  sign?: string;
  verb?: string;
  rest: string;
}

/** `DB_PASSWORD=x`, `;Password=x` and `--password=x` hold text as it is, where code would name it. */
const isSetting = ({ lead, name, isVague, sign }: Label) =>
  sign === "=" &&
  (name === name.toUpperCase() || (!isVague && /(?:; ?|[?&-])$/.test(lead)));

/** Plain words are the value only if they stand alone: "is sunshine", but not "is on the fridge". */
const standsAlone = ({ lead, verb, rest }: Label) => {
  const words = rest.slice(0, rest.search(CLAUSE_END)).split(" ");
  const [first = ""] = words;
  const describes = verb
    ? IN_GENERAL.test(lead) || ADJECTIVE.test(first) || verb.endsWith(" to ")
    : TOPIC.test(lead);
  if (describes || PARTICIPLE.test(first)) return false;
  if (words.length === 1) return isSpelledOut(first);

  const opensLine = !verb && /^(?:[\w-]+ )?$/.test(lead);
  return words.length >= (opensLine ? 3 : 4) && !isSentence(words);
};

const givesValue = (label: Label) => {
  const { lead, isVague, sign, verb, rest } = label;
  const quoted = QUOTED.exec(rest)?.slice(1).join("");
  const token = quoted ?? rest.split(/\s/, 1).join("");
  const value = quoted ?? token.replace(AFTER_VALUE, "");

  const isLiteral = quoted !== undefined || isSetting(label);
  const isCode =
    STRING_END.test(rest) ||
    (!isLiteral && (isExpression(rest) || (!verb && DECLARATION.test(lead))));
  if (isCode) return isPasswordShaped(token);
  if (isPasswordShaped(token) || isPasswordShaped(rest)) return true;

  if (isSetting(label)) return isFilledIn(value);
  if (isVague || !(sign ?? verb)) return looksMadeUp(value);
  if (quoted?.includes(" "))
    return isFilledIn(quoted) && !isSentence(quoted.split(" "));
  return isLiteral || !isPlainWord(value)
    ? isSpelledOut(value)
    : standsAlone(label);
};

const NEXT_LINE = /^(?:\r?\n){1,2}(\S*[^\s:])(?:\r?\n|$)/;

/** A value may stand alone on the line under its label, but `NAME=` is an empty setting. */
const restOf = (after: string, sign = "") =>
  (sign.includes("=") ? null : NEXT_LINE.exec(after)?.[1]) ??
  after
    .split(/[\r\n]/, 1)
    .join("")
    .trimEnd();

/** The text itself says that something in it is a password or a key. */
export const labelledSecret: Clue = {
  openings: listOf(`
    pass pw p/w psw psk key secret token bearer authorization kennwort wachtwoord mot contraseña
    senha hasło heslo lösenord salasana şifre пароль 密码 密碼 パスワード 비밀번호
  `),
  pattern: LABEL,
  showsSecret: (match) => {
    const [whole, name = "", vagueName, sign, verb] = match;
    const { input: text, index: start } = match;
    const end = start + whole.length;
    const before = text.slice(Math.max(start - REACH, 0), start);
    const after = text.slice(end, end + REACH);
    const lead = before.slice(before.lastIndexOf("\n") + 1).slice(-LEAD);

    const signsLink =
      sign === "=" && IN_LINK.test(lead) && !PASSWORD.test(whole);
    if (signsLink || OTHER_THING.test(lead)) return false;
    const isVague = name === vagueName;
    const rest = restOf(after, sign);
    return (
      givesValue({ lead, name, isVague, sign, verb, rest }) &&
      !INVITATION.test(before + whole + after)
    );
  },
};
