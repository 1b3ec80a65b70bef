import which from "which";

/** The quickest first. */
const NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
];

const UNWANTED = [
  // Each new window would spend a second on loading these pages for its address bar.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "PreloadTopChromeWebUI",
  // This list replaces Playwright's own, which keeps Chromium off the network and its frames prompt.
  "AimEnabled",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
];

/** Playwright's launch options for the browser at `CHROMIUM_PATH`, or else the one on PATH. */
export const chromiumOptions = (...flags: string[]) => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.",
    );
  return {
    executablePath,
    args: [`--disable-features=${UNWANTED.join()}`, ...flags],
  };
};

/** A window with room for both panes, whose user has let the page use the clipboard. */
export const contextOptions = {
  viewport: { width: 1280, height: 900 },
  permissions: ["clipboard-read", "clipboard-write"],
  locale: "en-US",
  timezoneId: "UTC",
};
