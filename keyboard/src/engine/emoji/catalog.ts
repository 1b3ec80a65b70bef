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
  version: z.literal(2),
  /** Each entry is the emoji, its name, further words to find it by, and its lightest skin tone. */
  categories: z.record(
    z.enum(emojiCategories),
    z.array(
      z.tuple([z.string(), z.string(), z.string(), z.optional(z.string())]),
    ),
  ),
  /** The most used first. */
  popular: z.array(z.string()),
});

export interface Emoji {
  text: string;
  name: string;
  /** Its name and tags, each word between spaces. What people call this very emoji is `:between:` colons. */
  terms: string;
  category: EmojiCategory;
  /** Among the most used, from 0. */
  rank?: number;
  /** Where it has skin tones: its text with none, and with the lightest. */
  skins?: { plain: string; lightest: string };
}

export const parseCatalog = (json: string): Emoji[] | null => {
  const file = parseJson(fileSchema, json);
  if (!file) return null;
  const ranks = new Map(file.popular.map((text, rank) => [text, rank]));
  return emojiCategories.flatMap((category) =>
    file.categories[category].map(([text, name, tags, lightest]) => ({
      text,
      name,
      terms: ` ${name.toLowerCase()} ${tags} `,
      category,
      rank: ranks.get(text),
      skins: lightest ? { plain: text, lightest } : undefined,
    })),
  );
};
