import type { ClipContent } from "./clip";
import { MAX_TEXT_BYTES } from "./limits";
import { isLink } from "./link";

interface Hasher<Data> {
  sha256: (data: Data) => Promise<string>;
}

/** An image or file on its way in. Its bytes are read only once its size has been accepted. */
export interface IncomingFile {
  fileName: string | null;
  mimeType: string;
  byteSize: number;
  read: () => Promise<Uint8Array>;
}

export type TextProblem = "empty" | "textTooLarge";

// A NUL is how some password managers clear the clipboard. The last two are the blank Braille cell
// and the mark that stands for a picture in formatted text.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\ufffc]/u;

const BEYOND_ASCII = /[\u0080-\uffff]/;

export const utf8Length = (text: string) =>
  BEYOND_ASCII.test(text) ? new TextEncoder().encode(text).length : text.length;

export const textKind = (text: string) => (isLink(text) ? "link" : "text");

export const textProblem = (text: string): TextProblem | null => {
  if (!VISIBLE.test(text)) return "empty";
  return text.length > MAX_TEXT_BYTES || utf8Length(text) > MAX_TEXT_BYTES
    ? "textTooLarge"
    : null;
};

export const textContent = async (text: string, { sha256 }: Hasher<string>) =>
  ({
    kind: textKind(text),
    text,
    fileName: null,
    mimeType: null,
    byteSize: utf8Length(text),
    assetRef: null,
    hash: await sha256(text),
  }) satisfies ClipContent;

/** The picture formats that every platform can draw. Others are kept as files. */
const DRAWABLE_IMAGE = /^image\/(?:png|jpeg|gif|webp|bmp)$/;

interface AssetFacts extends Omit<IncomingFile, "read"> {
  /** SHA-256 of the bytes. */
  assetRef: string;
}

export const assetContent = async (
  { fileName, mimeType, byteSize, assetRef }: AssetFacts,
  { sha256 }: Hasher<string>,
) =>
  ({
    kind: DRAWABLE_IMAGE.test(mimeType) ? "image" : "file",
    text: null,
    fileName,
    mimeType,
    byteSize,
    assetRef,
    // Hashed again under a label, so a text file never counts as a duplicate of the text inside it.
    hash: await sha256(`\0asset\0${assetRef}`),
  }) satisfies ClipContent;

export const fileContent = async (
  file: IncomingFile,
  bytes: Uint8Array,
  hasher: Hasher<string | Uint8Array>,
) => {
  const assetRef = await hasher.sha256(bytes);
  return assetContent({ ...file, byteSize: bytes.length, assetRef }, hasher);
};
