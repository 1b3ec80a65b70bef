import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { createFinger } from "@jackdaw/dev/src/samples/fingers";

const finger = createFinger();
const triples = (points) => points.map(({ x, y, time }) => [x, y, time]);
const taps = (word: string) => triples(finger.tap(word).touches);
const BACKSPACE = [0.94, 0.85, 0];

const replay = (mode: string, rows: object[]) => {
  const path = join(scratchFolder(), "rows.jsonl");
  writeFileSync(path, rows.map((row) => JSON.stringify(row)).join("\n"));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import=tsx", join(__dirname, "../replay/index.ts"), mode, path],
    { encoding: "utf8" },
  );
  const lines = stdout.split("\n").filter(Boolean);
  return { status, stderr, firsts: lines.map((line) => JSON.parse(line)[0]) };
};

test("taps give the word that ends up in the field, whatever the answer says", () => {
  expect(
    replay("taps", [
      { points: taps("teh"), word: "the", source: "a" },
      { points: taps("dont"), word: "Don't", source: "a" },
      {
        points: [...taps("cq"), BACKSPACE, ...taps("at")],
        word: "dog",
        source: "b",
      },
    ]),
  ).toEqual({
    status: 0,
    firsts: ["the", "don't", "cat"],
    stderr:
      "a: top-1 100.00%, top-3 100.00%, rightly tapped words changed 0.00% (n = 2)\n" +
      "b: top-1 0.00%, top-3 0.00% (n = 1)\n",
  });
});

test.each([
  [
    "swipes",
    [{ points: triples(finger.swipe("hello")) }, { points: [] }],
    ["hello", undefined],
  ],
  [
    "text",
    [{ typed: "recieve" }, { typed: "tomorro5", context: null }],
    ["receive", "tomorro5"],
  ],
  [
    "keys",
    [{ keys: "{thanks},i{will}{call}⇧samx⌫ " }, { keys: "teh Café {1}👍🏽" }],
    ["Thanks, I will call Sam", "The Café {1}👍🏽"],
  ],
])("%s need no answers", (mode, rows, firsts) => {
  expect(replay(mode, rows)).toEqual({ status: 0, firsts, stderr: "" });
});

test("a bad row is named", () => {
  expect(replay("text", [{ typed: "a" }, { typed: 1 }])).toEqual({
    status: 1,
    firsts: [],
    stderr: expect.stringContaining("line 2"),
  });
});
