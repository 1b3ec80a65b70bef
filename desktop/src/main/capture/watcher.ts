import { setTimeout as sleep } from "node:timers/promises";
import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import type { CopyOutcome } from "@jackdaw/desktop/src/contracts/messages";
import { createStore } from "zustand/vanilla";
import type { RemoteHistory } from "../history/history";
import type { Offer, Outgoing, SystemClipboard } from "../platform/platform";
import type { Settings } from "../settings";
import type { Saver } from "./saver";
import { isFromOneOf } from "./sources";
import { takeOffer, type Taken } from "./takeOffer";

/** How long the text of a clip that a clear erased stays in memory, for "Save anyway". */
export const SECOND_THOUGHTS_MS = 5 * 60_000;
/** How long the picker waits for a copy that is still being read. */
const CATCH_UP_MS = 3_000;

const NOTHING_TO_TELL = new Set<CopyOutcome>([
  "saved",
  "empty",
  "changedWhileReading",
]);

/** Null for a copy that was not looked at: it came during a pause, or before Jackdaw started. */
type Attempt = Promise<Taken | null>;

const wasWithheld = (taken: Taken | null) =>
  taken === null || ["protected", "excludedApp"].includes(taken.outcome);

interface WatcherContext {
  clipboard: SystemClipboard;
  history: RemoteHistory;
  saver: Saver;
  settings: Settings;
  clock: Clock;
}

export type Watcher = ReturnType<typeof watchClipboard>;

/** Captures every copy. Each is read at once, and never waits for the save of the one before. */
export const watchClipboard = ({
  clipboard,
  history,
  saver,
  settings,
  clock,
}: WatcherContext) => {
  const { core, faults } = history;

  /** Why what is on the clipboard now was not saved. */
  const skipped = createStore<Taken | null>(() => null);
  const erasedText = createStore<string | null>(() => null);
  const forgetting = createAlarm(clock, () => erasedText.setState(null));

  let latest: Attempt = Promise.resolve(null);
  /** The latest that found anything on the clipboard. */
  let latestCopy = latest;

  const take = async (offer: Offer, before: Attempt): Attempt => {
    const { isPaused, excludedApps } = settings.getState();
    if (offer.types.length === 0) return { outcome: "empty" };
    if (isPaused) return null;
    if (isFromOneOf(excludedApps, offer.source))
      return { outcome: "excludedApp" };
    if (!offer.mayBeRepeat) return takeOffer(history, saver, offer);

    // A repeat has lost its marker and its app, so the first verdict stands.
    const first = await before;
    return wasWithheld(first)
      ? first
      : takeOffer(history, saver, offer, first?.text);
  };

  const eraseIfCleared = async (
    offer: Offer,
    attempt: Attempt,
    before: Attempt,
  ) => {
    const [taken, replaced] = await Promise.all([attempt, before]);
    if (!replaced?.isSuspect || replaced.text === undefined) return;
    const isBlankText = taken?.outcome === "empty" && taken.text !== undefined;
    if (!isBlankText && !(await offer.wasCleared())) return;

    const { text } = replaced;
    const wasWaiting = await saver.drop((content) => content === text);
    if ((await core.eraseCleared(text)) || wasWaiting) {
      erasedText.setState(text);
      forgetting.ringAfter(SECOND_THOUGHTS_MS);
    }
  };

  const follow = async (offered: Promise<Offer>) => {
    const before = latestCopy;
    const offering = faults.watch("clipboard.read", offered);
    const attempt: Attempt = offering.then((offer) =>
      offer ? take(offer, before) : { outcome: "refused" },
    );
    latest = attempt;
    latestCopy = offering.then((offer) =>
      offer?.types.length === 0 ? before : attempt,
    );
    skipped.setState(null);

    const [offer, taken] = await Promise.all([offering, attempt]);
    if (latest === attempt && taken && !NOTHING_TO_TELL.has(taken.outcome))
      skipped.setState(taken);
    if (offer) await eraseIfCleared(offer, attempt, before);
  };
  const unsubscribe = clipboard.onChange(
    (offered) => void faults.watch("clipboard.watch", follow(offered)),
  );

  /** The user wants what is on the clipboard, so a later clear must not erase it. */
  const vouch = () => {
    latest = latestCopy = Promise.resolve({ outcome: "saved" });
    skipped.setState(null);
  };

  return {
    skipped,
    erasedText,
    waiting: saver.waiting,
    /** Resolves once the latest copy is in the history, if it is to be. */
    catchUp: async () => {
      await clipboard.catchUp();
      await Promise.race([
        latestCopy,
        sleep(CATCH_UP_MS, null, { ref: false }),
      ]);
    },
    saveSkipped: async () => {
      const { outcome, text } = skipped.getState() ?? {};
      if (outcome !== "likelySecret" || text === undefined) return;
      vouch();
      await saver.saveText({ text });
    },
    saveErased: async () => {
      const text = erasedText.getState();
      if (text !== null) await saver.saveText({ text });
      erasedText.setState(null);
    },
    dropCopiesOf: saver.dropCopiesOf,
    /** Lets go of every copy that is held outside the history. */
    dropAll: async () => {
      await saver.drop(() => true);
      erasedText.setState(null);
    },
    put: (content: Outgoing) => {
      vouch();
      return clipboard.write(content);
    },
    stop: () => {
      unsubscribe();
      forgetting.stop();
      return saver.stop();
    },
  };
};
