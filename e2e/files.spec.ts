import { truncate, writeFile } from "node:fs/promises";
import { expect, test } from "./support/history";

const MEBIBYTE = 2 ** 20;

const copyPicture = (page) =>
  page.evaluate(async () => {
    const canvas = new OffscreenCanvas(600, 400);
    canvas.getContext("2d").fillRect(0, 0, 300, 400);
    await navigator.clipboard.write([
      new ClipboardItem({ "image/png": canvas.convertToBlob() }),
    ]);
  });

test("acceptance 6: Add file opens Upgrade, and after the purchase stores a PDF", async ({
  phone,
  history,
}) => {
  await phone.button("Add file").click();
  await phone.button("Buy").click();
  await phone.button("Done").click();

  await history.addFile({
    name: "Lease 2027.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.alloc(2 * MEBIBYTE, "%PDF-1.7"),
  });
  await expect(history.rows).toHaveText([/Lease 2027\.pdf/]);
  await history.open(history.rows);
  await expect(phone.app.getByText(/ · 2 MB$/)).toBeVisible();
});

test("a file just over the limit is refused with the limit named", async ({
  phone,
  history,
}, testInfo) => {
  const path = testInfo.outputPath("film.mov");
  await writeFile(path, "");
  await truncate(path, 50 * MEBIBYTE + 1);
  await phone.buyPro();

  await history.addFile(path);
  await expect(history.toast).toHaveText("Not saved: files can be up to 50 MB");
  await expect(history.rows).toHaveCount(0);
});

test("an image is saved once Pro is bought, and a pinned one is locked after a refund", async ({
  page,
  phone,
  history,
}) => {
  await copyPicture(page);
  await phone.button("Paste").click();
  await phone.button("Buy").click();
  await phone.copy("the clipboard has moved on");
  await phone.button("Done").click();

  await expect(history.rows.locator("img")).toHaveCount(1);
  await history.open(history.rows);
  const picture = phone.app.getByRole("img", { name: "Image" });
  await expect(picture).toBeVisible();
  await phone.button("Pin").click();

  await phone.press("Refund");
  await expect(
    phone.app.getByText("Images and files need Jackdaw Pro"),
  ).toBeVisible();
  await expect(
    picture.or(phone.button("Copy")).or(phone.button("Share")),
  ).toHaveCount(0);
  await phone.button("Back").click();
  await expect(history.rows.locator("img")).toHaveCount(0);

  await history.swipe(history.rows, 150);
  await expect(phone.button("1 older clip saved – unlock all")).toBeVisible();
  await expect(history.rows).toHaveCount(0);
});
