import type { Faults } from "@jackdaw/common/system/faultLog";
import { parseJson } from "@jackdaw/common/system/json";
import type { TextFolder } from "@jackdaw/common/system/ports";
import { createQueue } from "@jackdaw/common/system/tasks";
import * as z from "zod/mini";

const FILE = "recent-emoji.json";
const fileSchema = z.object({
  version: z.literal(1),
  emoji: z.array(z.string()),
});

const KEPT = 32;

/** The emoji last used, latest first. */
export const createRecents = (folder: TextFolder, faults: Faults) => {
  const inTurn = createQueue();
  const read = async () =>
    parseJson(fileSchema, await folder.read(FILE))?.emoji ?? [];

  const attempt = <Result>(task: () => Promise<Result>) =>
    faults.watch("keyboard.learning", inTurn(task));

  return {
    list: async () => (await attempt(read)) ?? [],
    add: (used: string) =>
      attempt(async () => {
        const emoji = [...new Set([used, ...(await read())])].slice(0, KEPT);
        await folder.write(FILE, JSON.stringify({ version: 1, emoji }));
      }),
  };
};
