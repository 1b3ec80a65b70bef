import type { History, LibraryContext } from "@jackdaw/common/history";

/** A minute, and the time it takes to be sure of a clear that came at its very end. */
const SUSPICION_MS = 63_000;

/** Catches the unmarked passwords that give themselves away by being cleared from the clipboard. */
export const createTimedClear = ({
  library,
  clock,
  crypto,
}: History & LibraryContext) => {
  /** The new clips that a clear would still erase, by hash. */
  const suspects = new Map<string, { id: string; until: number }>();

  const forgetLapsed = () => {
    for (const [hash, { until }] of suspects)
      if (until <= clock.now()) suspects.delete(hash);
  };

  const saveSuspect = async (text: string) => {
    const hash = await crypto.sha256(text);
    const until = clock.now() + SUSPICION_MS;
    const saved = await library.saveText(text, { heldUntil: until });

    forgetLapsed();
    if (saved.isNew || suspects.has(hash))
      suspects.set(hash, { id: saved.id, until });
    return saved;
  };

  /** False if the clip stays. */
  const eraseCleared = async (text: string) => {
    forgetLapsed();
    const suspect = suspects.get(await crypto.sha256(text));
    const clip = suspect && (await library.get(suspect.id));
    if (clip?.text !== text || clip.pinUpdatedAt + clip.nameUpdatedAt > 0)
      return false;

    await library.erase(clip.id);
    return true;
  };

  return { saveSuspect, eraseCleared };
};
