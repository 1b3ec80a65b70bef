import {
  KEY_HEIGHT,
  nearestKey,
} from "@jackdaw/keyboard/src/engine/language/keys";
import type {
  Language,
  Point,
  TypedWord,
} from "@jackdaw/keyboard/src/engine/language/language";
import { keyAt, placeKeys } from "@jackdaw/keyboard/src/engine/layout/board";
import { layoutFor } from "@jackdaw/keyboard/src/engine/layout/layouts";

/** In points. */
const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 216;

const phone = placeKeys(
  layoutFor({
    page: "letters",
    kind: "text",
    isTablet: false,
    needsGlobeKey: false,
  }),
  PHONE_WIDTH,
  PHONE_HEIGHT,
);

const hitsBackspace = ({ x, y, time }: Point) =>
  keyAt(phone, {
    x: x * phone.width,
    y: (y / KEY_HEIGHT) * phone.rowHeight,
    time,
  }).action === "backspace";

/** What a space would leave in the field, and then the strip's words. */
export const finishWord = (
  language: Language,
  word: TypedWord,
): [string, ...string[]] => {
  const { words, correction } = language.suggest(word);
  return [correction ?? word.text, ...words];
};

/** As on the keyboard, a tap on Backspace deletes, and one taken for a space cuts the word short. */
export const tapWord = (
  language: Language,
  points: Point[],
  context: string,
) => {
  const touches: Point[] = [];
  const soFar = () => ({
    text: touches.map(nearestKey).join(""),
    touches,
    context,
  });
  for (const point of points) {
    if (hitsBackspace(point)) touches.pop();
    else if (touches.length > 0 && language.isAimedAtSpace(soFar(), point))
      break;
    else touches.push(point);
  }
  const words = finishWord(language, soFar());
  language.learn(soFar(), { kept: words[0], isInsisted: false });
  return words;
};
