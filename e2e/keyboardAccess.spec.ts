import AxeBuilder from "@axe-core/playwright";
import { test } from "./support/keyboard";
import { expect } from "./support/test";

for (const colorScheme of ["light", "dark"] as const)
  test(`every panel passes axe and has the same height, in ${colorScheme}`, async ({
    page,
    phone,
    keyboard,
  }) => {
    await page.emulateMedia({ colorScheme });
    await phone.copy("lemon tart");
    await keyboard.openOn();

    // Each step presses its buttons, and waits for the last that it names.
    for (const steps of [
      ["Paste copied text"],
      ["T", "e", "h", "The"],
      ["Clips", "Save clipboard"],
      ["Save clipboard", "lemon tart"],
      ["Search clips", "t", "lemon tart"],
      ["Emoji", "grinning face"],
    ]) {
      for (const name of steps.slice(0, -1))
        await keyboard.button(name).click();
      await keyboard.button(steps.at(-1)).waitFor();

      const { violations } = await new AxeBuilder({ page })
        .include(".dock")
        .setLegacyMode()
        .analyze();
      expect(violations).toEqual([]);
      expect(await keyboard.root.boundingBox()).toMatchObject({ height: 276 });
    }
  });
