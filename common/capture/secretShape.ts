import { isLink } from "../clips/link";
import { holdsCardNumber, holdsRecoveryPhrase } from "./secrets/checksums";
import { holdsCredential } from "./secrets/credentials";
import { labelsSecret } from "./secrets/labels";
import { holdsLogin, pairsUserAndPassword } from "./secrets/logins";
import { isPasswordShaped } from "./secrets/passwordShape";

/**
 * Characters. In a longer text, some id or number has a secret's shape by chance. The keyboard's
 * windows on a long text are all longer than this.
 */
const SHORT_TEXT = 1_000;

const hasSecretShape = (text: string) =>
  !isLink(text) &&
  (isPasswordShaped(text) ||
    pairsUserAndPassword(text) ||
    holdsCardNumber(text) ||
    holdsRecoveryPhrase(text));

/** Whether unmarked text is most likely a secret. docs/privacy.md lists what it cannot tell. */
export const looksSecret = (text: string) =>
  (text.length <= SHORT_TEXT && hasSecretShape(text.trim())) ||
  holdsCredential(text) ||
  holdsLogin(text) ||
  labelsSecret(text);
