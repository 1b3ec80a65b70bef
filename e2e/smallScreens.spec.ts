import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { createFinger } from "./support/finger";
import { detailsOf, expect, rowsOf, test } from "./support/history";

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

const expectInSight = async (target) => {
  await expect(target).toBeInViewport({ ratio: 0.99 });
  // Fails if anything covers it.
  await target.hover({ trial: true });
};

test("on a small phone, upright or on its side, each screen shows what it is for", async ({
  page,
  phone,
}) => {
  const { app, button } = phone;
  const rows = rowsOf(app);
  const finger = await createFinger(page, true);
  await button("Paste").tap();
  await expect(app.getByRole("alert")).toContainText("clipboard is empty");
  await expectInSight(button("Paste"));
  await app.getByRole("alert").tap();
  await expect(app.getByRole("alert")).toHaveCount(0);

  await page.setViewportSize({ width: 800, height: 360 });
  await expectInSight(button("Paste"));
  for (const text of ["green tea", "green door"]) {
    await phone.paste(text);
    await expect(rows.first()).toContainText(text);
  }
  await app.getByRole("alert").tap();
  await button("Add file").tap();
  await expectInSight(app.getByText("Your full history"));
  await expectInSight(button("Buy"));
  await button("Back").tap();

  await app.getByLabel("Search clips").fill("green");
  await app.getByText("2 clips").waitFor();
  await expectInSight(rows.last());
  await expectInSight(button("Paste"));
  await page.setViewportSize({ width: 320, height: 568 });
  // The query needs the whole row.
  await expect(button("Paste")).toHaveCount(0);
  await page.setViewportSize({ width: 800, height: 360 });
  await detailsOf(rows.first()).tap();
  await expectInSight(app.getByText(/ characters$/));

  // The finger that held the menu open chooses nothing in it.
  await finger.land(rows.first());
  await app.getByRole("dialog").waitFor();
  await finger.lift();
  await button("Select").tap();
  await app.getByText("1 selected").waitFor();
  await expectInSight(rows.last());
});

test("in the tray, Space keeps its place and a hold outlasts a new copy", async ({
  page,
  phone,
  history,
}) => {
  const finger = await createFinger(page, true);
  const { openOn, button, tile } = driveKeyboard(page);
  await history.save("blue door");
  await phone.showOtherApp();
  const message = await openOn();
  await button("Clips").tap();
  const space = await button("Space").boundingBox();
  await tile("blue door").tap();
  await expect(button("Undo paste")).toBeEnabled();
  expect(await button("Space").boundingBox()).toEqual(space);

  await finger.hold(tile("blue door"), async () => {
    await phone.copy("newcomer");
    await tile("Paste copied text").waitFor();
  });
  await expect(button("Back to clips")).toBeVisible();
  await expect(message).toHaveValue("blue door");
});

test("a double tap in Android's closed tray gives no consent", async ({
  page,
  phone,
}) => {
  const { button } = driveKeyboard(page);
  await phone.setPlatform("Android");
  await phone.showOtherApp();
  await button("Clips").tap();
  const finger = await createFinger(page, true);
  await finger.doubleTap(button("Open Jackdaw"));

  await phone.button("Turn on").tap();
  await expect(phone.button("Done")).toBeVisible();
});
