import { PBXShellScriptBuildPhase } from "@bacons/xcode";
import type { ConfigPlugin } from "expo/config-plugins";
import { name as targetName } from "../native/targets/keyboard/expo-target.config.json";
import { targetNamed, withXcodeEdit } from "./withXcodeEdit";

const PHASE_NAME = "Bundle the keyboard";
const HEADER = "../native/targets/keyboard/SmallHeapRuntime.h";

/** Debug builds embed the bundle too: without Full Access a keyboard cannot reach Metro. */
const SCRIPT = `set -e
source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then source "$PROJECT_DIR/.xcode.env.local"; fi
cd "$PROJECT_DIR/../.."
"$NODE_BINARY" --import tsx scripts/build/embedKeyboard.ts ios "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
`;

/** Gives the iOS keyboard its JavaScript, and lets its Swift call its C++. */
const withKeyboardTarget: ConfigPlugin = (config) =>
  withXcodeEdit(config, (project) => {
    const target = targetNamed(project, targetName);
    const { buildConfigurations } = target.props.buildConfigurationList.props;
    for (const { props } of buildConfigurations)
      Object.assign(props.buildSettings, {
        SWIFT_OBJC_BRIDGING_HEADER: HEADER,
      });
    // The script reads the whole repository.
    target.setBuildSetting("ENABLE_USER_SCRIPT_SANDBOXING", "NO");
    const phase =
      target.props.buildPhases.find(
        (phase) =>
          PBXShellScriptBuildPhase.is(phase) && phase.props.name === PHASE_NAME,
      ) ??
      target.createBuildPhase(PBXShellScriptBuildPhase, { name: PHASE_NAME });
    Object.assign(phase.props, {
      shellPath: "/bin/bash",
      shellScript: SCRIPT,
      alwaysOutOfDate: 1,
    });
  });

export default withKeyboardTarget;
