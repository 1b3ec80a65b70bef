import { createAlarm } from "@jackdaw/common/system/alarm";
import { parseJson } from "@jackdaw/common/system/json";
import { createQueue } from "@jackdaw/common/system/tasks";
import * as z from "zod/mini";
import { LETTER_COUNT } from "../keys";
import type { LanguageHost } from "../language";
import { learnedWordSchema, MAX_WORDS } from "./learnedWords";
import { touchModelSchema } from "./touchModel";

const FILE_NAME = "language.json";
/** The system may end the keyboard without warning, so nothing waits for a session's end. */
const SAVE_DELAY_MS = 10_000;

const learningSchema = z.object({
  version: z.literal(1),
  /** The latest reset that was carried out. */
  resetAt: z.number(),
  /** The most recently used comes last. */
  words: z.array(learnedWordSchema).check(z.maxLength(MAX_WORDS)),
  touches: z.array(touchModelSchema).check(z.maxLength(LETTER_COUNT)),
});

type Learning = z.infer<typeof learningSchema>;

const nothingLearned = (resetAt: number): Learning => ({
  version: 1,
  resetAt,
  words: [],
  touches: [],
});

export const createLearningStore = ({
  clock,
  faults,
  learning: folder,
}: LanguageHost) => {
  const inTurn = createQueue();
  let learning = nothingLearned(0);
  /** Null until the file has been read, so that one which cannot be read is never overwritten. */
  let stored: { json: string | null; learning: Learning } | null = null;
  const alarm = createAlarm(clock, () => void save());

  const write = async () => {
    if (!stored || learning === stored.learning) return;
    const next = { json: JSON.stringify(learning), learning };
    await folder.write(FILE_NAME, next.json);
    stored = next;
  };

  const read = async (resetAt: number) => {
    const json = await folder.read(FILE_NAME);
    // iOS can run a copy of the keyboard for each app, so the file may have changed under us.
    if (json !== stored?.json) {
      learning = parseJson(learningSchema, json) ?? nothingLearned(0);
      stored = { json, learning };
    }
    // Unreadable settings give 0, which asks for no reset.
    if (resetAt !== 0 && resetAt !== learning.resetAt)
      learning = nothingLearned(resetAt);
    await write();
  };

  /** Typing goes on without the file, and the next load or save tries again. */
  const attempt = (task: () => Promise<void>) =>
    faults.watch("keyboard.learning", inTurn(task));

  const save = () => {
    alarm.cancel();
    return attempt(write);
  };

  return {
    current: () => learning,
    load: (resetAt: number) => attempt(() => read(resetAt)),
    save,
    update: (change: (learning: Learning) => Partial<Learning>) => {
      learning = { ...learning, ...change(learning) };
      alarm.ringWithin(SAVE_DELAY_MS);
    },
  };
};
