import { isTextKind } from "@jackdaw/common/clips/clip";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { fold } from "@jackdaw/common/search/fold";
import { FOLDED_LETTERS } from "@jackdaw/common/search/words";

// In characters.
/** Nobody types more of a pin than this to find it. */
const REACH = 60;
/** Fewer would offer a pin for every other word. A name was chosen to be typed, so it needs less. */
const FEWEST = { name: 2, text: 3 };

const BETWEEN_WORDS = new RegExp(`[^${FOLDED_LETTERS}]+`, "g");
const LEADING_MARKS = new RegExp(`^[^${FOLDED_LETTERS}]*`, "i");
/** Ends at the first letter or digit after a space. */
const BEFORE_WORD = new RegExp(
  `(?:^|\\s)[^\\s${FOLDED_LETTERS}]*(?=[${FOLDED_LETTERS}])`,
  "gi",
);

/** `Hi, don't` is found by `hi dont`. */
const plain = (text: string) =>
  fold(text).replace(/'/g, "").replace(BETWEEN_WORDS, " ").trimStart();

type Openings = Record<keyof typeof FEWEST, string[]>;

const known = new WeakMap<SharedClip, Openings>();

const openingsOf = (clip: SharedClip) => {
  const { name, preview, text } = clip;
  const asTyped = (opening: string) => plain(`${opening.slice(0, REACH)} `);
  const openings = known.get(clip) ?? {
    name: name ? [asTyped(name)] : [],
    // A link is found with or without its `https://` and `www.`.
    text: [text ?? preview, preview, preview.replace(/^www\./, "")].map(
      asTyped,
    ),
  };
  known.set(clip, openings);
  return openings;
};

export interface TypedPin {
  clip: SharedClip;
  /** The end of the line, which the clip would replace. */
  typed: string;
}

/** The pin whose name or first words end this line. The longest match wins, then a name, then the pins' order. */
export const findTypedPin = (
  line: string,
  clips: readonly SharedClip[],
): TypedPin | null => {
  const pins = clips.filter(
    ({ pinnedAt, kind }) => pinnedAt !== null && isTextKind(kind),
  );
  if (pins.length === 0) return null;

  for (const before of line.matchAll(BEFORE_WORD)) {
    const start = before.index + before[0].length;
    if (line.length - start > REACH) continue;

    const words = line.slice(start);
    const sought = plain(words);
    const by = (source: keyof Openings) =>
      sought.trimEnd().length >= FEWEST[source] &&
      pins.find((pin) =>
        openingsOf(pin)[source].some((opening) => opening.startsWith(sought)),
      );
    const clip = by("name") || by("text");
    if (!clip) continue;

    // The `+` of a phone number goes too, but not a bracket that the pin lacks.
    const marks = LEADING_MARKS.exec(clip.preview)?.[0] ?? "";
    const typed = line.endsWith(marks + words) ? marks + words : words;
    return typed.trim() === clip.text?.trim() ? null : { clip, typed };
  }
  return null;
};
