// What an app bundle would declare in its property list and its nib.
import { t } from "@jackdaw/common/translations/translate";
import {
  classNamed,
  itemsOf,
  method,
  nsString,
  retain,
  selector,
} from "./objc";

const sharedApplication = method("void *", "sharedApplication");
const setActivationPolicy = method("bool", "setActivationPolicy:", "long");
const windowsOf = method("void *", "windows");
const setCollectionBehavior = method("void", "setCollectionBehavior:", "long");
const create = method("void *", "new");
const addItem = method(
  "void *",
  "addItemWithTitle:action:keyEquivalent:",
  "void *",
  "void *",
  "void *",
);
const setSubmenu = method("void", "setSubmenu:", "void *");
const setMainMenu = method("void", "setMainMenu:", "void *");
const processInfo = method("void *", "processInfo");
const beginActivity = method(
  "void *",
  "beginActivityWithOptions:reason:",
  "long",
  "void *",
);

const ACCESSORY = 1;
const CAN_JOIN_ALL_SPACES = 1;
const FULL_SCREEN_AUXILIARY = 0x100;
const USER_INITIATED_ALLOWING_IDLE_SLEEP = 0xefffff;

/** ⌘Z is left out, since in the picker it brings a deleted clip back. */
const EDIT_KEYS = {
  "cut:": "x",
  "copy:": "c",
  "paste:": "v",
  "selectAll:": "a",
};

/** A text field gets ⌘V and its kin only through a menu, even one that never shows. */
const menuWithEditKeys = () => {
  const [bar, edit] = [
    create(classNamed("NSMenu")),
    create(classNamed("NSMenu")),
  ];
  for (const [action, key] of Object.entries(EDIT_KEYS))
    addItem(edit, nsString(action), selector(action), nsString(key));
  setSubmenu(addItem(bar, nsString(""), null, nsString("")), edit);
  return bar;
};

/** Leaves the Dock, since only such an app's window can show over a full-screen app. */
export const becomeAccessory = () => {
  const app = sharedApplication(classNamed("NSApplication"));
  setActivationPolicy(app, ACCESSORY);
  setMainMenu(app, menuWithEditKeys());
  for (const window of itemsOf(windowsOf(app)))
    setCollectionBehavior(window, CAN_JOIN_ALL_SPACES | FULL_SCREEN_AUXILIARY);
};

/** App Nap would slow the timers that capture and the shortcut run on. The Mac can still sleep. */
export const preventAppNap = () =>
  retain(
    beginActivity(
      processInfo(classNamed("NSProcessInfo")),
      USER_INITIATED_ALLOWING_IDLE_SLEEP,
      nsString(t("faults.step.clipboard.watch")),
    ),
  );
