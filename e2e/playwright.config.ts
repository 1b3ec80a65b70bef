import { chromiumOptions, contextOptions } from "@jackdaw/dev/scripts/chromium";
import { defineConfig } from "@playwright/test";

/** A test ends before optimized code would pay for its compiling. */
const NO_OPTIMIZING =
  "--js-flags=--no-maglev --no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering";

/** Without a graphics card Chromium would emulate one, which is slower than drawing plainly. */
const NO_GPU = "--disable-gpu";

/** Tests move the clock on by hours, and across midnight an age would read "yesterday". */
const zoneAtNoon = () => {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
};

export default defineConfig({
  globalSetup: "./support/serve.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, so that a busy machine makes a test slow and never wrong.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...contextOptions,
    timezoneId: zoneAtNoon(),
    launchOptions: chromiumOptions(NO_OPTIMIZING, NO_GPU),
    contextOptions: { reducedMotion: "reduce" },
    baseURL: process.env.PAGE_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
