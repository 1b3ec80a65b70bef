import { centreOf } from "@jackdaw/dev/scripts/keyboard";
import { test } from "./support/keyboard";
import { expect } from "./support/test";

const centresOf = (keyboard, word: string) =>
  Promise.all(Array.from(word, (letter) => centreOf(keyboard.key(letter))));

/** Keeps the mouse down on one thing until another shows. */
const holdUntil = async (held, shown) => {
  await held.hover();
  await held.page().mouse.down();
  await shown.waitFor();
  await held.page().mouse.up();
};

test("acceptance 10: UPPERCASE changes the selected text", async ({
  keyboard,
}) => {
  const message = await keyboard.openOn();
  await message.fill("make this big");
  await message.selectText();
  await keyboard.button("UPPERCASE").click();
  await expect(message).toHaveValue("MAKE THIS BIG");
});

test("a typo is corrected, and Backspace undoes that", async ({ keyboard }) => {
  const message = await keyboard.openOn();
  await keyboard.type("teh");
  await keyboard.button("The").waitFor();
  await keyboard.type(",");
  await expect(message).toHaveValue("The,");
  await keyboard.button("Backspace").click();
  await expect(message).toHaveValue("Teh,");
});

test("a tap back into a half-written message leaves correction on", async ({
  keyboard,
}) => {
  const message = await keyboard.openOn();
  await message.fill("See you ");
  await message.press("Home");
  await keyboard.openOn();
  await keyboard.type("tomorow ");
  await expect(message).toHaveValue("See you tomorrow ");
});

test("a sentence is swiped and sent", async ({ page, keyboard }) => {
  const message = await keyboard.openOn();
  await keyboard.type("hell");
  await keyboard.button("Hello").click();
  await keyboard.type(".");
  // None starts on a key with accents, which a slow machine would take for a long press.
  for (const word of ["have", "fun", "with", "friends"]) {
    await keyboard.dragThrough(await centresOf(keyboard, word));
    await page.mouse.up();
  }
  await keyboard.button("Send").click();

  await expect(page.getByRole("log", { name: "Conversation" })).toContainText(
    "Hello. Have fun with friends",
  );
  await expect(message).toHaveValue("");
});

test("sliding on the space bar moves the cursor, and a held Backspace repeats", async ({
  page,
  keyboard,
}) => {
  const message = await keyboard.openOn();
  await message.fill("gren tea");
  const { x, y } = await centreOf(keyboard.key(" "));
  await keyboard.dragThrough([
    { x, y },
    { x: x - 16 - 5 * 8 - 3, y },
  ]);
  await page.mouse.up();
  await keyboard.type("e");
  await expect(message).toHaveValue("green tea");

  await keyboard.dragThrough([await centreOf(keyboard.button("Backspace"))]);
  await expect(message).toHaveValue("n tea");
});

test("an emoji is found, takes a skin tone, and is then among the recent ones", async ({
  keyboard,
}) => {
  const message = await keyboard.openOn();
  await keyboard.button("Emoji").click();
  await keyboard.root.getByRole("tab", { name: "Food and drink" }).click();
  await keyboard.button("lemon").click();
  await keyboard.button("Search emoji").click();
  await keyboard.type("thumb");
  const toned = keyboard.button("thumbs up: medium skin tone");
  await holdUntil(keyboard.button("thumbs up"), toned);
  await toned.click();
  await expect(message).toHaveValue("🍋👍🏽");

  await keyboard.button("Keys").click();
  await keyboard.button("Emoji").click();
  await expect(keyboard.root.getByRole("list", { name: "Recent" })).toHaveText(
    "👍🏽🍋",
  );
});

test("each kind of field gets its own keys, and Next moves on", async ({
  page,
  keyboard,
}) => {
  await keyboard.openOn("Web address");
  for (const [label, text] of [
    ["Web address", "a.io/teh"],
    ["E-mail", "a@b"],
    ["Number", "-4.5"],
  ]) {
    await keyboard.type(text);
    await keyboard.button("Next").click();
    await expect(page.getByRole("textbox", { name: label })).toHaveValue(text);
  }
});

