import { readFileSync } from "node:fs";
import { join } from "node:path";
import { startJackdaw } from "@jackdaw/dev/src/desktop/jackdawProcess";
import {
  createSession,
  describeMissing,
} from "@jackdaw/dev/src/desktop/session";

export const program = require.resolve("@jackdaw/desktop/dist/test/main.mjs");

const sessions = [];

afterEach(async () => {
  for (const session of sessions.splice(0)) await session.close();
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

/** A user's session, which is closed after the test. */
export const openSession = () => {
  const session = createSession();
  sessions.push(session);
  const dataFolder = join(session.home, "data");

  return {
    ...session,
    read: (name) => readFileSync(join(session.home, name), "utf8"),
    startJackdaw: (options = {}) =>
      startJackdaw(session, { program, dataFolder, ...options }),
    /** Whether any of Jackdaw's files holds this text. */
    isOnDisk: (text) =>
      session
        .run("sh", "-c", 'grep -rlsF -- "$0" "$1"; true', text, dataFolder)
        .then(Boolean),
  };
};
