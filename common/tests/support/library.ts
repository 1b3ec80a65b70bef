import { openDatabase } from "@jackdaw/common/database/database";
import { createClipLibrary } from "@jackdaw/common/history/library";
import { betterSqliteFile } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";

/** A real library on real SQLite, under a clock that the test moves. */
export const openLibrary = async ({
  isPro = true,
  path = ":memory:",
  clock = createManualClock(),
  deviceName = "Phone",
} = {}) => {
  const tier = { isPro };
  const assets = createMemoryFolder();
  const database = await openDatabase(betterSqliteFile(path));
  const context = {
    database,
    assets,
    clock,
    crypto: nodeCrypto,
    deviceName,
    isPro: () => tier.isPro,
  };
  const library = createClipLibrary(context);

  const saveAll = async (...texts) => {
    const ids = [];
    for (const text of texts) ids.push((await library.saveText(text)).id);
    return ids;
  };
  const previews = async (query = {}) =>
    (await library.list(query, { limit: 1000 })).clips.map(
      ({ preview }) => preview,
    );

  return { ...context, context, library, tier, saveAll, previews };
};

export const fileOf = (
  fileName,
  mimeType,
  bytes = new TextEncoder().encode(fileName),
) => ({
  fileName,
  mimeType,
  byteSize: bytes.length,
  read: async () => bytes,
});

export const numbered = (count) =>
  Array.from({ length: count }, (_, index) => `clip ${index + 1}`);
