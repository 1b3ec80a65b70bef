import { isLink } from "../clips/link";
import { holdsCredential } from "./credentials";
import { isPasswordShaped } from "./passwordShape";

/** The seed of an authenticator app, from which every later code follows. */
const AUTHENTICATOR_LINK = /^otpauth(?:-migration)?:/i;

/** Characters. A longer text that mentions a password is a document, which its owner wants kept. */
const LONGEST_NOTE = 500;
/** `Password: …`, `API_KEY="…"`, `Bearer …` */
const LABELLED_VALUE =
  /(?:(?:password|passwd|pwd|secret|token|(?:api|access|secret)[ _-]?key)["']?(?: ?[:=]| is:?)|bearer)\s{0,3}["']?([^\s"']+)/gi;

const labelsPassword = (text: string) =>
  text.length <= LONGEST_NOTE &&
  [...text.matchAll(LABELLED_VALUE)].some(([, value = ""]) =>
    isPasswordShaped(value),
  );

/** Whether unmarked text has the shape of a secret. docs/privacy.md lists what it cannot tell. */
export const looksSecret = (text: string) => {
  const trimmed = text.trim();
  // Links are copied to be used, also those that are signed with a token.
  if (isLink(trimmed)) return AUTHENTICATOR_LINK.test(trimmed);
  return (
    isPasswordShaped(trimmed) || labelsPassword(text) || holdsCredential(text)
  );
};
