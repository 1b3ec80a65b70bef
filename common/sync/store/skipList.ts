import type { Clock } from "@jackdaw/common/system/clock";
import { backoffMs } from "../backoff";
import type { CloudFile } from "./fileNames";

type Flaw =
  /** It fails its checksum. */
  | "torn"
  /** It may only be late, or from a newer release. */
  | "unusable"
  /** The database would not take its changes. */
  | "unapplied";

export type SkipList = ReturnType<typeof createSkipList>;

/** The files that could not be read. Each is tried again, ever more rarely. */
export const createSkipList = (clock: Clock) => {
  const flaws = new Map<string, Flaw>();
  const retries = new Map<string, { failures: number; dueAt: number }>();

  const add = ({ name }: CloudFile, flaw: Flaw) => {
    const failures = (retries.get(name)?.failures ?? 0) + 1;
    retries.set(name, { failures, dueAt: clock.now() + backoffMs(failures) });
    flaws.set(name, flaw);
  };

  return {
    add,
    remove: ({ name }: CloudFile) => flaws.delete(name),
    has: ({ name }: CloudFile) => flaws.has(name),
    isTorn: ({ name }: CloudFile) => flaws.get(name) === "torn",
    isUnapplied: ({ name }: CloudFile) => flaws.get(name) === "unapplied",
    mayTry: ({ name }: CloudFile) =>
      (retries.get(name)?.dueAt ?? 0) <= clock.now(),
  };
};
