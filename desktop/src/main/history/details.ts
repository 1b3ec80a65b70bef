import { storedLinks, type History } from "@jackdaw/common/history";
import { matchesIn } from "@jackdaw/common/search/highlight";
import { passagesOf } from "@jackdaw/common/system/slices";
import type { Requests } from "@jackdaw/desktop/src/contracts/messages";

/** As much as the page lays out within a frame or two. */
const PASSAGES_PER_PART = 5;

const partOfFirstMatch = (passages: string[], search: string) => {
  const index = search
    ? passages.findIndex((passage) => matchesIn(passage, search).length > 0)
    : 0;
  return Math.floor(Math.max(index, 0) / PASSAGES_PER_PART);
};

/** What the picker shows of the selected clip, beside the list. */
export const createDetails = ({
  library,
  database,
  isPro,
}: History & { isPro: () => boolean }) => {
  /** The app of each copy since the start, by its asset or else its clip's id. It is never stored. */
  const apps = new Map<string, string | undefined>();

  const detail: Requests["detail"] = async ({ id, search, part }) => {
    const clip = await library.get(id);
    if (!clip) return null;

    const passages = passagesOf(clip.text ?? clip.fileName ?? "");
    const shown = part ?? partOfFirstMatch(passages, search);
    const start = shown * PASSAGES_PER_PART;
    return {
      passages: passages.slice(start, start + PASSAGES_PER_PART),
      part: shown,
      parts: Math.ceil(passages.length / PASSAGES_PER_PART),
      links: isPro() ? await database.read((db) => storedLinks(db, id)) : [],
      app: apps.get(clip.assetRef ?? id),
    };
  };

  return { detail, noteApp: (key: string, app?: string) => apps.set(key, app) };
};
