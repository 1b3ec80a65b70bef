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
