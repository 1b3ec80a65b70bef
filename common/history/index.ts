// All that the rest of Jackdaw may use of the history. Its tables stay behind this.
export type { LibraryContext } from "./context";
export type { ClipEditor } from "./editor";
export type { ChooseTombstones } from "./erasure";
export { openHistory, type ClipLibrary, type History } from "./library";
export {
  areAllLive,
  hiddenForKeyboard,
  pinsAndNewest,
  textsBefore,
} from "./selections";
export { nextUnscanned, storeFinds } from "./storedFinds";
