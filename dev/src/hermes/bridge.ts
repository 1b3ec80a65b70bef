import { escapeText } from "@jackdaw/app/native/modules/device/escapedText";
import type { keyboard } from "@jackdaw/app/native/modules/keyboard";
import { createSignal } from "@jackdaw/common/system/signal";
import { FIELDS } from "../fakes/fieldReports";
import { sliceOf, type PackedText } from "./packedText";

/** What the phone holds as its keyboard starts. */
export interface Phone {
  /** Two bytes to a character, since the VM reads no files. */
  dictionary: { byteSize: number; characters: string };
  handoff: Record<string, PackedText>;
  archive: Record<string, PackedText>;
}

interface Copy {
  text: PackedText;
  byteSize: number;
}

/** A native call answers in a later task. */
const answer = <Value>(work: () => Value) =>
  new Promise<Value>((resolve) => setImmediate(() => resolve(work())));

const bytesOf = ({ byteSize, characters }: Phone["dictionary"]) => {
  const bytes = new Uint8Array(byteSize);
  for (let index = 0; index < byteSize; index += 2) {
    const pair = characters.charCodeAt(index / 2);
    bytes[index] = pair;
    bytes[index + 1] = pair >> 8;
  }
  return bytes.buffer;
};

/**
 * Plays React Native and the iOS keyboard's Swift. It keeps no long text, neither pasted nor
 * written, so that the memory of the process is that of the keyboard's JavaScript.
 */
export const installBridge = (phone: Phone) => {
  const folders = {
    handoff: new Map(Object.entries(phone.handoff)),
    "handoff/archive": new Map(Object.entries(phone.archive)),
    learning: new Map<string, PackedText>(),
    deviceOnly: new Map<string, PackedText>(),
  };
  const events = createSignal<[name: string, body?: unknown]>();
  const counts = { inserted: 0, appended: 0, ids: 0 };
  let copy: Copy | null = null;

  const read = (text: PackedText | undefined, start = 0, end = Infinity) =>
    answer(() => (text ? escapeText(sliceOf(text, start, end)) : null));
  const ignore = () => undefined;

  const native: Partial<typeof keyboard> = {
    requestField: ignore,
    reveal: ignore,
    setHeight: ignore,
    haptic: ignore,
    requestSync: () => answer(ignore),
    replaceText: (_, inserted) => void (counts.inserted += inserted.length),
    dictionaryPath: () => answer(() => "dictionary.bin"),
    textReplacements: () => answer(() => []),
    randomId: () => `id-${counts.ids++}`,

    listFiles: (folder) => answer(() => [...folders[folder].keys()]),
    readFile: (folder, name) => read(folders[folder].get(name)),
    readFileSlice: (folder, name, start, end) =>
      read(folders[folder].get(name), start, end),
    writeFile: (folder, name, text) =>
      answer(() => {
        const parts = [decodeURIComponent(text)];
        folders[folder].set(name, { parts, repeated: "" });
      }),
    appendToDraft: (_folder, _name, text) =>
      answer(() => void (counts.appended += text.length)),
    finishDraft: () => answer(ignore),
    removeFile: (folder, name) =>
      answer(() => void folders[folder].delete(name)),

    describeClipboard: () =>
      answer(() => ({
        changeCount: copy ? 1 : 0,
        types: [],
        hasText: copy !== null,
        hasFiles: false,
      })),
    holdClipboardText: () =>
      answer(() => copy && { byteSize: copy.byteSize, hash: "c".repeat(64) }),
    readHeldSlice: async (start, end) =>
      (await read(copy?.text, start, end)) ?? escapeText(""),
    releaseHeldText: ignore,
  };

  const modules: Record<string, unknown> = {
    JackdawKeyboard: native,
    JackdawMappedFiles: { map: () => bytesOf(phone.dictionary) },
  };
  const reactNative = {
    Platform: { OS: "ios" },
    TurboModuleRegistry: { getEnforcing: (name: string) => modules[name] },
    NativeEventEmitter: class {
      addListener = (wanted: string, listener: (body: unknown) => void) => ({
        remove: events.subscribe(([name, body]) => {
          if (name === wanted) listener(body);
        }),
      });
    },
  };
  Object.assign(globalThis, { require: () => reactNative });

  return {
    counts,
    show: () => events.emit(["onField", FIELDS.ios]),
    hide: () => events.emit(["onHidden"]),
    copy: (copied: Copy) => {
      copy = copied;
    },
  };
};
