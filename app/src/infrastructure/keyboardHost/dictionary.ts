import { keyboard } from "@jackdaw/app/native/modules/keyboard";

/** Small enough to decode between two touches, and to add little to the keyboard's peak memory. */
const SLICE_BYTES = 96 * 1024;

/** React Native's modules cannot return bytes, so the file comes over in slices of base 64. */
export const loadDictionary = async () => {
  const bytes = new Uint8Array(await keyboard.dictionarySize());
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const length = Math.min(SLICE_BYTES, bytes.length - offset);
    const slice = atob(await keyboard.readDictionary(offset, length));
    for (let index = 0; index < length; index++)
      bytes[offset + index] = slice.charCodeAt(index);
  }
  return bytes.buffer;
};
