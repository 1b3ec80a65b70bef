import type { Faults } from "@jackdaw/common/system/faultLog";
import { parseJson } from "@jackdaw/common/system/json";
import type { TextFolder } from "@jackdaw/common/system/ports";
import { createQueue } from "@jackdaw/common/system/tasks";
import * as z from "zod/mini";
import type { Emoji } from "./catalog";

const FILE = "recent-emoji.json";
const fileSchema = z.object({
  version: z.literal(1),
  /** The latest first. */
  emoji: z.array(z.string()),
  /** The skin tone last chosen for an emoji, by its plain text. */
  tones: z._default(z.record(z.string(), z.string()), {}),
});

const NOTHING_USED: z.infer<typeof fileSchema> = {
  version: 1,
  emoji: [],
  tones: {},
};

const KEPT = 32;

/** The emoji last used, and their skin tones. */
export const createRecents = (folder: TextFolder, faults: Faults) => {
  const inTurn = createQueue();
  const read = async () =>
    parseJson(fileSchema, await folder.read(FILE)) ?? NOTHING_USED;

  const attempt = <Result>(task: () => Promise<Result>) =>
    faults.watch("keyboard.learning", inTurn(task));

  return {
    read: () => attempt(read),
    add: ({ text, skins }: Emoji) =>
      attempt(async () => {
        const used = await read();
        const emoji = [...new Set([text, ...used.emoji])].slice(0, KEPT);
        const tones = { ...used.tones, ...(skins && { [skins.plain]: text }) };
        await folder.write(FILE, JSON.stringify({ ...used, emoji, tones }));
      }),
  };
};
