import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { drivePhone } from "@jackdaw/dev/scripts/phone";
import { detailsOf, openTab, rowsOf } from "./support/history";
import { expect, test } from "./support/test";

test("a clip survives a reload unchanged", async ({ page, phone }) => {
  const text = "\ufeff\t blue door\r\n\0 👩‍💻 \n";
  await phone.paste(text);
  await expect(rowsOf(phone.app)).toHaveText([/blue door/]);

  await phone.copy("something else");
  await page.reload();
  await rowsOf(phone.app).getByText("blue door").click();
  await expect.poll(phone.readClipboard).toBe(text);
});

test("a password keeps its marker through a reload and a text selection", async ({
  page,
  phone,
}) => {
  await phone.copyPassword();
  await page.reload();
  const message = page.getByLabel("Message", { exact: true });
  await message.fill("blue door");
  await message.press("ControlOrMeta+a");

  await phone.button("Paste").click();
  await expect(
    phone.app.getByText("Not saved: protected content"),
  ).toBeVisible();
});

test("a second tab says why it waits, then takes over with every clip", async ({
  context,
  page,
  phone,
}) => {
  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(
    secondTab.getByText("Jackdaw is open in another tab"),
  ).toBeVisible();

  await page.bringToFront();
  await phone.paste("blue door");
  await expect(rowsOf(phone.app)).toHaveText([/blue door/]);
  await page.close();
  await expect(rowsOf(drivePhone(secondTab).app)).toHaveText([/blue door/]);
});

test("with sync off, saving, typing and buying make no request beyond the page's origin", async ({
  context,
  page,
  baseURL,
}) => {
  const hosts = new Set();
  const note = (connection) => hosts.add(new URL(connection.url()).host);
  context.on("request", note);
  page.on("websocket", note);
  const phone = drivePhone(page);
  const keyboard = driveKeyboard(page);

  await page.goto("/");
  await phone.button("Skip").click();
  await openTab(phone.app, "Settings");
  await phone.app.getByRole("switch", { name: "Sync my clips" }).click();
  await expect(phone.app.getByRole("radio")).toHaveCount(0);
  await openTab(phone.app, "History");

  await phone.paste("https://example.com/lemon-tart");
  await expect(rowsOf(phone.app)).toHaveText([/lemon-tart/]);
  await phone.buyPro();
  await detailsOf(phone.app).click();
  const message = await keyboard.openOn("Message");
  await keyboard.type("hello ");
  await expect(message).toHaveValue(/hello /i);

  expect([...hosts]).toEqual([new URL(baseURL).host]);
});

test("at phone width, Open Settings shows the Device panel and the handle leads back", async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await phone.setSwitch("Full Access", false);
  await expect(phone.panel).toBeHidden();

  await phone.button("Open Settings").click();
  await phone.panel.getByRole("switch", { name: "Full Access" }).check();
  await expect(page.getByLabel("Message", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Other app and device" }).click();
  await expect(phone.button("Paste")).toBeVisible();
});
