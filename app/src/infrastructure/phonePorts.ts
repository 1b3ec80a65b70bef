import AsyncStorage from "@react-native-async-storage/async-storage";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Dimensions, Platform } from "react-native";
import { device } from "@jackdaw/app/native/modules/device";
import publisher from "@jackdaw/common/publisher.json";
import { publisherTrust } from "@jackdaw/common/purchases/billing";
import { systemClock } from "@jackdaw/common/system/clock";
import { createFaultLog } from "@jackdaw/common/system/faultLog";
import type { AppPorts } from "../common/ports";
import { appStateLifecycle } from "./appStateLifecycle";
import { expoAssetFolder } from "./expoAssetFolder";
import { expoCrypto } from "./expoCrypto";
import { expoDocumentPicker } from "./expoDocumentPicker";
import { expoImages } from "./expoImages";
import { expoLinks } from "./expoLinks";
import { expoSharing } from "./expoSharing";
import { expoSqliteFolder } from "./expoSqlite";
import { incomingShares } from "./incomingShares";
import { nativeBilling } from "./nativeBilling";
import { nativeClipboard } from "./nativeClipboard";
import { nativeCloudPlaces } from "./nativeCloudPlaces";
import { nativeFolder } from "./nativeFolder";
import { nativeDetector, nativeSummarizer } from "./nativeIntelligence";
import { nativeKeyboardSetup } from "./nativeKeyboardSetup";
import { nativeWidgets } from "./nativeWidgets";
import { createNetInfoNetwork } from "./netInfoNetwork";

/** In points. Android draws the same line between phones and tablets. */
const TABLET_SHORT_SIDE = 600;

const isTablet = () => {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) >= TABLET_SHORT_SIDE;
};

const deviceOnly = nativeFolder(device, "deviceOnly");
const faults = createFaultLog(deviceOnly, systemClock);

/** The real adapters of an iPhone, iPad or Android device. */
export const createPhonePorts = (): AppPorts => ({
  platform: Platform.OS === "ios" ? "ios" : "android",
  deviceName: isTablet() ? "Tablet" : "Phone",
  clock: systemClock,
  crypto: expoCrypto,
  lifecycle: appStateLifecycle,
  network: createNetInfoNetwork(),

  databaseFolder: expoSqliteFolder,
  preferences: AsyncStorage,
  assets: expoAssetFolder,
  handoff: nativeFolder(device, "handoff"),
  archive: nativeFolder(device, "handoff/archive"),
  faults,

  clipboard: nativeClipboard,
  keyboardSetup: nativeKeyboardSetup,
  documents: expoDocumentPicker,
  sharing: expoSharing,
  onShare: incomingShares(faults),
  images: expoImages,
  links: expoLinks,
  privacyPolicyUrl: publisher.privacyPolicyUrl,
  widgets: nativeWidgets,
  haptic: () => void impactAsync(ImpactFeedbackStyle.Light),

  cloudPlaces: nativeCloudPlaces,
  billing: nativeBilling(faults),
  purchaseTrust: publisherTrust,
  summarizer: nativeSummarizer,
  detectFinds: nativeDetector,
});
