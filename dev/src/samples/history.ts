import { created } from "@jackdaw/common/clips/changes";
import { textContent } from "@jackdaw/common/clips/content";
import { isAmong } from "@jackdaw/common/database/bulk";
import type { LibraryContext } from "@jackdaw/common/history/context";
import type { ClipLibrary } from "@jackdaw/common/history/library";
import { selectClips, writeClips } from "@jackdaw/common/history/rows";
import { clips } from "@jackdaw/common/history/tables";

const DEVICES = ["Phone", "Desktop", "Phone", "Tablet", "Desktop"];
const GAP_MS = 23 * 60_000;
const BATCH = 2_000;

/** Fills a library as if the texts had been copied over time, the first of them most recently. */
export const addHistory = async (
  library: ClipLibrary,
  { clock, crypto }: Pick<LibraryContext, "clock" | "crypto">,
  texts: readonly string[],
) => {
  const now = clock.now();
  const clipOf = async (text: string, age: number) =>
    created(
      crypto.newId(),
      await textContent(text, crypto),
      DEVICES[age % DEVICES.length] ?? "",
      now - age * GAP_MS,
    );

  // Oldest first, the order in which a real history grows.
  for (let end = texts.length; end > 0; end -= BATCH) {
    const slice = texts.slice(Math.max(0, end - BATCH), end).reverse();
    const batch = await Promise.all(
      slice.map((text, index) => clipOf(text, end - index)),
    );
    await library.change(async (_, db) => {
      const stored = await selectClips(
        db,
        isAmong(
          clips.hash,
          batch.map(({ hash }) => hash ?? ""),
        ),
      );
      const known = new Set(stored.map(({ hash }) => hash));
      await writeClips(
        db,
        batch.filter(({ hash }) => !known.has(hash)),
        now,
      );
    });
  }
  await library.tidy();
};
