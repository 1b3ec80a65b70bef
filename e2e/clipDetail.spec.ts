import { readFile } from "node:fs/promises";
import { detailsOf, expect, test } from "./support/history";

test("acceptance 9: a paid user sees link and code chips", async ({
  page,
  context,
  phone,
  history,
}) => {
  await context.route("https://example.com/**", (route) =>
    route.fulfill({ body: "" }),
  );
  await history.save("Confirm at https://example.com/r/88 with code 482913");
  await phone.buyPro();
  await history.open(history.rows);

  await phone.button("Code: 482913").click();
  await expect.poll(phone.readClipboard).toBe("482913");

  const opened = context.waitForEvent("page");
  await page.getByRole("button", { name: /^Link: .*example\.com/ }).click();
  await expect(await opened).toHaveURL("https://example.com/r/88");
});

test("an edit is never lost without a question, and search follows it", async ({
  phone,
  history,
}) => {
  const field = phone.app.getByRole("textbox", { name: "Clip text" });
  await history.save("room 12");
  await history.open(history.rows);
  await phone.button("Edit text").click();

  await field.fill(" ");
  await phone.button("Save").click();
  await expect(phone.app.getByText("A clip cannot be empty")).toBeVisible();

  await field.fill("room 14");
  await phone.button("Back").click();
  await phone.button("Keep editing").click();
  await phone.button("Save").click();

  await phone.button("Edit text").click();
  await expect(field).toHaveValue("room 14");
  await field.fill("room 16");
  await phone.button("Back").click();
  await phone.button("Discard").click();
  await phone.button("Back").click();

  await history.search.fill("14");
  await expect(history.rows.getByTestId("match")).toHaveText(["14"]);
});

test("a long text is drawn in part, and copied and shared whole", async ({
  page,
  phone,
  history,
}) => {
  const length = 200_000;
  await page.evaluate(
    (size) => navigator.clipboard.writeText(" the end".padStart(size, "ab")),
    length,
  );
  await phone.button("Paste").click();
  await history.open(history.rows);

  const text = phone.app.getByRole("document", { name: "Clip text" });
  await expect(text).toContainText("abab");
  expect((await text.textContent()).length).toBeLessThan(20_000);

  await phone.button("Edit text").click();
  await expect(history.toast).toContainText("up to 100,000 characters");

  await phone.copy("other");
  await phone.button("Copy").click();
  await expect(history.toast).toHaveText("Copied");
  expect(
    await page.evaluate(
      async () => (await navigator.clipboard.readText()).length,
    ),
  ).toBe(length);

  const download = page.waitForEvent("download");
  await phone.button("Share").click();
  expect((await readFile(await (await download).path())).length).toBe(length);
});

test("a tablet shows the detail beside History, within reach of the keys", async ({
  page,
  phone,
  history,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await history.save("https://example.com/menu", "ftp://example.com/file");

  await detailsOf(history.row("menu")).press("Enter");
  await expect(phone.button("Open link")).toBeVisible();
  await phone.button("Pin").press("Enter");
  await expect(history.rows).toHaveText([/menu/, /ftp/]);

  await detailsOf(history.row("ftp")).press("Enter");
  await expect(phone.button("Pin")).toBeVisible();
  await expect(phone.button("Open link")).toHaveCount(0);
  await phone.button("Delete").press("Enter");
  await expect(history.rows).toHaveText([/menu/]);
  await expect(phone.app.getByText("No clip is open")).toBeVisible();
});
