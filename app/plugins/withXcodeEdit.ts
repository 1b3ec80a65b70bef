import { writeFile } from "node:fs/promises";
import { XcodeProject } from "@bacons/xcode";
import { build } from "@bacons/xcode/json";
import {
  IOSConfig,
  withFinalizedMod,
  type ConfigPlugin,
} from "expo/config-plugins";

export const targetNamed = ({ rootObject }: XcodeProject, name: string) => {
  const target = rootObject.props.targets.find(
    ({ props }) => props.name === name,
  );
  if (!target) throw new Error(`The Xcode project has no ${name} target`);
  return target;
};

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
