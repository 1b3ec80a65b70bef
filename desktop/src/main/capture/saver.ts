import type { IncomingFile } from "@jackdaw/common/clips/content";
import type { Clock } from "@jackdaw/common/system/clock";
import type { History } from "../history/history";
import { createBacklog } from "./backlog";
import { withSpool } from "./spool";

export type Saver = ReturnType<typeof createSaver>;

/** Hands copies to the core, and looks after those that it cannot take yet. */
export const createSaver = (
  { core, faults }: History,
  spoolFolder: string,
  clock: Clock,
) => {
  const { store, ...backlog } = createBacklog(clock, faults);
  const spool = withSpool(spoolFolder, clock, (copy) =>
    store(copy.text, () => core.saveText(copy)),
  );
  void faults.watch("clip.save", spool.recovered);

  return {
    ...backlog,
    saveText: spool.save,
    saveFile: (
      file: Omit<IncomingFile, "read">,
      bytes: Uint8Array,
      app?: string,
    ) => store(bytes, () => core.saveFile(file, bytes, app)),
  };
};
