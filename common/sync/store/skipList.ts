import type { Clock } from "@jackdaw/common/system/clock";
import { millisecondsInHour } from "date-fns/constants";
import { isRetryDue, type Setback } from "../failures";
import type { CloudFile } from "./fileNames";

/** The time that a file has to arrive whole. */
export const GRACE_MS = millisecondsInHour;

type Flaw =
  /** It is listed, but its bytes are not here. */
  | "absent"
  /** It fails its checksum. */
  | "torn"
  /** It may be from a newer release. */
  | "unusable"
  /** The database would not take its changes. */
  | "unapplied";

export type SkipList = ReturnType<typeof createSkipList>;

/** The files that could not be read. Each is tried again, ever more rarely. */
export const createSkipList = (clock: Clock) => {
  const flaws = new Map<string, Flaw>();
  const setbacks = new Map<string, Setback & { since: number }>();

  const add = ({ name }: CloudFile, flaw: Flaw) => {
    const at = clock.now();
    const { failures, since } = setbacks.get(name) ?? {
      failures: 0,
      since: at,
    };
    setbacks.set(name, { failures: failures + 1, at, since });
    flaws.set(name, flaw);
  };

  const flawOf = ({ name }: CloudFile) => flaws.get(name);

  return {
    add,
    remove: ({ name }: CloudFile) => flaws.delete(name),
    flawOf,
    isLate: (file: CloudFile) =>
      (flawOf(file) === "absent" || flawOf(file) === "torn") &&
      clock.now() - (setbacks.get(file.name)?.since ?? 0) < GRACE_MS,
    mayTry: ({ name }: CloudFile) =>
      isRetryDue(setbacks.get(name), clock.now()),
  };
};
