import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/test";

const AUTO_CAPTURE = { name: "Auto-capture on open" };

test("onboarding follows the device, and returns while the keyboard is off", async ({
  page,
  phone,
}) => {
  const { app, button } = phone;
  await phone.setSwitch("Full Access", false);
  await phone.setSwitch("Keyboard enabled", false);
  await expect(app.getByText("Enable the keyboard")).toBeVisible();
  await button("Skip").click();
  await expect(app.getByText("Copy something, then tap Paste")).toBeVisible();

  await page.reload();
  await button("Open Settings").click();
  await phone.panel.getByRole("switch", { name: "Keyboard enabled" }).check();
  await expect(
    app.getByText("Without it, the keyboard still types"),
  ).toBeVisible();
  await expect(button("Paste")).toHaveCount(0);

  await phone.setSwitch("Full Access", true);
  await phone.paste("my first clip");
  await expect(app.getByRole("listitem")).toHaveText([/my first clip/]);
  await page.reload();
  await expect(app.getByRole("listitem")).toHaveText([/my first clip/]);
});

test("on Android the gate takes the app's switch and being the current keyboard", async ({
  phone,
}) => {
  const { app, button } = phone;
  await phone.setPlatform("Android");
  await button("Turn on").click();
  await expect(button("Paste")).toBeVisible();

  await phone.setSwitch("Current keyboard", false);
  await expect(button("Turn on")).toBeVisible();

  await button("Skip").click();
  await app.getByRole("tab", { name: "Settings" }).click();
  await expect(app.getByRole("switch", { name: "Full Access" })).toBeChecked();
  await expect(app.getByRole("switch", { name: "Live Activity" })).toHaveCount(
    0,
  );
});

test("Full Access is explained first, can wait, and nothing is promised without it", async ({
  page,
  phone,
}) => {
  const { app, button } = phone;
  const showTab = (name) => app.getByRole("tab", { name }).click();
  await phone.setSwitch("Full Access", false);
  await expect(app).toContainText(
    /transmit anything you type.*no network request.*Works without it.*Needs it/,
  );
  const { violations } = await new AxeBuilder({ page })
    .include(".device")
    .setLegacyMode()
    .analyze();
  expect(violations).toEqual([]);
  await button("Not now").click();
  await expect(button("Paste")).toBeVisible();
  await expect(app.getByText("Full Access is on")).toHaveCount(0);

  await button("Skip").click();
  await expect(app.getByText("the keyboard needs Full Access")).toBeVisible();
  await phone.paste("my first clip");
  await expect(app.getByRole("listitem")).toHaveCount(1);
  await expect(button("Turn on auto-capture")).toHaveCount(0);

  await showTab("Insights");
  await button("Insights need Full Access").click();
  await expect(app.getByText("iOS will warn you")).toBeVisible();
  await button("Open Settings").click();
  await phone.panel.getByRole("switch", { name: "Full Access" }).check();
  await button("Done").click();
  await expect(app.getByText("No typing yet this week")).toBeVisible();

  await showTab("History");
  await button("No thanks").click();
  await expect(button("Turn on auto-capture")).toHaveCount(0);
  await showTab("Settings");
  await expect(app.getByRole("switch", AUTO_CAPTURE)).not.toBeChecked();
});

test("the first clip brings the offer of auto-capture, and the way past iOS's prompt", async ({
  page,
  phone,
}) => {
  const { app, button } = phone;
  await phone.paste("my first clip");
  await button("Turn on auto-capture").click();
  await expect(app.getByRole("dialog")).toContainText(
    /Paste from Other Apps.*Choose Allow/,
  );
  await button("Later").click();

  await page.reload();
  await expect(app.getByRole("listitem")).toHaveCount(1);
  await expect(button("Turn on auto-capture")).toHaveCount(0);
  await app.getByRole("tab", { name: "Settings" }).click();
  await expect(app.getByRole("switch", AUTO_CAPTURE)).toBeChecked();
  await expect(button("Paste from Other Apps › Allow")).toBeVisible();
});
