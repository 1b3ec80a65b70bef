import type { Clue } from "./scan";
import { eitherOf, listOf } from "./words";

export const privateKey: Clue = {
  openings: ["BEGIN"],
  pattern: /(?<=-----)BEGIN [A-Z\d ]{0,20}PRIVATE KEY(?: BLOCK)?-----/y,
  showsSecret: () => true,
};

// Every length is bounded, which keeps the search linear. Only a token's start has to match.
const TOKEN_FORMATS = {
  age: /AGE-SECRET-KEY-1[A-Z\d]{58}/,
  // The seed from which every later code follows
  authenticator: /otpauth(?:-migration)?:\/\/\w+[/?]/,
  aws: /A[KS]IA[A-Z\d]{16}\b/,
  digitalOcean: /do[opr]_v1_[a-f\d]{64}/,
  gitHub: /gh[opusr]_[a-zA-Z\d]{30}|github_pat_\w{40}/,
  gitLab: /glpat-[\w-]{20}/,
  google: /AIza[\w-]{35}|ya29\.[\w-]{40}|GOCSPX-[\w-]{28}/,
  huggingFace: /hf_[a-zA-Z\d]{34}/,
  jwt: /\.eyJ[\w-]{10}(?<=\beyJ\w{10,500}.{14})/,
  npm: /npm_[a-zA-Z\d]{36}/,
  openAiAndAnthropic:
    /sk-(?:(?:proj|svcacct|admin|ant)-[\w-]{30}|[a-zA-Z\d]{32})/,
  putty: /PuTTY-User-Key-File-\d:/,
  pyPi: /pypi-AgE[\w-]{50}/,
  sendGrid: /SG\.[\w-]{22}\.[\w-]{43}/,
  shopify: /shp(?:at|ca|pa|ss)_[a-f\d]{32}/,
  slack: /(?:xox[abeprs]|xapp)-\d[\w-]{20}/,
  stripe: /(?:[sr]k_(?:live|test)|whsec)_[a-zA-Z\d]{20}/,
  telegram: /(?<=\b\d{8,10}):AA[\w-]{33}/,
};

/** Links are copied to be used, also those that are signed with a token. */
const LINK = /https?:\/\/[\w.:-]+[/?][^\s"'<>]*/;

/** Documentation shows where a token goes with a run such as `xxxxxxxx`. */
const PLACEHOLDER = /x{8}/i;

/** A well-known service's token, outside any link. */
export const serviceToken: Clue = {
  openings: listOf(`
    http AGE otpauth AKIA ASIA doo dop dor gho ghp ghu ghs ghr github glpat AIza ya29 GOCSPX hf_
    .eyJ npm sk- PuTTY pypi SG. shp xox xapp sk_ rk_ whsec :AA
  `),
  pattern: new RegExp(
    `\\b(?:${LINK.source}|(${eitherOf(...Object.values(TOKEN_FORMATS))}))`,
    "y",
  ),
  showsSecret: ([, token]) => token !== undefined && !PLACEHOLDER.test(token),
};
