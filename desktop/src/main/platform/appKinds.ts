// Kinds of app, known by a window class, a Wayland app id, a program's file name or a Mac app's name.

const TERMINAL =
  /term(?:\b|2|inal|inator|inology|ite)|rxvt|[ck]onsole\b|alacritty|kitty|ghostty|mintty|til(?:ix|da)|[gk]uake|ptyxis|sakura|powershell|\b(?:st|kgx|foot|footclient|warp|cmd|conhost|pwsh)\b/i;

const BROWSER =
  /firefox|librewolf|waterfox|floorp|chrom(?:e|ium)|brave|vivaldi|safari|epiphany|falkon|browser|\b(?:(?:ms)?edge|opera|arc|zen|orion)\b/i;

export const isTerminal = (app = "") => TERMINAL.test(app);

export const isBrowser = (app = "") => BROWSER.test(app);
