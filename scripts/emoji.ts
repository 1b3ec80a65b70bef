import { writeFile } from "node:fs/promises";
import { wordsOf } from "@jackdaw/common/search/match";
import type { EmojiCategory } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import all from "emojibase-data/en/data.json";

/** The newest emoji that iOS 16.4 draws. */
const NEWEST_VERSION = 15;

/** Emojibase's group numbers. Group 2 holds skin tones and hair, which are only parts. */
const GROUPS: Record<EmojiCategory, number> = {
  smileys: 0,
  people: 1,
  nature: 3,
  food: 4,
  travel: 5,
  activities: 6,
  objects: 7,
  symbols: 8,
  flags: 9,
};

const entryOf = ({ emoji, label, tags = [] }: (typeof all)[number]) => {
  const inName = label.toLowerCase().split(" ");
  const terms = wordsOf([label, ...tags].join(" ").replace(/[:,()“”]/g, " "));
  return [
    // Emojibase adds a variation selector even where Unicode's own list has none.
    emoji.replace(/^(\p{Emoji_Presentation})\ufe0f$/u, "$1"),
    label,
    terms.filter((term) => !inName.includes(term)).join(" "),
  ];
};

const categories = Object.fromEntries(
  Object.entries(GROUPS).map(([category, number]) => [
    category,
    all
      .filter(
        ({ group, version }) => group === number && version <= NEWEST_VERSION,
      )
      .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
      .map(entryOf),
  ]),
);

void writeFile(
  "keyboard/assets/emoji.json",
  JSON.stringify({ version: 1, categories }),
);
