import { OWN_COPY } from "@jackdaw/common/capture/markers";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { createFaultLog } from "@jackdaw/common/system/faultLog";
import {
  isPrivateField,
  type FieldTraits,
} from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import { guardSyncRequests, type GuardedHost } from "./guardedHost";
import { openTray } from "./tray";
import { workOn } from "./work";

type ListeningHost = Pick<
  KeyboardHost,
  Exclude<keyof GuardedHost, "faults"> | "learning"
>;

/** How things stood when the copy was made. */
interface Circumstances {
  traits: FieldTraits;
  isDeviceLocked: boolean;
}

/**
 * "Save every copy". Android tells its current keyboard of each one, shown or hidden, and even
 * before its first opening. Returns what takes a copy, and resolves once that is done with.
 */
export const createCopyListener = (host: ListeningHost) => {
  const faults = createFaultLog(host.learning, host.clock);
  const requestSync = guardSyncRequests(host, faults, {
    isGranted: () => true,
  });
  const work = workOn(host);

  const saveWhileHidden = async (traits: FieldTraits) => {
    const { captureNew, close } = openTray({
      host: { ...host, faults, requestSync },
      canSave: !isPrivateField(traits),
      autoCaptures: false,
      queues: work.queues,
    });
    await captureNew();
    close();
    await work.queues.inbox(() => Promise.resolve());
  };

  const hear = async ({ traits, isDeviceLocked }: Circumstances) => {
    const settings = await settingsFile.read(host.handoff);
    if (!settings?.androidFullAccess || isDeviceLocked) return;
    // A private copy is only noted, so that the next opening leaves it alone.
    const needsNote = settings.autoCaptureOnOpen && isPrivateField(traits);
    if (!settings.saveEveryCopy && !needsNote) return;
    // The app notes its own copy only after the keyboard has heard it.
    if ((await host.clipboard.describe()).types.includes(OWN_COPY)) return;

    await (work.openTray?.captureNew() ?? saveWhileHidden(traits));
  };

  return (circumstances: Circumstances) =>
    faults.watch("clipboard.watch", hear(circumstances));
};
