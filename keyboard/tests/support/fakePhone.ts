import { readFileSync } from "node:fs";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createFakeClipboard } from "@jackdaw/dev/src/fakes/fakeClipboard";
import { createFakeField } from "@jackdaw/dev/src/fakes/fakeField";
import { createFakeSessions } from "@jackdaw/dev/src/fakes/fakeSessions";
import { fieldReporting } from "@jackdaw/dev/src/fakes/fieldReporting";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";
import { slicedClipboard, slicedFolder } from "@jackdaw/dev/src/fakes/sliced";
import { PROSE } from "@jackdaw/dev/src/keyboard/domField";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";

const asset = (name: string) =>
  readFileSync(require.resolve(`@jackdaw/keyboard/assets/${name}`));
const dictionary = new Uint8Array(asset("dictionary.bin")).buffer;
const emoji = asset("emoji.json").toString();

/** `|` marks the cursor, and two of them a selection. With none, the cursor is at the end. */
const parse = (marked: string) => {
  const [before, ...rest] = marked.split("|");
  const selected = rest.length === 2 ? rest[0] : "";
  return {
    text: marked.replaceAll("|", ""),
    start: before.length,
    end: before.length + selected.length,
  };
};

/** A phone in memory, with one other app in which a field has the focus. */
export const createFakePhone = ({
  platform = "ios",
  reporting = fieldReporting[platform],
  text = "",
} = {}) => {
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

  const host = {
    platform,
    clock,
    field,
    crypto: nodeCrypto,
    onSession: sessions.onSession,
    handoff: slicedFolder(createMemoryFolder<string>()),
    learning: createMemoryFolder<string>(),
    loadDictionary: async () => dictionary,
    loadEmoji: async () => emoji,
    contactNames: async () => [],
    clipboard: slicedClipboard(clipboard, nodeCrypto),
    pasteAsset: async () => "copied",
    haptic: jest.fn(),
    requestRound: async () => undefined,
    setHeight: jest.fn(),
    switchKeyboard: jest.fn(),
    openAccessSetting: () => Promise.resolve(true),
    placeGlobeKey: jest.fn(),
    reportReady: jest.fn(),
  } satisfies KeyboardHost;

  return {
    host,
    clock,
    sent,
    text: () => state.text,
    beforeCursor: () => state.text.slice(0, state.start),
    /** As the app or the user would, behind the keyboard's back. */
    setText: (marked: string) => {
      state = parse(marked);
      notice();
    },
    copy: clipboard.copy,
    show: ({ traits = {}, ...facts } = {}) =>
      sessions.show({
        hasFullAccess: true,
        isDeviceLocked: false,
        needsGlobeKey: false,
        isDark: false,
        isTablet: false,
        isLandscape: false,
        ...facts,
        traits: { ...PROSE, capitalization: "none", ...traits },
        context: begin(),
      }),
    hide: () => sessions.show(null),
  };
};
