import { isPasswordShaped } from "./passwordShape";
import type { Clue } from "./scan";
import { isFilledIn } from "./values";
import { eitherOf, listOf } from "./words";

/** Places that hold a password without naming it. Each group is one, and its length is bounded. */
const PLACES = new RegExp(
  eitherOf(
    // postgres://app:…@host, but not https://host:8080/@name
    /:\/\/(?!user(?:name)?:pass(?:word)?@)[\w.%+@-]{0,64}:(?!\d+\/)((?:(?!:\/\/)\S){1,128})@[\w[]/,
    // app:…@host, but not to:ann@example.com
    /:(?<=(?:^|[\s"'=])(?<!member\W+)[a-z][a-z\d_.-]{0,31}:)(?<!(?:mail|mailto|\bto|from|cc|contact|sips?|xmpp|acct|smtp|npm|name|login|\bid):)([^\s:/]{1,128})@(?:localhost|tcp\(|\d+\.\d+\.\d+\.\d|(?!sha\d)[a-z][\w-]{0,63}[.:/]\w)/,
    // curl -u admin:…
    /curl\b(?:(?!curl)[^]){0,300}? (?:-u ?|--(?:proxy-)?user[ =])["']?[\w.@-]{1,64}:(\S{0,127}[^\s"'])/,
    // mysql -p…, sshpass -p … and docker login -p …
    /(?:m(?:ysql|ariadb)\w{0,6}(?= -).{0,100}? -p|sshpass -p ?|redis-cli(?= ).{0,100}? -a |login(?= ).{0,100}? -p ?)["']?([^\s"']{1,128})/,
    /\b(?:IDENTIFIED BY|identified by|PASSWORD|with password) '([^'\n]{1,128})'/,
    /_PASSWORD['"], ?['"]([^'"\n]{1,128})/,
    /[Pp]assword(?:>([^<\n]{1,128})<\/|" value="([^"\n]{1,128}))/,
    // The text of a network's QR code
    /WIFI:(?:[A-Z]:(?:\\.|[^;\\]){0,64};){0,4}P:(?!;[A-Z;]\W)(.{1,128}?);(?:;|[A-Z]:|$)/,
  ),
  "y",
);

/** A password in an address, a command or a Wi-Fi code. */
export const login: Clue = {
  openings: listOf(
    ": curl mysql mariadb sshpass redis login identified with password _password WIFI",
  ),
  pattern: PLACES,
  showsSecret: ([, ...groups]) => {
    const value = groups.join("");
    return isFilledIn(value) || isPasswordShaped(value);
  },
};

const USER_NAME =
  /^(?:[\w -]{1,20}: ?)?[\w.@+\\\xc0-\uffff-]{2,60}(?: [A-Z]\S+)?$/;
const EMAIL_ADDRESS = /\w@[\w.-]+\.[a-z]{2,}$/;
const WORD_AND_DIGITS = /^[a-zA-Z][a-z]{3,}\d{1,4}[!@#$%&*?]?$/;
/** Lines, cells, and what follows an e-mail address on its line. */
const BREAK = /[\r\n]|\b\t| [/|] |[ :,](?<=@[\w.-]{1,64}\.[a-z]{2,6}.)/;

/** Whether a text has a password straight after a user name. An indented line is code. */
export const pairsUserAndPassword = (text: string) =>
  text
    .split(BREAK)
    .map((field) => field.replace(/^ (?! )/, "").trimEnd())
    .filter(Boolean)
    .some((field, at, fields) => {
      const user = fields[at - 1] ?? "";
      if (EMAIL_ADDRESS.test(user) && WORD_AND_DIGITS.test(field)) return true;
      return (
        USER_NAME.test(user) &&
        isPasswordShaped(field) &&
        !isPasswordShaped(user)
      );
    });
