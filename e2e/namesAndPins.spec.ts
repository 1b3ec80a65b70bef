import { createFinger } from "./support/finger";
import { expect, test } from "./support/history";

test("a clip's name is given, changed and removed, and nothing typed is lost", async ({
  page,
  phone,
  history,
}) => {
  const field = phone.app.getByRole("textbox", { name: "Name" });
  await history.save("Hi, thanks for contacting us");
  await history.open(history.rows);

  await phone.button("Add a name").click();
  await field.fill("Refund ".repeat(20));
  await field.press("Enter");
  await expect(history.toast).toHaveText("A name can be up to 80 characters.");
  await phone.button("Back").click();
  await phone.button("Keep editing").click();
  await field.fill(" Refund ");
  await phone.button("Save").click();
  await expect(history.toast).toHaveText("Name saved");

  await phone.button("Refund").click();
  await field.fill("Late parcel");
  await field.press("Enter");
  await phone.button("Late parcel").waitFor();
  await page.reload();
  await history.row("Late parcel").hover();
  await page.mouse.down();
  await phone.button("Rename").waitFor();
  await page.mouse.up();
  await phone.button("Rename").click();
  await phone.button("Remove name").click();
  await expect(history.toast).toHaveText("Name removed");
  await expect(history.rows).not.toContainText("Late parcel");
});

test("pins are put in order by arrows and by dragging", async ({
  page,
  phone,
  history,
}) => {
  const pins = phone.app
    .getByRole("list", { name: "Pins in order" })
    .getByRole("listitem");
  await history.save("tea", "jam", "rye");
  for (const text of ["tea", "jam", "rye"]) {
    await history.swipe(history.row(text), 120);
    await expect(history.rows.first()).toContainText(text);
  }
  await phone.button("Reorder pins").click();
  await expect(phone.button("Move “rye” up")).toBeDisabled();
  await phone.button("Move “tea” up").click();
  await expect(pins).toHaveText([/rye/, /tea/, /jam/]);

  const finger = await createFinger(page, false);
  await finger.land(pins.first().getByTestId("handle"));
  // The row follows only from the frame in which it is picked up.
  await finger.slide(20, "y");
  await finger.slide(300, "y");
  await finger.lift();
  await expect(pins).toHaveText([/tea/, /jam/, /rye/]);

  await phone.button("Back").click();
  await expect(history.rows).toHaveText([/tea/, /jam/, /rye/]);
});
