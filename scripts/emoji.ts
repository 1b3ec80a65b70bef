import { writeFile } from "node:fs/promises";
import { wordsOf } from "@jackdaw/common/search/fold";
import type { EmojiCategory } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import all from "emojibase-data/en/data.json";
import ownCodes from "emojibase-data/en/shortcodes/emojibase.json";
import commonCodes from "emojibase-data/en/shortcodes/github.json";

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

/** The emoji that people use most, roughly in order. Model-labelled. */
const POPULAR = `
  😂 ❤️ 🤣 👍 😭 🙏 😘 🥰 😍 😊 🎉 😁 💕 🥺 😅 🔥 ☺️ 🤦 🤷 🙄 😆 🤗 😉 🎂 🤔 👏 🙂 😳 🥳 😎 👌 💜
  😔 💪 ✨ 💖 👀 😋 😏 😢 👉 💗 😩 💯 🌹 💞 🎈 💙 😃 😡 💐 😜 🙈 🤞 😄 🤤 🙌 🤪 😀 💋 💀 👇 💔 😌
  💓 🤩 🙃 😬 😱 😴 🤭 😐 😒 😇 🌸 😈 🎶 ✌️ 🎊 🥵 😞 💚 ☀️ 🖤 💰 😚 👑 🎁 💥 🙋 ☹️ 😑 🥴 👈 💩 ✅
  👋 🤮 😤 🤢 🌟 ❗ 😥 🌈 💛 😝 😫 😲 🔴 🌻 🤯 💃 👊 🤬 🏃 😕 ⚡ ☕ 🍀 💦 ⭐ 🦋 🤨 🌺 🤝 🌷 😠 👎
  🫶 🥹 🥂 🍻 🍺 🍷 🍕 🐶 🐱 🚗 ✈️ 🏠 📱 ⚽ 🎄 ❄️ 🌧️ 🌙 🥶 🤒 ❌ ❓
`
  .trim()
  .split(/\s+/);

/** Everyday words for an emoji that its tags lack. */
const MORE_TAGS: Record<string, string> = {
  "🙏": "thank you",
  "🇺🇸": "america american",
  "🇬🇧": "britain british",
};

type Entry = (typeof all)[number];

/** Its shortcodes of one word: `heart`, `usa`. */
const nicknamesOf = ({ hexcode }: Entry) =>
  [...new Set([ownCodes[hexcode], commonCodes[hexcode]].flat())].filter(
    (code): code is string => /^[a-z]{2,}$/.test(code ?? ""),
  );

const entryOf = (entry: Entry) => {
  const { emoji, label, tags = [], skins = [] } = entry;
  const inName = label.toLowerCase().split(" ");
  const nicknames = nicknamesOf(entry).filter((code) => code !== label);
  const terms = wordsOf(
    [label, ...tags, ...nicknames, MORE_TAGS[emoji]]
      .join(" ")
      .replace(/[:,()“”-]/g, " "),
  );
  return [
    // Emojibase adds a variation selector even where Unicode's own list has none.
    emoji.replace(/^(\p{Emoji_Presentation})\ufe0f$/u, "$1"),
    label,
    [
      ...terms.filter((term) => !inName.includes(term)),
      ...nicknames.map((code) => `:${code}:`),
    ].join(" "),
    ...skins
      .filter(({ tone, version }) => tone === 1 && version <= NEWEST_VERSION)
      .map((skin) => skin.emoji),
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
  JSON.stringify({ version: 2, categories, popular: POPULAR }),
);
