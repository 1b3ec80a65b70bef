import type { ClipboardReader } from "@jackdaw/common/capture/clipboard";
import { textContent } from "@jackdaw/common/clips/content";
import type { Crypto, TextFolder } from "@jackdaw/common/system/ports";
import {
  piecesOf,
  type SlicedFolder,
  type Slices,
} from "@jackdaw/common/system/slices";
import type {
  HeldText,
  KeyboardHost,
} from "@jackdaw/keyboard/src/contracts/host";

// What a phone's native code does for its keyboard, over stand-ins that hold each text whole.

/** In UTF-16 units. */
const SLICE_LENGTH = 32_768;

export const joined = async (slices: Slices) => {
  let text = "";
  for await (const slice of slices) text += slice;
  return text;
};

export const slicedFolder = <Whole extends TextFolder>(
  folder: Whole,
  sliceLength = SLICE_LENGTH,
): Whole & SlicedFolder => ({
  ...folder,
  readSlices: async function* (name: string) {
    yield* piecesOf((await folder.read(name)) ?? "", sliceLength);
  },
  writeSlices: async (name: string, slices: Slices) =>
    folder.write(name, await joined(slices)),
});

export const heldText = async (
  text: string,
  crypto: Crypto,
  sliceLength = SLICE_LENGTH,
): Promise<HeldText> => {
  const { hash, byteSize } = await textContent(text, crypto);
  return { hash, byteSize, slices: () => [...piecesOf(text, sliceLength)] };
};

export const slicedClipboard = (
  clipboard: Pick<ClipboardReader, "describe" | "readText">,
  crypto: Crypto,
  sliceLength?: number,
): KeyboardHost["clipboard"] => ({
  describe: clipboard.describe,
  readText: async () => {
    const text = await clipboard.readText();
    return text === null ? null : heldText(text, crypto, sliceLength);
  },
  releaseText: () => undefined,
});
