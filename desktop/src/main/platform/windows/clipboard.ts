import { setTimeout as sleep } from "node:timers/promises";
import { createSignal } from "@jackdaw/common/system/signal";
import { createQueue } from "@jackdaw/common/system/tasks";
import { copiedFiles, copiedPicture } from "../copiedFiles";
import type { Handle } from "../ffi";
import type { CopySource, Offer, SystemClipboard } from "../platform";
import { waitUntil } from "../waitUntil";
import { holdClipboard, type HeldClipboard } from "./clipboardAccess";
import {
  formatsOf,
  listFormats,
  readPaths,
  readPng,
  readText,
} from "./formats";
import type { MessageWindow } from "./messageWindow";
import { programOf } from "./programs";
import { foregroundWindow, user32 } from "./user32";

const listen = user32<(window: Handle) => number>(
  "int AddClipboardFormatListener(void *)",
);
const sequenceNumber = user32<() => number>(
  "uint32 GetClipboardSequenceNumber()",
);
const owner = user32<() => Handle>("void *GetClipboardOwner()");

const WM_CLIPBOARDUPDATE = 0x31d;
/** An app that copies through OLE opens the clipboard a second time, and fails if we hold it then. */
const OLE_FLUSH_MS = 20;

const currentSource = (): CopySource => {
  const app = programOf(foregroundWindow());
  const copier = programOf(owner());
  return copier
    ? { app, otherNames: [copier], isByApp: copier === app }
    : { app };
};

/** The clipboard, which tells our window of each change. */
export const openClipboard = ({
  handle,
  onMessage,
}: MessageWindow): SystemClipboard => {
  const changed = createSignal<Promise<Offer>>();
  const inTurn = createQueue();
  let seenSequence = sequenceNumber();
  let changes = 0;

  const notice = () => {
    if (sequenceNumber() === seenSequence) return;
    seenSequence = sequenceNumber();
    changes += 1;
    if (owner() !== handle) changed.emit(survey(changes));
  };

  /** No other program can change the clipboard between the look for news and the work. */
  const hold = <Result>(work: (clipboard: HeldClipboard) => Result) =>
    inTurn(() =>
      holdClipboard(handle, (clipboard) => {
        notice();
        // Wrapped, so that the next turn does not wait for a picture's encoding.
        const done = { result: work(clipboard) };
        // A format that its owner makes only when it is read can count as a change.
        seenSequence = sequenceNumber();
        return done;
      }),
    ).then(({ result }) => result);

  const survey = async (change: number): Promise<Offer> => {
    const isReplaced = () => change !== changes;
    const read = <Result>(work: (clipboard: HeldClipboard) => Result) =>
      hold((clipboard) => (isReplaced() ? null : work(clipboard)));
    const source = currentSource();
    const types = await hold(listFormats);
    const has = (...formats: string[]) =>
      formats.some((format) => types.includes(format));
    if (has("DataObject")) await sleep(OLE_FLUSH_MS);

    return {
      types,
      source,
      hasText: has("CF_UNICODETEXT") && !has("CF_HDROP"),
      hasFiles: has("CF_HDROP", "PNG", "CF_BITMAP"),
      readText: () => read(readText),
      readFiles: async () =>
        has("CF_HDROP")
          ? copiedFiles((await read(readPaths)) ?? [])
          : [copiedPicture("image/png", async () => read(readPng))],
      isReplaced,
      // Some apps empty the clipboard before each new copy.
      wasCleared: async () =>
        types.length === 0 && !(await waitUntil(isReplaced)),
    };
  };

  listen(handle);
  onMessage(({ message }) => {
    if (message === WM_CLIPBOARDUPDATE) notice();
  });

  return {
    onChange: changed.subscribe,
    catchUp: notice,
    write: async (content) => {
      const formats = await formatsOf(content);
      await hold(({ replace }) => {
        changes += 1;
        replace(formats);
      });
    },
  };
};
