import type { TextFolder } from "./ports";

/** A text that may be too long to hold, from its start on. No slice ends inside a surrogate pair. */
export type Slices = AsyncIterable<string> | readonly string[];

/** A folder that can also move a file without holding all of it. */
export interface SlicedFolder extends TextFolder {
  /** Gives nothing when there is no such file, and stops early if the file goes. */
  readSlices: (name: string) => Slices;
  /** As atomic as `write`. The name must never have been written before. */
  writeSlices: (name: string, slices: Slices) => Promise<void>;
}

// In UTF-16 units.
/** As much as a phone folds or tests between two touches. */
const PAGE_LENGTH = 16_384;
/** A cut moves back this far to fall after a line or a word. */
const CUT_REACH = 512;
export const WINDOW_OVERLAP = 1_024;

const cutBefore = (text: string, limit: number) => {
  const near = text.slice(limit - CUT_REACH, limit);
  const kept =
    near.lastIndexOf("\n") + 1 ||
    near.lastIndexOf(" ") + 1 ||
    near.replace(/[\ud800-\udbff]$/, "").length;
  return limit - CUT_REACH + kept;
};

/** The same text in pages, which end at the same places however it was sliced. */
export const pagesOf = async function* (slices: Slices) {
  let rest = "";
  for await (const slice of slices) {
    rest += slice;
    while (rest.length > PAGE_LENGTH) {
      const end = cutBefore(rest, PAGE_LENGTH);
      yield { text: rest.slice(0, end), isLast: false };
      rest = rest.slice(end);
    }
  }
  yield { text: rest, isLast: true };
};

/** Pages that overlap, so that any run of up to `WINDOW_OVERLAP` stands whole in one of them. */
export const windowsOf = async function* (slices: Slices) {
  let overlap = "";
  for await (const { text, isLast } of pagesOf(slices)) {
    yield overlap + text;
    if (!isLast)
      overlap = text.slice(cutBefore(text, text.length - WINDOW_OVERLAP));
  }
};

const LAST_SINGLE_UNIT = 0xffff;

/** Cuts a text into pieces of about this length, never inside a surrogate pair. */
export const piecesOf = function* (text: string, length: number) {
  for (let start = 0; start < text.length;) {
    const endsInsidePair =
      (text.codePointAt(start + length - 1) ?? 0) > LAST_SINGLE_UNIT;
    const end = start + length + Number(endsInsidePair);
    yield text.slice(start, end);
    start = end;
  }
};

/** Up to 2,000 characters, ending where a line does, or else a word, or else anywhere. */
const PASSAGE = /[^]{1,2000}$|[^]{1000,2000}\n|[^]{1000,2000} |[^]{1,2000}/gu;

/** A text in parts that a list can draw one at a time, however long it is. */
export const passagesOf = (text: string) =>
  (text.match(PASSAGE) ?? []).map((passage) => passage.replace(/\r?\n$/, ""));
