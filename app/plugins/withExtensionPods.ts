import { readFile } from "node:fs/promises";
import { join } from "node:path";
import {
  CodeGenerator,
  withPodfile,
  type ConfigPlugin,
} from "expo/config-plugins";

/** CocoaPods holds an extension's pods to the calls that extensions may make. React Native's source makes others. */
const ALLOW_ALL_CALLS = `    installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
      configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
    end`;

/** apple-targets looks for a target's pods only in its default folder, which is not ours. */
const withExtensionPods: ConfigPlugin = (config) =>
  withPodfile(config, async (config) => {
    const { modRequest, modResults: podfile } = config;
    const pods = await readFile(
      join(modRequest.projectRoot, "native/targets/pods.rb"),
      "utf8",
    );
    if (!podfile.contents.includes(pods)) podfile.contents += `\n${pods}`;
    // A Podfile may have only one such hook.
    podfile.contents = CodeGenerator.mergeContents({
      src: podfile.contents,
      newSrc: ALLOW_ALL_CALLS,
      tag: "extension-pods",
      anchor: /post_install do \|installer\|/,
      offset: 1,
      comment: "    #",
    }).contents;
    return config;
  });

export default withExtensionPods;
