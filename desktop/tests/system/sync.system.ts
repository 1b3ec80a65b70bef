import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { thumbnailName } from "@jackdaw/common/clips/assets";
import { loadEntitlement } from "@jackdaw/common/purchases/entitlement";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import {
  cloudAt,
  openDevice,
} from "@jackdaw/common/tests/sync/support/devices";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import {
  filePreferences,
  nodeFolder,
} from "@jackdaw/desktop/src/main/storage/nodeFolder";
import { end, eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { createFakeStore } from "@jackdaw/dev/src/fakes/fakeStore";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";
import sharp from "sharp";
import { describeOnX11, openWithJackdaw } from "./support/display";

const PICTURE = readFileSync(
  require.resolve("@jackdaw/desktop/assets/tray.png"),
);

const buyOnPhone = async (syncFolder) => {
  const phone = await openDevice(cloudAt(nodeFolder(syncFolder)));
  const entitlement = await loadEntitlement({
    preferences: filePreferences(scratchFolder()),
    clock: phone.clock,
    purchaseTrust: testTrust,
  });
  await entitlement.record(await createFakeStore().billing.buy());
  phone.notes.own = entitlement.deviceNotes.own();
  await phone.sync.runOnce();
};

describeOnX11("of sync between desktops", () => {
  test("two desktops share clips and pins through one folder", async () => {
    const folder = scratchFolder();
    const [one, other] = [
      await openWithJackdaw(folder),
      await openWithJackdaw(folder),
    ];
    await one.save("blue door");
    await eventually(() =>
      expect(other.jackdaw.texts()).toEqual(["blue door"]),
    );

    await other.save("lemon tart");
    await other.press("ctrl+alt+v", "Down", "ctrl+p");
    await eventually(() =>
      expect(one.jackdaw.clips()).toMatchObject([
        { text: "lemon tart", pinnedAt: null },
        { text: "blue door", pinnedAt: expect.any(Number) },
      ]),
    );
  });

  test("a phone's proof of purchase unlocks Pro, and with it images and files", async () => {
    const folder = scratchFolder();
    const { home, jackdaw, run, copy, press, readClipboard } =
      await openWithJackdaw(folder);
    const stored = (...path) => readFileSync(join(jackdaw.dataFolder, ...path));
    const isPro = () =>
      JSON.parse(stored("preferences", "entitlement.json")).pro;
    expect(isPro()).toBe(false);
    await buyOnPhone(folder);
    await eventually(() => expect(isPro()).toBe(true));

    const lease = join(home, "lease #2.pdf");
    writeFileSync(lease, "%PDF");
    copy(PICTURE, "image/png");
    await eventually(() =>
      expect(jackdaw.clips()).toMatchObject([{ kind: "image" }]),
    );
    const fileManager = copy(pathToFileURL(lease).href, "text/uri-list");
    await eventually(() =>
      expect(jackdaw.clips()[0]).toMatchObject({
        kind: "file",
        fileName: "lease #2.pdf",
      }),
    );
    await end(fileManager);

    await press("ctrl+alt+v", "Return");
    const uri = await eventually(() => readClipboard("text/uri-list"));
    expect(readFileSync(new URL(uri), "utf8")).toBe("%PDF");

    await press("Down", "Return");
    await eventually(() =>
      run(
        "sh",
        "-c",
        "xclip -out -selection clipboard -t image/png > pasted.png",
      ),
    );
    expect(readFileSync(join(home, "pasted.png"))).toEqual(PICTURE);

    const name = thumbnailName(await nodeCrypto.sha256(PICTURE));
    const thumbnail = await eventually(() => stored("assets", name));
    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: 72,
      height: 72,
    });
  });
});
