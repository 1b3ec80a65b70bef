import { isLocked } from "@jackdaw/common/clips/tier";
import { findCodes } from "@jackdaw/common/finds/codes";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { Slices } from "@jackdaw/common/system/slices";
import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";

/** As many as the strip of a tablet can show. */
const STRIP_CLIPS = 10;
/** A copy this recent was most likely made for the field that is open now. */
const FRESH_MS = 5 * 60_000;

/** In characters. An e-mail gives its code well before this. */
const MESSAGE_LENGTH = 4_096;

const SHAPES = {
  email: /^[^\s@:/,;]+@[^\s@:/,;]+\.[^\s@:/,;.]+$/,
  // Not a date, which has as many digits.
  phone:
    /^(?!\d{4}-\d\d-\d\d$|\d\d?[./-]\d\d?[./-]\d{4}$)\(?\+?(?:[\s()./‑–-]{0,3}\d){7,15}$/,
  number: /^[-−]?\d(?:[ \xa0\u202f.,'-]?\d)*$/,
};
/** iOS wraps a copied phone number in marks of writing direction. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A field, and the tier of whoever fills it in. */
interface Destination {
  kind: FieldTraits["kind"];
  isPro: boolean;
}

export const destinationOf = (
  session: Session | null,
  isPro: boolean,
): Destination => {
  const { kind = "text", isOneTimeCode } = session?.traits ?? {};
  return { kind: isOneTimeCode ? "number" : kind, isPro };
};

type Scannable = Pick<SharedClip, "text" | "finds">;

/** Until the app has scanned a clip, the keyboard finds its codes, since those cannot wait. */
export const findsOf = ({ text, finds }: Scannable) =>
  finds ?? findCodes(text ?? "");

/** The code that goes into this field in place of its whole message. */
export const codeFor = ({ kind, isPro }: Destination, clip: Scannable) =>
  isPro && kind === "number"
    ? findsOf(clip).find(({ type }) => type === "code")?.value
    : undefined;

/** What goes into this field of a copy that is not saved yet. */
export const fitCopy = async function* (
  destination: Destination,
  copy: Slices,
) {
  let isFirst = true;
  for await (const slice of copy) {
    const code =
      isFirst && codeFor(destination, { text: slice.slice(0, MESSAGE_LENGTH) });
    isFirst = false;
    yield code || slice;
    if (code) return;
  }
};

const isOfSort = ({ kind }: Destination, clip: SharedClip) => {
  if (kind === "text") return false;
  if (kind === "url") return clip.kind === "link";
  return SHAPES[kind].test(
    clip.text?.replace(DIRECTION_MARKS, "").trim() ?? "",
  );
};

export const newestFirst = (a: SharedClip, b: SharedClip) =>
  b.createdAt - a.createdAt;

/**
 * The newest clips. In an empty field for one sort of thing, clips of that sort lead: a fresh copy,
 * then the pins in their order, then the rest.
 */
export const clipsForStrip = (
  clips: readonly SharedClip[],
  destination: Destination & { isEmpty: boolean },
  now: number,
) => {
  const byAge = clips
    .filter((clip) => !isLocked(destination.isPro, clip))
    .sort(newestFirst);
  const newest = byAge.slice(0, STRIP_CLIPS);
  if (!destination.isEmpty) return newest;

  // A code that is neither recent nor pinned has expired.
  const fitting = byAge.filter(
    (clip) =>
      isOfSort(destination, clip) ||
      ((clip.pinnedAt !== null || newest.includes(clip)) &&
        codeFor(destination, clip) !== undefined),
  );
  const leading = new Set([
    ...fitting.slice(0, 1).filter(({ copiedAt }) => now - copiedAt < FRESH_MS),
    ...clips.filter((clip) => clip.pinnedAt !== null && fitting.includes(clip)),
    ...fitting,
  ]);
  return [...new Set([...[...leading].slice(0, STRIP_CLIPS), ...newest])];
};
