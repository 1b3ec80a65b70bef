import { readFileSync } from "node:fs";
import { join } from "node:path";
import { nativeFolder } from "@jackdaw/app/src/infrastructure/nativeFolder";
import { OWN_COPY } from "@jackdaw/common/capture/markers";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { installKeyboardSystem } from "./support/keyboardSystem";
import { installPhoneSystem } from "./support/phoneSystem";

/** The first run compiles the app and the keyboard. */
jest.setTimeout(240_000);

const NO_FIELD = { inputType: 0, imeOptions: 0, isDeviceLocked: false };
const PRIVATE_TAB = { ...NO_FIELD, imeOptions: 0x1000000 };

const kotlin = (module, name) =>
  readFileSync(
    join(
      __dirname,
      `../../native/modules/${module}/android/src/main/java/app/jackdaw/${module}/${name}.kt`,
    ),
    "utf8",
  );

/** Loads a release entry with no screen, and gives the task that this Kotlin starts in it. */
const taskOf = (entry, starter) => {
  const { AppRegistry } = jest.requireActual("react-native");
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask");
  jest.requireActual(entry);
  const [, provide] = register.mock.calls.find(([name]) =>
    starter.includes(`"${name}"`),
  );
  return provide();
};

const isInbox = (name) => name.startsWith("inbox-");

test("on Android, copies reach the history with neither the keyboard nor the app on screen", async () => {
  const { native, clipboard, folders } = installKeyboardSystem("android");
  await settingsFile.write(nativeFolder(native, "handoff"), {
    ...defaultSettings,
    androidFullAccess: true,
    saveEveryCopy: true,
  });
  const hearCopy = taskOf(
    "@jackdaw/app/src/keyboard",
    kotlin("keyboard", "KeyboardService"),
  );
  const copy = (text, report) => {
    Object.assign(clipboard, { text, changeCount: clipboard.changeCount + 1 });
    return hearCopy(report);
  };
  await copy("blue door", NO_FIELD);
  await copy("birthday present", PRIVATE_TAB);
  await copy("green tea", NO_FIELD);
  expect(native.requestSync).toHaveBeenCalled();

  const { handoff, "handoff/archive": archive } =
    installPhoneSystem("android").folders;
  folders.handoff.forEach((text, name) => handoff.set(name, text));
  jest.requireActual("react-native").AppState.currentState = "background";
  await taskOf("@jackdaw/app/src/index", kotlin("device", "BackgroundSync"))();

  const published = [...archive.values()].join();
  expect([...handoff.keys()].filter(isInbox)).toEqual([]);
  expect(published).toContain("blue door");
  expect(published).toContain("green tea");
  expect(published).not.toContain("birthday present");
});

test("Kotlin marks our own copies as the keyboard expects", () => {
  expect(kotlin("device", "Clipboard")).toContain(`"${OWN_COPY}"`);
});
