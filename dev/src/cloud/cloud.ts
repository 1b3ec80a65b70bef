import { nameFile } from "@jackdaw/common/sync/store/fileNames";
import { encodeMarker } from "@jackdaw/common/sync/store/format";
import { systemClock as clock } from "@jackdaw/common/system/clock";
import { indexedDbFolder } from "../browser/indexedDbFolder";
import { createKeptStore } from "../browser/keptStore";
import { webCrypto } from "../browser/webCrypto";
import { createFakeCloud, workingCloud } from "../fakes/fakeCloud";

const files = indexedDbFolder("cloud");

/** The one cloud that every device on the page reaches, whichever place it has chosen. */
export const cloud = createFakeCloud({
  files,
  clock,
  controls: createKeptStore("cloud", workingCloud),
});

/** Leaves a store that somebody else's device has started. */
export const switchAccount = async () => {
  await cloud.wipe();
  const marker = encodeMarker();
  const { name } = nameFile({
    kind: "store",
    writer: "0123456789ab",
    writtenAt: clock.now(),
    checksum: await webCrypto.sha256(marker),
  });
  await files.write(name, marker);
};
