// Usage: shrink PATH tile|preview. Writes a smaller copy of the picture to standard output.
import sharp, { type ResizeOptions } from "sharp";

// In pixels: twice the room that each has, for dense screens.
const TILE: ResizeOptions = { width: 72, height: 72 };
const PREVIEW: ResizeOptions = {
  width: 720,
  height: 720,
  fit: "inside",
  withoutEnlargement: true,
};

const [path, size] = process.argv.slice(2);

sharp(path)
  .autoOrient()
  .resize(size === "tile" ? TILE : PREVIEW)
  .png()
  .pipe(process.stdout);
