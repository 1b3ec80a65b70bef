import { anyOf } from "./patterns";

/** Capitalised or all in capitals, as a whole word. */
const named = (words: string) =>
  `${anyOf(`${words} ${words.toUpperCase()}`)}(?![a-zA-Z])`;

/** These end a street's name even in lower case. */
const PLAIN_STREETS = "Street Avenue Road Boulevard St Ave Rd Blvd";

export const PLAIN_STREET_TYPE = `${anyOf(PLAIN_STREETS.toLowerCase())}\\b`;

export const STREET_TYPE = named(`
  ${PLAIN_STREETS} (?<!Hard_|Flash_|USB_)Drive Dr Lane Ln Way Court Ct Crt Place Pl Terrace Ter Circle Cir Square Sq
  Highway Hwy Freeway Fwy Parkway Pkwy Expressway Turnpike Pike Trail Plaza Alley Row Close
  Crescent Cres Gardens Grove Mews Parade Quay Wharf Broadway
`);

/** French, Spanish and Italian put the kind of street before its name. */
export const LEADING_STREET_TYPE = anyOf(`
  [Rr]ue [Aa]venue [Bb]oulevard [Bb]oul\\. [Cc]hemin [Aa]llée [Qq]uai Place
  Calle Avenida Piazza
`);

export const DIRECTION = named(
  "North South East West Est Ouest [NS][EW] [NSEW]",
);

export const UNIT_TYPE = named(
  "[Ss]uite Ste Apartment [Aa]pt [Uu]nit Flat Floor Building Bldg Room [Bb]ureau",
);

export const REGION = named(`
  A[BKLRZ] B\\.?C C[AOT] D[CE] FL GA HI I[ADLN] K[SY] LA M[ABDEINOST] N[BCDEHJLMSTUVY]
  O[HKNR] P[AER] QC RI S[CDK] T[NX] UT V[AT] W[AIVY] YT
  Alabama Alaska Arizona Arkansas California Carolina Colorado Connecticut Dakota Delaware
  Florida Georgia Hampshire Hawaii Idaho Illinois Indiana Iowa Jersey Kansas Kentucky Louisiana
  Maine Maryland Massachusetts Mexico Michigan Minnesota Mississippi Missouri Montana Nebraska
  Nevada Ohio Oklahoma Oregon Pennsylvania Rhode_Island Tennessee Texas Utah Vermont Virginia
  Washington Wisconsin Wyoming York
  Alberta Brunswick Columbia Manitoba Newfoundland Nova_Scotia Ontario Qu[eé]bec Saskatchewan
`);

export const COUNTRY = named(`
  U\\.S\\.A\\. USA? United_States Canada UK United_Kingdom England Scotland Wales France Germany
`);
