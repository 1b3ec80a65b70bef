import type { Slices } from "../system/slices";

// A long text is the last string of its file, so the keyboard can read and write it in slices.

/** No string can hold this, since its quotes would be escaped. */
const UP_TO_TEXT = /^[^]*?"(?:content|text)":"/;
/** Stops at the closing quote, or at an escape that the slice has cut. */
const WHOLE_CHARACTERS = /^(?:[^"\\]+|\\u.{4}|\\[^u])*/;

/** Puts a text in place of the empty string that ends this JSON. */
export const encodeText = async function* (json: string, text: Slices) {
  const gap = json.lastIndexOf('"');
  yield json.slice(0, gap);
  for await (const slice of text) yield JSON.stringify(slice).slice(1, -1);
  yield json.slice(gap);
};

/** The text that ends a file. If the file was cut short, no slice is the last. */
export const decodeText = async function* (file: Slices) {
  let rest: string | undefined;
  for await (const part of file) {
    const json: string =
      rest === undefined ? part.replace(UP_TO_TEXT, "") : rest + part;
    const [whole = ""] = WHOLE_CHARACTERS.exec(json) ?? [];
    rest = json.slice(whole.length);
    const isLast = rest.startsWith('"');
    if (isLast && !/^"[\]}]*$/.test(rest))
      throw new Error("The file does not end with a text");
    yield { slice: JSON.parse(`"${whole}"`) as string, isLast };
  }
};
