import { withPodfile, type ConfigPlugin } from "expo/config-plugins";
import { name as targetName } from "../native/targets/keyboard/expo-target.config.json";

const TARGET = `
app_target = current_target_definition.children.first

target '${targetName}' do
  use_react_native!(
    :path => File.dirname(\`node --print "require.resolve('react-native/package.json')"\`),
    :app_path => "#{Pod::Config.instance.installation_root}/..",
  )
  pod 'JackdawCore', :path => '../native/modules/device/ios'

  # Expo needs some of these pods as modules, and CocoaPods makes none unless all targets agree.
  current_target_definition.dependencies.map(&:root_name).uniq.each do |name|
    current_target_definition.set_use_modular_headers_for_pod(name, true) if app_target.build_pod_as_module?(name)
  end
end
`;

/** Gives the keyboard React Native and our shared code, and none of the app's other pods. */
const withKeyboardPods: ConfigPlugin = (config) =>
  withPodfile(config, (config) => {
    if (!config.modResults.contents.includes(TARGET))
      config.modResults.contents += TARGET;
    return config;
  });

export default withKeyboardPods;
