import { wordlist as commonWords } from "@scure/bip39/wordlists/english.js";
import { model, randomnessOf } from "./randomness";
import { wordBits } from "./writing";

/** Shorter mixes of letters and digits are mostly the ids of videos and short links. */
const CANDIDATE =
  /^(?:[!-~]{12,128}|(?=.{8,11}$)(?=.*\d)(?=.*[a-z])(?=.*[!@#$%^&*])[!-~]+)$/;

/** Hashes and parcel numbers, which nothing tells from a password in one case. */
const ONE_CASE = /^(?:[a-z\d]+|[A-Z\d]+)$/;

/** People repeat themselves, as in `hahaha`, `------` and `****1234`. Generators hardly do. */
const REPETITION = /(.{2,6})\1\1|\*{4}/;

/** Styles that are made to be easy to type, and so do not look random. */
const KNOWN_STYLES = [
  // Apple: hupvEw-fodne1-qabjyg
  /^(?=[^A-Z]*[A-Z][^A-Z]*$)(?=\D*\d\D*$)[a-zA-Z\d]{6}(?:-[a-zA-Z\d]{6}){2}$/,
  // 1Password: kxq7PWD.mbv!ypr4zht
  /^(?=.*\d)(?=.*[a-z])(?=.*[A-Z])(?:(?:[a-z]{3}|[A-Z]{3})(?:[\d!@.*_-]|$)){4,}$/,
  // A passphrase with the digit that sites demand: Unsaid-Gecko4-Hurling-Atrium
  /^(?=.*\d)[A-Z][a-z]{2,8}\d?([-.])(?:[A-Z][a-z]{2,8}\d?(?:\1|$)){3,}$/,
  // A word dressed up to pass a site's rules: Summer2027!
  /^(?=.*[a-z])[A-Z][a-zA-Z@$013]{3,}(?:\d{1,4}[!@#$&*]{1,2}|[!@$&*]\d{1,4})$/,
];

/** Whole tokens that may be as random as they like. A generator all but never draws these forms. */
const ORDINARY_FORMS = [
  // E-mail address
  /^[\w.+-]+@(?:[a-z\d-]{2,}\.)+(?:[a-z]{2,3}|info|email)$/,
  // Link without its scheme
  /^(?:[a-z\d-]+\.)+[a-z]{2,6}\/[\w./?=&%-]+$/,
  // File name
  /^[\w./()+-]+\.(?:pdf|jpe?g|png|gif|web[pm]|heic|svg|mp[34]|m4a|mkv|mov|docx?|xlsx?|pptx?|txt|csv|zip|tar\.gz|json|html|css|[jt]sx?|JPE?G|PNG|PDF|HEIC|MOV|MP4)$/,
  // Path
  /^(?:[~.]{0,2}\/[\w.-]+\/|[A-Z]:\\|\\\\)[\w./\\$-]+$/,
  // Hash or wallet address
  /^(?:0x[\da-fA-F]+|(?:sha|SHA)\d+[-:][\w+/=]+|Qm\w{44}|[13][^\W_0OIl]{33})$/,
  // Network address or code
  /^(?:(?:[\da-f]{0,4}:){4,7}[\da-f]{1,4}(?:[%/]\w+)?|WIFI:.+;)$/,
  // Network name with its band
  /^[\w.-]+[-_](?:2\.4|24?|5)G(?:Hz)?(?:[-_][\w.-]+)?$/,
  // An id that names its kind, such as cus_…
  /^(?:[a-z]{3,12}[_-]|(?:ch|pi|pm|in)_)(?:[a-zA-Z\d]{14}|[a-zA-Z\d]{22,29})$/,
  // Spreadsheet formula
  /^=(?:\$?[A-Z]{1,2}\$?\d+\b|[A-Z]{2,}\(|[\d.,:;%()^*/+-])+$/,
  // Algebra
  /^(?=.*[a-z])(?=.*[=^*+])(?:(?:sin|cos|tan|log|exp|sqrt|[a-z]{1,2})\b|[\d.,()^*/+=-])+$/i,
  // Chemical formula or reaction
  /^\d?(?:\(?(?:[CHNOPSKF]|Na|Cl|Ca|Mg|Fe|Al|Si|Cu|Zn|Br)\d{0,3}(?:\)\d)?(?:(?:\+|->|=)\d?)?)+$/,
  // Date format
  /^(?:(?:yy|YY|MM|dd|DD|HH|hh|mm|ss|SSS)[-/:.'TZ]{0,3})+$/,
];

/** Six or more words, as long as those of a dice list and with no short one to make a phrase. */
const isPassphrase = (token: string) =>
  /^[a-z]{3,9}(?:-[a-z]{3,9}){5,}$/.test(token) &&
  !/\b(?:the|and|for|with|from|not|your|how)\b/.test(token) &&
  token.length / token.split("-").length >= 7;

/** Four groups of four letters, as Google and Apple give them to other apps. */
const APP_PASSWORD = /^[a-z]{4}([ \xa0-])[a-z]{4}\1[a-z]{4}\1[a-z]{4}$/;
/** Four such words cost about 70 bits, and four drawn by chance about 115. */
const APP_PASSWORD_BITS = 92;

const isAppPassword = (text: string) => {
  if (!APP_PASSWORD.test(text)) return false;
  const groups = text.split(/\W/);
  const bits = groups.reduce((sum, group) => sum + wordBits(model, group), 0);
  const words = groups.filter((group) => commonWords.includes(group));
  return bits > APP_PASSWORD_BITS && words.length < 2;
};

/** Whether a text on its own is most likely a password. */
export const isPasswordShaped = (text: string) => {
  if (isAppPassword(text)) return true;
  if (!CANDIDATE.test(text) || ONE_CASE.test(text) || REPETITION.test(text))
    return false;
  if (isPassphrase(text) || KNOWN_STYLES.some((style) => style.test(text)))
    return true;
  return (
    !ORDINARY_FORMS.some((form) => form.test(text)) && randomnessOf(text) > 0
  );
};
