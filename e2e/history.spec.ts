import { expect, test } from "./support/history";
import { stopTime } from "./support/time";

const PIN = 150;
const DELETE = -150;

test("acceptance 2: the free tier shows 25 of 26 clips and counts the rest", async ({
  phone,
  history,
}) => {
  await phone.loadSamples(26);
  const banner = phone.button("1 older clip saved – unlock all");
  await expect(history.rows).toHaveCount(25);

  await banner.click();
  await expect(phone.button("Buy")).toBeVisible();
  await phone.button("Back").click();

  await history.swipe(history.rows.first(), DELETE);
  await expect(banner).toHaveCount(0);
  await expect(history.rows).toHaveCount(25);
});

test("acceptance 3: a fourth pin opens Upgrade and the clip stays unpinned until Pro is bought", async ({
  phone,
  history,
}) => {
  await history.save("alder", "birch", "cedar", "damson");
  for (const text of ["alder", "birch", "cedar"]) {
    await history.swipe(history.row(text), PIN);
    await expect(history.rows.first()).toContainText(text);
  }

  await history.swipe(history.row("damson"), PIN);
  await expect(phone.button("Buy")).toBeVisible();
  await expect(phone.app.getByText("used your 3 free pins")).toBeVisible();
  await expect(history.toast).toHaveCount(0);
  await phone.button("Back").click();
  await expect(phone.app.getByRole("list")).toHaveText(
    /Pinned.*cedar.*birch.*alder.*Recent.*damson/,
  );

  await history.swipe(history.row("damson"), PIN);
  await phone.button("Buy").click();
  await phone.button("Done").click();
  await expect(history.rows).toHaveText([/damson/, /cedar/, /birch/]);
});

test("Undo gives a deleted clip its pin and place back, and no swipe copies", async ({
  page,
  phone,
  history,
}) => {
  await history.save("alder", "birch", "cedar");
  await history.swipe(history.row("birch"), DELETE / 3);
  await history.swipe(history.row("alder"), PIN);
  await expect(history.rows).toHaveText([/alder/, /cedar/, /birch/]);

  await stopTime(page);
  await history.swipe(history.row("alder"), DELETE);
  await expect(history.rows).toHaveText([/cedar/, /birch/]);
  await phone.button("Undo").click();
  await expect(history.rows).toHaveText([/alder/, /cedar/, /birch/]);
  expect(await phone.readClipboard()).toBe("cedar");
});

test("a hold pins, and unpinning an old clip says where it went", async ({
  page,
  phone,
  history,
}) => {
  const choose = async (row, action) => {
    await row.scrollIntoViewIfNeeded();
    await row.hover();
    await page.mouse.down();
    await phone.button(action).waitFor();
    await page.mouse.up();
    await phone.button(action).click();
  };
  await phone.loadSamples(26);
  await choose(history.rows.last(), "Pin");
  await expect(history.rows).toHaveCount(26);
  await phone.paste("newest");
  await expect(history.rows.nth(1)).toContainText("newest");

  await choose(history.rows.first(), "Unpin");
  await expect(history.toast).toContainText("moved to your older clips");
  await expect(history.rows).toHaveCount(25);
  await phone.button("Undo").click();
  await expect(history.rows).toHaveCount(26);
});

test("a long history pages on, draws few rows and keeps its place", async ({
  phone,
  history,
}) => {
  await phone.loadSamples(1_000);
  await phone.buyPro();
  const list = phone.app.getByRole("list", { name: "Clip history" });
  const scrollOn = () =>
    list.evaluate((element) => {
      element.scrollTop = 25_000;
      return element.scrollTop;
    });
  await expect.poll(scrollOn, { intervals: [50] }).toBe(25_000);
  const inView = () =>
    list.evaluate(
      () => document.elementFromPoint(100, 400).closest("li")?.textContent,
    );
  await expect.poll(inView).toMatch(/days ago/);

  await history.open(history.row(await inView()));
  await phone.button("Back").click();
  const place = await inView();
  await history.openTab("Settings");
  await history.openTab("History");

  expect(place).toMatch(/days ago/);
  expect(await inView()).toBe(place);
  expect(await history.rows.count()).toBeLessThan(40);

  await history.search.fill("e");
  await expect(phone.app.getByText(/^\d{3} clips$/)).toBeInViewport();
});

test("ages stay fresh while the list is open, and a toast leaves by itself", async ({
  page,
  history,
}) => {
  await page.clock.install();
  await history.save("green tea");
  await expect(history.rows).toHaveText([/just now/]);
  await page.clock.fastForward("02:10:00");
  await expect(history.rows).toHaveText([/2 hours ago/]);
  await expect(history.toast).toHaveCount(0);
});

test("three of many pins show until all are asked for, and a hold offers to edit", async ({
  page,
  phone,
  history,
}) => {
  await phone.buyPro();
  await history.save("alder", "birch", "cedar", "damson", "example.com");
  for (const text of ["alder", "birch", "cedar", "damson"]) {
    await history.swipe(history.row(text), PIN);
    await expect(history.rows.first()).toContainText(text);
  }
  await expect(history.rows).toHaveText([
    /damson/,
    /cedar/,
    /birch/,
    /example/,
  ]);
  await expect(
    phone.app.getByRole("button", { name: /^Link example.com/ }),
  ).toBeVisible();
  await expect(phone.button("Details of example.com")).toBeVisible();

  await phone.button("Show all").press("Enter");
  await history.row("alder").getByText("alder").hover();
  await page.mouse.down();
  await expect(phone.button("Share")).toBeVisible();
  await page.mouse.up();
  await phone.button("Edit text").press("Enter");
  await expect(
    phone.app.getByRole("textbox", { name: "Clip text" }),
  ).toHaveValue("alder");
});
