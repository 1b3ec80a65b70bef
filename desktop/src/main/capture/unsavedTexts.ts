import { readdirSync, readFileSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Clock } from "@jackdaw/common/system/clock";
import { parseJson } from "@jackdaw/common/system/json";
import { v7 as orderedId } from "uuid";
import * as z from "zod/mini";
import type { TextCopy } from "../history/coreCalls";

/** A save is usually done well before this, and then its text touches no other file. */
export const PATIENCE_MS = 20;

const fileSchema = z.object({
  version: z.literal(1),
  text: z.string(),
  isSuspect: z.optional(z.boolean()),
});

/**
 * The core can be busy for seconds, as with a first sync. A text that has to wait for it goes into a
 * file meanwhile, so that a kill does not lose it. This first saves what a kill has left behind.
 */
export const keepUnsavedTexts = (
  folder: string,
  clock: Clock,
  save: (copy: TextCopy) => Promise<void>,
) => {
  const recover = async (name: string) => {
    const path = join(folder, name);
    const copy = parseJson(fileSchema, readFileSync(path, "utf8"));
    if (copy) await save(copy);
    await rm(path);
  };

  // Whatever keeps this from working, such as a full disk, is the save's to report.
  const keepDuring = async (
    saving: Promise<void>,
    { text, isSuspect }: TextCopy,
  ) => {
    const path = join(folder, `${orderedId()}.json`);
    const content = JSON.stringify({ version: 1, text, isSuspect });
    await Promise.allSettled([saving, writeFile(path, content)]);
    await rm(path).catch(() => undefined);
  };

  const saveSafely = async (copy: TextCopy) => {
    const saving = save(copy);
    const cancel = clock.after(
      PATIENCE_MS,
      () => void keepDuring(saving, copy),
    );
    await saving.finally(cancel);
  };

  return {
    save: saveSafely,
    recovered: Promise.all(readdirSync(folder).sort().map(recover)),
  };
};
