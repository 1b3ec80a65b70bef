import * as z from "zod/mini";
import { nearestKey } from "@jackdaw/keyboard/src/engine/language/keys";
import type {
  Language,
  Point,
} from "@jackdaw/keyboard/src/engine/language/language";
import { readJsonLines } from "../jsonLines";
import { tapWord } from "./tapping";

/** One row of a file, ready to be played into the engine. */
export interface Trial {
  user?: string | number | null;
  source?: string | null;
  answer?: string | null;
  /** The keys that the taps landed on. */
  tapped?: string;
  /** Gives words, first the one that ends up in the field. It never sees the answer. */
  play: (language: Language) => string[];
}

const optionalText = z.nullish(z.string());
const anyRow = z.object({
  context: z.pipe(
    optionalText,
    z.transform((text) => text ?? ""),
  ),
  source: optionalText,
  user: z.nullish(z.union([z.string(), z.number()])),
});
const point = z.pipe(
  z.tuple([z.number(), z.number(), z.number()]),
  z.transform(([x, y, time]): Point => ({ x, y, time })),
);
const touchRow = z.extend(anyRow, {
  points: z.array(point),
  word: optionalText,
});
const textRow = z.extend(anyRow, { typed: z.string(), meant: optionalText });

export const MODES: Record<string, (path: string) => Trial[]> = {
  swipes: (path) =>
    readJsonLines(path, touchRow).map(({ points, context, word, ...row }) => ({
      ...row,
      answer: word,
      play: (language) => language.decodeSwipe(points, context),
    })),

  taps: (path) =>
    readJsonLines(path, touchRow).map(({ points, context, word, ...row }) => ({
      ...row,
      answer: word,
      tapped: points.map(nearestKey).join(""),
      play: (language) => tapWord(language, points, context),
    })),

  text: (path) =>
    readJsonLines(path, textRow).map(({ typed, context, meant, ...row }) => ({
      ...row,
      answer: meant,
      play: (language) => {
        const { words, correction } = language.suggest({
          text: typed,
          touches: [],
          context,
        });
        return [correction ?? typed, ...words];
      },
    })),
};
