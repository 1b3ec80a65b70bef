import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { copiedFiles, copiedPicture } from "../copiedFiles";
import type { Offer } from "../platform";
import { chooseFormat, decodeFileList, decodeText, FILE_LIST } from "./formats";

/** How long another app gets for each step of a transfer. */
export const ANSWER_MS = 5_000;
/** What fills the clipboard this soon after its app has quit is no person, but a clipboard keeper. */
export const HAND_OVER_MS = 250;
/** A text that is cut here is over the limit in any encoding, and so is refused. */
const MAX_ENCODED_BYTES = 4 * MAX_TEXT_BYTES;

/** The clipboard of X11 or Wayland: a list of formats, each fetched from the app that copied. */
interface Selection extends Omit<
  Offer,
  "hasText" | "hasFiles" | "readText" | "readFiles"
> {
  /** Null if the app refuses or stalls. What exceeds `limit` bytes may be cut, but still exceeds it. */
  read: (format: string, limit: number) => Promise<Buffer | null>;
}

export const offerOf = ({ read, ...selection }: Selection): Offer => {
  const format = chooseFormat(selection.types);

  const readBest = async (limit: number) => {
    const bytes = format && (await read(format.name, limit));
    return selection.isReplaced() ? null : bytes;
  };

  return {
    ...selection,
    hasText: format?.isText === true,
    hasFiles: format?.isText === false,
    readText: async () => {
      const bytes = await readBest(MAX_ENCODED_BYTES);
      return format && bytes && decodeText(format.name, bytes);
    },
    readFiles: async () => {
      if (format && format.name !== FILE_LIST)
        return [copiedPicture(format.name, () => readBest(MAX_FILE_BYTES))];

      const list = await readBest(Infinity);
      return list ? copiedFiles(decodeFileList(list)) : [];
    },
  };
};
