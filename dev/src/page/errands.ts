import { openHistory } from "@jackdaw/common/history";
import { purgeRecord } from "@jackdaw/common/sync/cycle/purged";
import { createKeptStore } from "../browser/keptStore";
import type { Device } from "../device/device";
import { sampleTexts } from "../samples/clips";
import { addHistory } from "../samples/history";
import { layout } from "./layout";

/** What the system does to a device between two launches of the app. */
type Errand =
  | { kind: "none" }
  | { kind: "reinstall" }
  | { kind: "samples"; count: number }
  | { kind: "link"; url: string };

const next = createKeptStore<{ errand: Errand }>(
  "nextLaunch",
  { errand: { kind: "none" } },
  sessionStorage,
);

/** Ends the app as a phone does, without warning, and starts it again. */
export const relaunch = (errand: Errand = { kind: "none" }) => {
  next.setState({ errand });
  layout.setState({ isSideOpen: false });
  location.reload();
};

const addSamples = async ({ ports }: Device, count: number) => {
  const history = await openHistory(
    { ...ports, isPro: () => true },
    purgeRecord,
  );
  history.library.stop();
  await addHistory({ ...ports, ...history }, sampleTexts(count));
  await history.database.close();
};

export const runErrand = async (
  device: Device,
  onSamples: (count: number) => void,
) => {
  const { errand } = next.getState();
  next.setState({ errand: { kind: "none" } });

  if (errand.kind === "reinstall") await device.uninstall();
  if (errand.kind === "link") device.sendLink(errand.url);
  if (errand.kind === "samples") {
    onSamples(errand.count);
    await addSamples(device, errand.count);
  }
};
