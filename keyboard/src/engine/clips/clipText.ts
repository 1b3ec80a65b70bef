import { inboxPrefix } from "@jackdaw/common/handoff/inbox";
import { decodeText } from "@jackdaw/common/handoff/slicedJson";
import {
  longTextFile,
  type SharedClip,
} from "@jackdaw/common/handoff/snapshot";
import { pagesOf } from "@jackdaw/common/system/slices";
import type { Folders } from "./guardedHost";

type TextClip = Pick<SharedClip, "text" | "hash">;

/** The app may move a text to the archive at any moment, also during a read. */
const filesWith = async function* (
  { handoff, archive }: Folders,
  hash: string,
) {
  const published = longTextFile(hash).name;
  yield archive.readSlices(published);
  // In the inbox, or where version 1 kept it.
  for (const name of await handoff.list())
    if (name === published || name.startsWith(inboxPrefix.long(hash)))
      yield handoff.readSlices(name);
  yield archive.readSlices(published);
};

/** A clip's text. Throws if its file is gone or damaged, perhaps after some slices. */
export const slicesOf = async function* (
  folders: Folders,
  { text, hash }: TextClip,
) {
  if (text !== null) {
    yield text;
    return;
  }

  let given = 0;
  for await (const file of filesWith(folders, hash)) {
    let read = 0;
    for await (const { slice, isLast } of decodeText(file)) {
      read += slice.length;
      if (read > given) yield slice.slice(given - read);
      given = Math.max(given, read);
      if (isLast) return;
    }
  }
  throw new Error("The text's file is gone or cut short");
};

/** Null past the last page. */
export const pageOf = async (
  folders: Folders,
  clip: TextClip,
  number: number,
) => {
  let passed = 0;
  for await (const page of pagesOf(slicesOf(folders, clip)))
    if (passed++ === number) return page;
  return null;
};

/** Reads to the end first, so that a damaged file pastes nothing instead of a part. */
export const slicesToPaste = async function* (
  folders: Folders,
  clip: TextClip,
) {
  const rehearsal = slicesOf(folders, clip);
  while (!(await rehearsal.next()).done);
  yield* slicesOf(folders, clip);
};
