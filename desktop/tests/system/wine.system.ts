import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { numbered } from "@jackdaw/common/tests/support/library";
import { FIRST_FOCUS_MS } from "@jackdaw/desktop/src/main/platform/pickerWindow";
import { createSandbox, eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { startUnderWine, WINE_NEEDS } from "@jackdaw/dev/src/desktop/wine/wine";
import sharp from "sharp";
import { describeWith } from "./support/sandbox";

const WIN_ALT_V = [0x5b, 0x12, 0x56];
const [RGB, BITFIELDS] = [0, 3];
const MASKS = [0xff0000, 0xff00, 0xff];

const words = (...values) => Buffer.from(Int32Array.from(values).buffer);
const wide = (text) => Buffer.from(`${text}\0`, "utf16le");
const textOf = (text) => ({ CF_UNICODETEXT: wide(text) });

/** Two pixels of 32 bits, one above the other, with the fourth byte left at zero as screenshots do. */
const dibOf = (headerBytes, compression, height, [red, green, blue]) => {
  const header = words(
    headerBytes,
    1,
    height,
    0x200001,
    compression,
    8,
    0,
    0,
    0,
    0,
  );
  const masks = words(...(compression === BITFIELDS ? MASKS : []));
  const pixel = Buffer.of(blue, green, red, 0);
  const start = Math.max(headerBytes, header.length + masks.length);
  return Buffer.concat([Buffer.concat([header, masks], start), pixel, pixel]);
};

describeWith(WINE_NEEDS, "under Wine", () => {
  // A prefix takes long to make, so the tests share one.
  let sandbox, windows, ask, other;
  beforeAll(async () => {
    sandbox = createSandbox();
    windows = await startUnderWine(sandbox);
    ({ ask, other } = windows);
  }, 300_000);
  afterAll(() => sandbox.close());

  const newest = async () => (await windows.newestRows(1))[0];
  const saveBy = async (copying) => {
    const before = await newest();
    await copying();
    await eventually(async () =>
      expect((await newest())?.id).not.toBe(before?.id),
    );
    return newest();
  };
  const save = (formats) => saveBy(() => other.copy(formats));
  const assetOf = ({ assetRef }) => join(sandbox.home, "data/assets", assetRef);

  test("Win+Alt+V opens the picker, which stays open and pastes into Notepad", async () => {
    const text = "Crème brûlée\r\nשלום 👩‍💻";
    windows.startProgram("notepad");
    await eventually(async () => expect(await other.focusNotepad()).toBe(true));
    const { id } = await save(textOf(text));

    await other.press(WIN_ALT_V);
    await eventually(async () =>
      expect(await other.foregroundTitle()).toBe("Jackdaw"),
    );
    await sleep(FIRST_FOCUS_MS + 500);
    expect(windows.page.pane).toBe("clips");
    expect((await ask.status()).targetApp).toBe("notepad");

    expect(await ask.paste(id)).toBe("pasted");
    await eventually(async () => expect(await other.notepadText()).toBe(text));
  });

  test("a burst of copies is stored in order, and our own write is not", async () => {
    const texts = numbered(20);
    await other.copyEach(texts, 50);
    await eventually(async () =>
      expect((await newest()).preview).toBe("clip 20"),
    );
    const rows = (await windows.newestRows(20)).filter(({ preview }) =>
      texts.includes(preview),
    );
    const previews = rows.map(({ preview }) => preview);
    expect(previews).toEqual(
      texts.toReversed().filter((text) => previews.includes(text)),
    );

    await save(textOf("a newer clip"));
    await ask.paste(rows[0].id);
    await ask.catchUp();
    expect((await newest()).preview).toBe("a newer clip");
  });

  test("reading and writing wait while another program holds the clipboard", async () => {
    const { id, preview } = await saveBy(() =>
      other.copyAndHold(textOf("held up"), 100),
    );
    expect(preview).toBe("held up");

    await save(textOf("in between"));
    await Promise.all([
      windows.onceOtherHolds().then(() => ask.paste(id)),
      other.hold(100),
    ]);
    expect(await other.read("CF_UNICODETEXT")).toEqual(wide("held up"));
  });

  test.each([
    ["ExcludeClipboardContentFromMonitorProcessing", 1, "protected"],
    ["CanIncludeInClipboardHistory", 0, "protected"],
    ["CanIncludeInClipboardHistory", 1, null],
  ])(
    "with %s at %i, a copy is skipped as: %s",
    async (marker, value, skipped) => {
      const text = `a copy with a marker at ${value}`;
      await other.copy({ ...textOf(text), [marker]: words(value) });
      await ask.catchUp();
      expect((await ask.status()).skipped).toBe(skipped);
      expect((await newest())?.preview === text).toBe(skipped === null);
    },
  );

  test.each([
    ["plain", 40, RGB, 2, [200, 10, 1]],
    ["top-down", 40, RGB, -2, [200, 10, 2]],
    ["with masks", 40, BITFIELDS, 2, [200, 10, 3]],
    ["of version 5", 124, RGB, 2, [200, 10, 4]],
    ["of version 5 with masks", 124, BITFIELDS, 2, [200, 10, 5]],
  ])(
    "a 32-bit bitmap, %s, keeps its colours",
    async (_, headerBytes, compression, height, colour) => {
      const format = headerBytes === 40 ? "CF_DIB" : "CF_DIBV5";
      const clip = await save({
        [format]: dibOf(headerBytes, compression, height, colour),
      });
      const pixels = await sharp(assetOf(clip)).ensureAlpha().raw().toBuffer();
      expect([...pixels]).toEqual([...colour, 255, ...colour, 255]);
    },
  );

  test("a picture of any length is pasted whole, and as a bitmap too", async () => {
    const create = { width: 3, height: 2, channels: 3, background: "#7c3aed" };
    const picture = await sharp({ create }).png().toBuffer();
    for (const padding of [0, 1, 2]) {
      const png = Buffer.concat([picture, Buffer.alloc(padding)]);
      const { id } = await save({ PNG: png });
      await other.copy({});
      await ask.paste(id);

      expect(await other.read("PNG")).toEqual(png);
      const dib = await other.read("CF_DIB");
      expect([dib.readInt32LE(4), dib.readInt32LE(8)]).toEqual([3, 2]);
      expect(dib.includes(Buffer.from("ed3a7c", "hex"))).toBe(true);
    }
  });

  test("a copied file is saved, and pasted under its name", async () => {
    const path = join(sandbox.home, "Łódź.pdf");
    writeFileSync(path, "%PDF");
    const list = wide(`Z:${path.replaceAll("/", "\\")}\0`);
    const clip = await save({
      CF_HDROP: Buffer.concat([words(20, 0, 0, 0, 1), list]),
    });
    expect(readFileSync(assetOf(clip), "utf8")).toBe("%PDF");

    await ask.paste(clip.id);
    expect(await other.readPaths()).toEqual([
      expect.stringMatching(/pasted\\\w+\\Łódź\.pdf$/),
    ]);
  });

  test("the tray icon comes back when Explorer restarts", async () => {
    const expectIcon = () =>
      eventually(async () => expect(await other.hasTrayIcon()).toBe(true));
    await expectIcon();
    await other.restartExplorer();
    await expectIcon();
  });

  test("Start at login is a value under the Run key", async () => {
    const key = String.raw`HKCU\Software\Microsoft\Windows\CurrentVersion\Run`;
    await ask.setStartAtLogin(true);
    expect((await ask.status()).startsAtLogin).toBe(true);
    expect(await sandbox.run("wine", "reg", "query", key)).toMatch(
      /Jackdaw +REG_SZ +".*node\.exe" "C:\\My apps\\\\"/,
    );

    await ask.setStartAtLogin(false);
    expect((await ask.status()).startsAtLogin).toBe(false);
  });
});
