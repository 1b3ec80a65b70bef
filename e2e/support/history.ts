import { expect, test as base } from "./test";

export { expect };

export const rowsOf = (app) =>
  app.getByRole("list", { name: "Clip history" }).getByRole("listitem");
export const detailsOf = (row) =>
  row.getByRole("button", { name: /^Details of / });
export const openTab = (app, name) => app.getByRole("tab", { name }).click();

const driveHistory = (page, phone) => {
  const { app, button } = phone;
  const rows = rowsOf(app);
  const row = (text) => rows.filter({ hasText: text });
  const toast = app.getByRole("alert");

  return {
    rows,
    row,
    toast,
    search: app.getByRole("textbox", { name: "Search clips" }),
    open: (target) => detailsOf(target).click(),
    openTab: (name) => openTab(app, name),
    /** Saves new texts in order, so the last ends on top. */
    save: async (...texts) => {
      for (const text of texts) {
        const before = await rows.count();
        await phone.paste(text);
        await expect(rows).toHaveCount(before + 1);
      }
    },
    /** A positive distance drags to the right. */
    swipe: async (target, distance) => {
      await target.hover();
      const { x, y, width, height } = await target.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distance, y + height / 2, {
        steps: 8,
      });
      await page.mouse.up();
    },
    addFile: async (file) => {
      const chooser = page.waitForEvent("filechooser");
      await button("Add file").click();
      await (await chooser).setFiles(file);
    },
  };
};

export const test = base.extend<{ history: ReturnType<typeof driveHistory> }>({
  viewport: { width: 390, height: 844 },

  /** A phone on the free tier, past onboarding, with no clips. */
  history: async ({ page, phone }, use) => {
    await phone.button("Skip").click();
    await phone.app.getByText("Copy something, then tap Paste").waitFor();
    await use(driveHistory(page, phone));
  },
});
