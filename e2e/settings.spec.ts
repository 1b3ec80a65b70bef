import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { filesIn } from "./support/folders";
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
    if (name === "Auto-capture on open") await phone.button("Later").click();
    await expect(toggle(name)).toBeChecked({ checked: !wasOn });
  }

  await page.reload();
  await history.openTab("Settings");
  for (const [name, wasOn] of Object.entries(DEFAULTS))
    await expect(toggle(name)).toBeChecked({ checked: !wasOn });

  await phone.setSwitch("Allow contacts", false);
  await expect(toggle("Learn from contacts")).not.toBeChecked();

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
  await phone.button("Later").click();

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

test("Reset learned words makes the keyboard forget them", async ({
  page,
  phone,
  history,
}) => {
  const keyboard = driveKeyboard(page);
  const field = phone.app.getByLabel("Try the keyboard");
  const typeAfresh = async (text) => {
    await field.fill("a ");
    await keyboard.type(text);
  };
  await history.openTab("Settings");
  for (let time = 0; time < 2; time++) {
    await typeAfresh("teh");
    await keyboard.button("“teh”").click();
  }
  await typeAfresh("teh ");
  await expect(field).toHaveValue("a teh ");

  await phone.button("Reset learned words").click();
  await phone.button("Reset").click();
  await expect
    .poll(() => filesIn(page, "Phone/handoff"))
    .toMatch(/"learningResetAt":[1-9]/);
  await typeAfresh("teh");
  await keyboard.button("“teh”").waitFor();
  await keyboard.type(" ");
  await expect(field).toHaveValue("a the ");
});

test("keys alone work a switch, leave a dialog or a screen, and keep their place", async ({
  page,
  phone,
  history,
}) => {
  const haptics = phone.app.getByRole("switch", { name: "Haptics" });
  await history.openTab("Settings");
  await haptics.press("Space");
  await expect(haptics).not.toBeChecked();

  await phone.button("Reset learned words").press("Enter");
  await expect(phone.button("Cancel")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(phone.app.getByRole("dialog")).toHaveCount(0);

  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await phone.app.getByRole("heading", { name: "Fault log" }).waitFor();
  await page.keyboard.press("Escape");
  await expect(haptics).toBeVisible();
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

test("About leads to the publisher's privacy policy", async ({
  context,
  phone,
  history,
}) => {
  await context.route("https://example.com/**", (route) =>
    route.fulfill({ body: "" }),
  );
  await history.openTab("Settings");
  await phone.button("About").click();

  const opened = context.waitForEvent("page");
  await phone.button("Privacy policy").click();
  await expect(await opened).toHaveURL("https://example.com/jackdaw/privacy");
});
