import { MessageChannel } from "node:worker_threads";
import { startDesktop } from "@jackdaw/desktop/src/main/desktop";
import { serveCore } from "@jackdaw/desktop/src/main/history/coreCalls";
import { connectHistory } from "@jackdaw/desktop/src/main/history/history";
import { prepareDataFolder } from "@jackdaw/desktop/src/main/paths";
import { createFakePlatform } from "@jackdaw/dev/src/fakes/fakePlatform";
import { createFakeStore } from "@jackdaw/dev/src/fakes/fakeStore";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";

/** The whole program on one thread, with real storage and a stand-in for the window system. */
export const openDesktop = async (
  folder,
  showPage,
  { isPro = false, takenShortcuts, hasGlobalShortcuts, ...ports } = {},
) => {
  const paths = prepareDataFolder(folder);
  const { port1, port2 } = new MessageChannel();
  const { billing } = createFakeStore({ store: "google" });
  const ownership = await (isPro ? billing.buy() : billing.getEntitlement());
  const served = await serveCore(port1, {
    paths,
    syncFolders: { fixed: null, usual: null },
    purchases: { trust: testTrust, ownership },
  });

  const platform = createFakePlatform(showPage, {
    takenShortcuts,
    hasGlobalShortcuts,
  });
  const history = await connectHistory(port2);
  const clock = createManualClock();
  const command = ["node", "/opt/my apps/main.mjs"];
  const desktop = await startDesktop({
    paths,
    platform,
    history,
    clock,
    command,
    ...ports,
  });

  /** Resolves once the change has been dealt with: the core takes its calls in turn. */
  const copy = async (content) => {
    platform.clipboard.change(
      typeof content === "string" ? { text: content } : content,
    );
    for (let round = 0; round < 2; round += 1) {
      await new Promise(setImmediate);
      await history.core.restore({ ids: ["no such clip"] });
    }
  };

  const stop = async () => {
    await desktop.stop();
    port1.close();
  };
  return { ...desktop, served, paths, clock, copy, stop };
};
