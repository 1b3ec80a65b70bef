import { device } from "@jackdaw/app/native/modules/device";
import { escapeText } from "@jackdaw/app/native/modules/device/escapedText";
import { MAX_FILE_BYTES } from "@jackdaw/common/clips/limits";
import * as Clipboard from "expo-clipboard";
import { Platform } from "react-native";
import type { AppClipboard } from "../common/ports/clipboard";
import { withinBinderLimit } from "./binderLimit";
import { incomingFile } from "./incomingFile";
import { createPasteControl } from "./nativePasteControl";

const isIos = Platform.OS === "ios";

/** Some iOS apps copy a link as a URL alone, with no text beside it. */
const holdsBareUrl = async () => isIos && !(await Clipboard.hasStringAsync());

export const nativeClipboard: AppClipboard = {
  describe: () => device.describeClipboard(),
  readText: async () => {
    if (await holdsBareUrl()) return Clipboard.getUrlAsync();
    const text = await Clipboard.getStringAsync();
    // A refused paste prompt comes back as empty text.
    return isIos && text === "" ? null : text;
  },
  readFiles: async () =>
    (await device.exportClipboardFiles(MAX_FILE_BYTES)).map(incomingFile),
  writeText: async (text) => {
    // expo-clipboard would drop all that follows a NUL, and on Android would not mark the copy as ours.
    if (!isIos || text.includes("\0"))
      await withinBinderLimit(text, device.copyText(escapeText(text)));
    else await Clipboard.setStringAsync(text);
  },
  writeAsset: ({ assetRef, mimeType, fileName }) =>
    device.copyAsset(assetRef, mimeType, fileName),
  PasteControl: isIos ? createPasteControl() : undefined,
};
