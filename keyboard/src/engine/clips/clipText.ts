import { inboxPrefix } from "@jackdaw/common/handoff/inbox";
import { decodeText } from "@jackdaw/common/handoff/slicedJson";
import {
  longTextFile,
  type SharedClip,
} from "@jackdaw/common/handoff/snapshot";
import { pagesOf, type SlicedFolder } from "@jackdaw/common/system/slices";

type TextClip = Pick<SharedClip, "text" | "hash">;

/** The app may move a text from the inbox to its own file at any moment, also during a read. */
const filesWith = async function* (folder: SlicedFolder, hash: string) {
  const published = longTextFile(hash).name;
  yield published;
  const names = await folder.list();
  yield* names.filter((name) => name.startsWith(inboxPrefix.long(hash)));
  yield published;
};

/** A clip's text. Throws if its file is gone or damaged, perhaps after some slices. */
export const slicesOf = async function* (
  folder: SlicedFolder,
  { text, hash }: TextClip,
) {
  if (text !== null) {
    yield text;
    return;
  }

  let given = 0;
  for await (const name of filesWith(folder, hash)) {
    let read = 0;
    for await (const { slice, isLast } of decodeText(folder.readSlices(name))) {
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
  folder: SlicedFolder,
  clip: TextClip,
  number: number,
) => {
  let passed = 0;
  for await (const page of pagesOf(slicesOf(folder, clip)))
    if (passed++ === number) return { ...page, number };
  return null;
};

/** Reads to the end first, so that a damaged file pastes nothing instead of a part. */
export const slicesToPaste = async function* (
  folder: SlicedFolder,
  clip: TextClip,
) {
  const rehearsal = slicesOf(folder, clip);
  while (!(await rehearsal.next()).done);
  yield* slicesOf(folder, clip);
};
