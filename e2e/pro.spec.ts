import { createHash } from "node:crypto";
import { noteOf } from "@jackdaw/common/purchases/ledger";
import { nameFile } from "@jackdaw/common/sync/store/fileNames";
import { encodeNote } from "@jackdaw/common/sync/store/format";
import { signGoogleProof } from "@jackdaw/dev/src/fakes/testProofs";
import { expect, test } from "./support/test";

const lockedBanner = (phone) => phone.button("1 older clip saved – unlock all");
const proHeading = (app) => app.getByRole("heading", { name: "Pro is active" });

/** Saves a clip and waits until it is in the cloud, which takes a whole sync cycle. */
const pasteAndSync = async (phone, text: string) => {
  await phone.paste(text);
  await expect(phone.app.getByRole("listitem").first()).toContainText(text);
  await expect(phone.app.getByText("Pending")).toHaveCount(0);
};

/** Leaves a proof in the cloud, as another device would. */
const plantProof = async (page, writer: string, proof) => {
  const entry = { id: "google:1", purchasedAt: 1, isRefunded: false, stamp: 1 };
  const bytes = encodeNote(noteOf([{ ...entry, proof }]));
  const checksum = createHash("sha256").update(bytes).digest("hex");
  const { name } = nameFile({
    kind: "note",
    writer,
    writtenAt: Date.now(),
    checksum,
  });

  await page.evaluate(
    async (file) => {
      const opening = indexedDB.open("cloud");
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction("files", "readwrite");
      writing.objectStore("files").put(file.bytes, file.name);
      await new Promise((resolve) => (writing.oncomplete = resolve));
    },
    { name, bytes },
  );
};

test("acceptance 12: after a reinstall, Restore brings back Pro and the older clips", async ({
  phone,
}) => {
  await phone.button("Skip").click();
  await phone.buyPro();
  // Either of these would bring Pro back at launch, with no tap.
  await phone.choose("Store answer", "Offline");
  await phone.choose("Cloud state", "Signed out");
  await phone.reinstall();
  await phone.button("Skip").click();
  await phone.loadSamples(26);
  await phone.choose("Store answer", "Succeed");

  await lockedBanner(phone).click();
  await phone.button("Restore").click();
  await expect(proHeading(phone.app)).toBeVisible();
  await expect(
    phone.app.getByText("Your purchase has been restored."),
  ).toBeVisible();
  await phone.button("Done").click();
  await expect(phone.app.getByRole("listitem")).toHaveCount(26);
});

test("a refund hides the older clips again, and a store that is offline does not", async ({
  phone,
}) => {
  await phone.button("Skip").click();
  await phone.buyPro();
  await phone.setSwitch("Airplane mode", true);
  await phone.press("Refund");
  await phone.loadSamples(26);
  await expect(phone.app.getByRole("listitem")).toHaveCount(26);

  await phone.setSwitch("Airplane mode", false);
  await expect(lockedBanner(phone)).toBeVisible();
  await expect(phone.app.getByRole("listitem")).toHaveCount(25);
});

test("Upgrade explains each answer of the store, and only an approval unlocks", async ({
  phone,
}) => {
  await phone.button("Skip").click();
  await phone.setSwitch("Airplane mode", true);
  await phone.button("Add file").click();
  await expect(phone.app.getByText("no price to show")).toBeVisible();
  await phone.setSwitch("Airplane mode", false);
  await expect(phone.app.getByText("$9.99")).toBeVisible();

  for (const [answer, button, note] of [
    ["Succeed", "Restore", "no purchase to restore"],
    ["Offline", "Restore", "The store did not answer"],
    ["Offline", "Buy", "could not complete the purchase"],
    ["Cancel", "Buy", "Purchase cancelled"],
    ["Refuse", "Buy", "could not complete the purchase"],
    ["Stay pending", "Buy", "Your purchase is pending"],
  ]) {
    await phone.choose("Store answer", answer);
    await phone.button(button).click();
    await expect(phone.app.getByRole("alert")).toContainText(note);
    await expect(proHeading(phone.app)).toBeHidden();
  }

  await phone.press("Decline");
  await expect(
    phone.app.getByText("Your last order was not approved"),
  ).toBeVisible();
  await phone.button("Buy").click();
  await phone.press("Approve");
  await expect(proHeading(phone.app)).toBeVisible();
  await expect(phone.app.getByText("Your purchase is pending")).toBeHidden();
});

test("a forged proof in the cloud unlocks nothing, and the true one does", async ({
  page,
  phone,
}) => {
  const proof = signGoogleProof(1);
  await pasteAndSync(phone, "blue door");

  await plantProof(page, "aaaaaaaaaaaa", {
    ...signGoogleProof(2),
    json: proof.json,
  });
  await pasteAndSync(phone, "green tea");
  await pasteAndSync(phone, "lemon tart");
  await phone.button("Add file").click();
  await expect(phone.button("Buy")).toBeVisible();

  await plantProof(page, "bbbbbbbbbbbb", proof);
  await expect(proHeading(phone.app)).toBeVisible();
});
