import {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";
import { withAndroidXml } from "./withAndroidXml";

const exclude = ["assets", "handoff"].map((path) => ({
  $: { domain: "file", path },
}));

const UP_TO_ANDROID_11 = {
  name: "backup_rules",
  xml: { "full-backup-content": { exclude } },
};
/** A move straight to a new phone has no limit, and takes everything. */
const FROM_ANDROID_12 = {
  name: "data_extraction_rules",
  xml: { "data-extraction-rules": { "cloud-backup": { exclude } } },
};

/** Auto Backup skips an app with more than 25 MB, so one large file would cost the history its backup. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(
    withPlugins(config, [
      [withAndroidXml, UP_TO_ANDROID_11],
      [withAndroidXml, FROM_ANDROID_12],
    ]),
    (config) => {
      const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
        config.modResults,
      );
      $["android:fullBackupContent"] = `@xml/${UP_TO_ANDROID_11.name}`;
      $["android:dataExtractionRules"] = `@xml/${FROM_ANDROID_12.name}`;
      return config;
    },
  );

export default withBackupRules;
