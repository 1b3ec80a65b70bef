import {
  CodeGenerator,
  withPodfile,
  type ConfigPlugin,
} from "expo/config-plugins";
import { name as targetName } from "../native/targets/keyboard/expo-target.config.json";

const TARGET = `target '${targetName}' do
  use_react_native!(
    :path => File.dirname(\`node --print "require.resolve('react-native/package.json')"\`),
    :app_path => "#{Pod::Config.instance.installation_root}/..",
  )
  pod 'JackdawCore', :path => '../native/modules/device/ios'
end`;

/** Gives the keyboard React Native and our shared code, and none of the app's other pods. */
const withKeyboardPods: ConfigPlugin = (config) =>
  withPodfile(config, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: TARGET,
      tag: "keyboard-pods",
      anchor: /^prepare_react_native_project!/,
      offset: 1,
      comment: "#",
    }).contents;
    return config;
  });

export default withKeyboardPods;
