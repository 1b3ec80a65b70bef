// The rules that depend on where a copy was made.
import { isLink } from "@jackdaw/common/clips/link";
import { isBrowser, isTerminal } from "../platform/appKinds";
import type { CopySource, Offer } from "../platform/platform";

/** Also an amount, a date, a time or a phone number. */
const NUMBER = /^[\p{Nd}\p{Sc}%.,:'’/()+−-]+(?:e[+-]?\d+)?$/iu;
const EMAIL = /^[^@]+@[^@]+\.\p{L}{2,24}$/u;
/** A document's own format. A password comes as plain text. */
const RICH_FORMAT = /^(?:image\/|application\/(?!x-moz))/;

export const namesOf = ({ app = "", otherNames = [] }: CopySource) => [
  app,
  ...otherNames,
];

export const isFromOneOf = (apps: readonly string[], source: CopySource) =>
  namesOf(source).some((name) =>
    apps.some((app) => app.toLowerCase() === name.toLowerCase()),
  );

const isFromBrowserOrTool = ({ source: { app, isByApp }, types }: Offer) => {
  if (app === undefined) return !types.some((type) => RICH_FORMAT.test(type));
  return isBrowser(app) || !(isByApp ?? !isTerminal(app));
};

/** Whether clearing this copy from the clipboard would give it away as a password. */
export const couldBePassword = (text: string, offer: Offer) => {
  const token = text.trim();
  return (
    !/\s/.test(token) &&
    !isLink(token) &&
    !NUMBER.test(token) &&
    !EMAIL.test(token) &&
    isFromBrowserOrTool(offer)
  );
};
