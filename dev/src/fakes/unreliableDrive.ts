import { CloudError } from "@jackdaw/common/sync/cloudPlace";
import type { Folder } from "@jackdaw/common/system/ports";
import type { Dice } from "../samples/dice";

const halfOf = (bytes: Uint8Array) => bytes.slice(0, bytes.length >> 1);

/** A drive that gives each device a copy of its own, where others' files come late, torn or twice. */
export const createUnreliableDrive = (dice: Dice) => {
  const truth = new Map<string, Uint8Array>();
  let isCalm = false;
  const happens = (odds: number) => !isCalm && dice.fraction() < odds;
  const mayFail = (odds: number) =>
    happens(odds)
      ? Promise.reject(new CloudError("unreachable"))
      : Promise.resolve();

  const addReplica = (): Folder => {
    const copy = new Map<string, Uint8Array>();
    const view = () => (isCalm ? truth : copy);
    const put = (name: string, bytes: Uint8Array) =>
      [truth, copy].forEach((files) => files.set(name, bytes));

    const catchUpPartly = () => {
      for (const name of new Set([...truth.keys(), ...copy.keys()])) {
        const bytes = truth.get(name);
        if (bytes === copy.get(name) || happens(0.6)) continue;
        if (bytes) copy.set(name, happens(0.15) ? halfOf(bytes) : bytes);
        else copy.delete(name);
      }
    };

    return {
      list: async () => {
        await mayFail(0.05);
        catchUpPartly();
        return [...view().keys()];
      },
      read: async (name) => {
        await mayFail(0.03);
        return happens(0.05) ? null : (view().get(name) ?? null);
      },
      write: async (name, bytes) => {
        put(name, halfOf(bytes));
        await mayFail(0.04);
        put(name, bytes);
        if (happens(0.05)) truth.set(name.replace(".", " (1)."), bytes);
        await mayFail(0.04);
      },
      remove: async (name) => {
        await mayFail(0.04);
        [truth, copy].forEach((files) => files.delete(name));
        await mayFail(0.04);
      },
    };
  };

  return { addReplica, calm: () => (isCalm = true), files: truth };
};
