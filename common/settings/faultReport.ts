// The fault log in words, for the app and the desktop alike.
import { describeAge } from "../clips/age";
import { latestFirst, type Fault, type FaultCode } from "../system/faultLog";
import { t } from "../translations/translate";

type Entry = Fault & { isInKeyboard?: true };

/** The faults that keep clips from arriving, most pressing first. */
const WARNED_OF = [
  "inbox.take",
  "handoff.snapshot",
  "clip.save",
  "clipboard.read",
  "sync.apply",
  "inbox.damaged",
] as const satisfies FaultCode[];

export const warningsOf = (log: readonly Fault[]) =>
  WARNED_OF.filter((code) =>
    log.some((fault) => fault.code === code && fault.isOngoing),
  ).map((code) => ({
    code,
    title: t(`faults.warning.${code}.title`),
    advice: t(`faults.warning.${code}.advice`),
  }));

/** Latest first. */
export const joinLogs = (
  app: readonly Fault[],
  keyboard: readonly Fault[],
): Entry[] =>
  [
    ...app,
    ...keyboard.map((fault): Entry => ({ ...fault, isInKeyboard: true })),
  ].sort(latestFirst);

const withPlace = ({ isInKeyboard }: Entry, facts: string) =>
  isInKeyboard ? `${facts} · ${t("faults.inKeyboard")}` : facts;

export const describeFault = (entry: Entry, now: number) => ({
  id: withPlace(entry, entry.code),
  // Another release may have recorded a step that this one has no words for.
  title: t(`faults.step.${entry.code}`, { defaultValue: entry.code }),
  detail: withPlace(
    entry,
    t("faults.times", { count: entry.count, age: describeAge(entry.at, now) }),
  ),
});

/** What Copy puts on the clipboard. */
export const faultReport = (
  log: readonly Entry[],
  release: { version: string; system: string },
) =>
  [
    t("faults.heading", release),
    ...log.map((entry) =>
      withPlace(
        entry,
        `${new Date(entry.at).toJSON()} ${entry.code} ×${entry.count}`,
      ),
    ),
  ].join("\n");
