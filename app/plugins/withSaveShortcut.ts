import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";
import { ANDROID_NAMESPACE, withAndroidXml } from "./withAndroidXml";

const CAPABILITY = "actions.intent.OPEN_APP_FEATURE";

const META_DATA = {
  $: {
    "android:name": "android.app.shortcuts",
    "android:resource": "@xml/shortcuts",
  },
};

// The label and the icon are the widgets module's.
const shortcuts = (appId: string) => {
  const intent = {
    $: {
      "android:action": "android.intent.action.VIEW",
      "android:targetPackage": appId,
      "android:targetClass": `${appId}.MainActivity`,
    },
  };
  return {
    shortcuts: {
      $: ANDROID_NAMESPACE,
      // A request for a feature that no shortcut matches just opens the app.
      capability: { $: { "android:name": CAPABILITY }, intent },
      shortcut: {
        $: {
          "android:shortcutId": "save",
          "android:shortcutShortLabel": "@string/save_clipboard",
          "android:icon": "@drawable/save_clipboard",
        },
        intent: { $: { ...intent.$, "android:data": "jackdaw://save" } },
        "capability-binding": {
          $: { "android:key": CAPABILITY },
          "parameter-binding": {
            $: {
              "android:key": "feature",
              "android:value": "@string/save_clipboard",
            },
          },
        },
      },
    },
  };
};

/** Adds "Save clipboard" to the launcher icon's menu, and offers it to the assistant. */
const withSaveShortcut: ConfigPlugin<string> = (config, appId) =>
  withAndroidManifest(
    withAndroidXml(config, { name: "shortcuts", xml: shortcuts(appId) }),
    (config) => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
        config.modResults,
      );
      Object.assign(activity, { "meta-data": [META_DATA] });
      return config;
    },
  );

export default withSaveShortcut;
