import { anyOf } from "./patterns";

const { raw } = String;

const OTHER_KIND = anyOf(`
  zip post postal area country dialling dialing bar qr error status exit return
  source sort tax product item colou?r dress char character of
`);
const LATIN_WORD = anyOf(raw`
  (?<!\b${OTHER_KIND}[_-])codes? passcodes? otp pins? 2fa mfa verification
  (?:one[_-]time|temporary)_password your_(?:password|token)(?=_is|:) auth(?=:)
  (?:security|login|verification|confirmation|access)_(?:number|token|key)
  \w*(?:ungs|heits|gangs|melde|mal|login|inlog|atie|ings)code einmalpasswort (?:ihre|deine)_m?tan
  c[oó]digo codice kod(?:e|u|unuz)? \w+skod \w*koodi(?:si)? mã_xác
`);
const NON_LATIN_WORD = anyOf(`
  код пароль κωδικός קוד رمز कोड รหัส 验证码 校验码 确认码 动态密?码 驗證碼 コード 認証番号 인증_?번호
`);
const CODE_WORD = raw`(?:\b${LATIN_WORD}\b|${NON_LATIN_WORD})`;

const PURPOSE = anyOf(`
  verify authori[sz]e authenticat(?:e|ion) log_?in sign[_-]in (?:not|don['’]t|never)_share
  to_(?:confirm|reset|activate|access)_your
`);
/** With `@example.com #123456`, a message ties its code to one site. */
const SITE_BINDING = raw`@[\w.-]{3,60} (?=#)`;

/** A sign that the text is about a code. */
export const MENTION = new RegExp(
  raw`${CODE_WORD}|\b${PURPOSE}\b|${SITE_BINDING}`,
  "gi",
);

const IS = anyOf("is are was as ist lautet est es é è 是 为 為 は");
const FEW_WORDS = raw`[^\d.\n]{0,50}`;
const PUNCTUATION = raw`[\s:：=#*"'“(\[–-]{0,5}`;

/** Before a code: `your code is: `, `the PIN for Acme is `. */
export const INTRODUCTION = new RegExp(
  raw`${CODE_WORD}(?: (?:for|to) ${FEW_WORDS} is| ?${IS})?${PUNCTUATION}$|${SITE_BINDING}#$`,
  "i",
);

/** After a code: ` is your Acme code`. */
export const EXPLANATION = new RegExp(`^ ${IS} ${FEW_WORDS}${CODE_WORD}`, "i");

export const CANDIDATE = new RegExp(
  [
    // Not the end of a word, an amount, a time, a date or a phone number
    raw`(?<![\w$€£¥₹+/~]|\d[.,:-]|\d\) |\b\d{3} )`,
    // 482 913, 4829-1355, or one run with a digit in it
    raw`(?:\d{3}[ \xa0-]\d{3}|\d{4}[ \xa0-]\d{4}|(?=[a-z]*\d)[a-z\d]{4,8})`,
    // Nor the start of one of those
    raw`(?![\w%/]|[.,:]\d|-\d{1,4}\b| \d{3,4}\b)`,
  ].join(""),
  "gi",
);

/** A year, or a range of them. */
export const YEAR = /^(?:19|20)\d\d(?:\D\d{4})?$/;

const OTHER_THING = anyOf(`
  card account acct ending(?:_in|_with)? order ref(?:erence)? invoice ticket room
  port line issue rfc iso call text (?:text|reply|sen[dt]|pay|paid).{0,30}_to rs inr usd eur
`);

/** Before some other number: `order `, `zip code is `, `#`, `windows-`. */
export const OTHER_LABEL = new RegExp(
  raw`(?:\b${OTHER_THING}[\s.:#]{0,3}|\b${OTHER_KIND}[ -]?code\b\D{0,6}|#|[a-z]{4}-)$`,
  "i",
);
