import { keyboard } from "@jackdaw/app/native/modules/keyboard";
import { mapFile } from "@jackdaw/app/native/modules/keyboard/mappedFiles";

/** Small enough to decode between two touches. */
const SLICE_BYTES = 96 * 1024;

export const mapDictionary = async () =>
  mapFile(await keyboard.dictionaryPath());

/** A Kotlin module cannot return bytes, so the file comes over in slices of base 64. */
export const copyDictionary = async () => {
  const bytes = new Uint8Array(await keyboard.openDictionary());
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const slice = bytes.subarray(offset, offset + SLICE_BYTES);
    const { length } = slice;
    const characters = atob(await keyboard.readDictionary(length));
    for (let index = 0; index < length; index++)
      slice[index] = characters.charCodeAt(index);
  }
  return bytes.buffer;
};
