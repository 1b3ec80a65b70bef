import { hasEveryWord, wordsOf } from "@jackdaw/common/search/match";
import { parseJson } from "@jackdaw/common/system/json";
import * as z from "zod/mini";

export const emojiCategories = [
  "smileys",
  "people",
  "nature",
  "food",
  "travel",
  "activities",
  "objects",
  "symbols",
  "flags",
] as const;
export type EmojiCategory = (typeof emojiCategories)[number];

const fileSchema = z.object({
  version: z.literal(1),
  /** Each entry is the emoji, its name, and further words to find it by. */
  categories: z.record(
    z.enum(emojiCategories),
    z.array(z.tuple([z.string(), z.string(), z.string()])),
  ),
});

export interface Emoji {
  text: string;
  name: string;
  tags: string;
  category: EmojiCategory;
}

const MAX_RESULTS = 40;

export const parseCatalog = (json: string): Emoji[] | null => {
  const file = parseJson(fileSchema, json);
  if (!file) return null;
  return emojiCategories.flatMap((category) =>
    file.categories[category].map(([text, name, tags]) => ({
      text,
      name,
      tags,
      category,
    })),
  );
};

/** Each word of the query must begin a word. Exact names come first, then whole words, then the rest. */
export const searchEmoji = (catalog: readonly Emoji[], query: string) => {
  const words = wordsOf(query);
  const starts = words.map((word) => ` ${word}`);
  const wholes = words.map((word) => ` ${word} `);
  const nameOf = ({ name }: Emoji) => ` ${name.toLowerCase()} `;
  const termsOf = (emoji: Emoji) => `${nameOf(emoji)}${emoji.tags} `;

  const found = catalog.filter((emoji) => hasEveryWord(termsOf(emoji), starts));
  const ranked = new Set([
    ...found.filter((emoji) => nameOf(emoji).trim() === words.join(" ")),
    ...found.filter((emoji) => hasEveryWord(nameOf(emoji), wholes)),
    ...found.filter((emoji) => hasEveryWord(termsOf(emoji), wholes)),
    ...found,
  ]);
  return [...ranked].slice(0, MAX_RESULTS);
};
