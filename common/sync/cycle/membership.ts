import { parseJson } from "@jackdaw/common/system/json";
import * as z from "zod/mini";
import type { ConnectionContext, Cycle } from "../context";
import type { StoreQuestion } from "../status";
import { encodeMarker } from "../store/format";
import { syncFiles } from "../tables";
import { forgetFiles, knownNames, recordFile } from "./knownFiles";

const WRITER_FILE = "sync-writer.json";
const WRITER_LENGTH = 12;

const writerSchema = z.object({
  format: z.literal(1),
  writer: z.hex().check(z.length(WRITER_LENGTH)),
});

/** The name that this installation writes under. A new database or a restored backup gets a new one. */
export const loadWriter = async ({
  database,
  deviceOnly,
  crypto,
}: ConnectionContext) => {
  const stored = parseJson(writerSchema, await deviceOnly.read(WRITER_FILE));
  const hasSynced = (await database.read((db) => db.$count(syncFiles))) > 0;
  if (stored && hasSynced) return stored.writer;

  const writer = crypto.newId().slice(-WRITER_LENGTH);
  await deviceOnly.write(WRITER_FILE, JSON.stringify({ format: 1, writer }));
  return writer;
};

/**
 * Makes sure that this is the store we know. A device joins its first store unasked, and any other
 * only with the user's consent. Without that, it returns the question to ask.
 */
export const enterStore = async (
  cycle: Cycle,
  hasConsent: boolean,
): Promise<StoreQuestion | null> => {
  const { store, database } = cycle;
  const known = await database.read(knownNames);
  const markers = store.list("store");
  if (markers.some(({ name }) => known.has(name))) return null;
  if (known.size > 0 && !hasConsent)
    return markers.length > 0 ? "foreign" : "wiped";

  const marker = markers[0] ?? (await store.write("store", encodeMarker()));
  const absent = [...known].filter((name) => !store.has(name));
  await forgetFiles(cycle, absent);
  await database.write((db) => recordFile(db, marker.name, 0));
  return null;
};
