import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";
import type { Clock } from "./clock";
import { parseJson } from "./json";
import type { TextFolder } from "./ports";
import { createRerun } from "./tasks";

/** The step that failed. Nothing else of an error is kept, since its message may quote a clip. */
export type FaultCode =
  | "app.action"
  | "app.background"
  | "app.start"
  | "clipboard.read"
  | "clipboard.note"
  | "clipboard.watch"
  | "clip.save"
  | "database.damaged"
  | "database.upkeep"
  | "database.vacuum"
  | "finds.scan"
  | "finds.detector"
  | "handoff.settings"
  | "handoff.status"
  | "handoff.snapshot"
  | "inbox.compact"
  | "inbox.damaged"
  | "inbox.take"
  | "inbox.write"
  | "keyboard.contacts"
  | "keyboard.counts"
  | "keyboard.dictionary"
  | "keyboard.emoji"
  | "keyboard.learning"
  | "keyboard.notice"
  | "keyboard.sync"
  | "keyboard.replacements"
  | "liveActivity.renew"
  | "picker.request"
  | "preferences.write"
  | "purchases.acknowledge"
  | "purchases.store"
  | "screen.draw"
  | "screen.load"
  | "share.take"
  | "summary.make"
  | "sync.cycle"
  | "sync.read"
  | "sync.apply"
  | "sync.transfer"
  | "sync.mark"
  | "thumbnail.draw"
  | "tray.paste"
  | "tray.read";

const FILE_NAME = "faults.json";

const faultSchema = z.object({
  code: z.string(),
  /** When it last happened. */
  at: z.number(),
  count: z.number(),
  /** The step has not worked since, and the user has not dismissed its warning. */
  isOngoing: z.boolean(),
});

export type Fault = z.infer<typeof faultSchema>;

export const latestFirst = (a: Fault, b: Fault) => b.at - a.at;

const fileSchema = z.object({
  version: z.literal(1),
  content: z.array(faultSchema),
});

export const readFaults = async (folder: Pick<TextFolder, "read">) =>
  parseJson(fileSchema, await folder.read(FILE_NAME))?.content ?? [];

export const writeFaults = (folder: TextFolder, content: Fault[]) =>
  folder.write(FILE_NAME, JSON.stringify({ version: 1, content }));

/** Work that Jackdaw itself refused, as a closed gate does. It is no fault. */
export class Refusal extends Error {}

interface FaultSink {
  record: (code: FaultCode) => void;
  /** The step has worked. */
  resolve: (code: FaultCode) => void;
}

/** Where code reports the errors that it carries on after. */
export type Faults = ReturnType<typeof reportingTo>;

export const reportingTo = ({ record, resolve }: FaultSink) => ({
  record,
  resolve,
  /** The work's result, or undefined once its failure is recorded. */
  watch: async <Result>(code: FaultCode, work: Promise<Result>) => {
    try {
      const result = await work;
      resolve(code);
      return result;
    } catch (error) {
      if (!(error instanceof Refusal)) record(code);
      return undefined;
    }
  },
});

export type FaultLog = ReturnType<typeof createFaultLog>;

/** One entry for each code, latest first. On a full disk it lives on in memory. */
export const createFaultLog = (folder: TextFolder, clock: Clock) => {
  const { setState, ...store } = createStore<Fault[]>(() => []);

  /** Takes in what other processes have recorded. iOS can run a keyboard for each app. */
  const load = async () => {
    const stored = await readFaults(folder).catch(() => []);
    const all = [...store.getState(), ...stored].sort(latestFirst);
    const isLatest = (fault: Fault) =>
      fault === all.find(({ code }) => code === fault.code);
    setState(all.filter(isLatest), true);
  };
  const loaded = load();
  const saving = createRerun(() =>
    writeFaults(folder, store.getState()).catch(() => undefined),
  );

  const revise = (code: FaultCode, next: (known?: Fault) => Fault | null) =>
    void loaded.then(() => {
      const faults = store.getState();
      const known = faults.find((fault) => fault.code === code);
      const revised = next(known);
      if (!revised) return;

      const others = faults.filter((fault) => fault !== known);
      setState([revised, ...others].sort(latestFirst), true);
      void saving.run();
    });

  const record = (code: FaultCode) =>
    revise(code, (known) => ({
      code,
      at: clock.now(),
      count: (known?.count ?? 0) + 1,
      isOngoing: true,
    }));

  const resolve = (code: FaultCode) =>
    revise(code, (known) =>
      known?.isOngoing ? { ...known, isOngoing: false } : null,
    );

  return { ...store, ...reportingTo({ record, resolve }), load };
};
