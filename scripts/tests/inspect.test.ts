import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";

const inspect = (...lines) => {
  const file = join(scratchFolder(), "texts.jsonl");
  writeFileSync(file, lines.join("\n"));
  const script = join(__dirname, "../inspect.ts");
  return spawnSync(process.execPath, ["--import", "tsx", script, file], {
    encoding: "utf8",
  });
};

test("prints one line for each text", () => {
  const { stdout } = inspect(
    '{"input": "example.com"}',
    "",
    '{"input": "vT7#qL2!xZ9$mK4p"}',
  );

  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual([
    {
      kind: "link",
      secret: false,
      finds: [{ type: "link", value: "example.com" }],
    },
    { kind: "text", secret: true, finds: [] },
  ]);
});

test("names a bad line, and prints no result", () => {
  expect(inspect('{"input": "tea"}', '{"input": 7}')).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(/line 2: .*expected string/),
  });
});
