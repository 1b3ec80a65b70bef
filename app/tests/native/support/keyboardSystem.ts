import { hash, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  escapeText,
  unescapeText,
} from "@jackdaw/app/native/modules/device/escapedText";
import { createCore, moduleDoubles } from "./doubles";
import { freshRuntime } from "./entry";
import { FIELDS } from "@jackdaw/dev/src/fakes/fieldReports";

const ASSETS = join(__dirname, "../../../../keyboard/assets");

export const DICTIONARY = readFileSync(join(ASSETS, "dictionary.bin"));

/** The characters whose first byte lies in this range, as both hosts cut them. */
const sliceOf = (text, start, end) => {
  const bytes = Buffer.from(text);
  const edge = (at) => ((bytes[at] & 0xc0) === 0x80 ? edge(at + 1) : at);
  return escapeText(bytes.toString("utf8", edge(start), edge(end)));
};

/** Plays a native keyboard host that is showing on an empty field, with the cursor kept at its end. */
export const installKeyboardSystem = (platform, facts = {}) => {
  const { NativeModules, DeviceEventEmitter } = freshRuntime(platform);
  const { calls, folders, clipboard } = createCore();
  const field = { text: "" };
  const drafts = new Map();
  let heldText = null;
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
      holdClipboardText: () => {
        heldText = clipboard.text;
        return {
          byteSize: Buffer.byteLength(heldText),
          hash: hash("sha256", heldText),
        };
      },
      readHeldSlice: (start, end) => sliceOf(heldText, start, end),
      releaseHeldText: () => void (heldText = null),
      readFileSlice: (folder, name, start, end) => {
        const file = unescapeText(calls.readFile(folder, name));
        return file && sliceOf(file, start, end);
      },
      appendToDraft: (_, name, text) =>
        void drafts.set(name, (drafts.get(name) ?? "") + text),
      finishDraft: (folder, name) =>
        calls.writeFile(folder, name, drafts.get(name)),
      dictionaryPath: () => join(ASSETS, "dictionary.bin"),
      openDictionary: () => DICTIONARY.length,
      readDictionary: (length) =>
        DICTIONARY.toString(
          "base64",
          dictionaryOffset,
          (dictionaryOffset += length),
        ),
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
