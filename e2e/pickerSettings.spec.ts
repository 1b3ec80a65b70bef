import { mkdirSync, readdirSync } from "node:fs";
import AxeBuilder from "@axe-core/playwright";
import { numbered } from "@jackdaw/common/tests/support/library";
import { test } from "./support/picker";
import { expect } from "./support/test";

test("a shortcut that is taken can be replaced", async ({
  page,
  openPicker,
}) => {
  const { button } = await openPicker([], {
    takenShortcuts: ["Ctrl+Alt+V", "Ctrl+Alt+T"],
  });
  await button("Choose another").click();
  await button("Change shortcut, now Ctrl+Alt+V").click();
  await page.keyboard.press("Control+Alt+t");
  await expect(page.getByText("Another app uses Ctrl+Alt+T")).toBeVisible();

  await page.keyboard.press("Control+Shift+Digit1");
  await expect(button("Change shortcut, now Ctrl+Shift+1")).toBeVisible();
  await expect(page.getByText("Another app uses")).toBeHidden();
});

test("settings pause capture, clear the history and choose the sync folder", async ({
  page,
  openPicker,
}, testInfo) => {
  const { platform, rows, button } = await openPicker(numbered(2));
  await page.keyboard.press("Control+p");
  await button("Settings").click();
  await page.getByRole("switch", { name: "Pause capture" }).click();
  await button("Clear…").click();
  await button("All but pins").click();

  platform.folderToChoose = testInfo.outputPath("drive");
  mkdirSync(platform.folderToChoose);
  await button("Choose…").click();
  await expect(page.getByText(platform.folderToChoose)).toBeVisible();
  await expect.poll(() => readdirSync(platform.folderToChoose)).not.toEqual([]);

  await page.keyboard.press("Escape");
  await expect(rows).toHaveText(["clip 2"]);
  await button("Resume").click();
  await expect(page.getByText("Capture is paused")).toBeHidden();
});

test("a failing capture is shown until it works again, and the fault log can be copied", async ({
  page,
  openPicker,
}) => {
  const { platform, copy, rows, button } = await openPicker();
  const { clipboard } = platform;
  const { readText } = clipboard;
  const warning = page.getByText("could not be taken from the clipboard");
  await button("Settings").click();
  await expect(page.getByText("Nothing has gone wrong")).toBeVisible();

  clipboard.readText = () => Promise.reject(new Error("green tea"));
  await copy("green tea");
  await copy("green tea");
  await expect(warning).toBeVisible();
  await expect(page.getByText("Failed 2 times, last just now")).toBeVisible();
  await button("Copy").click();
  await expect(page.getByRole("alert")).toHaveText("Fault log copied");
  expect(clipboard.content.text).toMatch(
    /^Jackdaw [\d.]+ fault log \(\w+\)\n\S+Z clipboard\.read ×2$/,
  );

  await button("Back").click();
  await expect(warning).toBeVisible();
  clipboard.readText = readText;
  await copy("blue door");
  await expect(rows).toHaveText(["blue door"]);
  await expect(warning).toBeHidden();
});

test("both panes meet WCAG AA, in light and dark", async ({
  page,
  openPicker,
}) => {
  const { rows, button } = await openPicker([
    ...numbered(26),
    "vT7#qL2!xZ9$mK4p",
  ]);
  await expect(rows.first()).toHaveText("clip 26");

  for (const next of ["Settings", "Back"]) {
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .withTags(["wcag2a", "wcag2aa"])
        .analyze();
      expect(violations).toEqual([]);
    }
    await button(next).click();
  }
});
