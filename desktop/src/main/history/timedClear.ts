import { textContent } from "@jackdaw/common/clips/content";
import { isLink } from "@jackdaw/common/clips/link";
import type { LibraryContext } from "@jackdaw/common/history/context";
import type { ClipLibrary } from "@jackdaw/common/history/library";

/** A minute, and the time it takes to be sure of a clear that came at its very end. */
const SUSPICION_MS = 63_000;

const couldBePassword = (text: string) =>
  !/\s/.test(text.trim()) && !isLink(text);

/** Catches the unmarked passwords that give themselves away by being cleared from the clipboard. */
export const createTimedClear = (
  library: ClipLibrary,
  { clock, crypto }: Pick<LibraryContext, "clock" | "crypto">,
) => {
  /** The new clips that a clear would still erase, by hash. */
  const suspects = new Map<string, { id: string; until: number }>();

  const forgetLapsed = () => {
    for (const [hash, { until }] of suspects)
      if (until <= clock.now()) suspects.delete(hash);
  };

  const saveText = async (text: string) => {
    if (!couldBePassword(text)) return library.saveText(text);

    const content = await textContent(text, crypto);
    return library.change(async (editor) => {
      const saved = await editor.save(content);
      const until = clock.now() + SUSPICION_MS;
      await editor.holdFromSync(saved.id, until);

      forgetLapsed();
      if (saved.isNew || suspects.has(content.hash))
        suspects.set(content.hash, { id: saved.id, until });
      return saved;
    });
  };

  const eraseCleared = async (text: string) => {
    forgetLapsed();
    const suspect = suspects.get(await crypto.sha256(text));
    const clip = suspect && (await library.get(suspect.id));
    if (clip?.text === text && clip.pinUpdatedAt === 0)
      await library.change((editor) => editor.erase(clip.id));
  };

  return { saveText, eraseCleared };
};
