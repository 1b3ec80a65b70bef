import type { IncomingFile } from "@jackdaw/common/clips/content";
import type { Clock } from "@jackdaw/common/system/clock";
import type { RemoteHistory } from "../history/history";
import { sha256 } from "../storage/nodeCrypto";
import { createBacklog } from "./backlog";
import { keepUnsavedTexts } from "./unsavedTexts";

export type Saver = ReturnType<typeof createSaver>;

/** Hands copies to the core, and looks after those that it cannot take yet. */
export const createSaver = (
  { core, faults }: RemoteHistory,
  unsavedFolder: string,
  clock: Clock,
) => {
  const { store, ...backlog } = createBacklog(clock, faults);
  const unsaved = keepUnsavedTexts(unsavedFolder, clock, (copy) =>
    store(copy.text, () => core.saveText(copy)),
  );
  void faults.watch("clip.save", unsaved.recovered);

  return {
    ...backlog,
    /** Before clips are deleted, since a waiting copy of one would bring it back. */
    dropCopiesOf: async (ids: string[]) => {
      const clips = await Promise.all(ids.map((id) => core.get(id)));
      await backlog.drop((content) =>
        clips.some((clip) =>
          typeof content === "string"
            ? clip?.text === content
            : clip?.byteSize === content.length &&
              clip.assetRef === sha256(content),
        ),
      );
    },
    saveText: unsaved.save,
    saveFile: (
      file: Omit<IncomingFile, "read">,
      bytes: Uint8Array,
      app?: string,
    ) => store(bytes, () => core.saveFile(file, bytes, app)),
  };
};
