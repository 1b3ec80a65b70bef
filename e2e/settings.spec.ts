import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { expect, test } from "./support/history";

const DEFAULTS = {
  "Auto-capture on open": false,
  "Live Activity": false,
  "Auto-correct": true,
  "Auto-capitalize": true,
  "Period shortcut": true,
  "Swipe typing": true,
  Haptics: true,
  "Adaptive typing": true,
  "Learn from contacts": false,
};

test("every switch outlives a launch, and contacts need permission", async ({
  page,
  phone,
  history,
}) => {
  const toggle = (name) => phone.app.getByRole("switch", { name });
  await history.openTab("Settings");
  await phone.setSwitch("Allow contacts", false);
  await toggle("Learn from contacts").click();
  await expect(phone.app.getByText("may not read your contacts")).toBeVisible();
  await expect(toggle("Learn from contacts")).not.toBeChecked();

  await phone.setSwitch("Allow contacts", true);
  for (const [name, wasOn] of Object.entries(DEFAULTS)) {
    await toggle(name).click();
    await expect(toggle(name)).toBeChecked({ checked: !wasOn });
  }

  await page.reload();
  await history.openTab("Settings");
  for (const [name, wasOn] of Object.entries(DEFAULTS))
    await expect(toggle(name)).toBeChecked({ checked: !wasOn });

  await phone.copy("from the Lock Screen");
  await phone.press("Quick save");
  await expect(history.rows).toHaveText([/from the Lock Screen/]);
});

test("auto-capture saves a new copy, but never the app's own", async ({
  page,
  phone,
  history,
}) => {
  const keyboard = driveKeyboard(page);
  const field = phone.app.getByLabel("Try the keyboard");
  const openTray = async () => {
    await history.openTab("Settings");
    await field.click();
    await keyboard.button("Clips").click();
  };
  await history.save("alder", "birch");
  await history.row("alder").click();
  await expect(history.toast).toHaveText("Copied");
  await history.openTab("Settings");
  await phone.app.getByRole("switch", { name: "Auto-capture on open" }).click();

  await openTray();
  await keyboard.tile("birch").click();
  await expect(field).toHaveValue("birch");
  await history.openTab("History");

  await phone.copy("cedar");
  await openTray();
  await expect(keyboard.tile("cedar")).toBeVisible();
  await history.openTab("History");
  await expect(history.rows).toHaveText([/cedar/, /birch/, /alder/]);
});

test("Clear history reaches hidden clips, and keeps pins unless asked", async ({
  phone,
  history,
}) => {
  const clear = async (choose = async () => undefined) => {
    await history.openTab("Settings");
    await phone.button("Clear history").click();
    await choose();
    await phone.button("Clear").click();
    await history.openTab("History");
  };
  await history.save("door code", "shopping list");
  await history.swipe(history.row("door code"), 150);
  await expect(history.toast).toHaveText("Clip pinned");
  await phone.loadSamples(26);

  await clear();
  await expect(history.rows).toHaveText([/door code/]);
  await expect(phone.app.getByText("unlock all")).toHaveCount(0);

  await clear(() =>
    phone.app.getByRole("switch", { name: "Keep pinned clips" }).uncheck(),
  );
  await expect(
    phone.app.getByText("Copy something, then tap Paste"),
  ).toBeVisible();
});
