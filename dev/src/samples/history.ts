import { created } from "@jackdaw/common/clips/changes";
import { textContent } from "@jackdaw/common/clips/content";
import type { History, LibraryContext } from "@jackdaw/common/history";

const DEVICES = ["Phone", "Desktop", "Phone", "Tablet", "Desktop"];
export const GAP_MS = 23 * 60_000;
const BATCH = 2_000;

/** Fills a library as if the texts had been copied over time, the first of them most recently. */
export const addHistory = async (
  {
    library,
    database,
    clock,
    crypto,
  }: History & Pick<LibraryContext, "clock" | "crypto">,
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

  await database.write(async (db) => {
    // Oldest first, the order in which a real history grows.
    for (let end = texts.length; end > 0; end -= BATCH) {
      const slice = texts.slice(Math.max(0, end - BATCH), end).reverse();
      const batch = await Promise.all(
        slice.map((text, index) => clipOf(text, end - index)),
      );
      await library.editorIn(db).addMissing(batch);
    }
  });
  await library.indexAll();
};
