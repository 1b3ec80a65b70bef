import { createRerun } from "@jackdaw/common/system/tasks";
import type { Detail } from "@jackdaw/desktop/src/contracts/messages";
import { create } from "zustand";
import { useList } from "./list";
import { main } from "./main";

type Shown = Detail & { id: string; search: string };

/** The latest answer, with what it was asked for. */
export const usePreview = create<Shown | null>(() => null);

const load = async (part?: number) => {
  const { highlightedId: id, listing } = useList.getState();
  if (id === undefined || !listing) return null;

  const search = listing.rows.find((row) => row.id === id)?.match?.query ?? "";
  const shown = usePreview.getState();
  const isSame = shown?.id === id && shown.search === search;
  const detail = await main
    .detail({ id, search, part: isSame ? (part ?? shown.part) : undefined })
    .catch(() => null);
  return detail && { ...detail, id, search };
};

export const showPart = async (part?: number) =>
  usePreview.setState(await load(part), true);

/** Asks once at a time, so that a held arrow key builds up no backlog. */
const loading = createRerun(showPart);

export const followHighlight = () =>
  useList.subscribe(({ highlightedId, listing }, before) => {
    if (highlightedId !== before.highlightedId || listing !== before.listing)
      void loading.run();
  });
