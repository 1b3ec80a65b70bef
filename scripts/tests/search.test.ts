import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";

const fileOf = (field, values) => {
  const file = join(scratchFolder(), "lines.jsonl");
  writeFileSync(
    file,
    values.map((value) => JSON.stringify({ [field]: value })).join("\n"),
  );
  return file;
};

test("prints the line numbers of each query's results", () => {
  const clips = fileOf("text", [
    "application",
    " ",
    "cat sitter",
    "application",
  ]);
  const queries = fileOf("query", ["cat", "siter", "xqzv", ""]);
  const { stdout } = spawnSync(
    process.execPath,
    ["--import", "tsx", join(__dirname, "../search.ts"), clips, queries],
    { encoding: "utf8" },
  );
  expect(stdout).toBe("[2,0]\n[2]\n[]\n[0,2]\n");
});
