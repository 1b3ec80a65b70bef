// For each line {"input": text} of a file, prints what the shipped rules make of that text.
import { looksSecret } from "@jackdaw/common/capture/secretShape";
import { textKind } from "@jackdaw/common/clips/content";
import { scanText } from "@jackdaw/common/finds/scan";
import * as z from "zod/mini";
import { exitWith, readJsonLines } from "./jsonLines";

const USAGE =
  'Usage: npm run -s inspect -- FILE, with {"input": "text"} on each line';

const inspect = async (path: string) => {
  for (const { input } of readJsonLines(
    path,
    z.object({ input: z.string() }),
  )) {
    const finds = await scanText(input, Date.now());
    console.log(
      JSON.stringify({
        kind: textKind(input),
        secret: looksSecret(input),
        finds: finds.map(({ type, value, reading }) => ({
          type,
          value,
          reading,
        })),
      }),
    );
  }
};

const [path, ...extra] = process.argv.slice(2);
void inspect(path !== undefined && extra.length === 0 ? path : exitWith(USAGE));
