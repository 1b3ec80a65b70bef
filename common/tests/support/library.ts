import { openHistory } from "@jackdaw/common/history";
import { purgeRecord } from "@jackdaw/common/sync/cycle/purged";
import { betterSqliteFolder } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { memoryDatabaseFolder } from "@jackdaw/dev/src/fakes/memoryDatabase";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";

/** A real library on real SQLite, under a clock that the test moves. */
export const openLibrary = async ({
  isPro = true,
  folder,
  databaseFolder = folder ? betterSqliteFolder(folder) : memoryDatabaseFolder,
  assets = createMemoryFolder(),
  clock = createManualClock(),
  deviceName = "Phone",
} = {}) => {
  const tier = { isPro };
  const ports = {
    databaseFolder,
    faults: memoryFaultLog(clock),
    assets,
    clock,
    crypto: nodeCrypto,
    deviceName,
    isPro: () => tier.isPro,
  };
  const context = { ...ports, ...(await openHistory(ports, purgeRecord)) };
  const { library } = context;

  const saveAll = async (...texts) => {
    const ids = [];
    for (const text of texts) ids.push((await library.saveText(text)).id);
    return ids;
  };
  const previews = async (query = {}) =>
    (await library.list(query, { limit: 1000 })).clips.map(
      ({ preview }) => preview,
    );

  return { ...context, context, tier, saveAll, previews };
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
