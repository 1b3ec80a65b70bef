import { createHash, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  escapeText,
  unescapeText,
} from "@jackdaw/app/native/modules/device/escapedText";
import { createCore, moduleDoubles } from "./doubles";
import { freshRuntime } from "./entry";
import { FIELDS } from "./fields";

const ASSETS = join(__dirname, "../../../../keyboard/assets");

export const DICTIONARY = readFileSync(join(ASSETS, "dictionary.bin"));

/** Plays a native keyboard host that is showing on an empty field, with the cursor kept at its end. */
export const installKeyboardSystem = (platform, facts = {}) => {
  const { NativeModules, DeviceEventEmitter } = freshRuntime(platform);
  const { calls, folders, clipboard } = createCore();
  const field = { text: "" };
  let dictionaryOffset = 0;

  const emit = (event, body) => DeviceEventEmitter.emit(event, body);
  const textReport = () => ({
    ...FIELDS[platform].text,
    before: escapeText(field.text.slice(-300)),
    hasText: field.text !== "",
  });
  const reportField = (changes) =>
    emit("onField", {
      ...FIELDS[platform],
      ...facts,
      text: textReport(),
      ...changes,
    });

  const { JackdawKeyboard: native } = moduleDoubles(platform, {
    JackdawKeyboard: {
      ...calls,
      requestField: () => queueMicrotask(reportField),
      replaceText: (removed, inserted) => {
        const kept = field.text.length - unescapeText(removed).length;
        field.text = field.text.slice(0, kept) + unescapeText(inserted);
        queueMicrotask(() => emit("onText", textReport()));
      },
      readClipboardText: () => escapeText(clipboard.text),
      dictionaryPath: () => join(ASSETS, "dictionary.bin"),
      openDictionary: () => DICTIONARY.length,
      readDictionary: (length) =>
        DICTIONARY.toString(
          "base64",
          dictionaryOffset,
          (dictionaryOffset += length),
        ),
      sha256: (text) =>
        createHash("sha256").update(unescapeText(text)).digest("hex"),
      randomId: randomUUID,
    },
  });

  NativeModules.JackdawKeyboard = {
    ...native,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  if (platform === "ios")
    NativeModules.JackdawMappedFiles = {
      map: (path) => new Uint8Array(readFileSync(path)).buffer,
    };

  return { native, field, folders, clipboard, emit, reportField };
};
