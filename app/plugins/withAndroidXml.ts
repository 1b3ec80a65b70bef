import { join } from "node:path";
import {
  AndroidConfig,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

export const ANDROID_NAMESPACE = {
  "xmlns:android": "http://schemas.android.com/apk/res/android",
};

/** Writes `res/xml/<name>.xml`, for a resource that names the app's id and so cannot be a static file. */
export const withAndroidXml: ConfigPlugin<{
  name: string;
  xml: XML.XMLObject;
}> = (config, { name, xml }) =>
  withDangerousMod(config, [
    "android",
    async (config) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        config.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: join(resources, "xml", `${name}.xml`),
        xml,
      });
      return config;
    },
  ]);
