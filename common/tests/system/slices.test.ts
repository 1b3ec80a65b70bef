import {
  pagesOf,
  piecesOf,
  WINDOW_OVERLAP,
  windowsOf,
} from "@jackdaw/common/system/slices";
import fc from "fast-check";

const all = async (items) => {
  const list = [];
  for await (const item of items) list.push(item);
  return list;
};

/** Counting, so that no run of it stands anywhere else. */
const text = fc
  .tuple(fc.nat(20_000), fc.constantFrom("", " ", "\n", "😀", "😀😀x"))
  .map(([count, gap]) => [...Array(count).keys()].join(gap));
const sliceLength = fc.integer({ min: 100, max: 70_000 });

test("pages are short, whole, and the same however the text was sliced", () =>
  fc.assert(
    fc.asyncProperty(text, sliceLength, async (whole, length) => {
      const pages = await all(pagesOf([...piecesOf(whole, length)]));
      expect(pages).toEqual(await all(pagesOf([whole])));
      expect(pages.map((page) => page.text).join("")).toBe(whole);
      for (const page of pages)
        expect(page.text.length < 17_000 && page.text.isWellFormed()).toBe(
          true,
        );
    }),
    { numRuns: 40 },
  ));

test("every run that is short enough stands whole in a window", () =>
  fc.assert(
    fc.asyncProperty(text, async (whole) => {
      const windows = await all(windowsOf([whole]));
      const runs = windows.map((window) => {
        const cut = whole.indexOf(window) + window.length;
        return whole.substring(cut + 1 - WINDOW_OVERLAP, cut + 1);
      });
      for (const run of runs)
        expect(windows.some((window) => window.includes(run))).toBe(true);
    }),
    { numRuns: 40 },
  ));
