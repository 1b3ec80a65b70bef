// The mark: a jackdaw's head on violet. Its colours are the same in light and dark.

export const MARK_SIZE = 100;
export const MARK_RADIUS = 22;
export const MARK_GROUND = "#7c3aed";

const SLATE = "#0f172a";

const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Paths, back to front. The neck runs on below the square, for icons that show more around it. */
export const markPaths = [
  // The beak, lower half first
  { fill: SLATE, d: "M66 42L93 48.5C86 52.5 78 55 68 56Z" },
  { fill: "#334155", d: "M68 35.5C79 37 88 41.5 93 48.5L66 47.5Z" },
  // Cap, face, breast and back
  {
    fill: SLATE,
    d: "M32 26C37 21.5 43 19 50 19C62 19 70 27 74 36.5C70 40 69 44 69 47.5L74 55C71 62 73 69 75 77C80 96 78 120 66 140H-22C-14 116 2 93 14 78L40 60Z",
  },
  // The grey nape
  {
    fill: "#cbd5e1",
    d: "M32 26C26 31.5 22.5 39 21.5 48C20.5 60 19 70 14 78C24 86 42 87 57 80C39 64 53 38 32 26Z",
  },
  // The pale eye
  { fill: "#f8fafc", d: circle(57, 38, 5.5) },
  { fill: SLATE, d: circle(57.5, 38, 2.6) },
];

export const markBird = markPaths
  .map(({ fill, d }) => `<path fill="${fill}" d="${d}"/>`)
  .join("");

/** The whole mark as an SVG document, with rounded corners. */
export const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
  <clipPath id="tile"><rect width="100%" height="100%" rx="${MARK_RADIUS}"/></clipPath>
  <g clip-path="url(#tile)"><rect width="100%" height="100%" fill="${MARK_GROUND}"/>${markBird}</g>
</svg>`;
