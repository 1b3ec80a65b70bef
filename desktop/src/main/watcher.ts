import {
  createCapture,
  type CaptureResult,
} from "@jackdaw/common/capture/capture";
import { createStore } from "zustand/vanilla";
import type { History } from "./history/history";
import type { Outgoing, SystemClipboard } from "./platform/platform";

const NOTHING_TO_TELL = new Set<CaptureResult["outcome"]>([
  "saved",
  "unchanged",
  "empty",
  "refused",
  "changedWhileReading",
]);

export type Watcher = ReturnType<typeof watchClipboard>;

/** Captures every copy. Each is read at once, and never waits for the save of the one before. */
export const watchClipboard = (
  clipboard: SystemClipboard,
  { core, faults, saveFile }: History,
  isPaused: () => boolean,
) => {
  const capture = createCapture({
    clipboard,
    // Only changes are reported, so there is no unchanged clipboard to tell apart.
    lastCapture: { get: () => null, set: () => Promise.resolve() },
    saveText: core.saveText,
    saveFile,
    faults,
  });

  /** Why what is on the clipboard now was not saved. */
  const skipped = createStore<CaptureResult | null>(() => null);
  /** The capture of what is on the clipboard now. */
  let latest: Promise<CaptureResult> | null = null;

  const follow = (attempt: typeof latest) => {
    latest = attempt;
    skipped.setState(null);
    void attempt?.then((result) => {
      if (latest === attempt && !NOTHING_TO_TELL.has(result.outcome))
        skipped.setState(result);
    });
  };

  const captureChange = async () => {
    const before = latest;
    const attempt = isPaused() ? null : capture.save();
    follow(attempt);

    const [result, wasCleared] = await Promise.all([
      attempt,
      clipboard.wasCleared(),
    ]);
    const isBlankText =
      result?.outcome === "empty" && result.copy !== undefined;
    const replaced = (await before)?.copy;
    if (replaced && (wasCleared || isBlankText))
      await core.eraseCleared(replaced.text);
  };

  return {
    skipped,
    stop: clipboard.onChange(
      () => void faults.watch("clipboard.watch", captureChange()),
    ),
    saveAnyway: async () => {
      const { outcome, copy } = skipped.getState() ?? {};
      if (outcome !== "likelySecret" || !copy) return;

      // The user wants this one, so a later clear must not erase it.
      follow(null);
      const result = await capture.saveAnyway(copy);
      if (result.outcome !== "saved") skipped.setState(result);
    },
    put: (content: Outgoing) => {
      follow(null);
      return clipboard.write(content);
    },
  };
};
