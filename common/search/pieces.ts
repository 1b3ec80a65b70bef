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
