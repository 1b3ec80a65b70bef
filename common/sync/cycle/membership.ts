import type { Cycle } from "../context";
import type { StoreQuestion } from "../status";
import { parseFileName } from "../store/fileNames";
import { encodeMarker } from "../store/format";
import { forgetFiles, knownNames, recordFile } from "./knownFiles";

/** What the user has just agreed to: syncing at this place, or with whatever store is there now. */
export type Consent = "none" | "place" | "store";

/** The name of the marker that this device last found at a place. It outlives a move and a damaged database. */
export interface LastMarker {
  get: () => string | undefined;
  set: (name: string) => Promise<void>;
}

/**
 * Makes sure that this is a store we know. A device joins its first store unasked, and any other
 * only with the user's consent. Without that, it returns the question to ask.
 */
export const enterStore = async (
  cycle: Cycle,
  consent: Consent,
  lastMarker: LastMarker,
): Promise<StoreQuestion | null> => {
  const { files, database } = cycle;
  const known = await database.read(knownNames);
  const markers = files.list("store");
  const last = lastMarker.get();
  const current = markers.find(({ name }) => known.has(name));
  if (current) {
    if (current.name !== last) await lastMarker.set(current.name);
    return null;
  }

  const seen = [last ?? "", ...known].flatMap(
    (name) => parseFileName(name) ?? [],
  );
  const writers = new Set(seen.map(({ writer }) => writer));
  const isForeign =
    markers.length > 0 && !markers.some(({ writer }) => writers.has(writer));
  // An empty store at a place that once held ours may be another account's.
  const mayEnter =
    seen.length === 0 ||
    markers.some(({ name }) => name === last) ||
    consent === "store" ||
    (consent === "place" && last === undefined && !isForeign);
  if (!mayEnter) return isForeign ? "foreign" : "wiped";

  // A new marker keeps the old one's writer, by which the user's other devices know it.
  const writer = seen.find(({ kind }) => kind === "store")?.writer;
  const marker =
    markers[0] ?? (await files.write("store", encodeMarker(), { writer }));
  await forgetFiles(
    cycle,
    [...known].filter((name) => !files.has(name)),
  );
  await database.write((db) => recordFile(db, marker.name, 0));
  await lastMarker.set(marker.name);
  return null;
};
