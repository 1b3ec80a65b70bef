import { writeFile } from "node:fs/promises";
import { XcodeProject } from "@bacons/xcode";
import { build } from "@bacons/xcode/json";
import {
  IOSConfig,
  withFinalizedMod,
  type ConfigPlugin,
} from "expo/config-plugins";

/** Edits the Xcode project last of all, once the extensions' targets are in it. */
export const withXcodeEdit: ConfigPlugin<(project: XcodeProject) => void> = (
  config,
  edit,
) =>
  withFinalizedMod(config, [
    "ios",
    async (config) => {
      const path = IOSConfig.Paths.getPBXProjectPath(
        config.modRequest.projectRoot,
      );
      const project = XcodeProject.open(path);
      edit(project);
      await writeFile(path, build(project.toJSON()));
      return config;
    },
  ]);
