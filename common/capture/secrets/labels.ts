import { isPasswordShaped } from "./passwordShape";
import { isExpression, isFilledIn, isPlainWord, isSentence } from "./values";
import { anyOf, PASSWORD } from "./words";

const SURE_NAMES = anyOf(
  PASSWORD,
  /p(?:s?wd|(?<![a-z]p)(?:w|sk))/,
  // "Pass" also means a ticket or a round, so it has to open its phrase or follow a user name.
  /pass(?<=(?:^|[\n_.,;|/{"'*]|wi-?fi|(?:user|login|name)[:=] ?\S{1,40}) {0,12}pass)/,
  /key(?<=(?:api|access|account|encryption|network|private|secret|security|shared|wi-?fi|wpa2?)[ _-]?key)/,
  /secret(?<=(?:[_.-]|api ?|app ?|client ?|jwt)secret)/,
  /token(?<=(?:access|api|auth|refresh)[ _-]?token)/,
);
/** These have harmless meanings too, so their value has to look the part. */
const VAGUE_NAMES = /pass(?:code)?|secret|token|bearer|authorization: basic/;

/** `: `, `" => `, `: string = ` */
const SIGN =
  /["'*\]]{0,3}(?:: ?\w{1,12}(?= =)| is)?[ \t]{0,30}(?::=|=>|[:=：](?![:=] ))(?:\*\*(?= ))?[ \t]{0,30}/;
const VERB =
  /(?:['’]s| is| was| will be|(?: is| was| has been)?(?: (?:re)?set| changed)? to)(?: now| still| just)? /;
const GAP = /(?: [-–] |[ \t]{1,30})(?=\S{7})|(?=[\r\n]{1,4}\S{7})/;
/** "The password for the guest network is …" */
const PURPOSE = / (?:for|to|of|on) [^\n:=,]{1,40}?(?=:| is\b)/;

/** The first three letters of every name. Hermes rules these out three times as fast as the names. */
const START = /(?=[pkwmcshlştba][aswoeöiu][sdkncytfa\W]|[п密パ비])/;

const LABEL = new RegExp(
  `${START.source}(?:(${SURE_NAMES})|${VAGUE_NAMES.source})(?:${PURPOSE.source})?` +
    `(?:(${SIGN.source})|(${VERB.source})|${GAP.source})`,
  "gi",
);

/** Characters on each side of a label that are looked at, which keeps the search linear. */
const REACH = 300;
const LEAD = 40;

/** A meeting's password is sent to all who may join. */
const INVITATION = /(?:meeting|webinar)[ -](?:id|number|password)|[?&]pwd=/i;
const ONE_TIME = /one[- ]time $|动态$/i;
const IN_LINK = /[?&#/~][\w.;-]*$/;
const DECLARATION = /\b(?:const|let|var|val|self|this|if|not)[ .]+[\w$]*$/;
/** Any password, as in "a good password is …" or "if the password is …". */
const IN_GENERAL =
  /\b(?:an?|any|every|no|if|when|whether|unless|forg[eo]t) (?:\w+ ){0,2}$/i;

const QUOTED = /^(?:"(.*?)"|'(.*?)'|`(.*?)`|[“‘«„](.*?)[”’»“])(?!\w)/;
const CLAUSE_END =
  /[.,;:!?)"']*$|[.,;!?] | (?:[^\w\s]|(?:and|but|for|if|then)\b|\w+[:=])|\t| {2}/;
const PARTICIPLE = /\w{3}ed$/;
const ADJECTIVE = /\w{3}(?:[ai]ble|ive|ing|ous|ful|less|ial|[ao]ry)$/;

interface Label {
  /** What stands before the name, on its line. */
  lead: string;
  /** Missing for a vague name. */
  name?: string;
  sign?: string;
  verb?: string;
  rest: string;
}

const mixesLettersAndDigits = (value: string) =>
  /^(?=.*\d)(?=.*[a-z])(?!0x)[\w!@#$%^&*+/-]{7,}=*$/i.test(value) &&
  !/^\d+-[a-z]+$/i.test(value);

/** `DB_PASSWORD=x`, `;Password=x` and `--password=x` hold text as it is, where code would name it. */
const isSetting = ({ lead, name = "", sign }: Label) =>
  sign === "=" && (name === name.toUpperCase() || /(?:; ?|[?&-])$/.test(lead));

/** Plain words are the value only if they stand alone: "is sunshine", but not "is on the fridge". */
const standsAlone = ({ lead, verb, rest }: Label) => {
  const words = rest.slice(0, rest.search(CLAUSE_END)).split(" ");
  const [first = ""] = words;
  if (IN_GENERAL.test(lead) || PARTICIPLE.test(first)) return false;
  if (verb && (ADJECTIVE.test(first) || verb.endsWith(" to "))) return false;
  if (words.length === 1) return isFilledIn(first);

  const opensLine = !verb && /^(?:[\w-]+ )?$/.test(lead);
  return words.length >= (opensLine ? 2 : 4) && !isSentence(words);
};

const givesValue = (label: Label) => {
  const { lead, name, sign, verb, rest } = label;
  const quoted = QUOTED.exec(rest)?.slice(1).join("");
  const token = quoted ?? rest.split(/\s/, 1).join("");
  const value = quoted ?? token.replace(/["`;].*|\\n.*|[.,:!?)']+$/g, "");

  // In `"Password: " + typed`, the quote ends a string.
  if (/^["'`]?[\s,;)+.]|^'/.test(quoted ?? rest))
    return isPasswordShaped(token);
  const isCode =
    quoted === undefined &&
    !isSetting(label) &&
    (isExpression(rest) || (!verb && DECLARATION.test(lead)));
  if (isCode) return !/[,;]$/.test(token) && isPasswordShaped(token);
  if (isPasswordShaped(token) || isPasswordShaped(rest)) return true;

  if (!name || !(sign ?? verb))
    return isFilledIn(value) && mixesLettersAndDigits(value);
  if (quoted?.includes(" ") && isSentence(quoted.split(" "))) return false;
  return quoted !== undefined || isSetting(label) || !isPlainWord(value)
    ? isFilledIn(value)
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

/** Whether the text itself says that something in it is a password or a key. */
export const labelsSecret = (text: string) => {
  for (const match of text.matchAll(LABEL)) {
    const [whole, name, sign, verb] = match;
    const end = match.index + whole.length;
    const before = text.slice(Math.max(match.index - REACH, 0), match.index);
    const after = text.slice(end, end + REACH);
    const lead = before.slice(before.lastIndexOf("\n") + 1).slice(-LEAD);

    const signsLink =
      sign === "=" && IN_LINK.test(lead) && !PASSWORD.test(whole);
    if (signsLink || ONE_TIME.test(lead)) continue;
    if (
      givesValue({ lead, name, sign, verb, rest: restOf(after, sign) }) &&
      !INVITATION.test(before + whole + after)
    )
      return true;
  }
  return false;
};
