import { readFile } from "node:fs/promises";
import type * as Content from "@crosscopy/clipboard";
import type { Clock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import { copiedFiles } from "./copiedFiles";
import type { Outgoing, SystemClipboard } from "./platform";

export const POLL_MS = 40;

interface Board {
  content: typeof Content;
  changeCount: () => number;
  types: () => Promise<string[]>;
  sourceApp: () => string;
}

/** The clipboard of macOS or Windows, watched through the system's change counter. */
export const openPolledClipboard = (
  clock: Clock,
  { content, changeCount, types, sourceApp }: Board,
): SystemClipboard => {
  const changed = createSignal();
  let reported = changeCount();
  let seen = reported;
  let isWriting = false;

  // An app empties the clipboard and then adds text and markers one by one, so a change rests first.
  const poll = () => {
    clock.after(POLL_MS, poll);
    const count = changeCount();
    if (count === seen && count !== reported && !isWriting) {
      reported = count;
      changed.emit();
    }
    seen = count;
  };
  poll();

  const put = async (outgoing: Outgoing) => {
    if (outgoing.kind === "text") return content.setText(outgoing.text);
    if (outgoing.kind === "file") return content.setFiles([outgoing.path]);
    return content.setImageBase64(await readFile(outgoing.path, "base64"));
  };

  const describe = async () => {
    const description = {
      changeCount: changeCount(),
      sourceApp: sourceApp(),
      // Finder also offers the names of copied files as text.
      hasText: content.hasText() && !content.hasFiles(),
      hasFiles: content.hasFiles() || content.hasImage(),
      types: await types(),
    };
    // Windows lists no formats while another app holds the clipboard, and that would hide a marker.
    if (
      description.types.length === 0 &&
      (description.hasText || description.hasFiles)
    )
      throw new Error("The clipboard is busy");
    return description;
  };

  return {
    onChange: changed.subscribe,
    describe,
    readText: () => content.getText(),
    readFiles: async () => {
      if (content.hasFiles()) return copiedFiles(await content.getFiles());

      const png = Buffer.from(await content.getImageBase64(), "base64");
      return [
        {
          fileName: null,
          mimeType: "image/png",
          byteSize: png.length,
          read: () => Promise.resolve(png),
        },
      ];
    },
    // On these systems the clipboard outlives an app that quits.
    wasCleared: () =>
      describe().then(
        (now) => now.types.length === 0,
        () => false,
      ),
    write: async (outgoing) => {
      isWriting = true;
      await put(outgoing).finally(() => {
        isWriting = false;
        reported = changeCount();
      });
    },
  };
};
