import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  openClipboard,
  POLL_MS,
  TYPES,
} from "../src/main/platform/macos/clipboard";

/** Over a stand-in for NSPasteboard, whose count rises when it is cleared, not when it is filled. */
const open = () => {
  const clock = createManualClock();
  const mac = { count: 0, data: {}, app: "Notes" };
  const copy = (data) => Object.assign(mac, { count: mac.count + 1, data });
  const board = {
    changeCount: () => mac.count,
    types: () => Object.keys(mac.data),
    text: () => mac.data[TYPES.text] ?? null,
    paths: () => mac.data[TYPES.file],
    png: () => mac.data[TYPES.png] ?? null,
    write: ({ text }) => copy({ [TYPES.text]: text }),
  };
  const clipboard = openClipboard(clock, board, () => ({ app: mac.app }));
  const offers = [];
  clipboard.onChange((offer) => offers.push(offer));

  const poll = (times) => {
    clock.advance(times * POLL_MS);
    return Promise.all(offers);
  };
  return { mac, copy, clipboard, poll };
};

test("a copy is reported once it has rested, with its late marker and its own app", async () => {
  const { mac, copy, poll } = open();
  copy({ [TYPES.text]: "hush" });
  expect(await poll(1)).toEqual([]);

  mac.data["org.nspasteboard.ConcealedType"] = "";
  mac.app = "Safari";
  expect(await poll(5)).toMatchObject([
    { types: Object.keys(mac.data), source: { app: "Notes" } },
  ]);
});

test("our own write is never reported", async () => {
  const { clipboard, poll } = open();
  await clipboard.write({ kind: "text", text: "ours" });
  expect(await poll(5)).toEqual([]);
});

test("catching up waits for a copy that has not been polled yet", async () => {
  const { copy, clipboard, poll } = open();
  const onCaughtUp = jest.fn();
  copy({ [TYPES.text]: "blue door" });
  const catchingUp = clipboard.catchUp().then(onCaughtUp);
  await poll(1);
  expect(onCaughtUp).not.toHaveBeenCalled();

  expect(await poll(1)).toHaveLength(1);
  await catchingUp;
});

test("copied files are files, even with their names on offer as text", async () => {
  const { copy, poll } = open();
  copy({ [TYPES.text]: "lease.pdf", [TYPES.file]: [__filename] });
  const [offer] = await poll(2);
  expect(offer).toMatchObject({ hasText: false, hasFiles: true });
  expect(await offer.readFiles()).toMatchObject([
    { fileName: "macClipboard.test.ts" },
  ]);
});

test("a picture is not taken from a later copy", async () => {
  const { copy, poll } = open();
  copy({ [TYPES.png]: Buffer.from("first") });
  const [picture] = await (await poll(2))[0].readFiles();
  copy({ [TYPES.png]: Buffer.from("second") });
  await expect(picture.read()).rejects.toThrow();
});
