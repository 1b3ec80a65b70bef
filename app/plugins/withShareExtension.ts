import { withPlugins, type ConfigPlugin } from "expo/config-plugins";
import { targetNamed, withXcodeEdit } from "./withXcodeEdit";

/** The sheet leaves Jackdaw out when more items of one kind are selected. */
const MOST_ITEMS = 50;

const activationRule = {
  supportsText: true,
  supportsWebUrlWithMaxCount: MOST_ITEMS,
  supportsImageWithMaxCount: MOST_ITEMS,
  supportsMovieWithMaxCount: MOST_ITEMS,
  supportsFileWithMaxCount: MOST_ITEMS,
};

/** Adds expo-sharing's iOS extension, which has no option for the title that the sheet shows. */
const withShareExtension: ConfigPlugin<{ appId: string; appGroup: string }> = (
  config,
  { appId, appGroup },
) => {
  const ios = {
    enabled: true,
    extensionBundleIdentifier: `${appId}.share`,
    appGroupId: appGroup,
    activationRule,
  };
  const withTarget = withPlugins(config, [["expo-sharing", { ios }]]);
  return withXcodeEdit(withTarget, (project) => {
    const target = targetNamed(project, "expo-sharing-extension");
    target.setBuildSetting("GENERATE_INFOPLIST_FILE", "YES");
    target.setBuildSetting(
      "INFOPLIST_KEY_CFBundleDisplayName",
      "Save to Jackdaw",
    );
  });
};

export default withShareExtension;
