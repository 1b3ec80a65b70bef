import { declaredModules } from "./declarations";

/** Both of the real bridges cut a string at a NUL. */
const overBridge = (value) =>
  typeof value === "string" ? value.split("\0")[0] : value;

const recorded = (kind, behaviour) => {
  const call = (...args) => overBridge(behaviour?.(...args.map(overBridge)));
  return jest.fn(
    kind === "async" ? async (...args) => call(...args) ?? null : call,
  );
};

/**
 * A recording double of each of our native modules, by name. Each has only the methods that its
 * platform has, and those do nothing unless a behaviour is given.
 */
export const moduleDoubles = (platform, behaviours) =>
  Object.fromEntries(
    declaredModules
      .filter((module) => module.platform === platform)
      .map(({ name: module, members }) => [
        module,
        Object.fromEntries(
          members
            .filter(({ kind }) => kind !== "event")
            .map(({ name, kind }) => [
              name,
              recorded(kind, behaviours[module]?.[name]),
            ]),
        ),
      ]),
  );

/** The folders and the clipboard, which app and keyboard reach through the same calls. */
export const createCore = () => {
  const folders = {
    handoff: new Map(),
    "handoff/archive": new Map(),
    deviceOnly: new Map(),
    learning: new Map(),
  };
  const clipboard = { text: "", types: [], changeCount: 0 };

  return {
    folders,
    clipboard,
    calls: {
      listFiles: (folder) => [...folders[folder].keys()],
      readFile: (folder, name) => folders[folder].get(name) ?? null,
      writeFile: (folder, name, text) => void folders[folder].set(name, text),
      removeFile: (folder, name) => void folders[folder].delete(name),
      describeClipboard: () => {
        const { text, types, changeCount } = clipboard;
        return { types, changeCount, hasText: text !== "", hasFiles: false };
      },
    },
  };
};
