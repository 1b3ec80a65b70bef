import type { Find } from "../clips/find";
import {
  COUNTRY,
  DIRECTION,
  LEADING_STREET_TYPE,
  PLAIN_STREET_TYPE,
  REGION,
  STREET_TYPE,
  UNIT_TYPE,
} from "./addressWords";
import { anyOf, spanOf } from "./patterns";

const { raw } = String;

const NAME = raw`[A-ZÀ-Þ][a-zA-ZÀ-ÿ'’-]{0,24}`;
const PARTICLE = anyOf("de des del du la upon");
/** Only a short word may end in a full stop, so that an address ends with its sentence. */
const WORD = raw`(?:[A-Z][a-zA-Z]{0,3}\.|${NAME}|#?\d{1,5}[a-zA-Z]{0,2}|${PARTICLE})`;
const GAP = raw`(?: ?, {0,2}|,? ?\r?\n| {1,2})`;
const DOT = raw`(?:(?<=\b\w{1,3}|Blvd|Pkwy)\.)?`;
const HOUSE = raw`\d{1,6}[a-zA-Z]?(?: ?- ?\d{1,6})?`;

const ZIP = raw`\d{5}(?:-\d{4})?\b`;
/** Canada's, then Britain's. Unlike five digits, these can be nothing else. */
const POSTCODE = raw`(?:[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})\b`;

const NOT_A_NAME = anyOf(
  "the a an of on in to at by up down and or for from per my our this that",
);
const STREET = [
  // 14 Alder Row
  raw`${HOUSE}(?:,| -)? (?:${WORD} ){1,5}${STREET_TYPE}`,
  // 12 main street
  raw`${HOUSE} (?:(?!${NOT_A_NAME} )\w{1,20} ){1,2}${PLAIN_STREET_TYPE}`,
  // 90, rue de la Paix and 90, 18e rue
  raw`${HOUSE},? ${LEADING_STREET_TYPE}(?: ${PARTICLE}){0,2} (?:[dl]['’])?${NAME}(?: ${NAME})?`,
  raw`${HOUSE},? \d{1,3}e ${LEADING_STREET_TYPE}`,
  // Hauptstraße 12
  raw`${NAME}(?:stra(?:ß|ss)e|str\.|weg|platz|gasse|allee|straat| Stra(?:ß|ss)e) ${HOUSE}`,
  raw`P\.? ?O\.? Box \d{1,6}`,
].join("|");
/** ` NW, Apt 4B` */
const DETAILS = raw`(?:${DOT} ${DIRECTION})?(?:${DOT}${GAP}(?:${UNIT_TYPE}\.? #?|#)\w{1,5}\b)?`;

const LAST_PART = raw`(?:\(${REGION}\)|${REGION}|${ZIP}|${POSTCODE}|${COUNTRY})`;
const PLACE = [
  // 10115 Berlin
  raw`\d{4,5} ${NAME}(?:${GAP}${COUNTRY})?`,
  // Portland, OR 97205
  raw`(?:${WORD}${GAP}){0,9}?${LAST_PART}(?:${DOT}${GAP}${LAST_PART}){0,3}`,
  // A town alone, between a comma and the end of its phrase
  raw`(?<=, )(?!\w+day\b|I\b)${NAME}(?: ${NAME})?(?=[.,;\n]|$)`,
].join("|");

/** Before a sure ending, a street can do without a word for its kind, or without its number. */
const LOOSE_STREET = raw`(?:${HOUSE},? ${NAME} (?:[a-z]{3,12}(?=,)|${WORD})|(?:${NAME} ){1,2}${STREET_TYPE}${DOT})`;
const SURE_ENDING = raw`(?:\(?${REGION}\)?${GAP}(?:${ZIP}|${POSTCODE})|${POSTCODE})(?:${GAP}${COUNTRY})?`;
const BY_POSTCODE = `${LOOSE_STREET}${GAP}(?:${WORD}${GAP}){0,8}${SURE_ENDING}`;

const ADDRESS = new RegExp(
  raw`(?<![\w$€£#/.:-])(?:${UNIT_TYPE} \w{1,5}, )?(?:${BY_POSTCODE}|(?:${STREET})${DETAILS}(?:${DOT}${GAP}(?:${PLACE}))?)`,
  "g",
);

/** The common street forms of North America and western Europe, each on one line. */
export const findAddresses = (text: string): Find[] => {
  // `matchAll` would first copy the pattern, which takes longer than a search.
  if (text.search(ADDRESS) < 0) return [];
  return [...text.matchAll(ADDRESS)].map((match) => ({
    type: "address",
    value: match[0].replace(/,? ?\r?\n/g, ", "),
    ...spanOf(match),
  }));
};
