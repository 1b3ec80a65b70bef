import { createShareCapture } from "@jackdaw/common/capture/share";
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { memoryFaultLog } from "@jackdaw/dev/src/fakes/memoryFolder";
import { fileOf, openLibrary } from "../support/library";

const PASSWORD = "vT7#qL2!xZ9$mK4p";

const picture = async () => fileOf("tart.png", "image/png");
const film = async () => ({
  ...fileOf("film.mp4", "video/mp4"),
  byteSize: MAX_FILE_BYTES + 1,
});
const withdrawn = () => {
  throw new Error("The other app has removed the file");
};

const start = async (options) => {
  const { library, previews } = await openLibrary(options);
  const capture = createShareCapture({ ...library, faults: memoryFaultLog() });
  const share = async (items, sourceApp) =>
    (await capture.save({ items, sourceApp })).map(({ outcome }) => outcome);
  return { capture, previews, share };
};

test.each([
  [
    "a caption and a picture",
    ["Tart", picture],
    ["saved"],
    ["tart.png", "Tart"],
  ],
  ["a picture with an empty caption", ["", picture], ["saved"], ["tart.png"]],
  ["the same text twice", ["tea", "tea"], ["saved"], ["tea"]],
  ["nothing", [], ["emptyShare"], []],
  ["only spaces", [" \n"], ["emptyShare"], []],
  ["too long a text", ["a".repeat(MAX_TEXT_BYTES + 1)], ["textTooLarge"], []],
  [
    "one file too large",
    [film, picture],
    ["saved", "fileTooLarge"],
    ["tart.png"],
  ],
  [
    "one file unreadable",
    [withdrawn, picture],
    ["saved", "failed"],
    ["tart.png"],
  ],
  [
    "a password among texts",
    [PASSWORD, "tea"],
    ["saved", "likelySecret"],
    ["tea"],
  ],
])("sharing %s", async (_, items, told, saved) => {
  const { share, previews } = await start({ isPro: true });
  expect(await share(items)).toEqual(told);
  expect(await previews()).toEqual(saved);
});

test("the free tier keeps the link beside a picture", async () => {
  const { share, previews } = await start({ isPro: false });
  expect(await share([picture, "https://example.com/a"])).toEqual([
    "saved",
    "needsPro",
  ]);
  expect(await previews()).toEqual(["example.com/a"]);
});

test("a guessed secret can be saved anyway, and nothing from a password manager can", async () => {
  const { capture, previews } = await start();
  const items = [PASSWORD];

  expect(
    await capture.save({ items, sourceApp: "com.x8bit.bitwarden" }),
  ).toEqual([{ outcome: "protected" }]);
  const [{ copy }] = await capture.save({ items });
  expect(await previews()).toEqual([]);

  await capture.saveAnyway(copy);
  expect(await previews()).toEqual([PASSWORD]);
});
