import {
  CodeGenerator,
  withAppDelegate,
  type ConfigPlugin,
} from "expo/config-plugins";

// On the next turn, once Expo's modules have heard of the launch. A scene joins the same runtime.
const START_JAVASCRIPT = `    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? .default())
    }`;

/** Expo starts JavaScript only for a scene, and iOS connects none for a background task. */
const withBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: START_JAVASCRIPT,
      tag: "background-start",
      anchor: /super\.application\(application, didFinishLaunching/,
      offset: 0,
      comment: "    //",
    }).contents;
    return config;
  });

export default withBackgroundStart;
