// Each sample is a cloud folder as a release wrote it. Every later release must open it unchanged.
import { cpSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { nodeFolder } from "@jackdaw/desktop/src/main/storage/nodeFolder";
import { cloudAt, openDevice, syncAll } from "./support/devices";

const openSample = async (name) => {
  const path = scratchFolder();
  cpSync(join(__dirname, "../samples", name), path, { recursive: true });
  const device = await openDevice(cloudAt(nodeFolder(path)));
  await syncAll(device);
  return device;
};

test("a new device opens the sample of release 1.0 whole", async () => {
  const device = await openSample("cloud-1");
  const rows = await device.rows();
  expect(rows).toMatchObject([
    {
      text: "14 Alder Row",
      pinnedAt: expect.any(Number),
      createdAt: Date.UTC(2027, 0, 6, 12),
    },
    { text: "room 14", pinnedAt: null, sourceDevice: "Phone" },
    { text: null, hash: null, deletedAt: expect.any(Number) },
    { text: "\tCrème brûlée 東京 👩‍💻\r\n\0" },
    { kind: "file", fileName: "plan.pdf", mimeType: "application/pdf" },
    { kind: "link", text: "https://example.com/meet", sourceDevice: "Desktop" },
  ]);
  expect(String(await device.assets.read(rows[4].assetRef))).toBe("%PDF-1.7");
  expect(device.notes.heard).toEqual([["a note from the phone"]]);
  expect(device.status()).toMatchObject({ phase: "ready", skippedFiles: 0 });
});

test("and the one with names and removals, whose conflicts it settles", async () => {
  const { library } = await openSample("cloud-1-extended");
  expect((await library.list()).clips).toMatchObject([
    { preview: "keys", pinnedAt: expect.any(Number) },
    { preview: "milk" },
    { preview: "milk, eggs", name: "Shopping" },
  ]);
});
