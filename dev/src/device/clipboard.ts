import type { AppClipboard } from "@jackdaw/app/src/common/ports/clipboard";
import { OWN_COPY } from "@jackdaw/common/capture/markers";
import type { Folder } from "@jackdaw/common/system/ports";
import { IMAGE, TEXT } from "../browser/clipboardContent";
import { latestCopy, writeCopy } from "../browser/clipboardWatch";
import { drawImage, incomingFile, readAsset } from "../browser/files";
import type { System } from "./system";

const MARKERS = {
  ios: { concealed: ["org.nspasteboard.ConcealedType"], own: [] },
  android: {
    concealed: ["android.content.extra.IS_SENSITIVE"],
    own: [OWN_COPY],
  },
};

const asPng = async (image: Blob) =>
  (await fetch((await drawImage(image)).toDataURL(IMAGE))).blob();

const readText = async () =>
  (await latestCopy()).text ?? navigator.clipboard.readText();

const readImages = async () => {
  const [item] = await navigator.clipboard.read();
  return item ? [incomingFile(await item.getType(IMAGE))] : [];
};

/** Plain words, so that nothing but the marker keeps them out of the history. */
export const copyFromPasswordManager = () =>
  writeCopy("marble otter lantern", "concealed");

/** The browser's real clipboard, behind this device's paste prompt. */
export const createClipboard = (
  system: System,
  assets: Folder,
): AppClipboard => {
  const ifAllowed = async <Content>(read: () => Promise<Content>) =>
    system.getState().allowsPaste ? read().catch(() => null) : null;

  return {
    describe: async () => {
      const { changeCount, types, marker } = await latestCopy();
      const markers = MARKERS[system.getState().platform];
      return {
        changeCount,
        types: marker ? [...types, ...markers[marker]] : [...types],
        hasText: types.includes(TEXT),
        hasFiles: types.includes(IMAGE),
      };
    },
    readText: () => ifAllowed(readText),
    readFiles: async () => (await ifAllowed(readImages)) ?? [],
    writeText: (text) => writeCopy(text, "own"),
    // A browser takes pictures only as PNG, and of any other file only the name.
    writeAsset: async (asset) => {
      const content = await readAsset(assets, asset);
      await writeCopy(
        await asPng(content).catch(() => asset.fileName ?? ""),
        "own",
      );
    },
  };
};
