import { getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";
import { device } from "@jackdaw/app/native/modules/device";
import type { KeyboardSetup } from "../common/ports/keyboardSetup";

export const nativeKeyboardSetup: KeyboardSetup = {
  status: () => device.keyboardStatus(),
  openSettings: (step) =>
    Platform.OS === "android" && step === "access"
      ? device.showKeyboardPicker()
      : device.openKeyboardSettings(),
  requestContacts: async () => (await requestPermissionsAsync()).granted,
  mayReadContacts: async () => (await getPermissionsAsync()).granted,
};
