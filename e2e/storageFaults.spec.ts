import { expect, test } from "./support/history";

/** Runs in the page, and swaps one statement on its way to the database while a fault is set. */
const obeyFaults = () => {
  const { postMessage } = MessagePort.prototype;
  MessagePort.prototype.postMessage = function (message, transfer) {
    const sql = message?.argumentList?.[0];
    if (sql) sql.value = sessionStorage.getItem(sql.value) ?? sql.value;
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

test("a damaged database is set aside, and the user is told until they have read it", async ({
  page,
  phone,
  history,
}) => {
  // Otherwise the cloud would give the clip back.
  await phone.choose("Cloud state", "Signed out");
  await history.save("green tea");
  // SQLite calls this "malformed", as it does a damaged page. It passes on the new, empty database.
  await swap(
    page,
    "SELECT id FROM clips ORDER BY rank DESC LIMIT 1",
    "SELECT json(preview) FROM clips",
  );
  const notice = phone.app.getByRole("dialog", {
    name: "Your history could not be read",
  });
  await page.reload();
  await expect(notice).toBeVisible();

  await page.reload();
  await phone.button("OK", notice).click();
  await history.save("a new start");
  await expect(history.rows).toHaveText([/a new start/]);
});
