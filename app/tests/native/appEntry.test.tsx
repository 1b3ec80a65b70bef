import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { startEntry } from "./support/entry";
import { installPhoneSystem } from "./support/phoneSystem";

/** The first run compiles the whole app. */
jest.setTimeout(240_000);

const SAMPLE = join(__dirname, "../../../common/tests/samples/handoff-1");

const startApp = async (platform) => {
  const system = installPhoneSystem(platform);
  const screen = await startEntry("@jackdaw/app/src/index");
  if (platform === "android") await screen.press("Turn on");

  const copyAndPaste = async (text, types = []) => {
    Object.assign(system.clipboard, {
      text,
      types,
      changeCount: system.clipboard.changeCount + 1,
    });
    if (platform === "android") return screen.press("Paste");
    const control = await screen.find((props) => props.onPasted);
    return screen.act(async () => control.props.onPasted());
  };

  return { ...system, ...screen, copyAndPaste };
};

test.each(["ios", "android"])(
  "on %s the app's release entry hands a pasted clip to the keyboard, and never reads a marked one",
  async (platform) => {
    const app = await startApp(platform);
    const readText =
      platform === "ios"
        ? app.JackdawDevice.readPastedText
        : app.expoClipboard.getStringAsync;

    await app.copyAndPaste("correct horse", ["org.nspasteboard.ConcealedType"]);
    await app.findText("Not saved: protected content");
    expect(readText).not.toHaveBeenCalled();

    await app.copyAndPaste("blue door, second floor");
    await app.until(() =>
      [...app.folders["handoff/archive"].values()]
        .join()
        .includes("blue door, second floor"),
    );

    expect(app.name).toBe("main");
    expect(readText).toHaveBeenCalledTimes(1);
    expect(app.JackdawBilling.currentPurchase).toHaveBeenCalled();
    expect(jest.requireActual("expo-task-manager").isTaskDefined("sync")).toBe(
      true,
    );
  },
);

test("on iOS the background sync needs no scene, and a save link that then brings one saves once", async () => {
  const { folders, clipboard, expoClipboard, launch } =
    installPhoneSystem("ios");
  const published = () => [...folders["handoff/archive"].values()].join();
  for (const name of readdirSync(SAMPLE))
    folders.handoff.set(name, readFileSync(join(SAMPLE, name), "utf8"));
  const tasks = jest.requireActual("expo-task-manager");
  const defineTask = jest.spyOn(tasks, "defineTask");

  const app = await startEntry("@jackdaw/app/src/index", async () => {
    await defineTask.mock.lastCall[1]();
    expect(published()).toContain("an older capture");

    launch.link = "jackdaw://save";
    expoClipboard.hasStringAsync = async () => true;
    Object.assign(clipboard, { text: "gate B12", changeCount: 7 });
  });

  await app.until(() => published().includes("gate B12"));
  expect(expoClipboard.getStringAsync).toHaveBeenCalledTimes(1);
});
