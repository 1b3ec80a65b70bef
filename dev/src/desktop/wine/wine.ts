import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { homedir } from "node:os";
import { join } from "node:path";
import { MessageChannel } from "node:worker_threads";
import type { Pane, Requests } from "@jackdaw/desktop/src/contracts/messages";
import { serveCore } from "@jackdaw/desktop/src/main/history/coreCalls";
import {
  callsOver,
  type Port,
} from "@jackdaw/desktop/src/main/history/threadCalls";
import { prepareDataFolder } from "@jackdaw/desktop/src/main/paths";
import { createFakeStore } from "@jackdaw/dev/src/fakes/fakeStore";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";
import { createBirpc } from "birpc";
import { build } from "esbuild";
import { startX11, X11_NEEDS } from "../displays";
import type { Sandbox } from "../sandbox";
import { channelsOver, LOOPBACK } from "./channels";
import type { OtherApp } from "./otherApp";

/** Holds node.exe, and koffi's build for Windows. */
const WINDOWS_NODE = join(homedir(), ".cache/jackdaw/windows-node");
const NODE_EXE = join(WINDOWS_NODE, "node.exe");

export const WINE_NEEDS = {
  ...X11_NEEDS,
  wine: "wine wine64",
  [NODE_EXE]: "(Node for Windows, as .ci/run does)",
};

/** Node for Windows cannot write to a pipe, and Wine's helpers would hold one open. */
const IN_WINE = ["-c", 'exec wine "$@" </dev/null >>wine.log 2>&1', "sh"];

const nextMessage = (port: Port) =>
  new Promise((resolve) => port.on("message", resolve));

const prepareWine = async (sandbox: Sandbox) => {
  await startX11(sandbox);
  sandbox.setVariables({
    WINEPREFIX: join(sandbox.home, "prefix"),
    WINEDEBUG: "-all",
    // So it downloads nothing, and does not hang after a crash.
    WINEDLLOVERRIDES: "mscoree,mshtml=;winemenubuilder.exe,winedbg.exe=",
    NODE_PATH: `Z:${WINDOWS_NODE}/node_modules`,
  });
  sandbox.onClose(() =>
    sandbox.run("sh", "-c", "wineserver -k; wineserver -w"),
  );
  await sandbox.run("sh", ...IN_WINE, "winecfg", "-v", "win81");
  await build({
    entryPoints: {
      jackdaw: "@jackdaw/dev/src/desktop/wine/jackdaw.ts",
      otherApp: "@jackdaw/dev/src/desktop/wine/otherApp.ts",
      tray: "@jackdaw/desktop/assets/tray.png",
    },
    outdir: sandbox.home,
    loader: { ".png": "copy" },
    bundle: true,
    platform: "node",
    external: ["koffi"],
  });
};

const startScript = async ({ start, onClose }: Sandbox, script: string) => {
  const server = createServer().listen(0, LOOPBACK);
  onClose(() => server.close());
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  start("sh", [...IN_WINE, NODE_EXE, script, String(port)]);

  const [socket] = (await once(server, "connection")) as [Socket];
  onClose(() => socket.destroy());
  return channelsOver(socket);
};

/** Runs the Windows adapter, capture and the picker's logic under Wine, with Pro, beside another app. */
export const startUnderWine = async (sandbox: Sandbox) => {
  await prepareWine(sandbox);
  const { port1, port2 } = new MessageChannel();
  const core = await serveCore(port1, {
    paths: prepareDataFolder(join(sandbox.home, "data")),
    syncFolders: { fixed: null, usual: null },
    purchases: {
      trust: testTrust,
      ownership: await createFakeStore().billing.buy(),
    },
  });
  sandbox.onClose(() => core.close().then(() => port1.close()));

  const toOther = await startScript(sandbox, "otherApp.js");
  const toJackdaw = await startScript(sandbox, "jackdaw.js");
  toJackdaw("core").on("message", (message) => port2.postMessage(message));
  port2.on("message", toJackdaw("core").postMessage);

  const page = { pane: null as Pane | null };
  const ask = createBirpc<Requests, object>(
    { paneChanged: (pane: Pane | null) => (page.pane = pane) },
    {
      post: toJackdaw("page").postMessage,
      on: (listener) => toJackdaw("page").on("message", listener),
      serialize: JSON.stringify,
      deserialize: JSON.parse,
    },
  );
  await nextMessage(toJackdaw("load"));
  await ask.status();

  return {
    ask,
    page,
    other: callsOver<OtherApp, object>(toOther("actions"), {}),
    onceOtherHolds: () => nextMessage(toOther("holding")),
    startProgram: (...command: string[]) =>
      sandbox.start("sh", [...IN_WINE, ...command]),
    newestRows: async (limit: number) =>
      (await ask.list({ search: "", limit })).rows,
  };
};
