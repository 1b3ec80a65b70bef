import { join } from "node:path";
import {
  AndroidConfig,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

const inputMethod = (appId: string) => ({
  "input-method": {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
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

/** Writes the file that describes the keyboard to Android. It names the app, so it cannot be static. */
const withInputMethodResource: ConfigPlugin<string> = (config, appId) =>
  withDangerousMod(config, [
    "android",
    async (config) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        config.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: join(resources, "xml/input_method.xml"),
        xml: inputMethod(appId),
      });
      return config;
    },
  ]);

export default withInputMethodResource;
