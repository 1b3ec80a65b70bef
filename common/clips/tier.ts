import { isTextKind, type Clip } from "./clip";
import type { IncomingFile } from "./content";
import { MAX_FILE_BYTES } from "./limits";

export const FREE_CLIPS = 25;
export const FREE_PINS = 3;

type Placed = Pick<Clip, "kind" | "createdAt" | "pinnedAt">;

/** Pins kept from before a refund, or merged from another device, count too. */
export const mayPin = (isPro: boolean, pinCount: number) =>
  isPro || pinCount < FREE_PINS;

/** How many pins there were before a change that Undo can take back. */
export interface PinsBefore {
  pinCount: number;
}

/** Undo may return to as many pins as there were, even if those were kept from before a refund. */
export const mayPinAgain = (
  isPro: boolean,
  pinCount: number,
  before: PinsBefore,
) => mayPin(isPro, pinCount) || pinCount < before.pinCount;

/** The bytes of an image or file, or why it cannot be saved. */
export const readIfAllowed = async (isPro: boolean, file: IncomingFile) => {
  if (!isPro) return "needsPro";
  if (file.byteSize > MAX_FILE_BYTES) return "fileTooLarge";

  // Some providers announce no size, or a wrong one.
  const bytes = await file.read();
  return bytes.length > MAX_FILE_BYTES ? "fileTooLarge" : bytes;
};

/** Without Pro, a pinned image or file shows as a row that can only be unpinned or deleted. */
export const isLocked = (isPro: boolean, clip: Pick<Clip, "kind">) =>
  !isPro && !isTextKind(clip.kind);

/** The live clips that a tier shows: pins, latest pin first, then the rest, newest first. */
export const visibleClips = <Item extends Placed>(
  isPro: boolean,
  clips: readonly Item[],
): Item[] => {
  const ordered = [...clips].sort(
    (a, b) =>
      (b.pinnedAt ?? 0) - (a.pinnedAt ?? 0) || b.createdAt - a.createdAt,
  );
  if (isPro) return ordered;

  const pins = ordered.filter((clip) => clip.pinnedAt !== null);
  const recent = ordered.filter(
    (clip) => clip.pinnedAt === null && isTextKind(clip.kind),
  );
  return [...pins, ...recent.slice(0, FREE_CLIPS)];
};
