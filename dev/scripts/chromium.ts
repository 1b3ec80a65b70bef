import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** Playwright's launch options for the browser at `CHROMIUM_PATH`, or else the one on PATH. */
export const chromiumOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.",
    );
  return { executablePath };
};

/** A window with room for both panes, whose user has let the page use the clipboard. */
export const contextOptions = {
  viewport: { width: 1280, height: 900 },
  permissions: ["clipboard-read", "clipboard-write"],
  locale: "en-US",
  timezoneId: "UTC",
};
