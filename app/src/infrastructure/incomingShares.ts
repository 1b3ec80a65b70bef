import { Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import {
  clearSharedPayloads,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import { AppState, Platform } from "react-native";
import { validate as isUuid } from "uuid";
import { device } from "@jackdaw/app/native/modules/device";
import { unescapeText } from "@jackdaw/app/native/modules/device/escapedText";
import type { SharedItem } from "@jackdaw/common/capture/share";
import { MAX_FILE_BYTES } from "@jackdaw/common/clips/limits";
import type { Faults } from "@jackdaw/common/system/faultLog";
import { createRerun } from "@jackdaw/common/system/tasks";
import type { OnShare, SaveShare } from "../common/ports/files";
import { incomingFile } from "./pastedFiles";

const toItem = ({
  shareType,
  value,
  mimeType = "application/octet-stream",
}: SharePayload): SharedItem => {
  if (shareType === "text" || shareType === "url") return value;

  // The extension makes up a name for an image that has none.
  const { name, base } = Paths.parse(value);
  const fileName = isUuid(name) ? null : base;
  return () =>
    Promise.resolve(incomingFile({ uri: value, mimeType, fileName }));
};

/** Never the resolved payloads: to resolve a link, expo-sharing would visit it. */
const takeFromExtension = async (save: SaveShare) => {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;

  await save({ items: payloads.map(toItem) });
  // A share that has come meanwhile would be cleared too.
  if (JSON.stringify(getSharedPayloads()) === JSON.stringify(payloads))
    clearSharedPayloads();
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
