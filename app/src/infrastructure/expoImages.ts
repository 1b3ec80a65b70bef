import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Images } from "../common/ports/files";
import { assetFile } from "./expoAssetFolder";

const JPEG_QUALITY = 0.8;

export const expoImages: Images = {
  scaled: async ({ assetRef, mimeType }, pixels) => {
    // JPEG would turn a transparent background black.
    const format = mimeType === "image/jpeg" ? SaveFormat.JPEG : SaveFormat.PNG;
    const editor = ImageManipulator.manipulate(assetFile(assetRef).uri);
    const original = await editor.renderAsync();
    const scale = Math.min(
      1,
      pixels / Math.max(original.width, original.height),
    );
    const scaled = await editor
      .resize({
        width: Math.ceil(original.width * scale),
        height: Math.ceil(original.height * scale),
      })
      .renderAsync();
    const { uri, base64 = "" } = await scaled.saveAsync({
      format,
      compress: JPEG_QUALITY,
      base64: true,
    });

    // The garbage collector cannot see how large these are, and the saved copy would outlive its clip.
    for (const native of [editor, original, scaled]) native.release();
    new File(uri).delete();
    return `data:image/${format};base64,${base64}`;
  },
};
