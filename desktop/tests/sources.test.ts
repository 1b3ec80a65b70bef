import { SECOND_THOUGHTS_MS } from "../src/main/capture/watcher";
import { couldBePassword } from "../src/main/capture/sources";
import { openHeadless } from "./support/headless";

const BROWSER = { app: "firefox-esr", isByApp: true };
const CALC = { app: "libreoffice-calc", isByApp: true };

test.each([
  ["a browser", BROWSER, true],
  ["a Mac's browser", { app: "Microsoft Edge" }, true],
  ["xclip, over any window", { app: "Mousepad", isByApp: false }, true],
  ["wl-copy or pbcopy in a terminal", { app: "foot" }, true],
  ["an app that the desktop does not name", {}, true],
  ["a spreadsheet", CALC, false],
  ["a Mac's spreadsheet", { app: "Numbers" }, false],
  ["a terminal's own Copy", { app: "XTerm", isByApp: true }, false],
  ["an app with a browser's name in its own", { app: "Ledger" }, false],
])("a word from %s %j could be a password: %s", (_, source, expected) => {
  expect(couldBePassword("marzipan\n", { source, types: [] })).toBe(expected);
});

test("a spreadsheet that the desktop does not name is known by its formats", () => {
  const types = ["text/plain", "application/x-openoffice-link"];
  expect(couldBePassword("Total", { source: {}, types })).toBe(false);
});

test.each([
  "blue door",
  "https://example.com/a",
  "ana@example.com",
  "jörg@müller.de",
  "482913",
  "-1,234.50",
  "€12,00",
  "15%",
  "1.5E+10",
  "2027-01-08",
  "+4930123456",
  "١٢٣٤",
])("%s is no password, even from a browser", (text) => {
  expect(couldBePassword(text, { source: BROWSER, types: [] })).toBe(false);
});

test("a cell stays when its spreadsheet empties the clipboard", async () => {
  const { ask, copy, previews } = await openHeadless();
  await copy({ text: "Total\n", source: CALC });
  await copy();
  expect(await previews()).toEqual(["Total"]);
  expect((await ask.status()).hasErasedText).toBe(false);
});

test("an erased clip can be saved anyway for a few minutes, whatever is copied meanwhile", async () => {
  const { ask, clock, copy, previews } = await openHeadless();
  for (const content of ["marzipan", undefined, "blue door"])
    await copy(content);
  expect((await ask.status()).hasErasedText).toBe(true);
  await ask.saveErased();
  expect(await previews()).toEqual(["marzipan", "blue door"]);

  for (const content of ["nougat", undefined]) await copy(content);
  clock.advance(SECOND_THOUGHTS_MS);
  expect((await ask.status()).hasErasedText).toBe(false);
  await ask.saveErased();
  expect(await previews()).toEqual(["marzipan", "blue door"]);

  for (const content of ["toffee", undefined]) await copy(content);
  await ask.clear({ keepPins: true });
  await ask.saveErased();
  expect(await previews()).toEqual([]);
});

test("nothing is read from an excluded app, also after a restart", async () => {
  const first = await openHeadless();
  await Promise.all(
    ["Signal", "Diary"].map((app) =>
      first.ask.setExcluded({ app, isExcluded: true }),
    ),
  );
  await first.stop();

  const { platform, ask, copy, previews } = await openHeadless({
    folder: first.folder,
  });
  await copy({ text: "in its window", source: { app: "Signal" } });
  await copy({
    text: "from its tray",
    source: { app: "Notes", otherNames: ["diary"] },
  });
  expect((await ask.status()).skipped).toBe("excludedApp");
  expect(platform.clipboard.reads).toBe(0);

  await ask.setExcluded({ app: "Signal", isExcluded: false });
  await copy({ text: "blue door", source: { app: "Signal" } });
  expect(await previews()).toEqual(["blue door"]);
});

describe("a copy that the desktop offers again after its app has quit", () => {
  const text = "correct horse";

  test.each([
    [
      "was marked",
      ({ copy }) => copy({ text, types: ["x-kde-passwordManagerHint"] }),
    ],
    [
      "came from a password manager",
      ({ copy }) => copy({ text, source: { app: "KeePassXC" } }),
    ],
    ["came before Jackdaw started", () => undefined],
    [
      "came during a pause",
      async ({ ask, copy }) => {
        await ask.setPaused(true);
        await copy(text);
        await ask.setPaused(false);
      },
    ],
    [
      "was deleted",
      async ({ ask, copy, rows }) => {
        await copy(text);
        await ask.remove((await rows()).map(({ id }) => id));
      },
    ],
  ])("stays out if it %s", async (_, before) => {
    const desktop = await openHeadless();
    await before(desktop);
    await desktop.copy();
    await desktop.copy({ text, mayBeRepeat: true });
    await desktop.copy("blue door");
    expect(await desktop.previews()).toEqual(["blue door"]);
  });

  test("is saved if it turns out to be a new one", async () => {
    const { copy, previews } = await openHeadless();
    await copy("blue door");
    await copy({ text, mayBeRepeat: true });
    expect(await previews()).toEqual([text, "blue door"]);
  });
});
