import type { Frame } from "@jackdaw/keyboard/src/contracts/host";
import { clamp, frameAbove, type Board, type PlacedKey } from "./board";

/** What a long press offers, the commonest first. */
const ACCENTS: Record<string, string> = {
  a: "á à ä â ã å æ ą",
  c: "ç ć č",
  d: "ð ď",
  e: "é è ê ë ē ę ě",
  g: "ğ",
  i: "í ì î ï ī ı",
  l: "ł",
  n: "ñ ń ň",
  o: "ó ö ò ô õ ø œ ō",
  r: "ř",
  s: "ß ś š ş",
  t: "þ ť",
  u: "ü ú ù û ū ů",
  y: "ý ÿ",
  z: "ž ź ż",
  "0": "°",
  "-": "– — •",
  "/": "\\",
  $: "€ £ ¥ ¢ ₹ ₩",
  "&": "§",
  '"': "“ ” „ « »",
  "'": "’ ‘ `",
  ".": ", ? ! ' - : …",
  "?": "¿",
  "!": "¡",
  "%": "‰",
  "=": "≠ ≈",
  ".com": ".org .net .edu",
};

export interface AccentMenu {
  frame: Frame;
  /** From left to right, in cells of equal width. */
  choices: string[];
}

export const choiceAt = ({ frame, choices }: AccentMenu, x: number) =>
  clamp(
    Math.floor(((x - frame.x) / frame.width) * choices.length),
    0,
    choices.length - 1,
  );

export const accentsOf = (text: string) => ACCENTS[text]?.split(" ") ?? [];

/** The key's own character stands above it, so a slow tap types what a quick one does. */
export const accentMenuFor = (
  board: Board,
  key: PlacedKey,
): AccentMenu | null => {
  if (key.action !== "character") return null;
  const ranked = [key.text, ...accentsOf(key.text)];
  const width = ranked.length * board.keyWidth;
  if (ranked.length === 1 || width > board.width) return null;

  // With an even count, half a cell aside brings the middle of a cell over the key.
  const offset = ranked.length % 2 === 0 ? board.keyWidth / 2 : 0;
  const frame = frameAbove(board, key, width, offset);
  const home = choiceAt(
    { frame, choices: ranked },
    key.frame.x + key.frame.width / 2,
  );
  const nearestFirst = [...ranked.keys()].sort(
    (a, b) => Math.abs(a - home) - Math.abs(b - home) || b - a,
  );
  const choices = ranked.map(
    (_, cell) => ranked[nearestFirst.indexOf(cell)] ?? key.text,
  );
  return { frame, choices };
};
