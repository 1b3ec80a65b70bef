import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const made = [];

afterAll(() =>
  made.forEach((path) => rmSync(path, { recursive: true, force: true })),
);

/** An empty folder that is removed after the file's tests. */
export const scratchFolder = () => {
  const path = mkdtempSync(join(tmpdir(), "jackdaw-"));
  made.push(path);
  return path;
};

/** In lower case, as the index holds it. */
export const MARKER = "quokka7zephyr";

export const filesWithMarker = (root) =>
  readdirSync(root, { recursive: true }).filter((name) => {
    const path = join(root, name);
    return (
      name.includes(MARKER) ||
      (statSync(path).isFile() && readFileSync(path).includes(MARKER))
    );
  });
