// All that the rest of Jackdaw may use of the history. Its tables stay behind this.
export type { LibraryContext } from "./context";
export type { ClipEditor } from "./editor";
export type { PurgeRecord } from "./erasure";
export {
  clipsInSpan,
  hiddenForKeyboard,
  isAnyScanned,
  pinsAndNewest,
  sizesInSpan,
  type RankSpan,
} from "./forKeyboard";
export { openHistory, type ClipLibrary, type History } from "./library";
export { areAllLive, textsBefore } from "./forSummary";
export { nextUnscanned, storedLinks, storeFinds } from "./storedFinds";
