import { createClipActions } from "@jackdaw/common/actions/clipActions";
import { createToasts } from "@jackdaw/common/actions/toasts";
import { createCapture } from "@jackdaw/common/capture/capture";
import { createShareCapture } from "@jackdaw/common/capture/share";
import { openCore } from "@jackdaw/common/core/core";
import { createHandoff } from "@jackdaw/common/handoff/handoff";
import { createInsights } from "@jackdaw/common/insights/insights";
import { createPurchases } from "@jackdaw/common/purchases/purchases";
import { settingsSchema } from "@jackdaw/common/settings/settings";
import { progressOf } from "@jackdaw/common/sync/status";
import { loadStoredValue } from "@jackdaw/common/system/storedValue";
import { t } from "@jackdaw/common/translations/translate";
import * as z from "zod/mini";
import { createThumbnailer } from "../common/clips/thumbnails";
import type { AppPorts } from "../common/ports";

const flag = z._default(z.boolean(), false);

/** What the app remembers about itself. The keyboard sees none of it. */
const flagsSchema = z.object({
  isOnboarded: flag,
  hasLiveActivity: flag,
  hasChosenAutoCapture: flag,
});

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Starts all that works without a screen. */
export const createServices = async (ports: AppPorts) => {
  const [settings, flags] = await Promise.all([
    loadStoredValue(ports.preferences, "settings", settingsSchema),
    loadStoredValue(ports.preferences, "flags", flagsSchema),
  ]);
  const { close, ...core } = await openCore(ports);
  const { entitlement, library, sync } = core;

  const context = { ...ports, ...core };
  const purchases = createPurchases(ports.billing, entitlement, ports.faults);
  const insights = createInsights(context);
  const thumbnail = createThumbnailer(ports);
  const handoff = createHandoff({
    ...context,
    folder: ports.handoff,
    settings,
    thumbnail,
    syncProgress: () => progressOf(sync.status.getState()),
    saveTypingCounts: insights.saveTypingCounts,
  });
  const saving = {
    ...ports,
    lastCapture: handoff.lastCapture,
    saveText: library.saveText,
    saveFile: library.saveFile,
  };
  const toasts = createToasts(ports.clock, () =>
    ports.faults.record("app.action"),
  );

  entitlement.subscribe(({ isDeclined }, before) => {
    if (isDeclined && !before.isDeclined) toasts.show(t("upgrade.declined"));
  });

  const haptic = () => {
    if (settings.getState().haptics) ports.haptic();
  };

  /** The permission can be withdrawn in the system's settings, and iOS's keyboard would not notice. */
  const followContactsPermission = () =>
    toasts.attempt(async () => {
      if (!settings.getState().learnContacts) return;
      if (await ports.keyboardSetup.mayReadContacts()) return;
      await settings.update({ learnContacts: false });
      toasts.show(t("settings.learnContacts.denied"));
    });
  const stopFollowing = ports.lifecycle.onChange(followContactsPermission);
  followContactsPermission();

  /** The background sync: from the keyboard to the cloud, and back. */
  const catchUp = async () => {
    await handoff.refresh();
    // A delete whose Undo lapsed while the app was closed goes out with this sync.
    await library.tidy();
    // Play refunds a payment that has cleared unless the app acknowledges it within three days.
    await Promise.all([sync.runOnce(), purchases.refresh()]);
    await library.tidy();
    await handoff.refresh();
    await library.vacuum();
  };

  const stop = () => {
    stopFollowing();
    handoff.stop();
    purchases.stop();
    return close();
  };

  return {
    ...core,
    ports,
    startedAt: ports.clock.now(),
    settings,
    flags,
    purchases,
    insights,
    thumbnail,
    handoff,
    capture: createCapture(saving),
    shareCapture: createShareCapture(saving),
    toasts,
    clipActions: createClipActions(library, toasts),
    haptic,
    catchUp,
    stop,
  };
};
