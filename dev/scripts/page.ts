import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { build } from "esbuild";
import sirv from "sirv";
import { PROJECT, runExpo } from "./expo";

const DIST = join(PROJECT, "dist");
const SCRIPTS = join(DIST, "_expo/static/js/web");

const buildPage = async () => {
  const exitCode = await runExpo(
    // By default Metro leaves one of two cores idle.
    [
      "export",
      "--platform=web",
      "--no-minify",
      `--max-workers=${availableParallelism()}`,
    ],
    ["ignore", "ignore", "inherit"],
  );
  if (exitCode !== 0) throw new Error("The dev page did not build.");

  // Metro's own minifier would take a third of the build.
  await build({
    entryPoints: [join(SCRIPTS, "*.js")],
    outdir: SCRIPTS,
    allowOverwrite: true,
    minify: true,
    logLevel: "error",
  });
};

/**
 * Builds the dev page for production and serves it on `PORT`, or on any free port. With `PAGE_URL`
 * set it builds nothing, and stands for the page that already runs there.
 */
export const servePage = async () => {
  const { PAGE_URL, PORT = 0 } = process.env;
  if (PAGE_URL) return { url: PAGE_URL, close: () => undefined };

  await buildPage();
  const server = createServer(sirv(DIST, { etag: true }));
  await once(server.listen(Number(PORT), "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
};
