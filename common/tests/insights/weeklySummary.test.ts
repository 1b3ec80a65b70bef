import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createWeeklySummary } from "@jackdaw/common/insights/weeklySummary";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { fileOf, numbered, openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

const WEDNESDAY = new Date(2027, 0, 6, 12).getTime();
const WEEK_MS = 7 * 86_400_000;

/** A week after saving the texts, with a model that quotes all that it reads. */
const weekAfter = async (texts, options = {}) => {
  const clock = createManualClock(WEDNESDAY);
  const device = await openLibrary({ clock, ...options });
  const ids = await device.saveAll(...texts);
  clock.advance(WEEK_MS);

  const summarizer = {
    isAvailable: jest.fn(async () => true),
    summarize: jest.fn(async (read) => `About ${read.join(" and ")}`),
  };
  const summary = createWeeklySummary({ ...device.context, summarizer });
  return { ...device, ...summarizer, ids, summary };
};

test("it is made once, from last week's text clips, also after a missed Monday", async () => {
  const phone = await weekAfter(["too old"]);
  await phone.saveAll("lemon tart", "https://example.com", "blue door");
  await phone.library.saveFile(fileOf("lease.pdf", "application/pdf"));
  phone.clock.advance(WEEK_MS);
  await phone.saveAll("too new");

  const made = {
    weekStart: "2027-01-11",
    text: "About blue door and lemon tart",
    generatedAt: phone.clock.now(),
  };
  expect(await Promise.all([phone.summary(), phone.summary()])).toEqual([
    made,
    made,
  ]);
  expect(phone.summarize).toHaveBeenCalledTimes(1);

  phone.clock.advance(WEEK_MS);
  expect((await phone.summary()).text).toBe("About too new");
  phone.clock.advance(WEEK_MS);
  expect(await phone.summary()).toBe("noClips");
});

test("it is hidden without Pro or a model, and tried again after a failure", async () => {
  const phone = await weekAfter(["lemon tart"], { isPro: false });
  expect(await phone.summary()).toBeNull();

  phone.tier.isPro = true;
  phone.isAvailable.mockResolvedValueOnce(false);
  expect(await phone.summary()).toBeNull();
  expect(phone.summarize).not.toHaveBeenCalled();

  phone.summarize.mockRejectedValueOnce(new Error("Busy"));
  expect(await phone.summary()).toBeNull();
  expect((await phone.summary()).text).toBe("About lemon tart");
});

test.each([
  ["prose", "see you at the station ", 3],
  ["Japanese", "会議", 1],
  ["numbers", "4111 2027 0913 ", 1],
  ["links", "https://x.co/aZ3kQ9?i=7&u=Bq ", 1.3],
  ["quotes and paths", '"C:\\1\\2" ', 1],
  ["emoji", "🎉", 1],
])(
  "a busy week of %s still fits the model's window",
  async (_, filler, unitsPerToken) => {
    const phone = await weekAfter(
      numbered(70).map((text) => `${text} ${filler.repeat(100)}`),
    );
    expect((await phone.summary()).text).toContain("clip 70");

    const prompt = JSON.stringify(phone.summarize.mock.lastCall[0]);
    expect(prompt.length / unitsPerToken).toBeLessThan(3_500);
    expect(prompt.length / unitsPerToken).toBeGreaterThan(2_000);
  },
);

describe("a clip's text leaves the summary and the disk with it", () => {
  const openOnDisk = async () => {
    const folder = scratchFolder();
    const phone = await weekAfter(["zebra", "tart"], { folder });
    const isOnDisk = async () => {
      phone.clock.advance(10_000);
      await phone.library.tidy();
      return readdirSync(folder).some((name) =>
        readFileSync(join(folder, name)).includes("zebra"),
      );
    };
    return { ...phone, isOnDisk };
  };

  test.each([
    ["deleted", (library, id) => library.remove([id])],
    ["edited", (library, id) => library.editText(id, "horse")],
    ["cleared", (library) => library.clear({ keepPins: false })],
  ])("when it is %s", async (_, change) => {
    const phone = await openOnDisk();
    expect((await phone.summary()).text).toContain("zebra");
    expect(await phone.isOnDisk()).toBe(true);

    await change(phone.library, phone.ids[0]);
    expect(await phone.isOnDisk()).toBe(false);
  });

  test("when it is erased while the model works", async () => {
    const phone = await openOnDisk();
    phone.summarize.mockImplementationOnce(async (texts) => {
      await phone.library.clear({ keepPins: false });
      return texts.join();
    });
    expect(await phone.summary()).toBeNull();
    expect(await phone.isOnDisk()).toBe(false);
  });
});

test("a deleted clip leaves the summary before Undo has lapsed", async () => {
  const phone = await weekAfter(["zebra", "tart"]);
  await phone.summary();
  await phone.library.remove([phone.ids[0]]);
  expect((await phone.summary()).text).toBe("About tart");
});
