import { readFileSync } from "node:fs";
import { join } from "node:path";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";
import { createFinger } from "@jackdaw/dev/src/samples/fingers";
import { createLanguage } from "@jackdaw/keyboard/src/engine/language/createLanguage";
import {
  KEY_HEIGHT,
  KEY_WIDTH,
  keyCentre,
} from "@jackdaw/keyboard/src/engine/language/keys";

export const dictionaryFile = new Uint8Array(
  readFileSync(join(__dirname, "../../assets/dictionary.bin")),
).buffer;

/** A key's centre, moved by some key sizes. */
export const touchOn = (key: string, right = 0, down = 0) => {
  const centre = keyCentre(key.toLowerCase());
  return (
    centre && {
      x: centre.x + right * KEY_WIDTH,
      y: centre.y + down * KEY_HEIGHT,
      time: 0,
    }
  );
};

/** The last word of a line, tapped on the centres of its keys but for the touches given by index. */
export const lastWord = (line: string, touches = {}) => {
  const start = line.lastIndexOf(" ") + 1;
  const text = line.slice(start);
  return {
    text,
    context: line.slice(0, start),
    touches: text.split("").map((key, index) => touches[index] ?? touchOn(key)),
  };
};

export const openLanguage = async ({ settings = {}, ...overrides } = {}) => {
  const host = {
    clock: createManualClock(),
    faults: memoryFaultLog(),
    learning: createMemoryFolder<string>(),
    loadDictionary: async () => dictionaryFile,
    contactNames: async () => [],
    textReplacements: async () => [],
    ...overrides,
  };
  const language = createLanguage(host);
  const reopen = async ({ isDeviceLocked = false, ...changes } = {}) => {
    await language.close();
    await language.open({
      settings: { ...defaultSettings, ...settings, ...changes },
      isDeviceLocked,
    });
  };
  const finish =
    (isInsisted: boolean) =>
    (line: string, times = 1) => {
      const word = lastWord(line);
      for (let time = 0; time < times; time++)
        language.learn(word, { kept: word.text, isInsisted });
    };
  await reopen();

  return {
    ...language,
    ...host,
    reopen,
    leave: finish(false),
    insist: finish(true),
    correct: (line: string, touches?) =>
      language.suggest(lastWord(line, touches)).correction,
    offers: (line: string) => language.suggest(lastWord(line)).words,
    swipe: (word: string, context = "") =>
      language.decodeSwipe(createFinger().swipe(word), context),
    stored: async () => JSON.parse(await host.learning.read("language.json")),
  };
};
