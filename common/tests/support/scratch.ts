import { mkdtempSync, rmSync } from "node:fs";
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
