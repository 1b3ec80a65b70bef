import { Refusal, type Faults } from "@jackdaw/common/system/faultLog";
import type { SlicedFolder, Slices } from "@jackdaw/common/system/slices";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";

/** What the tray may use. Each call on the folder or clipboard is checked against the gate. */
export type GuardedHost = Pick<
  KeyboardHost,
  "clock" | "crypto" | "handoff" | "archive" | "clipboard" | "pasteAsset"
> & { faults: Faults; requestSync: () => void };

export type InboxHost = Pick<
  GuardedHost,
  "clock" | "crypto" | "faults" | "handoff" | "archive" | "requestSync"
>;

export type Folders = Pick<GuardedHost, "handoff" | "archive">;

interface Permit {
  isGranted: () => boolean;
  /** Resolves once the gate has decided, so that a call made while it checks is not refused. */
  decided?: () => Promise<unknown>;
}

const guard =
  <Args extends unknown[], Result>(
    { isGranted, decided }: Permit,
    call: (...args: Args) => Result | Promise<Result>,
  ) =>
  async (...args: Args) => {
    if (!isGranted()) await decided?.();
    if (!isGranted()) throw new Refusal("The gate is closed");
    return call(...args);
  };

/** The gate can close between any two slices. */
const guardSlices = async function* (permit: Permit, open: () => Slices) {
  const pass = guard(permit, (slice: string) => slice);
  for await (const slice of await guard(permit, open)()) yield pass(slice);
};

export const guardFolder = (
  folder: SlicedFolder,
  permit: Permit,
): SlicedFolder => ({
  list: guard(permit, folder.list),
  read: guard(permit, folder.read),
  write: guard(permit, folder.write),
  remove: guard(permit, folder.remove),
  readSlices: (name) => guardSlices(permit, () => folder.readSlices(name)),
  writeSlices: guard(permit, (name, slices) =>
    folder.writeSlices(
      name,
      guardSlices(permit, () => slices),
    ),
  ),
});

/** Nothing waits for the system's answer. */
export const guardSyncRequests =
  (host: Pick<KeyboardHost, "requestSync">, faults: Faults, permit: Permit) =>
  () =>
    void faults.watch("keyboard.sync", guard(permit, host.requestSync)());

export const guardClipboard = (
  { clipboard, pasteAsset }: KeyboardHost,
  permit: Permit,
): Pick<GuardedHost, "clipboard" | "pasteAsset"> => ({
  clipboard: {
    describe: guard(permit, clipboard.describe),
    readText: guard(permit, clipboard.readText),
    releaseText: clipboard.releaseText,
  },
  pasteAsset: guard(permit, pasteAsset),
});