test("it follows a setting, and docks under the app's own field while that has the focus", async ({
  phone,
  keyboard,
}) => {
  await phone.button("Skip").click();
  await phone.app.getByRole("tab", { name: "Settings" }).click();
  await expect(keyboard.button("Q")).toBeVisible();
  await phone.app.getByRole("switch", { name: "Auto-capitalize" }).click();
  await expect(keyboard.button("q")).toBeVisible();

  const field = phone.app.getByRole("textbox", { name: "Try the keyboard" });
  await field.click();
  await expect(phone.app.locator(keyboard.root)).toBeVisible();
  await keyboard.type("hi");
  await expect(field).toHaveValue("hi");

  await phone.app.getByRole("tab", { name: "History" }).click();
  await expect(phone.button("Paste")).toBeVisible();
  await expect(phone.app.locator(keyboard.root)).toBeHidden();
});

test.describe("on a phone's touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 740 } });

  test("a key types once, however it is pressed", async ({ keyboard }) => {
    const field = await keyboard.openOn("E-mail");
    await keyboard.key("a").tap();
    await keyboard.key("b").click();
    await keyboard.key("c").dispatchEvent("click");
    await keyboard.key("d").press("Enter");
    await keyboard.key("e").press("Space");
    await keyboard.key("f").tap();
    await keyboard.key("f").tap();
    await keyboard.key("g").dblclick();
    await expect(field).toHaveValue("abcdeffgg");

    // Nor does its tap reach what is drawn in its place.
    await keyboard.button("Emoji").tap();
    await keyboard.button("Search emoji").tap();
    await keyboard.button("Done").tap();
    await expect(
      keyboard.root.getByRole("tab", { selected: true }),
    ).toHaveAccessibleName("Smileys");
  });

  test("two fast thumbs, each landing before the other lifts, lose no letter", async ({
    page,
    keyboard,
  }) => {
    const message = await keyboard.openOn();
    const spots = await centresOf(keyboard, "the quick brown fox");
    const fingers = spots.map((spot, index) => ({ ...spot, id: index % 2 }));
    const screen = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      screen.send("Input.dispatchTouchEvent", { type, touchPoints });

    let held = [];
    for (const finger of fingers) {
      await send("touchStart", [...held, finger]);
      if (held.length > 0) await send("touchEnd", held);
      held = [finger];
    }
    await send("touchEnd", held);
    await expect(message).toHaveValue("The quick brown fox");
  });
});

test.describe("on the narrowest phone", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test("no suggestion is cut short, and holding a learned one forgets it", async ({
    keyboard,
  }) => {
    const message = await keyboard.openOn();
    const words = keyboard.root.getByRole("group", { name: "Suggestions" });
    await message.fill("misunderst");
    const long = words.getByText(/misunderst/);
    await expect(long).toHaveCount(3);
    expect(
      await long.evaluateAll((labels) =>
        labels.filter((label) => label.scrollWidth > label.clientWidth),
      ),
    ).toEqual([]);

    await message.fill("so ");
    await keyboard.type("teh ");
    await keyboard.button("Backspace").click();
    await keyboard.type("teh teh");
    await holdUntil(
      keyboard.button("teh"),
      keyboard.root.getByText("Forgot “teh”"),
    );
    await keyboard.type(" ");
    await expect(message).toHaveValue("so teh teh the ");
  });
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test("pulling a key down gives its number or symbol", async ({
    page,
    keyboard,
  }) => {
    const message = await keyboard.openOn();
    for (const { x, y } of await centresOf(keyboard, "qwf")) {
      await keyboard.dragThrough([
        { x, y },
        { x, y: y + 32 },
      ]);
      await page.mouse.up();
    }
    await expect(message).toHaveValue("12&");
  });

  test("a shortcut expands, and the hide key puts the keys away", async ({
    keyboard,
  }) => {
    const message = await keyboard.openOn();
    await keyboard.type("omw ");
    await expect(message).toHaveValue("On my way! ");

    await keyboard.button("Hide keyboard").click();
    await expect(keyboard.root).toBeHidden();
    await message.click();
    await expect(keyboard.root).toBeVisible();
  });
});
