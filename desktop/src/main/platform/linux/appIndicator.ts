import publisher from "@jackdaw/common/publisher.json";
import { library, type Handle } from "../ffi";
import type { TrayMenu } from "../platform";
import { gtk, onSignal } from "./gtk";

const newMenu = gtk<() => Handle>("void *gtk_menu_new()");
const newItem = gtk<(label: string) => Handle>(
  "void *gtk_menu_item_new_with_label(str)",
);
const append = gtk<(menu: Handle, item: Handle) => void>(
  "void gtk_menu_shell_append(void *, void *)",
);
const showAll = gtk<(menu: Handle) => void>("void gtk_widget_show_all(void *)");

const APPLICATION_STATUS = 0;
const ACTIVE = 1;

const loadIndicators = () => {
  try {
    return library("libayatana-appindicator3.so.1");
  } catch {
    return null;
  }
};

const buildMenu = (items: TrayMenu) => {
  const menu = newMenu();
  for (const { label, run } of items) {
    const item = newItem(label);
    // Run outside GTK's turn, which must not be entered twice.
    onSignal(item, "activate", [], () => setImmediate(run));
    append(menu, item);
  }
  showAll(menu);
  return menu;
};

export const showTray = (iconPath: string, items: TrayMenu) => {
  const declare = loadIndicators();
  if (!declare) return;

  const create = declare<
    (id: string, icon: string, category: number) => Handle
  >("void *app_indicator_new(str, str, int)");
  const setMenu = declare<(indicator: Handle, menu: Handle) => void>(
    "void app_indicator_set_menu(void *, void *)",
  );
  const setStatus = declare<(indicator: Handle, status: number) => void>(
    "void app_indicator_set_status(void *, int)",
  );

  const indicator = create(publisher.appId, iconPath, APPLICATION_STATUS);
  setMenu(indicator, buildMenu(items));
  setStatus(indicator, ACTIVE);
};
