# The end of the Podfile. Extensions have little memory, so each links only the pods that it needs.

target 'JackdawKeyboard' do
  use_react_native!(
    path: File.dirname(`node --print "require.resolve('react-native/package.json')"`),
    app_path: "#{Pod::Config.instance.installation_root}/.."
  )
  pod 'JackdawCore', path: '../native/modules/device/ios'
end

target 'Widgets' do
  pod 'JackdawCore', path: '../native/modules/device/ios'
  pod 'JackdawWidgetData', path: '../native/modules/widgets/ios'
end

# Expo needs some of these pods as modules, and CocoaPods makes one only if all its targets agree.
app, *extensions = current_target_definition.children
extensions.each do |extension|
  extension.dependencies.map(&:root_name).uniq.each do |name|
    extension.set_use_modular_headers_for_pod(name, true) if app.build_pod_as_module?(name)
  end
end
