import { centreOf, driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { openTab } from "./support/history";
import { expect, test } from "./support/test";

const WEDNESDAY = Date.UTC(2027, 0, 6, 12);

const openInsights = ({ app }) => openTab(app, "Insights");
const itemIn = ({ app }, list: string, name: string) =>
  app
    .getByRole("list", { name: list })
    .getByRole("listitem", { name, exact: true });

test.use({ timezoneId: "UTC" });
test.beforeEach(({ page }) => page.clock.setFixedTime(WEDNESDAY));

test("acceptance 11: 60 words in 2 active minutes show as 30 words per minute", async ({
  page,
  phone,
}) => {
  await phone.button("Skip").click();
  await openInsights(phone);
  await expect(itemIn(phone, "Today", "– words per minute")).toBeVisible();

  const keyboard = driveKeyboard(page);
  const message = await keyboard.openOn("Message");
  const keys = [
    await centreOf(keyboard.key("a")),
    await centreOf(keyboard.key(" ")),
  ];
  // 120 taps, with a minute's pause halfway that leaves 118 active gaps.
  for (let tap = 0; tap < 120; tap++) {
    const [gaps, pauseMs] = tap < 60 ? [tap, 0] : [tap - 1, 60_000];
    await page.clock.setFixedTime(WEDNESDAY + pauseMs + (gaps * 120_000) / 118);
    await page.mouse.click(keys[tap % 2].x, keys[tap % 2].y);
  }
  await expect(message).toHaveValue(/^(a ){60}$/i);

  await expect(itemIn(phone, "Today", "60 words")).toBeVisible();
  await expect(itemIn(phone, "Today", "30 words per minute")).toBeVisible();
  await expect(
    itemIn(phone, "Words by day", "Wednesday: 60 words"),
  ).toBeVisible();
  await expect(
    itemIn(phone, "Typing rhythm", "1,000–2,000 ms: 100%"),
  ).toBeVisible();
  await phone.inPanel(() =>
    expect(phone.panel.getByLabel("Typing widget")).toHaveText(
      "60 words · 30 wpm",
    ),
  );
});

test("the weekly summary shows only with Pro and a model that works", async ({
  page,
  phone,
}) => {
  const summary = phone.app.getByText(
    "Jan 4 to Jan 10 · Written on this device",
  );
  await phone.paste("Collect the spare key");
  await phone.buyPro();
  await openInsights(phone);
  await expect(
    phone.app.getByText("No text clips from last week"),
  ).toBeVisible();

  await phone.choose("On-device model", "Fails");
  await page.clock.setFixedTime(WEDNESDAY + 7 * 86_400_000);
  await page.reload();
  await openInsights(phone);
  await expect(itemIn(phone, "Today", "0 words")).toBeVisible();
  await expect(phone.app.getByText("Weekly summary")).toBeHidden();

  await phone.choose("On-device model", "Works");
  await expect(summary).toBeVisible();
  await phone.press("Refund");
  await expect(summary).toBeHidden();
});
