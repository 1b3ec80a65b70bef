import {
  CodeGenerator,
  withMainActivity,
  type ConfigPlugin,
} from "expo/config-plugins";

const FORGET_OLD_LINK = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`;

/**
 * Android hands a restored activity the link that first opened it, which would save the clipboard
 * unasked. Only the activity can tell, since it passes its saved state on to no module.
 */
const withoutReplayedLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      tag: "replayed-links",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return config;
  });

export default withoutReplayedLinks;
