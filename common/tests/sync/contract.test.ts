import { googleDriveFolder } from "@jackdaw/app/src/infrastructure/googleDriveFolder";
import { created } from "@jackdaw/common/clips/changes";
import { textContent } from "@jackdaw/common/clips/content";
import { toChange } from "@jackdaw/common/sync/merge/change";
import { cloudStoreOn } from "@jackdaw/common/sync/store/cloudStore";
import { fileOf, numbered } from "@jackdaw/common/tests/support/library";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { nodeFolder } from "@jackdaw/desktop/src/main/storage/nodeFolder";
import { startDriveMock } from "@jackdaw/dev/src/fakes/driveMock";
import {
  cloudAt,
  createCloud,
  openDevice,
  openFiles,
  syncAll,
} from "./support/devices";

let drive;
afterEach(() => drive?.close());

/** Each makes an empty cloud, and gives a function that connects one more device to it. */
const clouds = {
  "the fake": async () =>
    createCloud().placeFor({ isOnline: () => true }, "icloud").open,
  "a real folder": async () => {
    const path = scratchFolder();
    return () => nodeFolder(path);
  },
  "Google Drive": async () => {
    drive = await startDriveMock();
    const { origin, validToken } = drive;
    return () =>
      googleDriveFolder({ origin, accessToken: async () => validToken });
  },
};

const openStore = async (folder) =>
  cloudStoreOn(await openFiles(folder), nodeCrypto, () => true);

const changeOf = async (text, at) =>
  toChange(
    created(
      nodeCrypto.newId(),
      await textContent(text, nodeCrypto),
      "Phone",
      at,
    ),
  );

const pullTexts = async (folder, sinceToken = new Set()) => {
  const store = await openStore(folder);
  const texts = [];
  for (let token = sinceToken; token;) {
    const { batches, nextToken } = await store.pull(token);
    texts.push(
      ...batches.flatMap(({ changes }) => changes).map(({ text }) => text),
    );
    token = nextToken;
  }
  return texts;
};

describe.each(Object.entries(clouds))("%s", (_, create) => {
  test("keeps every byte, replaces a file whole, and takes a missing one calmly", async () => {
    const connect = await create();
    const [writer, reader] = [await connect(), await connect()];
    const bytes = Array.from({ length: 256 }, (_, value) => value);
    await writer.write("a", new Uint8Array(999));
    await writer.write("a", new Uint8Array(bytes));

    expect(await reader.list()).toEqual(["a"]);
    expect([...(await reader.read("a"))]).toEqual(bytes);
    await writer.remove("a");
    expect(await reader.read("a")).toBeNull();
    await reader.remove("a");
    expect(await reader.list()).toEqual([]);
  });

  test("pulls what was pushed since the token, newest first, and not what was deleted", async () => {
    const connect = await create();
    const store = await openStore(await connect());
    const texts = numbered(10);
    const ids = [];
    for (const text of texts)
      ids.push(
        (await store.push([await changeOf(text, 99 - ids.length)])).file.name,
      );

    const reader = await connect();
    expect(await pullTexts(reader)).toEqual(texts);
    expect(await pullTexts(reader, new Set(ids.slice(1)))).toEqual([texts[0]]);
    await store.delete(ids[0]);
    expect(await pullTexts(reader)).toEqual(texts.slice(1));
  });

  test("carries clips, pins, files and deletes between two devices", async () => {
    const connect = await create();
    const phone = await openDevice(cloudAt(await connect()));
    const tablet = await openDevice(cloudAt(await connect()));
    const [kept, doomed] = await phone.saveAll("kept", "doomed");
    await phone.library.saveFile(fileOf("cat.png", "image/png"));
    await syncAll(phone, tablet);
    await tablet.library.pin(kept);
    await tablet.erase(doomed);
    await syncAll(tablet, phone);

    expect(await phone.previews()).toEqual(["kept", "cat.png"]);
    expect(await tablet.rows()).toEqual(await phone.rows());
    expect(await tablet.assets.list()).toEqual(await phone.assets.list());
    expect(await pullTexts(await connect())).not.toContain("doomed");
  });
});
