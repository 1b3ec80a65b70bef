import type { LanguageHost } from "./language";

/** The user's text replacements, as the system last gave them. They stay in memory. */
export const createReplacements = ({
  faults,
  textReplacements,
}: LanguageHost) => {
  let phrases = new Map<string, string>();

  return {
    phraseFor: (shortcut: string) =>
      phrases.get(shortcut.toLowerCase()) ?? null,
    refresh: async () => {
      const reading = textReplacements();
      const pairs = await faults.watch("keyboard.replacements", reading);
      if (!pairs) return;
      phrases = new Map(
        pairs
          .map(
            ({ shortcut, phrase }) => [shortcut.toLowerCase(), phrase] as const,
          )
          // iOS lists names here too, and capitals are the dictionary's business.
          .filter(([shortcut, phrase]) => shortcut !== phrase.toLowerCase()),
      );
    },
  };
};
