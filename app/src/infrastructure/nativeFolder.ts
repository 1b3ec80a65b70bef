import type {
  CoreCalls,
  FolderName,
} from "@jackdaw/app/native/modules/device/core";
import {
  escapeText,
  unescapeText,
} from "@jackdaw/app/native/modules/device/escapedText";
import type { TextFolder } from "@jackdaw/common/system/ports";

export const nativeFolder = (
  native: CoreCalls,
  folder: FolderName,
): TextFolder => ({
  list: () => native.listFiles(folder),
  read: async (name) => unescapeText(await native.readFile(folder, name)),
  write: (name, text) => native.writeFile(folder, name, escapeText(text)),
  remove: (name) => native.removeFile(folder, name),
});
