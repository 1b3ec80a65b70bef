import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

const { PATH = "" }: NodeJS.Dict<string> = process.env;

const POLL_MS = 20;
/** Generous, so that a busy machine makes a run slow and never wrong. */
const PATIENCE_MS = 60_000;

/** Takes programs with the Debian package of each, and names the packages that are missing. */
export const requirePrograms = (packages: Record<string, string>) => {
  const folders = PATH.split(delimiter);
  const missing = Object.entries({
    Xvfb: "xvfb",
    openbox: "openbox",
    ...packages,
  })
    .filter(
      ([program]) =>
        !folders.some((folder) => existsSync(join(folder, program))),
    )
    .map(([, name]) => name);
  if (missing.length > 0)
    throw new Error(
      `This needs Linux and more programs. On Debian or Ubuntu, install: ${missing.join(" ")}`,
    );
};

/** Tries the check until it no longer throws. */
export const eventually = async <Result>(
  check: () => Result | Promise<Result>,
) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await check();
    } catch {
      await sleep(POLL_MS);
    }
  }
  return check();
};

export const firstLine = async (output: Readable) => {
  for await (const line of createInterface(output)) return line;
  throw new Error("The program ended without a word");
};

export const end = async (
  child: ChildProcess,
  signal: NodeJS.Signals = "SIGTERM",
) => {
  if (child.kill(signal)) await once(child, "exit");
};

export type VirtualDesktop = Awaited<ReturnType<typeof startVirtualDesktop>>;

/** An X display and a home folder of its own, cut off from the user's session. */
export const startVirtualDesktop = async () => {
  const home = mkdtempSync(join(tmpdir(), "jackdaw-"));
  const env = {
    PATH,
    NODE_ENV: "production" as const,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    DISPLAY: "",
    LANG: "C.UTF-8",
    DBUS_SESSION_BUS_ADDRESS: "disabled:",
    NO_AT_BRIDGE: "1",
  };
  const children: ChildProcess[] = [];

  const start = (program: string, args: string[] = [], moreEnv = {}) => {
    const child = spawn(program, args, {
      env: { ...env, ...moreEnv },
      cwd: home,
      stdio: ["pipe", "pipe", "ignore"],
    });
    children.push(child);
    return child;
  };

  /** Runs a program to its end, and resolves to what it printed. */
  const run = async (program: string, ...args: string[]) =>
    (
      await promisify(execFile)(program, args, {
        env,
        cwd: home,
        maxBuffer: Infinity,
      })
    ).stdout;

  const server = start(
    "Xvfb",
    "-displayfd 1 -screen 0 1280x800x24 -nolisten tcp -noreset".split(" "),
  );
  env.DISPLAY = `:${await firstLine(server.stdout)}`;
  await firstLine(start("openbox", ["--startup", "echo ready"]).stdout);

  const close = async () => {
    for (const child of children.toReversed()) await end(child);
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  };

  return { home, display: env.DISPLAY, start, run, close };
};
