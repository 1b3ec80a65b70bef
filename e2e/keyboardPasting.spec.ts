import AxeBuilder from "@axe-core/playwright";
import { scanSlice } from "@jackdaw/common/finds/finds";
import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { drivePhone } from "@jackdaw/dev/scripts/phone";
import { sampleTexts } from "@jackdaw/dev/src/samples/clips";
import { publishedFolders } from "../scripts/bench/keyboard/folders";
import { openOtherApp } from "../scripts/bench/keyboard/page";
import { expect, test } from "./support/test";

const REPLY = "Hi, thanks for contacting us. We have refunded order";
const BANK = "Northbank: your code is 482913. Not you? See example.com/fraud";
const OLDEST = "The boiler’s serial number is KX-4471";
const PINS = [
  ["ann@example.com"],
  ["14 Alder Row\nPortland, OR 97205\nUnited States", "Home"],
  ["Hi, thanks for contacting us. Your parcel is on its way.", "Shipped"],
  ["Hi, thanks for contacting us. We open at nine.", "Hours"],
  [REPLY, "Refund"],
];

/** A Pro keyboard on a phone of this width, with the app closed. */
const openKeyboard = async (page, baseURL, width) => {
  const texts = [BANK, ...sampleTexts(600), ...PINS.map(([text]) => text)];
  const { contents } = await publishedFolders(
    [...texts, OLDEST],
    async ({ library, database }) => {
      const { clips } = await library.list({}, { limit: texts.length });
      for (const [text, name = ""] of PINS) {
        const { id } = clips[texts.indexOf(text)];
        await library.pin(id);
        await library.setName(id, name);
      }
      await scanSlice(database);
    },
  );
  await page.setViewportSize({ width, height: 800 });
  await openOtherApp(page, baseURL, contents());
  const { copy } = drivePhone(page);
  // The browser's clipboard outlives a test.
  await copy("");
  return { ...driveKeyboard(page), copy };
};

const expectWhole = async (...controls) => {
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    const isCut = (element) =>
      [...element.querySelectorAll("div")].some(
        (part) => part.scrollWidth > part.clientWidth,
      );
    expect(await control.evaluate(isCut)).toBe(false);
    // Fails if anything covers it.
    await control.click({ trial: true });
  }
};

const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .include(".dock")
    .analyze();
  expect(violations).toEqual([]);
};

test("a pinned reply, a space, a fresh copy and Send take five taps", async ({
  page,
  baseURL,
}) => {
  const keyboard = await openKeyboard(page, baseURL, 390);
  const { button, tile, tiles } = keyboard;
  await keyboard.copy("#10482");
  const message = await keyboard.openOn();

  await button("Clips").click();
  await expect(tiles.first()).toHaveText("Paste copied text");
  await expect(tiles.nth(5)).toBeInViewport({ ratio: 1 });
  await tile("Refund").click();
  await button("Space").click();
  await tiles.first().click();
  await expect(message).toHaveValue(`${REPLY} #10482`);
  await button("Send").click();
  await expect(page.getByText(`${REPLY} #10482`)).toBeVisible();

  // The sixth tile would lie under the notice.
  await keyboard.copy("#10483");
  await button("Save clipboard").click();
  const notice = await keyboard.root.getByText("Clip saved").boundingBox();
  await expect(tile("#10483")).toBeInViewport({ ratio: 1 });
  const { y, height } = await tile("#10483").boundingBox();
  expect(y + height).toBeLessThan(notice.y);

  await tile("#10482").click();
  await button("Undo paste").click();
  await expect(message).toHaveValue("");

  await button("Keys").click();
  await keyboard.type("ok refu");
  await button("Refund").click();
  await expect(message).toHaveValue(`Ok ${REPLY}`);
});

test("at 320 px, a field gets its sort of clip, and parts of a clip are pasted", async ({
  page,
  baseURL,
}) => {
  const keyboard = await openKeyboard(page, baseURL, 320);
  const { button, tile, root } = keyboard;
  const strip = root.getByRole("group", { name: "Newest clips" });
  const part = (name) => root.getByRole("checkbox", { name, exact: true });
  for (const [label, value] of [
    ["E-mail", "ann@example.com"],
    ["One-time code", "482913"],
  ]) {
    const field = await keyboard.openOn(label);
    await strip.getByRole("button").first().click();
    await expect(field).toHaveValue(value);
  }

  const notes = await keyboard.openOn("Notes");
  await button("Clips").click();
  await keyboard.hold(tile("Home:"));
  await expectWhole(button("Unpin"), button("Paste"), button("Pick words"));
  await part("United States").click();
  await part("14 Alder Row").click();
  await button("Paste 2 lines").click();
  await expectWhole(...["Save clipboard", "Undo paste", "Space"].map(button));
  await expectAccessible(page);
  await button("Return").click();

  await keyboard.hold(tile("Northbank"));
  await part("Northbank:").click();
  await expectAccessible(page);
  await button("Paste 1 word").click();
  await button("Space").click();
  await keyboard.hold(tile("Northbank"));
  await button("Link: example.com/fraud").click();
  await expect(notes).toHaveValue(
    "14 Alder Row\nUnited States\nNorthbank example.com/fraud",
  );
});

test("a search reaches the oldest clip, and outlasts turning the phone and reading a clip", async ({
  page,
  baseURL,
}) => {
  const keyboard = await openKeyboard(page, baseURL, 390);
  const { button, tiles, root } = keyboard;
  const message = await keyboard.openOn();
  await button("Clips").click();
  await button("Search clips").click();
  await keyboard.type("boiler se");
  await page.setViewportSize({ width: 800, height: 390 });
  await expect(root).toHaveCSS("height", "212px");
  await keyboard.type("ir");

  await keyboard.hold(button(OLDEST));
  await button("Back to clips").click();
  await keyboard.type("al");
  await button("Done").click();
  await expect(keyboard.tray).toContainText("Close matches");
  await expect(tiles).toHaveText([/boiler’s serial/]);
  await expect(message).toHaveValue("");
  await tiles.click();
  await expect(message).toHaveValue(OLDEST);
});
