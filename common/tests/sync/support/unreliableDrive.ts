import { CloudError } from "@jackdaw/common/sync/cloudPlace";

const halfOf = (bytes) => bytes.slice(0, bytes.length >> 1);

/** A drive that gives each device a copy of its own, where others' files come late, torn or twice. */
export const createUnreliableDrive = (dice) => {
  const truth = new Map();
  let isCalm = false;
  const happens = (odds) => !isCalm && dice.fraction() < odds;
  const mayFail = (odds) => {
    if (happens(odds)) throw new CloudError("unreachable");
  };

  const addReplica = () => {
    const copy = new Map();
    const view = () => (isCalm ? truth : copy);
    const put = (name, bytes) =>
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
        mayFail(0.05);
        catchUpPartly();
        return [...view().keys()];
      },
      read: async (name) => {
        mayFail(0.03);
        return happens(0.05) ? null : (view().get(name) ?? null);
      },
      write: async (name, bytes) => {
        put(name, halfOf(bytes));
        mayFail(0.04);
        put(name, bytes);
        if (happens(0.05)) truth.set(name.replace(".", " (1)."), bytes);
        mayFail(0.04);
      },
      remove: async (name) => {
        mayFail(0.04);
        [truth, copy].forEach((files) => files.delete(name));
        mayFail(0.04);
      },
    };
  };

  return { addReplica, calm: () => (isCalm = true), files: truth };
};
