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
