pod 'JackdawCore', path: '../native/modules/device/ios'
pod 'JackdawWidgetData', path: '../native/modules/widgets/ios'
