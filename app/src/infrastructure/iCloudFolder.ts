import {
  CloudError,
  SLOWEST_BYTES_PER_MS,
} from "@jackdaw/common/sync/cloudPlace";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Folder } from "@jackdaw/common/system/ports";

const POLL_MS = 250;
/** Well within the half minute that a background sync gets. A file that takes longer counts as late. */
const DOWNLOAD_MS = 10_000;
/** An upload gets this long, and more for each byte. */
const UPLOAD_MS = 60_000;

/** iCloud moves files in its own time. This waits, so that a write is an upload and a read a download. */
export const iCloudFolder = (
  onDevice: Folder,
  isInICloud: (name: string) => Promise<boolean>,
  clock: Clock,
): Folder => {
  const within = async <Result>(
    patienceMs: number,
    attempt: () => Promise<Result>,
  ) => {
    for (let waitedMs = 0; ; waitedMs += POLL_MS) {
      const result = await attempt();
      if (result || waitedMs >= patienceMs) return result;
      await new Promise<void>((done) => clock.after(POLL_MS, done));
    }
  };

  // iCloud goes on listing a file for a moment after its removal.
  let removed: string[] = [];

  return {
    list: async () => {
      const names = await onDevice.list();
      removed = removed.filter((name) => names.includes(name));
      return names.filter((name) => !removed.includes(name));
    },
    remove: async (name) => {
      await onDevice.remove(name);
      removed.push(name);
    },
    // A file of our own that is still waiting to go up does not count as being there.
    read: (name) =>
      within(DOWNLOAD_MS, async () => {
        const bytes = await onDevice.read(name);
        return (await isInICloud(name)) ? bytes : null;
      }),
    write: async (name, bytes) => {
      await onDevice.write(name, bytes);
      removed = removed.filter((other) => other !== name);
      const patienceMs = UPLOAD_MS + bytes.length / SLOWEST_BYTES_PER_MS;
      const isUploaded = await within(patienceMs, () => isInICloud(name)).catch(
        async (error: unknown) => {
          await onDevice.remove(name);
          throw error;
        },
      );
      if (!isUploaded) throw new CloudError("unreachable");
    },
  };
};
