/** A long text that takes no room: its parts, with the same passage between each two. */
export interface PackedText {
  parts: string[];
  repeated: string;
}

export const pack = (text: string, repeated: string): PackedText => ({
  parts: text.split(repeated),
  repeated,
});

/** Counts UTF-16 units where a phone counts bytes, so no slice is shorter than a real one. */
export const sliceOf = (
  { parts, repeated }: PackedText,
  start: number,
  end: number,
) => {
  let slice = "";
  let passed = 0;
  const pass = (piece: string) => {
    if (passed < end && passed + piece.length > start)
      slice += piece.substring(start - passed, end - passed);
    passed += piece.length;
  };
  parts.forEach((part, index) => {
    if (index > 0) pass(repeated);
    pass(part);
  });
  return slice;
};
