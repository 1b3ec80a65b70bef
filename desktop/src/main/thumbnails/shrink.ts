// Writes a thumbnail of the picture at the given path to standard output.
import sharp from "sharp";

/** In pixels: twice the side of a row's tile, for dense screens. */
const SIDE = 72;

sharp(process.argv[2])
  .autoOrient()
  .resize(SIDE, SIDE)
  .png()
  .pipe(process.stdout);
