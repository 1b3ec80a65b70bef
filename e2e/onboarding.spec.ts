import { expect, test } from "./support/test";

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
