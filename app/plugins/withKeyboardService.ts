import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";
import { ANDROID_NAMESPACE, withAndroidXml } from "./withAndroidXml";

const SERVICE_NAME = "app.jackdaw.keyboard.KeyboardService";

const SERVICE = {
  $: {
    "android:name": SERVICE_NAME,
    "android:label": "@string/app_name",
    "android:permission": "android.permission.BIND_INPUT_METHOD",
    "android:exported": "true" as const,
    // On the app's React host, hiding the keyboard would freeze the app's screen.
    "android:process": ":keyboard",
  },
  "intent-filter": [
    { action: [{ $: { "android:name": "android.view.InputMethod" } }] },
  ],
  "meta-data": [
    {
      $: {
        "android:name": "android.view.im",
        "android:resource": "@xml/input_method",
      },
    },
  ],
};

const inputMethod = (appId: string) => ({
  "input-method": {
    $: {
      ...ANDROID_NAMESPACE,
      "android:settingsActivity": `${appId}.MainActivity`,
      "android:supportsSwitchingToNextInputMethod": "true",
    },
    subtype: {
      $: {
        "android:imeSubtypeMode": "keyboard",
        "android:imeSubtypeLocale": "en_US",
        "android:languageTag": "en-US",
        "android:isAsciiCapable": "true",
      },
    },
  },
});

const withKeyboardService: ConfigPlugin<string> = (config, appId) =>
  withAndroidManifest(
    withAndroidXml(config, { name: "input_method", xml: inputMethod(appId) }),
    (config) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        config.modResults,
      );
      const others = (application.service ?? []).filter(
        ({ $ }) => $["android:name"] !== SERVICE_NAME,
      );
      application.service = [...others, SERVICE];
      return config;
    },
  );

export default withKeyboardService;
