import type { AppPorts } from "@jackdaw/app/src/common/ports";
import type { TextFolder } from "@jackdaw/common/system/ports";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import type { System } from "./system";

const CONTACTS = ["Anneliese Okonkwo", "Tiberiu Vasquez", "Saoirse Lindqvist"];

interface Options {
  system: System;
  ports: AppPorts;
  learning: TextFolder;
  onHandoffWritten: () => void;
}

/** What the device gives its keyboard. On iOS without Full Access, it refuses what iOS refuses. */
export const createKeyboardServices = ({
  system,
  ports: { clock, crypto, clipboard, handoff },
  learning,
  onHandoffWritten,
}: Options) => {
  const gated =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) => {
      const { platform, hasFullAccess } = system.getState();
      return platform === "android" || hasFullAccess
        ? call(...args)
        : Promise.reject(new Error("Full Access is off"));
    };

  return {
    clock,
    crypto,
    learning,
    handoff: {
      list: handoff.list,
      read: handoff.read,
      write: gated((name: string, text: string) =>
        handoff.write(name, text).then(onHandoffWritten),
      ),
      remove: gated(handoff.remove),
    },
    loadDictionary: async () => (await fetch("/dictionary.bin")).arrayBuffer(),
    loadEmoji: async () => (await fetch("/emoji.json")).text(),
    contactNames: () =>
      Promise.resolve(system.getState().allowsContacts ? CONTACTS : []),
    clipboard: {
      describe: gated(clipboard.describe),
      readText: gated(clipboard.readText),
    },
    pasteAsset: async (asset) => {
      await gated(clipboard.writeAsset)(asset);
      return "copied";
    },
  } satisfies Partial<KeyboardHost>;
};
