import { readFileSync } from "node:fs";
import { join } from "node:path";
import { startJackdaw } from "@jackdaw/dev/src/desktop/jackdawProcess";
import {
  createSandbox,
  describeMissing,
} from "@jackdaw/dev/src/desktop/sandbox";

export const program = require.resolve("@jackdaw/desktop/dist/test/main.mjs");

const sandboxs = [];

afterEach(async () => {
  for (const sandbox of sandboxs.splice(0)) await sandbox.close();
});

/** Where a program is missing, the tests are skipped with a word on what to install. In CI they fail. */
export const describeWith = (needs, name, defineTests) => {
  const missing = describeMissing(needs);
  if (!missing) return describe(name, defineTests);
  if (process.env.CI)
    return test(name, () => Promise.reject(new Error(missing)));

  process.stderr.write(`Skipped the tests ${name}. ${missing}\n`);
  return describe.skip(name, defineTests);
};

/** It is closed after the test. */
export const openSandbox = () => {
  const sandbox = createSandbox();
  sandboxs.push(sandbox);
  const dataFolder = join(sandbox.home, "data");

  return {
    ...sandbox,
    read: (name) => readFileSync(join(sandbox.home, name), "utf8"),
    startJackdaw: (options = {}) =>
      startJackdaw(sandbox, { program, dataFolder, ...options }),
    /** Whether any of Jackdaw's files holds this text. */
    isOnDisk: (text) =>
      sandbox
        .run("sh", "-c", 'grep -rlsF -- "$0" "$1"; true', text, dataFolder)
        .then(Boolean),
  };
};
