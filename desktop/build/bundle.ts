import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { buildPage } from "./page";

/** These load binaries or their own files by path, so they stay in node_modules. */
const UNBUNDLED = ["better-sqlite3", "koffi", "sharp", "webview-napi", "x11"];

/** Builds the program from an entry point. Resolves to the file that Node is to run. */
export const bundleDesktop = async (entry: string, outdir: string) => {
  const [page] = await Promise.all([
    buildPage(),
    build({
      entryPoints: {
        main: entry,
        thread: "@jackdaw/desktop/src/main/history/thread.ts",
        shrink: "@jackdaw/desktop/src/main/thumbnails/shrink.ts",
        grabber: "@jackdaw/desktop/src/main/platform/x11/grabber.ts",
        tray: "@jackdaw/desktop/assets/tray.png",
      },
      outdir,
      outExtension: { ".js": ".mjs" },
      loader: { ".png": "copy" },
      bundle: true,
      platform: "node",
      format: "esm",
      external: UNBUNDLED,
    }),
  ]);
  await writeFile(join(outdir, "picker.html"), page);
  return join(outdir, "main.mjs");
};
