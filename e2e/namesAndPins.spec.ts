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
  await history.open(history.rows);
  await phone.button("Late parcel").click();
  await phone.button("Remove name").click();
  await expect(history.toast).toHaveText("Name removed");
  await expect(phone.button("Add a name")).toBeVisible();
});

for (const hasTouch of [false, true]) {
  test.describe(hasTouch ? "by touch" : "by mouse", () => {
    test.use({ hasTouch });

    test("pins are put in order by dragging and by arrows", async ({
      page,
      phone,
      history,
    }) => {
      const pins = phone.app
        .getByRole("list", { name: "Pins in order" })
        .getByRole("listitem");
      await history.save("one", "two", "three");
      for (const text of ["one", "two", "three"]) {
        await history.swipe(history.rows.last(), 120);
        await expect(
          history.rows.first().getByText(text, { exact: true }),
        ).toBeVisible();
      }
      await phone.button("Reorder pins").click();
      await expect(pins).toHaveText([/three/, /two/, /one/]);

      const finger = await createFinger(page, hasTouch);
      await finger.land(pins.first().getByTestId("handle"));
      await finger.slide(160, "y");
      await finger.lift();
      await expect(pins).toHaveText([/two/, /one/, /three/]);

      await phone.button("Move “one” up").click();
      await expect(phone.button("Move “one” up")).toBeDisabled();
      await phone.button("Back").click();
      await expect(history.rows.getByText(/^(one|two|three)$/)).toHaveText([
        "one",
        "two",
        "three",
      ]);
    });
  });
}
