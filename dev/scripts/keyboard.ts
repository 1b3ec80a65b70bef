import type { Locator, Page } from "@playwright/test";

interface Spot {
  x: number;
  y: number;
}

export const centreOf = async (locator: Locator): Promise<Spot> => {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not on the screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

/** Works the docked keyboard as its user would, for tests and benchmarks. */
export const driveKeyboard = (page: Page) => {
  const root = page.getByRole("group", { name: "Jackdaw keyboard" });
  const tray = root.getByRole("list", { name: "Clip tray" });
  const button = (name: string) =>
    root.getByRole("button", { name, exact: true });

  /** The key for a character, in whichever case it shows. */
  const key = (character: string) =>
    root.locator(
      `button[aria-label=${JSON.stringify(character === " " ? "Space" : character)} i]`,
    );

  /** Presses the mouse and moves it through the spots, without letting go. */
  const dragThrough = async ([first, ...rest]: [Spot, ...Spot[]]) => {
    await page.mouse.move(first.x, first.y);
    await page.mouse.down();
    for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 6 });
  };

  return {
    root,
    tray,
    button,
    key,
    dragThrough,
    tiles: tray.getByRole("button"),
    tile: (name: string) => tray.getByRole("button", { name }),

    /** Opens the keyboard on one of the other app's fields, and returns that. */
    openOn: async (label = "Message") => {
      const field = page
        .getByRole("region", { name: "Any other app" })
        .getByLabel(label, { exact: true });
      await field.blur();
      await field.click();
      return field;
    },
    type: async (text: string) => {
      for (const character of text) await key(character).click();
    },
    /** Holds a clip until its whole text opens. */
    hold: async (clip: Locator) => {
      await clip.hover();
      await page.mouse.down();
      await button("Back to clips").waitFor();
      await page.mouse.up();
    },
  };
};
