import { defaultSettings } from "@jackdaw/common/settings/settings";
import { UPRIGHT_PHONE } from "@jackdaw/dev/src/fakes/fakePhone";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { PROSE } from "@jackdaw/dev/src/keyboard/domField";
import {
  KEY_HEIGHT,
  nearestKey,
} from "@jackdaw/keyboard/src/engine/language/keys";
import type {
  Language,
  Point,
} from "@jackdaw/keyboard/src/engine/language/language";
import { keyAt, placeKeys } from "@jackdaw/keyboard/src/engine/layout/board";
import { layoutFor } from "@jackdaw/keyboard/src/engine/layout/layouts";
import { createTypist } from "@jackdaw/keyboard/src/engine/typing/typist";

/** In points. */
export const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 216;

const board = placeKeys(
  layoutFor({ ...UPRIGHT_PHONE, page: "letters", kind: "text" }),
  PHONE_WIDTH,
  PHONE_HEIGHT,
);

const actionAt = ({ x, y, time }: Point) =>
  keyAt(board, {
    x: x * board.width,
    y: (y / KEY_HEIGHT) * board.rowHeight,
    time,
  }).action;

const ignore = () => undefined;

const openField = (language: Language, before: string) => {
  let text = before;
  const replace = (expected: string, inserted: string) => {
    text = text.slice(0, text.length - expected.length) + inserted;
  };
  const typist = createTypist({
    language,
    settings: () => defaultSettings,
    counter: { key: ignore, word: ignore, correction: ignore },
    session: {
      ...UPRIGHT_PHONE,
      traits: PROSE,
      context: { before, selected: "", after: "", hasText: before !== "" },
    },
    host: {
      platform: "android",
      clock: createManualClock(),
      field: {
        replace,
        deleteBackward: () => replace(text.slice(-1), ""),
        moveCursor: ignore,
        submit: ignore,
        requestContext: ignore,
        onContext: () => ignore,
      },
    },
  });
  return { typist, lastWord: () => text.trimEnd().split(/\s/).pop() ?? "" };
};

/** Types the taps and a space. Gives the last word in the field, and then those that were on offer. */
export const tapWord = (
  language: Language,
  points: Point[],
  context: string,
) => {
  const { typist, lastWord } = openField(
    language,
    context.replace(/\S$/, "$& "),
  );
  for (const point of points) {
    const action = actionAt(point);
    if (action === "backspace") typist.backspace();
    else typist.type(action === "space" ? " " : nearestKey(point), point);
  }
  const offer = typist.offer("off");
  const offered = offer.kind === "words" ? offer.suggestions : [];
  typist.type(" ", null);
  return [lastWord(), ...offered.map(({ word }) => word)];
};
