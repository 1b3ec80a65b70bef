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
  await expect(page.getByRole("checkbox", { name: "Keep pins" })).toBeChecked();
  await button("Clear history").click();
  await expect(page.getByText("Jackdaw Pro is not active")).toBeVisible();

  platform.folderToChoose = testInfo.outputPath("drive");
  mkdirSync(platform.folderToChoose);
  const syncSwitch = page.getByRole("switch", { name: "Sync my clips" });
  await expect(syncSwitch).not.toBeChecked();
  await syncSwitch.click();
  await expect(syncSwitch).toBeChecked();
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

test("the first run offers to start at login, and on Wayland shows the command to bind", async ({
  page,
  openPicker,
}) => {
  const { picker, platform, button } = await openPicker([], {
    hasGlobalShortcuts: false,
  });
  await picker.open("welcome");
  await button("Copy command").click();
  await expect(page.getByRole("alert")).toHaveText("Command copied");
  expect(platform.clipboard.content.text).toBe("node '/opt/my apps/main.mjs'");

  const login = page.getByRole("switch", { name: "Start at login" });
  await login.click();
  await expect(login).toBeChecked();
  expect(platform.loginCommand).toEqual(["node", "/opt/my apps/main.mjs"]);
  await button("Done").click();
  await expect.poll(() => platform.isShown).toBe(false);
});

test("an app can be left out from its clip or from Settings, and let in again", async ({
  page,
  openPicker,
}) => {
  const { copy, rows, button } = await openPicker([
    "marzipan",
    undefined,
    "blue door",
  ]);
  await button("Never save from this app").click();
  await expect(page.getByRole("alert")).toContainText("copied in Firefox");
  await copy("green tea");
  await expect(page.getByText("an app that you never save from")).toBeVisible();
  await button("Save anyway").click();

  await button("Settings").click();
  const buttonFor = (name) =>
    page.getByRole("group", { name }).getByRole("button");
  await buttonFor("Notes").click();
  await expect(buttonFor("Notes")).toHaveText("Remove");
  await buttonFor("Firefox").click();
  await expect(buttonFor("Firefox")).toBeHidden();
  await copy("lemon tart");
  await button("Back").click();
  await expect(rows).toHaveText(["lemon tart", "marzipan", "blue door"]);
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
