import { fileOf, numbered } from "@jackdaw/common/tests/support/library";
import { test } from "./support/picker";
import { expect } from "./support/test";

test("typing searches, arrows move and Return pastes", async ({
  page,
  openPicker,
}) => {
  const { rows, pasted, platform } = await openPicker([
    "Crème brûlée",
    "crème fraîche",
    "blue door",
  ]);
  await page.keyboard.type("creme");
  await expect(rows.locator("mark")).toHaveText(["crème", "Crème"]);

  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect.poll(pasted).toEqual(["Crème brûlée"]);

  await platform.press();
  await expect(
    page.getByRole("combobox", { name: "Search clips" }),
  ).toBeEmpty();
  await expect(rows).toHaveCount(3);
  await page.keyboard.press("Escape");
  await expect.poll(() => platform.isShown).toBe(false);
});

test("the best match comes first, and close ones under their heading", async ({
  page,
  openPicker,
}) => {
  const { rows, preview } = await openPicker([
    "lemon tart",
    "starter",
    "tort law",
  ]);
  await page.keyboard.type("tart");
  await expect(
    page.getByRole("rowgroup", { name: "Close matches" }),
  ).toContainText("tort law");
  await expect(rows).toHaveText(["lemon tart", "starter", "tort law"]);

  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("ArrowDown");
  await expect(preview.locator("mark")).toHaveText("tort");
});

test("an empty list says why, and markup is drawn as text", async ({
  page,
  openPicker,
}) => {
  const { copy, rows } = await openPicker();
  await expect(page.getByText("Nothing copied yet")).toBeVisible();

  const markup = `</script> <img src=x onerror="alert(1)">`;
  await copy(markup);
  await expect(rows).toHaveText([markup]);
  await page.keyboard.type("zebra");
  await expect(page.getByText("No clips match")).toBeVisible();
});

test("the highlight stays on its clip when a new one arrives", async ({
  openPicker,
}) => {
  const { copy, rows, highlighted } = await openPicker(["lemon tart"]);
  await expect(highlighted).toHaveText("lemon tart");
  await copy("blue door");
  await expect(rows).toHaveText(["blue door", "lemon tart"]);
  await expect(highlighted).toHaveText("lemon tart");
});

test("Return pastes nothing while an input method is composing", async ({
  page,
  openPicker,
}) => {
  const { rows, pasted } = await openPicker([
    "東京 one",
    "東京 two",
    "blue door",
  ]);
  const input = await page.context().newCDPSession(page);
  await input.send("Input.imeSetComposition", {
    text: "東京",
    selectionStart: 2,
    selectionEnd: 2,
  });
  await expect(rows).toHaveCount(2);
  await page.keyboard.press("Enter");

  await input.send("Input.insertText", { text: "東京" });
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect.poll(pasted).toEqual(["東京 one"]);
});

test("pin, delete and Undo work by key and by mouse", async ({
  page,
  openPicker,
}) => {
  const { rows, highlighted, button } = await openPicker(numbered(3));
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Control+p");
  await expect(rows).toHaveText(["clip 2", "clip 3", "clip 1"]);
  await page.keyboard.press("Control+d");
  await expect(highlighted).toHaveText("clip 3");
  await page.keyboard.press("Control+z");
  await expect(page.getByRole("rowgroup", { name: "Pinned" })).toContainText(
    "clip 2",
  );

  const click = async (name) => {
    const row = page.getByRole("row", { name: "clip 2" });
    await row.hover();
    await row.getByRole("button", { name }).click();
  };
  await click("Unpin");
  await expect(rows).toHaveText(["clip 3", "clip 2", "clip 1"]);
  await click("Delete");
  await expect(rows).toHaveCount(2);
  await button("Undo").click();
  await expect(rows).toHaveCount(3);
});

test("a double click deletes one clip, and Undo outlasts other news and closing", async ({
  page,
  openPicker,
}) => {
  const { rows, highlighted, button, platform } = await openPicker(numbered(4));
  await button("Delete").dblclick({ delay: 100 });
  await expect(highlighted).toHaveText("clip 3");
  await page.keyboard.press("Control+d");
  await expect(highlighted).toHaveText("clip 2");
  await page.keyboard.press("Control+p");
  await expect(page.getByRole("alert")).toHaveText(
    /Clip pinned.*Deleted 2 clips/,
  );

  await page.keyboard.press("Escape");
  await expect.poll(() => platform.isShown).toBe(false);
  await platform.press();
  await button("Undo").click();
  await expect(rows).toHaveText(["clip 2", "clip 4", "clip 3", "clip 1"]);
});

test("a click pastes the clip that it landed on, though another arrives", async ({
  page,
  openPicker,
}) => {
  const { rows, copy, pasted } = await openPicker(["lemon tart"]);
  await rows.hover();
  await page.mouse.down();
  await copy("blue door");
  await expect(rows).toHaveCount(2);
  await page.mouse.up();
  await expect.poll(pasted).toEqual(["lemon tart"]);
});

