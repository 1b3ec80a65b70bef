import { keyboard } from "@jackdaw/app/native/modules/keyboard";
import { systemClock } from "@jackdaw/common/system/clock";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import { Platform } from "react-native";
import { nativeFolder } from "../nativeFolder";
import { copyDictionary, mapDictionary } from "./dictionary";
import { field } from "./field";
import { onSession } from "./sessions";
import { clipboard, nativeSlicedFolder } from "./slices";

const isIos = Platform.OS === "ios";
const NO_FRAME = { x: 0, y: 0, width: 0, height: 0 };

export const nativeHost: KeyboardHost = {
  platform: isIos ? "ios" : "android",
  clock: systemClock,
  crypto: { newId: () => keyboard.randomId() },

  onSession,
  field,

  handoff: nativeSlicedFolder("handoff"),
  archive: nativeSlicedFolder("handoff/archive"),
  learning: nativeFolder(keyboard, "learning"),
  loadDictionary: isIos ? mapDictionary : copyDictionary,
  loadEmoji: () => keyboard.readEmoji(),
  contactNames: () => keyboard.contactNames(),
  textReplacements: () => keyboard.textReplacements(),

  clipboard,
  pasteAsset: async ({ assetRef, mimeType, fileName }) => {
    if (!isIos && (await keyboard.commitAsset(assetRef, mimeType, fileName)))
      return "inserted";
    await keyboard.copyAsset(assetRef, mimeType, fileName);
    return "copied";
  },
  haptic: (strength) => keyboard.haptic(strength === "firm"),
  requestSync: () => keyboard.requestSync(),

  setHeight: (points) => keyboard.setHeight(points),
  switchKeyboard: () => keyboard.switchKeyboard(),
  hideKeyboard: () => keyboard.hideKeyboard(),
  openAccessSetting: () => keyboard.openAccessSetting(),
  placeGlobeKey: (frame) => {
    if (!isIos) return;
    const { x, y, width, height } = frame ?? NO_FRAME;
    keyboard.placeGlobeKey(x, y, width, height);
  },
  emojiImage: isIos
    ? (emoji, points) => keyboard.drawEmoji(emoji, points)
    : undefined,
  reportReady: () => keyboard.reportReady(),
};
