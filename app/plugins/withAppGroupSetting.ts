import type { ConfigPlugin } from "expo/config-plugins";
import { withXcodeEdit } from "./withXcodeEdit";

/** Lets every extension's Info.plist name the App Group as `$(JACKDAW_APP_GROUP)`. */
const withAppGroupSetting: ConfigPlugin<string> = (config, appGroup) =>
  withXcodeEdit(config, ({ rootObject }) => {
    const { buildConfigurations } =
      rootObject.props.buildConfigurationList.props;
    for (const { props } of buildConfigurations)
      Object.assign(props.buildSettings, { JACKDAW_APP_GROUP: appGroup });
  });

export default withAppGroupSetting;
