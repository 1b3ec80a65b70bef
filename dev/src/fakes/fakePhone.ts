import { readFileSync } from "node:fs";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";
import { PROSE } from "../keyboard/domField";
import { createFakeClipboard } from "./fakeClipboard";
import { createFakeField } from "./fakeField";
import { createFakeSessions } from "./fakeSessions";
import { fieldReporting, type Reporting } from "./fieldReporting";
import { createManualClock } from "./manualClock";
import { createMemoryFolder } from "./memoryFolder";
import { slicedClipboard, slicedFolder } from "./sliced";

const asset = (name: string) =>
  readFileSync(require.resolve(`@jackdaw/keyboard/assets/${name}`));
const dictionary = new Uint8Array(asset("dictionary.bin")).buffer;
const emoji = asset("emoji.json").toString();

/** `|` marks the cursor, and two of them a selection. With none, the cursor is at the end. */
const parse = (marked: string) => {
  const [before = "", inner = "", after] = marked.split("|");
  const selected = after === undefined ? "" : inner;
  return {
    text: marked.replaceAll("|", ""),
    start: before.length,
    end: before.length + selected.length,
  };
};

export const UPRIGHT_PHONE = {
  hasFullAccess: true,
  isDeviceLocked: false,
  needsGlobeKey: false,
  needsHideKey: false,
  isDark: false,
  isTablet: false,
  isLandscape: false,
};

const ignore = () => undefined;

interface PhoneOptions {
  platform?: KeyboardHost["platform"];
  reporting?: Reporting;
  text?: string;
}

type SessionFacts = Partial<
  Omit<Session, "traits"> & { traits: Partial<FieldTraits> }
>;

/** A phone in memory, with one other app in which a field has the focus. */
export const createFakePhone = ({
  platform = "ios",
  reporting = fieldReporting[platform],
  text = "",
}: PhoneOptions = {}) => {
  const clock = createManualClock();
  const sessions = createFakeSessions();
  const clipboard = createFakeClipboard();
  const sent: string[] = [];
  let state = parse(text);

  const { field, begin, notice } = createFakeField(
    {
      read: () => state,
      splice: (start, end, inserted) => {
        const cursor = start + inserted.length;
        state = {
          text: state.text.slice(0, start) + inserted + state.text.slice(end),
          start: cursor,
          end: cursor,
        };
      },
      submit: () => {
        sent.push(state.text);
        state = parse("");
      },
    },
    reporting,
    clock,
  );

  const host: KeyboardHost = {
    platform,
    clock,
    field,
    crypto: nodeCrypto,
    onSession: sessions.onSession,
    handoff: slicedFolder(createMemoryFolder<string>()),
    archive: slicedFolder(createMemoryFolder<string>()),
    learning: createMemoryFolder<string>(),
    loadDictionary: () => Promise.resolve(dictionary),
    loadEmoji: () => Promise.resolve(emoji),
    contactNames: () => Promise.resolve([]),
    textReplacements: () => Promise.resolve([]),
    clipboard: slicedClipboard(clipboard, nodeCrypto),
    pasteAsset: () => Promise.resolve("copied"),
    haptic: ignore,
    requestSync: () => Promise.resolve(),
    setHeight: ignore,
    switchKeyboard: ignore,
    hideKeyboard: ignore,
    openAccessSetting: () => Promise.resolve(true),
    placeGlobeKey: ignore,
    reportReady: ignore,
  };

  return {
    host,
    clock,
    sent,
    text: () => state.text,
    beforeCursor: () => state.text.slice(0, state.start),
    afterCursor: () => state.text.slice(state.end),
    /** As the app or the user would, behind the keyboard's back. */
    setText: (marked: string) => {
      state = parse(marked);
      notice();
    },
    copy: clipboard.copy,
    show: ({ traits = {}, ...facts }: SessionFacts = {}) =>
      sessions.show({
        ...UPRIGHT_PHONE,
        ...facts,
        traits: { ...PROSE, capitalization: "none", ...traits },
        context: begin(),
      }),
    hide: () => sessions.show(null),
  };
};
