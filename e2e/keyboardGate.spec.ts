import { test } from "./support/keyboard";
import { expect } from "./support/test";

const NOT_SAVED = "Not saved: protected content";

test("the closed tray leads to the setting, and the strip then owns up to what it skips", async ({
  phone,
  keyboard,
}) => {
  const strip = keyboard.root.getByRole("group", { name: "Newest clips" });
  await phone.setPlatform("Android");
  await phone.button("Skip").click();
  await phone.setSwitch("App is asleep", true);
  await keyboard.openOn();
  await keyboard.button("Clips").click();
  await expect(keyboard.root).toContainText(
    /Turn on Full Access to see your clips.*no network request/,
  );
  await keyboard.button("Open Jackdaw").click();
  await phone.button("Turn on").click();
  await phone.button("Done").click();
  await phone.paste("blue door");
  await phone.button("Turn on auto-capture").click();
  await expect(phone.app.getByText("Auto-capture is on")).toBeVisible();

  await phone.copyPassword();
  await keyboard.openOn();
  await expect(strip).toContainText(NOT_SAVED);
  await expect(keyboard.button("Save anyway")).toHaveCount(0);

  await keyboard.openOn("Private tab");
  await expect(strip).toHaveText("blue door");
  await phone.copy("private words");
  await keyboard.openOn();
  await expect(strip).toHaveText(/^Paste copied textblue door$/);

  await phone.copy("Password: sunflower88");
  await keyboard.openOn();
  await expect(strip).toContainText(NOT_SAVED);
  await keyboard.button("Save anyway").click();
  await keyboard.button("Clips").click();
  await expect(keyboard.tiles).toHaveText([/sunflower88/, /blue door/]);
});
