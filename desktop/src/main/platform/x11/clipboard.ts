import type { IncomingFile } from "@jackdaw/common/clips/content";
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { Refusal } from "@jackdaw/common/system/faultLog";
import { createSignal } from "@jackdaw/common/system/signal";
import { copiedFiles } from "../copiedFiles";
import type { SystemClipboard } from "../platform";
import { waitUntil } from "../waitUntil";
import { focusedAppWindow, isGone, programOf } from "./appWindows";
import { NONE, type XConnection } from "./connection";
import {
  chooseFormat,
  decodeFileList,
  decodeText,
  FILE_LIST,
  offerOf,
} from "./formats";
import { createSelectionOwner } from "./selectionOwner";
import { createSelectionReader } from "./selectionReader";

/** A new owner, a destroyed window and a closed client. */
const EVERY_CHANGE_OF_OWNER = 0b111;

/** The clipboard, watched through XFixes events and never polled. */
export const openClipboard = async (
  x: XConnection,
): Promise<SystemClipboard> => {
  const read = await createSelectionReader(x);
  const ours = await createSelectionOwner(x, "CLIPBOARD");
  const changed = createSignal();

  const readTypes = async () => {
    const atoms = new Uint8Array((await read("TARGETS")) ?? []);
    return Promise.all(
      Array.from(new Uint32Array(atoms.buffer), (atom) =>
        x.atomName(atom).catch(() => ""),
      ),
    );
  };

  const survey = async (owner: number) => {
    if (owner === NONE) return { types: [], format: null };

    const [types, program, window] = await Promise.all([
      readTypes(),
      programOf(x, owner),
      focusedAppWindow(x),
    ]);
    const sourceApp = `${window?.classes ?? ""} ${program}`;
    return { types, sourceApp, format: chooseFormat(types) };
  };

  /** One state of the clipboard. Its owner is asked what it offers only once. */
  const stateOf = (changeCount: number, owner: number, formerOwner: number) => {
    let surveyed: ReturnType<typeof survey> | undefined;
    return {
      changeCount,
      owner,
      formerOwner,
      offer: () => (surveyed ??= survey(owner)),
    };
  };
  let latest = stateOf(0, NONE, NONE);

  const fixes = await x.extension("fixes");
  fixes.SelectSelectionInput(
    ours.window,
    await x.atom("CLIPBOARD"),
    EVERY_CHANGE_OF_OWNER,
  );
  x.onEvent((event) => {
    if (!("subtype" in event)) return;
    latest = stateOf(latest.changeCount + 1, event.owner, latest.owner);
    if (event.owner !== ours.window) changed.emit();
  });

  // Encoding a picture can keep its app busy for seconds, so it is asked for only to be kept.
  const pictureOf = (state: typeof latest, mimeType: string): IncomingFile => ({
    fileName: null,
    mimeType,
    byteSize: 0,
    read: async () => {
      const bytes = await read(mimeType, MAX_FILE_BYTES);
      if (state !== latest) throw new Refusal("A newer copy has replaced it");
      if (!bytes) throw new Error("The picture is gone");
      return bytes;
    },
  });

  return {
    onChange: changed.subscribe,
    describe: async () => {
      const { changeCount, offer } = latest;
      const { format, ...description } = await offer();
      return {
        ...description,
        changeCount,
        hasText: format?.isText === true,
        hasFiles: format?.isText === false,
      };
    },
    readText: async () => {
      const { format } = await latest.offer();
      const bytes = format && (await read(format.name, MAX_TEXT_BYTES));
      return bytes && decodeText(format.name, bytes);
    },
    readFiles: async () => {
      const state = latest;
      const { format } = await state.offer();
      if (!format) return [];
      if (format.name !== FILE_LIST) return [pictureOf(state, format.name)];

      const list = await read(FILE_LIST);
      return list ? copiedFiles(decodeFileList(list)) : [];
    },
    // Some apps give the clipboard up just before they quit, or before each new copy.
    wasCleared: async () => {
      const { owner, formerOwner } = latest;
      const hasOtherCause = () =>
        latest.owner !== NONE || isGone(x, formerOwner);
      return owner === NONE && !(await waitUntil(hasOtherCause));
    },
    write: async (content) => ours.offer(await offerOf(content)),
  };
};
