import type { Page } from "@playwright/test";

/** Works the dev page as its user would, for tests and benchmarks. */
export const drivePhone = (page: Page) => {
  const app = page.getByRole("region", { name: "Phone", exact: true });
  const panel = page.getByRole("region", { name: "Device", exact: true });
  const handle = page.getByRole("button", { name: "Other app and device" });
  const button = (name: string, within = app) =>
    within.getByRole("button", { name, exact: true });

  const setSideOpen = async (isOpen: boolean) => {
    await page.getByRole("complementary").waitFor({ state: "attached" });
    const wasOpen = await panel.isVisible();
    if (wasOpen !== isOpen && (await handle.isVisible())) await handle.click();
    return wasOpen;
  };

  /** Expands the Device panel for an action, and then leaves the page as it was. */
  const inPanel = async (action: () => Promise<unknown>) => {
    const wasSideOpen = await setSideOpen(true);
    const toggle = button("Device", panel);
    const wasCollapsed =
      (await toggle.getAttribute("aria-expanded")) === "false";
    if (wasCollapsed) await toggle.click();
    await action();
    await setSideOpen(true);
    if (wasCollapsed) await toggle.click();
    await setSideOpen(wasSideOpen);
  };

  const relaunchBy = (action: () => Promise<unknown>) =>
    inPanel(async () => {
      await Promise.all([page.waitForEvent("load"), action()]);
      await app.waitFor({ timeout: 0 });
    });

  const select = (name: string, label: string) =>
    panel.getByRole("combobox", { name, exact: true }).selectOption({ label });

  /** Puts text on the clipboard, as a copy in any other app does. */
  const copy = (text: string) =>
    page.evaluate((copied) => navigator.clipboard.writeText(copied), text);

  return {
    app,
    panel,
    button,
    inPanel,
    copy,
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    /** Copies the text and taps Paste. Wait for its row before copying again. */
    paste: async (text: string) => {
      await copy(text);
      await button("Paste").click();
    },
    copyPassword: () =>
      inPanel(async () => {
        await button("Copy from a password manager", panel).click();
        await panel.getByText("Copied").waitFor();
      }),
    showOtherApp: () => setSideOpen(true),
    showApp: () => setSideOpen(false),

    setSwitch: (name: string, isOn: boolean) =>
      inPanel(() =>
        panel.getByRole("switch", { name, exact: true }).setChecked(isOn),
      ),
    choose: (name: string, label: string) => inPanel(() => select(name, label)),
    press: (name: string) => inPanel(() => button(name, panel).click()),
    setPlatform: (label: "iOS" | "Android") =>
      relaunchBy(() => select("Platform", label)),
    loadSamples: (count: 26 | 1_000 | 100_000) =>
      relaunchBy(() =>
        button(`${count.toLocaleString("en")} clips`, panel).click(),
      ),
    coldStartSave: () => relaunchBy(() => button("Cold start", panel).click()),
    reinstall: () => relaunchBy(() => button("Reinstall", panel).click()),
    /** From History on the free tier, and back to it. */
    buyPro: async () => {
      await button("Add file").click();
      await button("Buy").click();
      await button("Done").click();
    },
  };
};
