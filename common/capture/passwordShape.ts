import { randomnessOf } from "./randomness";

/** The randomness from which a token counts as generated. */
const LEAST_BITS = 5;

/** Shorter mixes of letters and digits are mostly the ids of videos and short links. */
const CANDIDATE =
  /^(?:[!-~]{12,128}|(?=.{8,11}$)(?=.*\d)(?=.*[!@#$%^&*])[!-~]+)$/;

/** Styles that are made to be easy to type, and so do not look random. */
const KNOWN_STYLES = [
  // Apple: hupvEw-fodne1-qabjyg
  /^(?=[^A-Z]*[A-Z][^A-Z]*$)(?=\D*\d\D*$)[a-zA-Z\d]{6}(?:-[a-zA-Z\d]{6}){2}$/,
  // 1Password: kxq7PWD.mbv!ypr4zht
  /^(?=.*\d)(?:(?:[a-z]{3}|[A-Z]{3})(?:[\d!@.*_-]|$)){4,}$/,
  // A passphrase with the digit that sites demand: Unsaid-Gecko4-Hurling-Atrium
  /^(?=.*\d)[A-Z][a-z]{2,8}\d?([-.])(?:[A-Z][a-z]{2,8}\d?(?:\1|$)){3,}$/,
  // A word dressed up to pass a site's rules: Summer2027!
  /^[A-Z][a-zA-Z@$013]{3,}(?:\d{1,4}[!@#$&*]{1,2}|[!@$&*]\d{1,4})$/,
];

/** What can look random, but has a plain meaning. */
const ORDINARY_FORMS = [
  // E-mail address
  /^[\w.+-]+@(?:[a-zA-Z][a-z\d-]+\.)+[a-z]{2,10}$/,
  // File name
  /^[\w.()+-]+\.(?:[a-z]{3,4}|[jt]s|md|py|gz|mp[34]|m4a|JPE?G|PNG|PDF|HEIC|MOV|MP4)$/,
  // Path
  /^(?:[~.]{0,2}\/[\w.-]+\/|[A-Z]:\\|\\\\)|[a-z]{3}\/[a-z]{3}|:\/\//,
  // Hash or wallet address
  /^(?:(?:0x)?[\da-fA-F:-]{24,}$|sha\d+[-:]|SHA256:|Qm\w{44}$|[13]\w{32,33}$)/,
  // An id that names its kind, such as cus_… or order-…
  /^[a-z]{2,12}[_:-][a-zA-Z\d]+$/,
  // Parts that each keep to one case: Order#A1B2C3D4, GHSA-9wx4-h78v
  /^(?:(?:[A-Z\d]+|[A-Z][a-z]+\d*|\d*[a-z][a-z\d]*)(?:[_:#./-]|$))+$/,
  // A name in code, known by a word that such names are built from: ec2VpcIdV2List
  /^(?=\w+$).*(?:Array|Buffer|Client|Config|Data|Error|Event|File|From|List|Name|Object|Server|String|Type|User|Value)/,
  // Formula or call
  /^(?:=[A-Z$(]|[a-zA-Z]\w?=|[\w.]+\()[\w$:;,.!"<>=()^*/+-]+$/,
  // Algebra, a reaction or a cell's address
  /^[\w()^*/+.-]*(?:\^2[+=/)-]|->)[\w()^*/+.=-]+$|\$[A-Z]\$\d/,
  // Code, markup or a date format
  /\]\([#.]|\.md\b|&[lg]t\b|yyyy|YYYY|\(['"[]|<\/|\/>|="|\\u/,
  // Chemical formula
  /^(?:\(?(?:[CHNOPSKF]|Na|Cl|Ca|Mg|Fe|Al|Si|Cu|Zn|Br)\d{0,3}(?:\)\d)?)+$/,
];

/** Hashes, parcel numbers, licence keys and the like keep to one case. */
const mixesCases = (token: string) =>
  /[a-z]/.test(token) && /[A-Z]/.test(token);

/** Six or more words, as long as those of a dice list and with no short one to make a phrase. */
const isPassphrase = (token: string) =>
  /^[a-z]{3,9}(?:-[a-z]{3,9}){5,}$/.test(token) &&
  !/\b(?:the|and|for|with|from|not|your|how)\b/.test(token) &&
  token.length / token.split("-").length >= 7;

/** Whether a token on its own is most likely a password. */
export const isPasswordShaped = (token: string) => {
  if (!CANDIDATE.test(token)) return false;
  if (!mixesCases(token)) return isPassphrase(token);
  if (KNOWN_STYLES.some((style) => style.test(token))) return true;

  return (
    !ORDINARY_FORMS.some((form) => form.test(token)) &&
    randomnessOf(token) >= LEAST_BITS
  );
};
