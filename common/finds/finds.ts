import type { LibraryContext } from "../history/context";
import type { ClipLibrary } from "../history/library";
import { createAlarm } from "../system/alarm";
import { createQueue } from "../system/queue";
import type { Subscribe } from "../system/signal";
import type { Find, SystemDetector } from "./find";
import { mergeFinds, scanText } from "./scan";
import { scanSlice } from "./slices";

/** The rest before each slice of background work, which itself takes about a frame. */
const REST_MS = 300;
/** Characters. The system's detectors block, and Android's refuses a long text. */
const SYSTEM_REACH = 10_000;

interface FindsContext extends Pick<
  LibraryContext,
  "database" | "clock" | "isPro"
> {
  library: ClipLibrary;
  onTierChange: Subscribe;
  detect?: SystemDetector;
}

/** Clip Finds, for Pro. It works through the history by itself, so that search covers them. */
export const createFinds = ({
  library,
  database,
  clock,
  isPro,
  onTierChange,
  detect,
}: FindsContext) => {
  const inTurn = createQueue();
  let isStopped = false;

  const scanNext = async () => {
    if (isStopped || !(await scanSlice(database))) return;

    // Indexed now, or the next search would have to catch up with every slice.
    await library.tidy();
    scanSoon();
  };

  /** With nothing left to scan, no timer runs. A slice that fails is tried at the next change. */
  const alarm = createAlarm(clock, () => {
    inTurn(scanNext).catch(() => undefined);
  });
  const scanSoon = () => {
    if (isPro()) alarm.ringWithin(REST_MS);
  };

  /** Starts the rest again, so that no slice comes between a key and its results. */
  const postpone = () => {
    alarm.cancel();
    scanSoon();
  };

  /** Scanned afresh, since copying a clip again moves the day that `tomorrow` counts from. */
  const of = async (clipId: string): Promise<Find[]> => {
    const clip = isPro() ? await library.get(clipId) : null;
    if (!clip?.text) return [];

    const [ours, systems = []] = await Promise.all([
      scanText(clip.text, clip.copiedAt),
      detect?.(clip.text.slice(0, SYSTEM_REACH)).catch(() => []),
    ]);
    return mergeFinds(ours, systems);
  };

  const subscriptions = [library.onChange(scanSoon), onTierChange(scanSoon)];
  scanSoon();

  const stop = () => {
    isStopped = true;
    alarm.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  return { of, postpone, stop };
};
