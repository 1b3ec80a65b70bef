import { device } from "@jackdaw/app/native/modules/device";
import { unescapeText } from "@jackdaw/app/native/modules/device/escapedText";
import type { SharedItem } from "@jackdaw/common/capture/share";
import { MAX_FILE_BYTES } from "@jackdaw/common/clips/limits";
import type { Faults } from "@jackdaw/common/system/faultLog";
import { createRerun } from "@jackdaw/common/system/tasks";
import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import {
  clearSharedPayloads,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import { AppState, Platform } from "react-native";
import { validate as isUuid } from "uuid";
import type { OnShare, SaveShare } from "../common/ports/files";
import { expoCrypto } from "./expoCrypto";
import { incomingFile } from "./incomingFile";

/** Clearing a share deletes its files, and a free user may yet buy Pro to save them. */
const keep = (file: File, folder: Directory) => {
  if (file.exists && file.size <= MAX_FILE_BYTES)
    file.moveSync(new File(folder, expoCrypto.newId()));
  return file.uri;
};

const toItem = (
  { shareType, value, mimeType = "application/octet-stream" }: SharePayload,
  folder: Directory,
): SharedItem => {
  if (shareType === "text" || shareType === "url") return value;

  // The extension makes up a name for an image that has none.
  const { name, base } = Paths.parse(value);
  const fileName = isUuid(name) ? null : base;
  const uri = keep(new File(value), folder);
  const file = incomingFile({ uri, mimeType, fileName });
  return () => Promise.resolve(file);
};

/** Never the resolved payloads: to resolve a link, expo-sharing would visit it. */
const takeFromExtension = async (save: SaveShare) => {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;

  const folder = new Directory(Paths.cache, "received");
  if (folder.exists) folder.delete();
  folder.create();
  const items = payloads.map((payload) => toItem(payload, folder));
  clearSharedPayloads();
  await save({ items });
};

const takeFromActivity = async (save: SaveShare) => {
  for (const { text, addresses, sourceApp } of await device.takeShares()) {
    const files = addresses.map(
      (address) => async () =>
        incomingFile(await device.exportSharedFile(address, MAX_FILE_BYTES)),
    );
    await save({ items: [unescapeText(text) ?? "", ...files], sourceApp });
  }
};

const take = Platform.OS === "ios" ? takeFromExtension : takeFromActivity;

export const incomingShares =
  (faults: Faults): OnShare =>
  (save) => {
    const { run } = createRerun(() => faults.watch("share.take", take(save)));
    const look = () => void run();
    const subscriptions = [
      AppState.addEventListener("change", look),
      // Beside the sharing app on an iPad, Jackdaw is active already and gets only the link.
      Linking.addEventListener("url", look),
    ];
    look();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  };
