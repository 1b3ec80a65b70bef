// eslint-disable-next-line @typescript-eslint/no-require-imports -- apple-targets loads only CommonJS.
const { palettes } = require("@jackdaw/common/theme/palette");

const colorOf = (name) => ({
  light: palettes.light[name],
  dark: palettes.dark[name],
});

/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "widget",
  name: "Widgets",
  displayName: "Jackdaw",
  bundleIdentifier: ".widgets",
  // iOS 17 brought the widget backgrounds that later systems require.
  deploymentTarget: "17.0",
  entitlements: {},
  colors: {
    $accent: colorOf("primary"),
    $widgetBackground: colorOf("surface"),
  },
};
