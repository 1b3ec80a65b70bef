import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import publisher from "@jackdaw/common/publisher.json";
import { t } from "@jackdaw/common/translations/translate";
import plist from "plist";
import type { LoginItem } from "./platform";

const loginFile = (path: string, content: string): LoginItem => ({
  isOn: async () =>
    (await readFile(path, "utf8").catch(() => null)) === content,
  set: async (isOn) => {
    if (!isOn) return rm(path, { force: true });
    await mkdir(dirname(path), { recursive: true });
    return writeFile(path, content);
  },
});

/** A desktop entry quotes each argument, and then escapes the whole line once more. */
const execArgument = (argument: string) =>
  `"${argument.replace(/["`$\\]/g, "\\$&")}"`
    .replace(/[\\%]/g, "$&$&")
    .replaceAll("\n", "\\n");

/** Linux: an entry in the XDG autostart folder. */
export const autostartEntry = (configFolder: string, command: string[]) =>
  loginFile(
    join(configFolder, "autostart", `${publisher.appId}.desktop`),
    `[Desktop Entry]
Type=Application
Name=${t("desktop.name")}
Exec=${command.map(execArgument).join(" ")}
`,
  );

/** macOS: a LaunchAgent. */
export const launchAgent = (home: string, command: string[]) =>
  loginFile(
    join(home, "Library/LaunchAgents", `${publisher.appId}.plist`),
    plist.build({
      Label: publisher.appId,
      ProgramArguments: command,
      RunAtLoad: true,
      LimitLoadToSessionType: "Aqua",
      // Any other type is throttled.
      ProcessType: "Interactive",
    }),
  );
