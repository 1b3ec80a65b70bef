import type { AppPorts } from "@jackdaw/app/src/common/ports";
import type { TextFolder } from "@jackdaw/common/system/ports";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import { slicedClipboard, slicedFolder } from "../fakes/sliced";
import type { System } from "./system";

const CONTACTS = ["Anneliese Okonkwo", "Tiberiu Vasquez", "Saoirse Lindqvist"];
/** Far longer than on a phone, since a browser's field goes over all its text at each edit. */
const SLICE_LENGTH = 2 ** 21;

interface Options {
  system: System;
  ports: AppPorts;
  learning: TextFolder;
  onHandoffWritten: () => void;
  onSyncRequested: () => void;
}

/** What the device gives its keyboard. On iOS without Full Access, it refuses what iOS refuses. */
export const createKeyboardServices = ({
  system,
  ports: { clock, crypto, clipboard, handoff, archive },
  learning,
  onHandoffWritten,
  onSyncRequested,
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
    handoff: slicedFolder(
      {
        list: handoff.list,
        read: handoff.read,
        write: gated((name: string, text: string) =>
          handoff.write(name, text).then(onHandoffWritten),
        ),
        remove: gated(handoff.remove),
      },
      SLICE_LENGTH,
    ),
    archive: slicedFolder(archive, SLICE_LENGTH),
    loadDictionary: async () => (await fetch("/dictionary.bin")).arrayBuffer(),
    loadEmoji: async () => (await fetch("/emoji.json")).text(),
    textReplacements: () =>
      Promise.resolve([{ shortcut: "omw", phrase: "On my way!" }]),
    contactNames: () =>
      Promise.resolve(system.getState().allowsContacts ? CONTACTS : []),
    clipboard: slicedClipboard(
      {
        describe: gated(clipboard.describe),
        readText: gated(clipboard.readText),
      },
      crypto,
      SLICE_LENGTH,
    ),
    pasteAsset: async (asset) => {
      await gated(clipboard.writeAsset)(asset);
      return "copied";
    },
    requestSync: gated(() => Promise.resolve().then(onSyncRequested)),
  } satisfies Partial<KeyboardHost>;
};
