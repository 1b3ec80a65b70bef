import type { FolderName } from "@jackdaw/app/native/modules/device/core";
import {
  escapeText,
  unescapeText,
  type EscapedText,
} from "@jackdaw/app/native/modules/device/escapedText";
import { keyboard } from "@jackdaw/app/native/modules/keyboard";
import type { SlicedFolder } from "@jackdaw/common/system/slices";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import { nativeFolder } from "../nativeFolder";

/** Touches get through between two slices, and Hermes frees strings of this size soonest. */
const SLICE_BYTES = 16 * 1024;

const slicesFrom = async function* (
  read: (start: number, end: number) => Promise<EscapedText | null>,
) {
  for (let start = 0; ; start += SLICE_BYTES) {
    const slice = unescapeText(await read(start, start + SLICE_BYTES));
    if (!slice) return;
    yield slice;
  }
};

export const nativeSlicedFolder = (folder: FolderName): SlicedFolder => ({
  ...nativeFolder(keyboard, folder),
  readSlices: (name) =>
    slicesFrom((start, end) =>
      keyboard.readFileSlice(folder, name, start, end),
    ),
  writeSlices: async (name, slices) => {
    for await (const slice of slices)
      await keyboard.appendToDraft(folder, name, escapeText(slice));
    await keyboard.finishDraft(folder, name);
  },
});

export const clipboard: KeyboardHost["clipboard"] = {
  describe: () => keyboard.describeClipboard(),
  readText: async () => {
    const facts = await keyboard.holdClipboardText();
    const slices = () =>
      slicesFrom((start, end) => keyboard.readHeldSlice(start, end));
    return facts ? { ...facts, slices } : null;
  },
  releaseText: () => keyboard.releaseHeldText(),
};
