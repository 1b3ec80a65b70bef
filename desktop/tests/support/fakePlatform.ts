import { createSignal } from "@jackdaw/common/system/signal";
import { shortcutLabel } from "@jackdaw/desktop/src/contracts/shortcut";

const createClipboard = () => {
  const changed = createSignal();
  let changeCount = 0;

  const clipboard = {
    content: {},
    reads: 0,
    /** Another app copies. With no content, it clears the clipboard. */
    change: (content = {}) => {
      changeCount += 1;
      clipboard.content = content;
      changed.emit();
    },
    onChange: changed.subscribe,
    describe: async () => {
      const { text, files, types = [], sourceApp } = clipboard.content;
      return {
        changeCount,
        types,
        sourceApp,
        hasText: text !== undefined,
        hasFiles: files !== undefined,
      };
    },
    readText: async () => {
      clipboard.reads += 1;
      return clipboard.content.text;
    },
    readFiles: async () => clipboard.content.files,
    wasCleared: async () => Object.keys(clipboard.content).length === 0,
    write: async (content) => {
      changeCount += 1;
      clipboard.content = content;
    },
  };
  return clipboard;
};

/** Some other app's window. */
export const createTarget = () => {
  const target = {
    isOpen: true,
    permitsPaste: true,
    pasted: [],
    focus: async () => target.isOpen,
    pressPaste: (content) =>
      target.permitsPaste && target.pasted.push(content) > 0,
  };
  return target;
};

/** A desktop system in memory. `showPage` is given the page's HTML and its ends of the channel. */
export const createFakePlatform = (showPage, takenShortcuts = []) => {
  const [toMain, toPage, dismissed] = [
    createSignal(),
    createSignal(),
    createSignal(),
  ];
  const shortcuts = new Map(takenShortcuts.map((label) => [label, null]));

  const platform = {
    clipboard: createClipboard(),
    isShown: false,
    focused: createTarget(),
    folderToChoose: null,
    /** One is let go each time that the program looks. */
    heldKeys: [],
    press: (label = "Ctrl+Alt+V") => shortcuts.get(label)?.(),
    dismiss: dismissed.emit,
    window: {
      load: (html) =>
        showPage(html, { post: toMain.emit, on: toPage.subscribe }),
      show: () => (platform.isShown = true),
      hide: () => (platform.isShown = false),
      send: toPage.emit,
      onMessage: toMain.subscribe,
      onDismiss: dismissed.subscribe,
    },
    focusPicker: async () => undefined,
    focusedWindow: () => platform.focused,
    isKeyHeld: () => platform.heldKeys.shift() !== undefined,
    registerShortcut: async (shortcut, onPress) => {
      const label = shortcutLabel(shortcut);
      if (shortcuts.has(label)) return null;
      shortcuts.set(label, onPress);
      return () => shortcuts.delete(label);
    },
    chooseFolder: async () => platform.folderToChoose,
  };
  return platform;
};
