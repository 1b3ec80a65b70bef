import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import which from "which";

const { PATH = "" }: NodeJS.Dict<string> = process.env;

const POLL_MS = 20;
/** Generous, so that a busy machine makes a run slow and never wrong. */
const PATIENCE_MS = 60_000;
const LONGEST_RUN_MS = 170_000;
const TIME_TO_END_MS = 10_000;

/** Programs, each with what to install for it. */
type Needs = Record<string, string>;

/** Says what is missing, if anything is. */
export const describeMissing = (needs: Needs) => {
  const missing = Object.entries(needs).flatMap(([program, name]) =>
    which.sync(program, { nothrow: true }) ? [] : [name],
  );
  return missing.length > 0
    ? `This needs Linux and more programs. On Debian or Ubuntu, install: ${missing.join(" ")}`
    : null;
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
  if (!child.kill(signal)) return;
  const lastResort = setTimeout(() => child.kill("SIGKILL"), TIME_TO_END_MS);
  await once(child, "exit");
  clearTimeout(lastResort);
};

export type Sandbox = ReturnType<typeof createSandbox>;

/** Runs programs in a home folder of their own, cut off from the user's session. */
export const createSandbox = (needs: Needs = {}) => {
  const missing = describeMissing(needs);
  if (missing) throw new Error(missing);

  const home = mkdtempSync(join(tmpdir(), "jackdaw-"));
  const env: NodeJS.ProcessEnv = {
    PATH,
    NODE_ENV: "production",
    HOME: home,
    XDG_RUNTIME_DIR: home,
    TMPDIR: home,
    LANG: "C.UTF-8",
    DBUS_SESSION_BUS_ADDRESS: "disabled:",
    DBUS_SYSTEM_BUS_ADDRESS: "disabled:",
    NO_AT_BRIDGE: "1",
  };
  const cleanUps: (() => unknown)[] = [
    () => rmSync(home, { recursive: true, force: true, maxRetries: 5 }),
  ];

  const start = (program: string, args: string[] = [], moreEnv = {}) => {
    const child = spawn(program, args, {
      env: { ...env, ...moreEnv },
      cwd: home,
      stdio: ["pipe", "pipe", "ignore"],
    });
    cleanUps.push(() => end(child));
    return child;
  };

  /** Runs a program to its end, and resolves to what it printed. */
  const run = async (program: string, ...args: string[]) =>
    (
      await promisify(execFile)(program, args, {
        env,
        cwd: home,
        maxBuffer: Infinity,
        timeout: LONGEST_RUN_MS,
      })
    ).stdout;

  return {
    home,
    start,
    run,
    /** For the programs that start from now on. */
    setVariables: (variables: Record<string, string>) =>
      void Object.assign(env, variables),
    onClose: (cleanUp: () => unknown) => void cleanUps.push(cleanUp),
    close: async () => {
      for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
    },
  };
};
