const WHOLE_LINK =
  /^(?:[a-z][a-z\d+.-]{0,31}:\/\/|mailto:|tel:|www\.[^\s.]+\.)\S+$/i;
const OPENABLE_SCHEME = /^(?:https?:\/\/|mailto:|tel:)/i;
const BARE_HOST =
  /^(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}(?::\d+)?(?:[/?#]|$)/u;
// A bare `notes.md` is more likely a file, so without `www.` it takes a common ending to be a link.
const BARE_LINK =
  /^(?:[a-z\d-]{1,63}\.){1,8}(?:(?:com|org|net|edu|gov|io)$|(?:com|org|net|edu|gov|app|dev|[a-z]{2})\/\S*$)/i;

/** One URL and nothing else, surrounding whitespace aside. */
export const isLink = (text: string) => {
  const trimmed = text.trim();
  return WHOLE_LINK.test(trimmed) || BARE_LINK.test(trimmed);
};

/** The address to open for a link, or null for one that may only be copied. */
export const openableUrl = (link: string): string | null => {
  const trimmed = link.trim();
  if (OPENABLE_SCHEME.test(trimmed)) return trimmed;
  return BARE_HOST.test(trimmed) ? `https://${trimmed}` : null;
};