test("the free tier shows 25 clips and 3 pins, and tells of the rest", async ({
  page,
  openPicker,
}) => {
  const { rows, highlighted } = await openPicker([
    "the oldest",
    ...numbered(25),
  ]);
  await expect(page.getByText("1 older clip saved")).toBeVisible();
  for (let presses = 0; presses < 6; presses += 1)
    await page.keyboard.press("PageDown");
  await expect(highlighted).toHaveText("clip 1");
  await expect(rows).toHaveCount(25);

  await page.keyboard.type("oldest");
  await expect(page.getByText("1 more in older clips")).toBeVisible();
  await expect(page.getByText("No clips match")).toBeHidden();

  for (const search of ["21", "22", "23", "24"]) {
    await page.getByRole("combobox").fill(search);
    await expect(highlighted).toHaveText(`clip ${search}`);
    await page.keyboard.press("Control+p");
  }
  await expect(page.getByRole("alert")).toContainText("You can pin 3 clips");
});

test("it says why a clip was only copied", async ({ page, openPicker }) => {
  const { rows, platform } = await openPicker(["blue door"]);
  platform.focused.isOpen = false;
  await rows.click();
  await expect(page.getByRole("alert")).toHaveText(
    "Copied. There is no window to paste into.",
  );
});

test("a likely secret is offered for saving, and an image is drawn", async ({
  page,
  openPicker,
}) => {
  const url = "data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg'/>";
  const { rows, button, preview } = await openPicker(
    [{ files: [fileOf("scan.png", "image/png")] }, "vT7#qL2!xZ9$mK4p"],
    {
      isPro: true,
      picture: async ({ size }) => `${url}#${size}`,
    },
  );
  await expect(page.getByRole("row").locator("img")).toHaveAttribute(
    "src",
    `${url}#tile`,
  );
  await expect(preview.getByRole("img")).toHaveAttribute(
    "src",
    `${url}#preview`,
  );
  await expect(page.getByText("Not saved: protected content")).toBeVisible();
  await button("Save anyway").click();
  await expect(rows).toHaveText(["vT7#qL2!xZ9$mK4p", "scan.png"]);
});

test("the selected clip shows whole, and a long one opens at its match", async ({
  page,
  openPicker,
}) => {
  const command = `rsync ${"--option ".repeat(30)}\\\n  host:/srv/`;
  const log = [...numbered(3000), "a zebra", ...numbered(1000), "the end"].join(
    "\n",
  );
  const { preview, button } = await openPicker([
    log,
    `${command}staging`,
    `${command}live`,
  ]);
  await expect.poll(() => preview.innerText()).toBe(`${command}live`);
  await page.getByRole("row").nth(1).hover();
  await button("Show").click();
  await expect(preview).toContainText("staging");

  await page.keyboard.type("zebra");
  await expect(preview.locator("mark")).toHaveText("zebra");
  await expect(preview.locator("mark")).toBeInViewport();
  await expect(page.getByText("Part 3 of 4")).toBeVisible();
  await button("Next part").click();
  await expect(preview).toContainText("the end");
});

test("a phone number in the selected clip opens the dialler", async ({
  page,
  openPicker,
}) => {
  const { platform, button } = await openPicker(
    ["See example.com/hours or call +44 20 7946 0958", "newer"],
    { isPro: true },
  );
  // The clip's finds come from the background scan.
  await expect(async () => {
    await page.keyboard.press("ArrowUp");
    await page.keyboard.press("ArrowDown");
    await button("+44 20 7946 0958").click({ timeout: 500 });
  }).toPass();
  await expect.poll(() => platform.openedLinks).toEqual(["tel:+442079460958"]);
});

test("the selection starts on the very last copy, however many pins there are, and Ctrl+2 pastes a row", async ({
  page,
  openPicker,
}) => {
  const { history, platform, rows, pasted } = await openPicker(numbered(10), {
    isPro: true,
  });
  for (const { id } of (await history.core.list({ search: "", limit: 10 }))
    .rows)
    await history.core.pin(id);
  await expect(rows.first()).toHaveText("clip 1");
  await page.keyboard.press("Control+2");
  await expect.poll(pasted).toEqual(["clip 2"]);

  let answer;
  platform.clipboard.readText = () =>
    new Promise((resolve) => (answer = resolve));
  platform.clipboard.change({ text: "blue door" });
  await platform.press();
  await page.evaluate(() => undefined);
  await page.keyboard.press("Enter");
  answer("blue door");
  await expect.poll(pasted).toEqual(["clip 2", "blue door"]);
});

test("a banner follows the indexing, and is not read out at each step", async ({
  page,
  openPicker,
}) => {
  const { history } = await openPicker();
  const banner = page
    .getByRole("status")
    .filter({ hasText: "Updating search" });
  history.state.setState({ indexing: 42 });
  await expect(banner).toContainText("42%");
  await expect(banner).toHaveAttribute("aria-live", "off");
  history.state.setState({ indexing: null });
  await expect(banner).toHaveCount(0);
});
