import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";

const SERVICE = {
  $: {
    "android:name": "app.jackdaw.keyboard.KeyboardService",
    "android:label": "@string/app_name",
    "android:permission": "android.permission.BIND_INPUT_METHOD",
    "android:exported": "true" as const,
    // React Native has one lifecycle per process, so hiding the keyboard would freeze the app.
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

const withKeyboardService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      config.modResults,
    );
    const others = (application.service ?? []).filter(
      ({ $ }) => $["android:name"] !== SERVICE.$["android:name"],
    );
    application.service = [...others, SERVICE];
    return config;
  });

export default withKeyboardService;
