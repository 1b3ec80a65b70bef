import { MEBIBYTE } from "@jackdaw/common/clips/limits";
import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Faults } from "@jackdaw/common/system/faultLog";
import { createRerun } from "@jackdaw/common/system/tasks";
import { createStore } from "zustand/vanilla";

export const RETRY_MS = 2_000;
export const MOST_BYTES = 200 * MEBIBYTE;

type Content = string | Uint8Array;

interface Save {
  content: Content;
  run: () => Promise<unknown>;
}

/** Holds the copies that could not be stored, as on a full disk, and keeps trying them in order. */
export const createBacklog = (clock: Clock, faults: Faults) => {
  const waiting = createStore<Save[]>(() => []);
  const underWay = new Set<Promise<void>>();
  const remove = (isDone: (save: Save) => boolean) =>
    waiting.setState((saves) => saves.filter((save) => !isDone(save)), true);
  const works = ({ run }: Save) =>
    run().then(
      () => true,
      () => false,
    );

  // One that still fails holds up no other, since there may be room for a text and not for a file.
  const retrying = createRerun(async () => {
    for (const save of waiting.getState())
      if (waiting.getState().includes(save) && (await works(save)))
        remove((other) => other === save);
    if (waiting.getState().length > 0) alarm.ringWithin(RETRY_MS);
  });
  const alarm = createAlarm(clock, () => void retrying.run());

  const storeOrHold = async (save: Save) => {
    if (waiting.getState().length > 0) await retrying.run();
    if (await works(save)) return;

    const saves = [...waiting.getState(), save];
    if (saves.reduce((sum, next) => sum + next.content.length, 0) > MOST_BYTES)
      throw new Error("Too much is waiting already");
    faults.record("clip.save");
    waiting.setState(saves, true);
    alarm.ringWithin(RETRY_MS);
  };

  return {
    waiting,
    /** Resolves once it is stored or waiting. Rejects when memory is no place for it either. */
    store: (content: Content, run: Save["run"]) => {
      const storing = storeOrHold({ content, run });
      underWay.add(storing);
      return storing.finally(() => underWay.delete(storing));
    },
    /** Once this resolves, such copies are either stored already or never will be. False if none was waiting. */
    drop: async (isUnwanted: (content: Content) => boolean) => {
      const dropWaiting = () => {
        const { length } = waiting.getState();
        remove(({ content }) => isUnwanted(content));
        return waiting.getState().length < length;
      };
      const wasWaiting = dropWaiting();
      await Promise.allSettled([...underWay, retrying.finished()]);
      return dropWaiting() || wasWaiting;
    },
    /** Tries one last time. */
    stop: () => {
      alarm.stop();
      return retrying.run();
    },
  };
};
