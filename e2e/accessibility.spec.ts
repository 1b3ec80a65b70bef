import AxeBuilder from "@axe-core/playwright";
import { putFile } from "./support/folders";
import { detailsOf, expect, openTab, test } from "./support/history";

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing serious on any screen of the app, ${colorScheme}`, async ({
    page,
    phone,
  }) => {
    const { app, button } = phone;
    const audit = async (landmark) => {
      await landmark.waitFor();
      const { violations } = await new AxeBuilder({ page })
        .include('[aria-label="Phone"]')
        .options({ resultTypes: ["violations"] })
        // The page has no frames, and the other mode opens a second tab for every audit.
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(serious, String(landmark)).toEqual([]);
    };
    await page.emulateMedia({ colorScheme });

    await audit(button("Paste"));
    await button("Skip").click();
    await audit(app.getByText("Copy something, then tap Paste"));
    await phone.loadSamples(26);
    await audit(app.getByText("unlock all"));
    await button("Add file").click();
    await audit(button("Buy"));
    await button("Buy").click();
    await button("Done").click();

    await phone.paste("Confirm at example.com/r/88 with code 482913");
    await app.getByRole("alert").waitFor();
    await app.getByLabel("Search clips").fill("482913");
    await audit(app.getByText("1 clip", { exact: true }));
    await button("Select").click();
    await audit(button("Select all"));
    await button("Stop selecting").click();
    await detailsOf(app).click();
    await audit(button("Code: 482913"));
    await button("Edit text").click();
    await audit(button("Save"));
    await button("Back").click();
    await button("Back").click();

    await openTab(app, "Insights");
    await audit(app.getByRole("heading", { name: "Insights" }));
    await openTab(app, "Settings");
    await audit(button("Clear history"));
    await button("Clear history").click();
    await audit(app.getByRole("dialog"));
    await button("Cancel").click();
    await putFile(page, "Phone/handoff", "inbox-recent-a.json", "{");
    await button("A change made in the keyboard was lost").click();
    await audit(button("Dismiss"));
    await button("Back").click();
    await button("About").click();
    await audit(app.getByRole("heading", { name: "Credits" }));
  });
}
