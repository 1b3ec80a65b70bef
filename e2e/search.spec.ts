import { expect, test } from "./support/history";
import { stopTime } from "./support/time";

test("search finds text as it is written, and marks the right letters", async ({
  phone,
  history,
}) => {
  await phone.buyPro();
  await history.save(
    "Cre\u0300me brûlée in Łódź",
    "Straße Привет 明日は東京で会議 🚲",
    '50% a_b <b "q" * NEAR( -x',
    "axb",
    `${"padding ".repeat(2_500)}/zebra.xml`,
    "lemon tart recipe",
  );
  const marksByQuery = {
    "creme lodz": ["Cre\u0300me", "Łódź"],
    STRASSE: ["Straße"],
    привет: ["Привет"],
    東京: ["東京"],
    "🚲": ["🚲"],
    q: ["q"],
    "50% <b * NEAR( -x": ["50%", "<b", "*", "NEAR(", "-x"],
    '"': ['"', '"'],
    a_b: ["a_b"],
    ebra: ["ebra"],
    "tart lemon": ["lemon", "tart"],
  };

  for (const [query, marks] of Object.entries(marksByQuery)) {
    await history.search.fill(query);
    await expect(history.rows.getByTestId("match")).toHaveText(marks);
    await expect(history.rows).toHaveCount(1);
  }

  await history.search.fill("walrus");
  await expect(phone.app.getByText("No clips match")).toBeVisible();
  await phone.button("Clear search").click();
  await expect(history.rows).toHaveCount(6);
});

test("the free tier counts the matches that it hides, and the list never flashes empty", async ({
  phone,
  history,
}) => {
  await phone.loadSamples(1_000);
  await expect(history.rows).toHaveCount(25);
  const rowCounts = await phone.app.evaluateHandle((app) => {
    const counts = [];
    new MutationObserver(() =>
      counts.push(app.querySelectorAll("li").length),
    ).observe(app, { childList: true, subtree: true });
    return counts;
  });

  await history.search.pressSequentially("the");
  await expect(history.rows.getByTestId("match").first()).toHaveText(/^the$/i);
  await expect(
    phone.app.getByText(/^\d+ more in older clips – unlock all$/),
  ).toBeVisible();
  expect(Math.min(...(await rowCounts.jsonValue()))).toBeGreaterThan(0);

  await history.search.fill("madison lane");
  await expect(history.rows).toHaveCount(0);
  await expect(phone.app.getByText(/more in older clips/)).toBeVisible();
  await expect(phone.app.getByText("No clips match")).toHaveCount(0);
});

test("chips narrow by kind and by pin, and a save ends the search", async ({
  phone,
  history,
}) => {
  const chip = (name) => phone.app.getByRole("checkbox", { name });
  await history.save("tea towel", "https://example.com/tea", "green tea");
  await history.swipe(history.row("towel"), 150);
  await history.search.fill("tea");
  await expect(history.rows).toHaveText([/towel/, /green/, /example/]);

  await chip("Links").check();
  await expect(history.rows).toHaveText([/example/]);
  await chip("Text").check();
  await expect(phone.app.getByText("2 clips")).toBeVisible();
  await chip("Pinned").check();
  await expect(history.rows).toHaveText([/towel/]);

  await phone.paste("coffee");
  await expect(history.rows).toHaveCount(4);
  await expect(history.search).toHaveValue("");
});

test("When and Device narrow an empty query, and its results are copied or deleted together", async ({
  page,
  phone,
  history,
}) => {
  const { app, button } = phone;
  const choose = async (chip, name) => {
    await button(chip).click();
    await app.getByRole("radio", { name }).press("Enter");
  };
  await phone.loadSamples(26);
  await phone.buyPro();
  await expect(history.rows).toHaveCount(26);
  await history.save("alder", "birch", "cedar");

  await history.search.focus();
  await button("Select").click();
  for (const text of ["alder", "cedar"])
    await history.row(text).getByRole("checkbox").check();
  await button("Copy").click();
  await expect.poll(phone.readClipboard).toBe("cedar\nalder");

  await history.search.focus();
  await choose("When", "Last 7 days");
  await choose("Device", "Tablet");
  await expect(app.getByText("5 clips")).toBeVisible();
  await stopTime(page);
  await button("Select").click();
  await button("Select all").press("Enter");
  await expect(app.getByText("5 selected")).toBeVisible();
  await button("Delete").click();
  await expect(app.getByText("No clips match")).toBeVisible();
  await button("Undo").click();
  await expect(history.rows).toHaveText(Array(5).fill(/Tablet/));
});

test("a result shows why it matched, and opens at its first match", async ({
  page,
  phone,
  history,
}) => {
  const { app, button } = phone;
  const filler =
    "The meeting went on and nothing much happened that day. ".repeat(150);
  await page.setViewportSize({ width: 320, height: 640 });
  await history.save(
    "MEETING MOVED WEDNESDAY MORNING OKAPI ROOM",
    "https://example.org/field-guides/forest-animals/central-africa/okapi",
    `${filler}an okapi\n${filler}a second okapi\n${filler}`,
  );

  await history.search.fill("okpai");
  await expect(app.getByText("Close matches")).toBeVisible();
  const marks = history.rows.getByTestId("match");
  await expect(marks).toHaveText(Array(3).fill(/^okapi$/i));
  for (const mark of await marks.all())
    await expect(mark).toBeInViewport({ ratio: 1 });

  await history.open(history.row("an okapi"));
  const current = app.locator("#current-match");
  for (const [place, next] of [
    [1, "Next"],
    [2, "Next"],
    [1, "Previous"],
    [2, "Previous"],
  ]) {
    await expect(app.getByText(`Match ${place} of 2`)).toBeVisible();
    await expect(current).toBeInViewport({ ratio: 1 });
    await expect(current.locator("..")).toContainText(
      place === 1 ? "an okapi" : "second",
    );
    await button(`${next} match`).click();
  }
});
