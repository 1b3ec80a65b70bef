import { inboxPrefix, readInbox } from "@jackdaw/common/handoff/inbox";
import {
  longTextFile,
  type SharedClip,
} from "@jackdaw/common/handoff/snapshot";
import type { TextFolder } from "@jackdaw/common/system/ports";
import { eventsIn } from "./folderReader";

/** Null for an image or file, and for a long text whose file is gone or damaged. */
export const wholeText = async (
  folder: TextFolder,
  { text, hash }: SharedClip,
) => {
  if (text !== null) return text;

  const published = () => longTextFile(hash).read(folder);
  const waiting = async () => {
    const { files } = await readInbox(folder, inboxPrefix.long(hash));
    return eventsIn(files).find((event) => event.type === "capture")?.text;
  };
  // The app may move the text from the inbox between the first two looks.
  return (await published()) ?? (await waiting()) ?? published();
};
