import type { Clock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import { copiedFiles, copiedPicture } from "../copiedFiles";
import type { CopySource, Offer, Outgoing, SystemClipboard } from "../platform";
import { waitUntil } from "../waitUntil";

export const POLL_MS = 40;

export const TYPES = {
  text: "public.utf8-plain-text",
  file: "public.file-url",
  png: "public.png",
  tiff: "public.tiff",
};

/** NSPasteboard crashes when two threads use it, so each of these is done by the time it returns. */
export interface Pasteboard {
  changeCount: () => number;
  types: () => string[];
  text: () => string | null;
  paths: () => string[];
  png: () => Buffer | null;
  write: (content: Outgoing) => void;
}

/** The clipboard, watched through its change count, since macOS tells nobody of a copy. */
export const openClipboard = (
  clock: Clock,
  board: Pasteboard,
  frontmostApp: () => CopySource,
): SystemClipboard => {
  const changed = createSignal<Promise<Offer>>();
  let reported = board.changeCount();
  let seen = { count: reported, source: frontmostApp() };

  const survey = ({ count, source }: typeof seen): Offer => {
    const types = board.types();
    const has = (type: string) => types.includes(type);
    const isReplaced = () => board.changeCount() !== count;
    const readPng = () => {
      const png = board.png();
      return Promise.resolve(isReplaced() ? null : png);
    };

    return {
      types,
      source,
      // Finder also offers the names of copied files as text.
      hasText: has(TYPES.text) && !has(TYPES.file),
      hasFiles: [TYPES.file, TYPES.png, TYPES.tiff].some(has),
      readText: () => Promise.resolve(board.text()),
      readFiles: async () =>
        has(TYPES.file)
          ? copiedFiles(board.paths())
          : [copiedPicture("image/png", readPng)],
      isReplaced,
      // Here the clipboard outlives an app that quits.
      wasCleared: () => types.length === 0,
    };
  };

  // An app empties the clipboard and then adds text and markers one by one, so a change rests first.
  const poll = () => {
    clock.after(POLL_MS, poll);
    const count = board.changeCount();
    if (count !== seen.count) seen = { count, source: frontmostApp() };
    else if (count !== reported) {
      reported = count;
      changed.emit(Promise.resolve(seen).then(survey));
    }
  };
  poll();

  return {
    onChange: changed.subscribe,
    catchUp: () => waitUntil(() => board.changeCount() === reported),
    write: (content) =>
      new Promise((resolve) => {
        board.write(content);
        reported = board.changeCount();
        resolve();
      }),
  };
};
