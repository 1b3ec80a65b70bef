import { defaultSettings } from "@jackdaw/common/settings/settings";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";
import { createLanguage } from "@jackdaw/keyboard/src/engine/language/createLanguage";
import type {
  LanguageHost,
  LanguageSession,
} from "@jackdaw/keyboard/src/engine/language/language";

/** The shipped engine, as a new user finds it. */
export const openLanguage = async (
  host: Pick<LanguageHost, "loadDictionary"> & Partial<LanguageHost>,
  settings: Partial<LanguageSession["settings"]> = {},
) => {
  const language = createLanguage({
    clock: createManualClock(),
    faults: memoryFaultLog(),
    learning: createMemoryFolder<string>(),
    textReplacements: () => Promise.resolve([]),
    contactNames: () => Promise.resolve([]),
    ...host,
  });
  await language.open({
    settings: { ...defaultSettings, ...settings },
    isDeviceLocked: false,
  });
  return language;
};
