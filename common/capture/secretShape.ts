import { isLink } from "../clips/link";
import { holdsCardNumber, holdsRecoveryPhrase } from "./secrets/checksums";
import { privateKey, serviceToken } from "./secrets/credentials";
import { labelledSecret } from "./secrets/labels";
import { login, pairsUserAndPassword } from "./secrets/logins";
import { isPasswordShaped } from "./secrets/passwordShape";
import { createScan } from "./secrets/scan";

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

const holdsClue = createScan([privateKey, serviceToken, login, labelledSecret]);

/** Whether unmarked text is most likely a secret. docs/privacy.md lists what it cannot tell. */
export const looksSecret = (text: string) =>
  (text.length <= SHORT_TEXT && hasSecretShape(text.trim())) || holdsClue(text);
