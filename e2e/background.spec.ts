import { filesIn } from "./support/folders";
import { rowsOf } from "./support/history";
import { test } from "./support/keyboard";
import { expect } from "./support/test";

test.use({ viewport: { width: 1500, height: 900 } });

const moveClockOn = (page, minutes) =>
  page.evaluate((delay) => {
    const { now } = Date;
    Date.now = () => now() + delay;
  }, minutes * 60_000);

/** Puts the phone's app to sleep, and then saves a clip on a second device. */
const saveElsewhere = async (page, phone, text) => {
  const tablet = page.getByRole("region", { name: "Tablet" });
  await phone.setSwitch("Second device", true);
  await phone.button("Skip", tablet).click();
  await phone.setSwitch("App is asleep", true);
  await phone.copy(text);
  await phone.button("Paste", tablet).click();
  await expect(rowsOf(tablet).first()).toContainText(text);
  await expect(tablet.getByText("Pending")).toHaveCount(0);
  return rowsOf(tablet);
};

test("on iOS the tray says how far sync is behind, until the system grants the sync", async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.button("Skip").waitFor();
  await expect
    .poll(() => filesIn(page, "Phone/handoff"))
    .toMatch(/"syncedAt":\d/);
  await saveElsewhere(page, phone, "from the tablet");
  await moveClockOn(page, 125);

  await keyboard.openOn();
  await keyboard.button("Clips").click();
  await expect(keyboard.root).toContainText("Synced 2 hours ago");
  await expect(keyboard.tile("from the tablet")).toHaveCount(0);

  await phone.inPanel(async () => {
    await expect(phone.panel).toContainText("The keyboard has asked");
    await phone.button("Sync now", phone.panel).click();
  });
  await expect(keyboard.tile("from the tablet")).toBeVisible();
  await expect(keyboard.root).not.toContainText("Synced");
});

test("on Android the keyboard wakes the app at once, and every copy is saved once that is on", async ({
  page,
  phone,
  keyboard,
}) => {
  const turnOn = async (name) => {
    await phone.app.getByRole("tab", { name: "Settings" }).click();
    const setting = phone.app.getByRole("switch", { name, exact: true });
    await setting.click();
    await expect(setting).toBeChecked();
    await phone.app.getByRole("tab", { name: "History" }).click();
  };
  await phone.button("Skip").click();
  await phone.setPlatform("Android");
  await turnOn("Full Access");
  const onTablet = await saveElsewhere(page, phone, "from the tablet");

  await keyboard.openOn();
  await keyboard.button("Clips").click();
  await expect(keyboard.tile("from the tablet")).toBeVisible();

  await phone.button("Open Jackdaw").click();
  await turnOn("Save every copy");
  await phone.setSwitch("App is asleep", true);
  for (const text of ["first", "second", "third"]) {
    await phone.copy(text);
    await expect(onTablet.first()).toContainText(text);
  }

  await phone.button("Open Jackdaw").click();
  await rowsOf(phone.app).last().click();
  await expect(phone.app.getByRole("alert")).toHaveText("Copied");
  await phone.copy("fourth");
  await expect(rowsOf(phone.app)).toHaveText([
    /fourth/,
    /third/,
    /second/,
    /first/,
    /from the tablet/,
  ]);
});
