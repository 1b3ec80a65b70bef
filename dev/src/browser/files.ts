import type {
  DocumentPicker,
  Images,
  Sharing,
} from "@jackdaw/app/src/common/ports/files";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import type { Folder } from "@jackdaw/common/system/ports";

export const incomingFile = (blob: Blob): IncomingFile => ({
  fileName: blob instanceof File ? blob.name : null,
  mimeType: blob.type || "application/octet-stream",
  byteSize: blob.size,
  read: async () => new Uint8Array(await blob.arrayBuffer()),
});

export const readAsset = async (
  assets: Folder,
  { assetRef, mimeType }: StoredAsset,
) => {
  const bytes = await assets.read(assetRef);
  if (!bytes) throw new Error(`No asset ${assetRef}`);
  return new Blob([bytes.slice()], { type: mimeType });
};

/** Draws an image no larger than it is, and no larger than a square of `pixels`. */
export const drawImage = async (image: Blob, pixels = Infinity) => {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, pixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
};

export const canvasImages = (assets: Folder): Images => ({
  scaled: async (asset, pixels) => {
    const canvas = await drawImage(await readAsset(assets, asset), pixels);
    return canvas.toDataURL("image/webp");
  },
});

export const fileInputPicker: DocumentPicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? incomingFile(file) : null);
      };
      input.click();
    }),
};

const download = (content: Blob, fileName: string) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
};

/** Desktop browsers have no share sheet, so sharing plays its "Save to Files". */
export const downloadSharing = (assets: Folder): Sharing => ({
  shareText: (text) => download(new Blob([text]), "Clip.txt"),
  shareAsset: async (asset) =>
    download(await readAsset(assets, asset), asset.fileName ?? "Clip"),
});
