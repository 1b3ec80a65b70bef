import { indexedDbFolder } from "../browser/indexedDbFolder";
import { wasmSqliteFolder } from "../browser/wasmSqlite";

/** All that an install keeps on a device, and that a reinstall erases. */
export const createStorage = (deviceName: string) => ({
  databaseFolder: wasmSqliteFolder(deviceName),
  assets: indexedDbFolder(`${deviceName}/assets`),
  preferences: indexedDbFolder<string>(`${deviceName}/preferences`),
  handoff: indexedDbFolder<string>(`${deviceName}/handoff`),
  deviceOnly: indexedDbFolder<string>(`${deviceName}/deviceOnly`),
  learning: indexedDbFolder<string>(`${deviceName}/learning`),
});
