import { test } from "./support/picker";
import { expect } from "./support/test";

test("the picker gives, finds, changes and removes a name, and its keys then do nothing else", async ({
  page,
  openPicker,
}) => {
  const reply = "Hi, thanks for contacting us";
  const { button, copy, pasted, platform, rows } = await openPicker([reply]);
  const field = page.getByRole("textbox", { name: "Name" });
  const search = page.getByRole("combobox");

  await page.keyboard.press("Control+N");
  await page.keyboard.type("Refund");
  await page.keyboard.press("Control+D");
  await copy("blue door");
  await page.keyboard.press("Enter");
  await expect(rows).toHaveText(["blue door", "Refund"]);
  await expect(search).toBeFocused();

  await page.keyboard.type("refund");
  await expect(page.getByRole("row")).toHaveText([new RegExp(reply)]);
  await button("Rename").click();
  await field.fill("Refund ".repeat(20));
  await button("Save").click();
  await expect(page.getByText("up to 80 characters")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(rows).toHaveText(["Refund"]);

  await page.keyboard.press("F2");
  await page.keyboard.press("Backspace");
  await page.keyboard.press("Enter");
  await search.clear();
  await expect(rows).toHaveText(["blue door", reply]);
  expect(pasted()).toEqual([]);
  expect(platform.isShown).toBe(true);
});
