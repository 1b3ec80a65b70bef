import { test } from "./support/keyboard";
import { expect } from "./support/test";
import { stopTime } from "./support/time";

const ADDRESS = "14 Alder Row,\n\tPortland ";

test("acceptance 1: a clip saved with Paste is in History and the tray, and a tap pastes it", async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.paste(ADDRESS);
  const history = phone.app.getByRole("list", { name: "Clip history" });
  await expect(history.getByRole("listitem")).toHaveText([/14 Alder Row/]);

  const message = await keyboard.openOn();
  await keyboard.button("14 Alder Row, Portland").click();
  await expect(message).toHaveValue(ADDRESS);

  await page.reload();
  await keyboard.openOn();
  await keyboard.button("Clips").click();
  await expect(keyboard.tiles).toHaveCount(1);
  await keyboard.tile("14 Alder Row").click();
  await expect(message).toHaveValue(ADDRESS);
  await expect(message).toBeFocused();
});

test("acceptance 5: without Full Access it types, and the tray says how to turn that on", async ({
  phone,
  keyboard,
}) => {
  await phone.paste(ADDRESS);
  await expect(keyboard.root).toContainText("Alder");
  await phone.setSwitch("Full Access", false);
  await expect(keyboard.root).not.toContainText("Alder");

  const message = await keyboard.openOn();
  await keyboard.button("Shift").click();
  await keyboard.type("hello");
  await expect(message).toHaveValue("hello");

  await keyboard.button("Clips").click();
  await expect(keyboard.root).toContainText(
    "Turn on Full Access to see your clips",
  );
  await expect(keyboard.button("Save clipboard")).toBeHidden();
  await keyboard.button("Keep typing").click();
  await keyboard.type(".");
  await expect(message).toHaveValue("hello.");
});

test("clips are saved, pinned, deleted and restored in the tray, and History follows", async ({
  page,
  phone,
  keyboard,
}) => {
  await phone.button("Skip").click();
  const message = await keyboard.openOn();
  await keyboard.button("Clips").click();
  await expect(keyboard.root).toContainText("No clips yet");
  for (const text of [
    `first ${"and on ".repeat(200)}to the end`,
    "second",
    "third",
  ]) {
    await phone.copy(text);
    await keyboard.button("Save clipboard").click();
    await expect(keyboard.tiles.first()).toContainText(text.slice(0, 5));
  }

  await keyboard.hold(keyboard.tile("first"));
  await expect(keyboard.root).toContainText("to the end");
  await keyboard.button("Pin").click();
  await expect(keyboard.tiles).toHaveText([/first/, /third/, /second/]);

  await stopTime(page);
  for (const name of ["second", "third"]) {
    await keyboard.hold(keyboard.tile(name));
    await keyboard.button("Delete").click();
    await expect(keyboard.root).toContainText("Deleted");
  }
  await expect(keyboard.tiles).toHaveText([/first/]);
  await expect(phone.app.getByRole("listitem")).toHaveText([/first/]);
  await keyboard.button("Undo").click();

  await expect(keyboard.tiles).toHaveText([/first/, /third/, /second/]);
  await expect(phone.app.getByRole("listitem")).toHaveText([
    /first/,
    /third/,
    /second/,
  ]);
  await expect(message).toHaveValue("");
});

test("the tray is searched on our own keys, which type nothing into the field", async ({
  phone,
  keyboard,
}) => {
  await phone.loadSamples(26);
  await phone.copy("Crème brûlée in Łódź");
  const message = await keyboard.openOn();
  await keyboard.button("Clips").click();
  await keyboard.button("Save clipboard").click();
  await expect(keyboard.root).toContainText("Clip saved");

  await keyboard.button("Search clips").click();
  await keyboard.type("dzx");
  await expect(keyboard.root).toContainText("No clips match");
  await expect(keyboard.root).toContainText("Older clips are not shown");
  await keyboard.button("Backspace").click();
  await expect(message).toHaveValue("");

  await keyboard.button("Crème brûlée in Łódź").click();
  await expect(message).toHaveValue("Crème brûlée in Łódź");
});

test("a new copy leads the strip until the first key, and a tap pastes and saves it", async ({
  phone,
  keyboard,
}) => {
  const chip = keyboard.button("Paste copied text");
  await phone.copy(" table for four");
  const message = await keyboard.openOn();
  await expect(chip).toBeVisible();
  await keyboard.type("a");
  await expect(chip).toBeHidden();

  await keyboard.openOn();
  await chip.click();
  await expect(message).toHaveValue("A table for four");
  await keyboard.button("Clips").click();
  await expect(keyboard.tiles).toHaveText([/table for four/]);
});

test("a copy from a password manager is neither offered nor saved", async ({
  phone,
  keyboard,
}) => {
  await phone.copyPassword();
  await keyboard.openOn();
  await keyboard.button("Clips").click();
  await keyboard.button("Save clipboard").click();

  await expect(keyboard.root).toContainText("Not saved: protected content");
  await expect(keyboard.root).toContainText("No clips yet");
  await expect(keyboard.button("Save anyway")).toBeHidden();
  await keyboard.button("Keys").click();
  await expect(keyboard.button("Paste copied text")).toBeHidden();
});
