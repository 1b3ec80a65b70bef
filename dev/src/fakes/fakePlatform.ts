import type { IncomingFile } from "@jackdaw/common/clips/content";
import { createSignal, type Subscribe } from "@jackdaw/common/system/signal";
import { shortcutLabel } from "@jackdaw/desktop/src/contracts/shortcut";
import type {
  Outgoing,
  Platform,
} from "@jackdaw/desktop/src/main/platform/platform";

interface Copied {
  text?: string;
  files?: IncomingFile[];
  /** Of a picture or file that Jackdaw wrote. */
  path?: string;
  types?: string[];
  sourceApp?: string;
}

const createClipboard = () => {
  const changed = createSignal();
  const empty: Copied = {};
  let changeCount = 0;

  const put = (content: Copied) => {
    changeCount += 1;
    clipboard.content = content;
  };

  const clipboard = {
    content: empty,
    reads: 0,
    /** Another app copies. With no content, it clears the clipboard. */
    change: (content = empty) => {
      put(content);
      changed.emit();
    },
    onChange: changed.subscribe,
    describe: () => {
      const { text, files, types = [], sourceApp } = clipboard.content;
      return Promise.resolve({
        changeCount,
        types,
        sourceApp,
        hasText: text !== undefined,
        hasFiles: files !== undefined,
      });
    },
    readText: () => {
      clipboard.reads += 1;
      return Promise.resolve(clipboard.content.text ?? null);
    },
    readFiles: () => Promise.resolve(clipboard.content.files ?? []),
    wasCleared: () =>
      Promise.resolve(Object.keys(clipboard.content).length === 0),
    write: (content: Outgoing) => Promise.resolve(content).then(put),
  };
  return clipboard;
};

/** Some other app's window. */
export const createTarget = () => {
  const pasted: Outgoing[] = [];
  const target = {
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
  takenShortcuts: string[] = [],
) => {
  const toMain = createSignal<string>();
  const toPage = createSignal<string>();
  const dismissed = createSignal();
  const shortcuts = new Map<string, () => Promise<void>>();

  const controls = {
    isShown: false,
    focused: createTarget(),
    folderToChoose: null as string | null,
    /** One is let go each time that the program looks. */
    heldKeys: [] as string[],
    press: (label = "Ctrl+Alt+V") => shortcuts.get(label)?.(),
    dismiss: dismissed.emit,
  };

  return Object.assign(controls, {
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
      const label = shortcutLabel(shortcut);
      if (shortcuts.has(label) || takenShortcuts.includes(label))
        return Promise.resolve(null);
      shortcuts.set(label, onPress);
      return Promise.resolve(() => shortcuts.delete(label));
    },
    chooseFolder: () => Promise.resolve(controls.folderToChoose),
    showTray: () => undefined,
  } satisfies Platform);
};
