import { openCloudStore } from "@jackdaw/common/sync/store/cloudStore";
import { encodeMarker } from "@jackdaw/common/sync/store/format";
import { createSkipList } from "@jackdaw/common/sync/store/skipList";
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
  const store = await openCloudStore(files, {
    writer: "0123456789ab",
    skipped: createSkipList(clock),
    clock,
    crypto: webCrypto,
  });
  await store.write("store", encodeMarker());
};
