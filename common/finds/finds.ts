import type { Find, SystemDetector } from "../clips/find";
import type { Database } from "../database/database";
import {
  nextUnscanned,
  storeFinds,
  type History,
  type LibraryContext,
} from "../history";
import { createAlarm } from "../system/alarm";
import type { Subscribe } from "../system/signal";
import { createQueue } from "../system/tasks";
import { isCalledOff } from "./calledOff";
import { mergeFinds, scanText } from "./scan";

/** The rest before each slice of background work, which itself takes about a frame. */
const REST_MS = 300;
/** Characters. The system's detectors block, and Android's refuses a long text. */
const SYSTEM_REACH = 10_000;

interface FindsContext
  extends History, Pick<LibraryContext, "clock" | "faults" | "isPro"> {
  onTierChange: Subscribe;
  detectFinds?: SystemDetector;
}

/** Stores the finds of a few more clips. False when none was left to scan. */
export const scanSlice = async (database: Database) => {
  const scanned: Parameters<typeof storeFinds>[1] = [];
  for (const { text, copiedAt, ...clip } of await database.read(nextUnscanned))
    scanned.push({ ...clip, finds: await scanText(text ?? "", copiedAt) });
  if (scanned.length === 0) return false;

  await database.write((db) => storeFinds(db, scanned));
  return true;
};

/** Clip Finds, for Pro. It works through the history by itself. */
export const createFinds = ({
  library,
  database,
  clock,
  isPro,
  onTierChange,
  faults,
  detectFinds,
}: FindsContext) => {
  const inTurn = createQueue();
  let isStopped = false;

  const scanNext = async () => {
    await library.giveWay();
    if (!isStopped && (await scanSlice(database))) scanSoon();
  };

  /** With nothing left to scan, no timer runs. A slice that fails is tried at the next change. */
  const alarm = createAlarm(clock, () => {
    void faults.watch("finds.scan", inTurn(scanNext));
  });
  const scanSoon = () => {
    if (isPro()) alarm.ringWithin(REST_MS);
  };

  /** Scanned afresh, since copying a clip again moves the day that `tomorrow` counts from. */
  const of = async (clipId: string): Promise<Find[]> => {
    const clip = isPro() ? await library.get(clipId) : null;
    if (!clip?.text) return [];
    const { text } = clip;

    const [ours, systems = []] = await Promise.all([
      scanText(text, clip.copiedAt),
      detectFinds &&
        faults.watch(
          "finds.detector",
          detectFinds(text.slice(0, SYSTEM_REACH)),
        ),
    ]);
    return mergeFinds(
      ours,
      systems.filter(
        (find) => find.type !== "date" || !isCalledOff(text, find),
      ),
    );
  };

  const subscriptions = [library.onChange(scanSoon), onTierChange(scanSoon)];
  scanSoon();

  const stop = () => {
    isStopped = true;
    alarm.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  return { of, stop };
};
