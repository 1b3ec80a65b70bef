import { t } from "@jackdaw/common/translations/translate";
import { library } from "./ffi";
import type { Platform } from "./platform";
import { openWebView } from "./webView";

const requireWebKit = () => {
  try {
    library("libwebkit2gtk-4.1.so.0");
  } catch (cause) {
    throw new Error(t("desktop.start.noWebKit"), { cause });
  }
};

// Each of these binds its system's libraries as it loads, so only one may ever be imported.
const importAdapter = () => {
  if (process.platform === "darwin") return import("./macos/macos");
  if (process.platform === "win32") return import("./windows/windows");
  requireWebKit();
  return import("./linux/linux");
};

export const openPlatform = async (): Promise<Platform> =>
  (await importAdapter()).open(openWebView);
