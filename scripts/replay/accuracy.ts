import { keysOf } from "@jackdaw/keyboard/src/engine/language/keys";
import type { Trial } from "./modes";

export type Result = Trial & { words: string[] };

const percent = <Item>(items: Item[], test: (item: Item) => boolean) =>
  `${((100 * items.filter(test).length) / items.length).toFixed(2)}%`;

/** A line for each source whose rows carry answers. Words are compared by their letters alone. */
export const accuracyBySource = (results: readonly Result[]) => {
  const marked = results.flatMap(({ source, answer, tapped, words }) =>
    answer
      ? {
          source: source ?? "all",
          rank: words.map(keysOf).indexOf(keysOf(answer)),
          isTappedRight: tapped === keysOf(answer),
        }
      : [],
  );

  return [...new Set(marked.map(({ source }) => source))].map((source) => {
    const rows = marked.filter((row) => row.source === source);
    const tappedRight = rows.filter(({ isTappedRight }) => isTappedRight);
    const figures = [
      `top-1 ${percent(rows, ({ rank }) => rank === 0)}`,
      `top-3 ${percent(rows, ({ rank }) => rank >= 0)}`,
    ];
    if (tappedRight.length > 0)
      figures.push(
        `rightly tapped words changed ${percent(tappedRight, ({ rank }) => rank !== 0)}`,
      );
    return `${source}: ${figures.join(", ")} (n = ${rows.length})`;
  });
};
