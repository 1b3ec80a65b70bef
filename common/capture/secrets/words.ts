/** The source of a pattern that matches whatever one of these does. */
export const eitherOf = (...patterns: RegExp[]) =>
  patterns.map(({ source }) => source).join("|");

export const listOf = (words: string) => words.trim().split(/\s+/);

const setOf = (words: string) => new Set(listOf(words));

export const PASSWORD =
  /pass(?:word|wd|phrase|wort|ord)|kennwort|wachtwoord|mot de passe|contraseña|senha|hasło|heslo|lösenord|salasana|şifre|пароль|密[码碼]|パスワード|비밀번호/i;

/** Words that make a sentence of what follows a label. */
export const GRAMMAR_WORDS = setOf(`
  a about above after again all already also always an another any anything are as at be because been
  before being below between both by can can't cannot click could did do does doesn't don't down each
  either enter even every for from go has have help her here his how i i'll i'm in inside into is isn't
  it it's its just least like may me mine more much must my need needs never no not nothing now of off often
  on once one only or other our out over please pretty probably quite rather really same see she should
  so some something somewhere still tap than that the their them then there these they this to today
  tomorrow too under up use usually very via was we what whatever when where which who why will with
  within without won't would yet you your yours
`);

/** What people say about a password, in the place where it might stand. */
export const REMARKS = setOf(`
  absent awful bad blank broken chosen clear common complex confirm correct default different difficult easy
  empty enough error false fine forgotten given gone good great hard hidden identical important
  incorrect insecure insufficient invalid known login long lost lowercase mandatory max maximum min
  minimum mismatch missing n/a new nil none null numeric okay old optional plaintext present private
  public random ready reset right safe secure sent set short shown sign simple stolen strong stronger
  submit sufficient tbd todo true undefined unique unknown unsafe unset uppercase valid weak written wrong
`);

/** Types and keywords, which follow a name in source code. */
export const CODE_WORDS = setOf(`
  any array async await bool boolean break buffer bytes char continue data function int integer lambda
  number object raise return securestring secretstr self str string text token typeof uint8array value
  varchar void
`);
