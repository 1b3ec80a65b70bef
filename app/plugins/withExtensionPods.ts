import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { withPodfile, type ConfigPlugin } from "expo/config-plugins";

/** apple-targets looks for a target's pods only in its default folder, which is not ours. */
const withExtensionPods: ConfigPlugin = (config) =>
  withPodfile(config, async (config) => {
    const { modRequest, modResults: podfile } = config;
    const pods = await readFile(
      join(modRequest.projectRoot, "native/targets/pods.rb"),
      "utf8",
    );
    if (!podfile.contents.includes(pods)) podfile.contents += `\n${pods}`;
    return config;
  });

export default withExtensionPods;
