import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import sirv from "sirv";
import { PROJECT, runExpo } from "./expo";

/**
 * Builds the dev page for production and serves it on `PORT`, or on any free port. With `PAGE_URL`
 * set it builds nothing, and stands for the page that already runs there.
 */
export const servePage = async () => {
  const { PAGE_URL, PORT = 0 } = process.env;
  if (PAGE_URL) return { url: PAGE_URL, close: () => undefined };

  const exitCode = await runExpo(
    // By default Metro leaves one of two cores idle.
    ["export", "--platform", "web", `--max-workers=${availableParallelism()}`],
    ["ignore", "ignore", "inherit"],
  );
  if (exitCode !== 0) throw new Error("The dev page did not build.");

  const server = createServer(sirv(join(PROJECT, "dist"), { etag: true }));
  await once(server.listen(Number(PORT), "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
};
