import type { IncomingFile } from "@jackdaw/common/clips/content";
import { createSignal, type Subscribe } from "@jackdaw/common/system/signal";
import { shortcutLabel } from "@jackdaw/desktop/src/contracts/shortcut";
import type {
  Offer,
  Outgoing,
  Platform,
} from "@jackdaw/desktop/src/main/platform/platform";

interface Copied extends Partial<
  Pick<Offer, "types" | "source" | "mayBeRepeat">
> {
  text?: string;
  files?: IncomingFile[];
  /** Of a picture or file that Jackdaw wrote. */
  path?: string;
}

const createClipboard = () => {
  const changed = createSignal<Promise<Offer>>();

  const offerOf = (content: Copied): Offer => {
    const isEmpty = Object.keys(content).length === 0;
    return {
      types: isEmpty ? [] : ["content"],
      source: { app: "Firefox", isByApp: true },
      ...content,
      hasText: content.text !== undefined,
      hasFiles: content.files !== undefined,
      readText: () => clipboard.readText(),
      readFiles: () => Promise.resolve(content.files ?? []),
      isReplaced: () => clipboard.content !== content,
      wasCleared: () => isEmpty,
    };
  };

  const clipboard = {
    content: {} as Copied,
    reads: 0,
    /** Another app copies. With no content, it clears the clipboard. */
    change: (content: Copied = {}) => {
      clipboard.content = content;
      changed.emit(Promise.resolve(offerOf(content)));
    },
    readText: (): Promise<string | null> => {
      clipboard.reads += 1;
      return Promise.resolve(clipboard.content.text ?? null);
    },
    onChange: changed.subscribe,
    catchUp: () => undefined,
    write: (content: Outgoing) => {
      clipboard.content = content;
      return Promise.resolve();
    },
  };
  return clipboard;
};

/** Some other app's window. */
export const createTarget = () => {
  const pasted: Outgoing[] = [];
  const target = {
    app: "Notes",
    isOpen: true,
    permitsPaste: true,
    pasted,
    focus: () => Promise.resolve(target.isOpen),
    pressPaste: (content: Outgoing) =>
      target.permitsPaste && pasted.push(content) > 0,
  };
  return target;
};

/** Is given the page's HTML and its ends of the channel. */
type ShowPage = (
  html: string,
  channel: { post: (message: string) => void; on: Subscribe<string> },
) => Promise<void>;

/** A desktop system in memory. */
export const createFakePlatform = (
  showPage: ShowPage,
  { takenShortcuts = [] as string[], hasGlobalShortcuts = true } = {},
) => {
  const toMain = createSignal<string>();
  const toPage = createSignal<string>();
  const dismissed = createSignal();
  const shortcuts = new Map<string, () => Promise<void>>();

  const controls = {
    isShown: false,
    loginCommand: null as string[] | null,
    focused: createTarget(),
    openedLinks: [] as string[],
    folderToChoose: null as string | null,
    /** One is let go each time that the program looks. */
    heldKeys: [] as string[],
    press: (label = "Ctrl+Alt+V") => shortcuts.get(label)?.(),
    dismiss: dismissed.emit,
  };

  return Object.assign(controls, {
    system: "linux",
    hasGlobalShortcuts,
    clipboard: createClipboard(),
    window: {
      load: (html) =>
        showPage(html, { post: toMain.emit, on: toPage.subscribe }),
      show: () => (controls.isShown = true),
      hide: () => (controls.isShown = false),
      send: toPage.emit,
      onMessage: toMain.subscribe,
      onDismiss: dismissed.subscribe,
    },
    focusPicker: () => Promise.resolve(),
    focusedWindow: () => controls.focused,
    isKeyHeld: () => controls.heldKeys.shift() !== undefined,
    registerShortcut: (shortcut, onPress) => {
      const label = shortcutLabel(shortcut, "linux");
      if (shortcuts.has(label) || takenShortcuts.includes(label))
        return Promise.resolve(null);
      shortcuts.set(label, onPress);
      return Promise.resolve(() => shortcuts.delete(label));
    },
    loginItem: (command) => ({
      isOn: () => controls.loginCommand === command,
      set: (isOn) => (controls.loginCommand = isOn ? command : null),
    }),
    openLink: (url) => Promise.resolve(controls.openedLinks.push(url) > 0),
    chooseFolder: () => Promise.resolve(controls.folderToChoose),
    showTray: () => undefined,
  } satisfies Platform);
};
