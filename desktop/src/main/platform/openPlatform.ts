import { requireWebKit } from "./linux/requirements";
import type { Platform } from "./platform";

// Each of these binds its system's libraries as it loads, so only one may ever be imported.
const importAdapter = () => {
  if (process.platform === "darwin") return import("./macos/macos");
  if (process.platform === "win32") return import("./windows/windows");
  requireWebKit();
  return import("./linux/linux");
};

export const openPlatform = async (): Promise<Platform> =>
  (await importAdapter()).open();
