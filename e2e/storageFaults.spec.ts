import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { putFile } from "./support/folders";
import { expect, test } from "./support/history";

/** Runs in the page, and swaps one statement on its way to the database while a fault is set. */
const obeyFaults = () => {
  const { postMessage } = MessagePort.prototype;
  MessagePort.prototype.postMessage = function (message, transfer) {
    const sql = message?.argumentList?.[0];
    const substitute = sql && sessionStorage.getItem(sql.value);
    if (substitute?.endsWith("-- once")) sessionStorage.removeItem(sql.value);
    if (substitute) sql.value = substitute;
    postMessage.call(this, message, transfer);
  };
};

/** Resolves to a function that ends the fault. */
const swap = async (page, statement, substitute) => {
  await page.evaluate(
    (pair) => sessionStorage.setItem(...pair),
    [statement, substitute],
  );
  return () =>
    page.evaluate((key) => sessionStorage.removeItem(key), statement);
};

test.beforeEach(({ context }) => context.addInitScript(obeyFaults));

test("a save that cannot be written says so, and the next try works", async ({
  page,
  phone,
  history,
}) => {
  const mend = await swap(page, "COMMIT", "SELECT disk_full()");
  await phone.paste("green tea");
  await expect(history.toast).toHaveText(/Could not save/);
  await expect(history.rows).toHaveCount(0);

  await mend();
  await phone.button("Paste").click();
  await expect(history.rows).toHaveText([/green tea/]);
});

test("a database that is newer or will not open is reported and kept", async ({
  page,
  phone,
  history,
}) => {
  await history.save("green tea");
  await swap(page, "PRAGMA user_version", "SELECT 999");
  await page.reload();
  await expect(
    phone.app.getByText("Update Jackdaw to see your clips"),
  ).toBeVisible();

  const mend = await swap(page, "PRAGMA user_version", "SELECT disk_full()");
  await page.reload();
  await expect(phone.app.getByText("could not open your clips")).toBeVisible();

  await mend();
  await phone.button("Try again").click();
  await expect(history.rows).toHaveText([/green tea/]);
});

test("a damaged database is repaired, and the user is told until they have read it", async ({
  page,
  phone,
  history,
}) => {
  // Otherwise the cloud would give the clip back.
  await phone.choose("Cloud state", "Signed out");
  await history.save("green tea");
  // SQLite's error quotes the name, and so reads as a damaged page's does.
  await swap(
    page,
    "PRAGMA user_version",
    "SELECT [disk image is malformed] -- once",
  );
  await page.reload();
  const notice = phone.app.getByRole("dialog", {
    name: "Your history was repaired",
  });
  await expect(notice).toContainText("1 clip came back");

  await page.reload();
  await phone.button("OK", notice).click();
  await expect(history.rows).toHaveText([/green tea/]);
});

test("History warns while the keyboard's clips cannot be taken in, and the log can be copied", async ({
  page,
  phone,
  history,
}) => {
  const { app, button } = phone;
  const keyboard = driveKeyboard(page);
  const banner = button("Clips from the keyboard are not arriving");
  await page.route("**/emoji.json", (route) => route.fulfill({ body: "{" }));
  const mend = await swap(page, "COMMIT", "SELECT disk_full()");
  await phone.copy("green tea");
  await phone.showOtherApp();
  await keyboard.openOn();
  await keyboard.button("Paste copied text").click();
  await keyboard.button("Emoji").click();
  await phone.showApp();

  await banner.click();
  await expect(app.getByText("They wait in the keyboard")).toBeVisible();
  await expect(
    app.getByText("Taking in clips from the keyboard"),
  ).toBeVisible();
  await expect(app.getByText("Loading the emoji")).toBeVisible();
  await button("Copy").click();
  await expect.poll(phone.readClipboard).toMatch(/^Jackdaw [\d.]+ fault log/);
  const report = await phone.readClipboard();
  expect(report).toMatch(/Z inbox\.take ×\d+$/m);
  expect(report).toMatch(/Z keyboard\.emoji ×1 · In the keyboard$/m);
  expect(report).not.toContain("tea");

  await mend();
  await button("Back").click();
  await expect(history.rows).toHaveText([/green tea/]);
  await expect(banner).toBeHidden();
});

test("a damaged inbox file is reported until the user dismisses it", async ({
  page,
  phone,
  history,
}) => {
  const { app, button } = phone;
  const banner = button("A change made in the keyboard was lost");
  await history.openTab("Settings");
  await button("Fault log").click();
  await expect(app.getByText("Nothing has gone wrong")).toBeVisible();
  await button("Back").click();

  await putFile(page, "Phone/handoff", "inbox-recent-a.json", "{");
  await expect(banner).toBeVisible();
  await history.openTab("History");
  await banner.click();
  await button("Dismiss").click();
  await expect(
    app.getByText("Reading a change made in the keyboard"),
  ).toBeVisible();
  await button("Back").click();
  await expect(history.search).toBeVisible();
  await expect(banner).toBeHidden();
});
