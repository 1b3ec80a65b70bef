import { buildPage } from "@jackdaw/desktop/build/page";
import { openDesktop } from "@jackdaw/desktop/tests/support/desktop";
import { expect, test as base } from "./test";

/** Gives Chromium the two ends of the channel that the system's web view provides. */
const showIn = (page) => async (html, channel) => {
  await page.exposeFunction("postToMain", channel.post);
  await page.evaluate(() => (window.ipc = { postMessage: window.postToMain }));
  channel.on((message) =>
    page
      .evaluate((text) => window.__webview_on_message__?.(text), message)
      .catch(() => undefined),
  );
  await page.setContent(html);
};

export const test = base.extend({
  viewport: { width: 840, height: 520 },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  pageHtml: [async ({}, use) => use(await buildPage()), { scope: "worker" }],

  /** Starts the desktop program with these copies made, and presses its shortcut. */
  openPicker: async ({ page, pageHtml }, use, testInfo) => {
    let desktop;
    await use(async (copies = [], options = {}) => {
      desktop = await openDesktop(testInfo.outputPath("data"), showIn(page), {
        pageHtml,
        ...options,
      });
      for (const content of copies) await desktop.copy(content);
      await desktop.platform.press();
      // Scripts run in order, so the page has now heard all that was sent.
      await page.evaluate(() => undefined);
      await expect(page.getByRole("combobox")).toBeFocused();
      return {
        ...desktop,
        rows: page.getByRole("row").locator("p"),
        highlighted: page.getByRole("row", { selected: true }).locator("p"),
        preview: page.getByRole("region", { name: "Selected clip" }),
        button: (name) => page.getByRole("button", { name, exact: true }),
        pasted: () => desktop.platform.focused.pasted.map(({ text }) => text),
      };
    });
    await page.close();
    await desktop.stop();
  },
});
