import { t } from "@jackdaw/common/translations/translate";
import type { Emoji } from "./catalog";

const TONES = [
  ["light", "\u{1f3fb}"],
  ["mediumLight", "\u{1f3fc}"],
  ["medium", "\u{1f3fd}"],
  ["mediumDark", "\u{1f3fe}"],
  ["dark", "\u{1f3ff}"],
] as const;
const [[, LIGHTEST]] = TONES;

const withModifier = (text: string, modifier: string) =>
  text.replace(/\p{Emoji_Modifier}/gu, modifier);

export const inTone = (emoji: Emoji, text: string | undefined) =>
  text ? { ...emoji, text } : emoji;

/** The emoji with no skin tone, and then with each. Empty for one that takes none. */
export const skinTonesOf = (emoji: Emoji) => {
  const { skins } = emoji;
  if (!skins) return [];
  return [
    skins.plain,
    ...TONES.map(([, modifier]) => withModifier(skins.lightest, modifier)),
  ].map((text) => inTone(emoji, text));
};

/** The emoji with this text, which may have a skin tone. */
export const findInTone = (catalog: readonly Emoji[], text: string) => {
  const lightest = withModifier(text, LIGHTEST);
  const found = catalog.find(
    (emoji) => emoji.text === text || emoji.skins?.lightest === lightest,
  );
  return found && inTone(found, text);
};

export const spokenNameOf = ({ text, name }: Emoji) => {
  const [tone] = TONES.find(([, modifier]) => text.includes(modifier)) ?? [];
  return tone
    ? t("keyboard.emoji.inTone", {
        name,
        tone: t(`keyboard.emoji.tone.${tone}`),
      })
    : name;
};
