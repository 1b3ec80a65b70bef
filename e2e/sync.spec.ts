import { filesIn } from "./support/folders";
import { openTab, rowsOf } from "./support/history";
import { test } from "./support/keyboard";
import { expect } from "./support/test";

const tabletOf = (page) => page.getByRole("region", { name: "Tablet" });

const switchOnTablet = async (page, phone) => {
  await phone.setSwitch("Second device", true);
  await phone.button("Skip", tabletOf(page)).click();
  return tabletOf(page);
};

const saveSynced = async (phone, text) => {
  await phone.paste(text);
  await expect(rowsOf(phone.app).first()).toContainText(text);
  await expect(rowsOf(phone.app).first()).not.toContainText("Pending");
};

test.beforeEach(({ phone }) => phone.button("Skip").click());

test("acceptance 7: a clip saved in airplane mode is pending, and reaches the second device on reconnecting", async ({
  page,
  phone,
}) => {
  const tablet = await switchOnTablet(page, phone);
  await phone.setSwitch("Airplane mode", true);
  await phone.paste("blue door");
  await expect(rowsOf(phone.app)).toHaveText([/blue door.*Pending/]);
  await expect(rowsOf(tablet)).toHaveCount(0);

  await phone.setSwitch("Airplane mode", false);
  await expect(rowsOf(tablet)).toHaveText([/blue door.*Phone/]);
  await expect(rowsOf(phone.app)).not.toContainText("Pending");
});

test("a pulled clip reaches the keyboard, and nothing typed reaches the cloud", async ({
  page,
  phone,
  keyboard,
}) => {
  const tablet = await switchOnTablet(page, phone);
  const message = await keyboard.openOn();
  await keyboard.type("a quiz ");
  await expect(message).toHaveValue(/quiz/);
  await message.clear();

  await phone.copy("blue door");
  await phone.button("Paste", tablet).click();
  await expect(rowsOf(phone.app)).toHaveText([/blue door.*Tablet/]);
  await expect
    .poll(() => filesIn(page, "Phone/handoff/archive"))
    .toContain("blue door");
  await keyboard.openOn();
  await expect(keyboard.root).toContainText("blue door");

  const cloud = await filesIn(page, "cloud");
  expect(cloud).toContain("blue door");
  expect(cloud).not.toMatch(/quiz|words/i);
});

test("with no cloud signed in, clips stay local under a banner that leads to Settings", async ({
  phone,
}) => {
  const banner = phone.button("Clips stay on this device – set up sync");
  await phone.choose("Cloud state", "Signed out");
  await phone.paste("blue door");
  await expect(banner).toBeVisible();
  await expect(rowsOf(phone.app)).not.toContainText("Pending");

  await banner.click();
  await expect(phone.app.getByText("Sign in to iCloud")).toBeVisible();
  await phone.app.getByRole("radio", { name: "A folder you choose" }).click();
  await expect(
    phone.app.getByRole("radio", { name: "The folder “Clips”" }),
  ).toBeChecked();
  await expect(phone.app.getByText("Last synced just now")).toBeVisible();
  await openTab(phone.app, "History");
  await expect(banner).toBeHidden();
});

test("a refusing cloud pauses sync with its reason, until a retry works", async ({
  phone,
}) => {
  await phone.choose("Cloud state", "Refusing");
  await phone.paste("blue door");
  await openTab(phone.app, "Settings");
  await expect(phone.app.getByText("Sync paused")).toBeVisible();
  await expect(phone.app.getByText("Your cloud refused access")).toBeVisible();

  await phone.choose("Cloud state", "Full");
  await phone.button("Try again now").click();
  await expect(phone.app.getByText("There is no space left")).toBeVisible();

  await phone.setSwitch("Airplane mode", true);
  await expect(phone.app.getByText("You are offline")).toBeVisible();
  await phone.choose("Cloud state", "Working");
  await phone.setSwitch("Airplane mode", false);
  await expect(phone.app.getByText("Sync paused")).toBeHidden();
  await openTab(phone.app, "History");
  await expect(rowsOf(phone.app)).not.toContainText("Pending");
});

test("a reinstall that cannot reach its cloud says so, and opening Settings tries again", async ({
  phone,
}) => {
  await saveSynced(phone, "blue door");
  await phone.choose("Cloud state", "Unreachable");
  await phone.reinstall();
  await phone.button("Skip").click();
  const banner = phone.button(
    "Not synced yet – any clips in your cloud will follow",
  );
  await expect(banner).toBeVisible();

  await phone.choose("Cloud state", "Working");
  await openTab(phone.app, "Settings");
  await expect(phone.app.getByText("Last synced just now")).toBeVisible();
  await openTab(phone.app, "History");
  await expect(rowsOf(phone.app)).toHaveText([/blue door/]);
  await expect(banner).toBeHidden();
});

test("a wiped cloud keeps the clips here, and is filled again only when asked", async ({
  page,
  phone,
}) => {
  await saveSynced(phone, "blue door");
  await phone.press("Wipe");
  await phone.paste("green gate");
  await expect(rowsOf(phone.app)).toHaveCount(2);
  await phone.button("Sync paused – your cloud was emptied").click();
  await phone.button("Upload my clips again").click();
  await expect(
    phone.app.getByText("Sync paused", { exact: true }),
  ).toBeHidden();

  const tablet = await switchOnTablet(page, phone);
  await expect(rowsOf(tablet)).toHaveText([/green gate/, /blue door/]);
});

test("switched off, sync sends nothing and nags about nothing", async ({
  page,
  phone,
}) => {
  await saveSynced(phone, "blue door");
  await openTab(phone.app, "Settings");
  await phone.app.getByRole("switch", { name: "Sync my clips" }).click();
  await expect(phone.app.getByRole("radio")).toHaveCount(0);
  await openTab(phone.app, "History");
  await saveSynced(phone, "green gate");
  await expect(phone.app.getByText("set up sync")).toBeHidden();

  const tablet = await switchOnTablet(page, phone);
  await expect(rowsOf(tablet)).toHaveText([/blue door/]);
});
