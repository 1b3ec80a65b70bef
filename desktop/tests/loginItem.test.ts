import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import plist from "plist";
import { autostartEntry, launchAgent } from "../src/main/platform/loginFile";

const COMMAND = ["/usr/bin/node", '/home/a b/100% "<$x>" & \\/main.mjs'];

const onlyFileIn = (folder) =>
  readFileSync(join(folder, readdirSync(folder)[0]), "utf8");

test.each([autostartEntry, launchAgent])(
  "%p is on only for the command that it would run",
  async (itemFor) => {
    const folder = scratchFolder();
    const item = itemFor(folder, COMMAND);
    await item.set(false);
    expect(await item.isOn()).toBe(false);
    await item.set(true);
    expect(await item.isOn()).toBe(true);
    expect(await itemFor(folder, ["/moved/node"]).isOn()).toBe(false);
    await item.set(false);
    expect(await item.isOn()).toBe(false);
  },
);

test("awkward paths survive both formats", async () => {
  const folder = scratchFolder();
  await autostartEntry(folder, COMMAND).set(true);
  await launchAgent(folder, COMMAND).set(true);

  expect(onlyFileIn(join(folder, "autostart"))).toContain(
    String.raw`Exec="/usr/bin/node" "/home/a b/100%% \\"<\\$x>\\" & \\\\/main.mjs"`,
  );
  expect(
    plist.parse(onlyFileIn(join(folder, "Library/LaunchAgents"))),
  ).toMatchObject({ ProgramArguments: COMMAND, RunAtLoad: true });
});
