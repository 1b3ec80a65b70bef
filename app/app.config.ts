// Lets Expo load the plugins and the palette, which are TypeScript.
import "tsx/cjs";
import publisher from "@jackdaw/common/publisher.json";
import { palettes } from "@jackdaw/common/theme/palette";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const { appId, appGroup, iCloudContainer } = publisher;
const appleTeamId = publisher.appleTeamId as string | null;

/** Apple wants a reason, from its own list, for each of these uses. Pods add theirs at install. */
const accessedApi = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: "Jackdaw",
  slug: "jackdaw",
  scheme: "jackdaw",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    appleTeamId: appleTeamId ?? undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      JackdawAppGroup: appGroup,
      NSSupportsLiveActivities: true,
      UIBackgroundModes: ["fetch"],
      BGTaskSchedulerPermittedIdentifiers: ["app.jackdaw.sync"],
      // Without it, Save Image in the share sheet crashes the app.
      NSPhotoLibraryAddUsageDescription:
        "Jackdaw adds an image to your photos when you choose Save Image.",
    },
    entitlements: {
      "com.apple.security.application-groups": [appGroup],
      "com.apple.developer.icloud-container-identifiers": [iCloudContainer],
      "com.apple.developer.ubiquity-container-identifiers": [iCloudContainer],
      "com.apple.developer.icloud-services": ["CloudDocuments"],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        accessedApi("ActiveKeyboards", "3EC4.1"),
        accessedApi("UserDefaults", "CA92.1"),
      ],
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: palettes.light.primary,
    },
    // The template and the libraries ask for these, and Jackdaw uses none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-build-properties",
      {
        // Android 9 brought the calls that switch keyboard.
        android: { minSdkVersion: 28 },
        // Built with Xcode 27, an app without scenes stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    [
      "expo-contacts",
      {
        contactsPermission:
          "The keyboard suggests your contacts' names as you type. They never leave this device.",
      },
    ],
    "expo-background-task",
    "./plugins/withBackgroundStart.ts",
    ["@bacons/apple-targets", { root: "./native/targets" }],
    ["./plugins/withAppGroupSetting.ts", appGroup],
    "./plugins/withKeyboardTarget.ts",
    "./plugins/withExtensionPods.ts",
    ["./plugins/withShareExtension.ts", { appId, appGroup }],
    ["./plugins/withKeyboardService.ts", appId],
    ["./plugins/withSaveShortcut.ts", appId],
    "./plugins/withoutReplayedLinks.ts",
    "./plugins/withBackupRules.ts",
  ],
};

export default config;
