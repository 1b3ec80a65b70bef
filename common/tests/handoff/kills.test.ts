import { HOLD_MS } from "@jackdaw/common/clips/limits";
import {
  clipIn,
  intercepted,
  longText,
  openPhone,
  pastedFrom,
  settled,
  previewsIn,
} from "../support/handoff";
import { numbered } from "../support/library";

/** Runs the test once for each call at which its process could die, until one run survives. */
const killAtEveryCall = async (mortalCalls, run) => {
  for (let fatal = 0, isDead = true; isDead; fatal += 1) {
    let calls = 0;
    isDead = false;
    await run((call) => {
      isDead ||= mortalCalls.includes(call) && calls++ === fatal;
      if (isDead) throw new Error("Killed");
    });
  }
};

const firstWords = (previews) =>
  previews
    .map((preview) => preview.split(" ")[0])
    .filter((word) => word !== "clip");

test("a killed keyboard keeps all that it acknowledged, and at most the one step more", async () => {
  const save =
    (text) =>
    (tray, { clipboard }) => {
      clipboard.copy(text);
      return tray.saveClipboard();
    };
  const script = [
    [save("tea"), ["tea"]],
    [save(longText("jam")), ["jam", "tea"]],
    [(tray) => tray.togglePin(clipIn(tray, "tea")), ["tea", "jam"]],
    [save(longText("egg")), ["tea", "egg", "jam"]],
    [save(longText("jam")), ["tea", "jam", "egg"]],
    [(tray) => tray.remove([clipIn(tray, "jam")]), ["tea", "egg"]],
  ];
  const histories = [[], ...script.map(([, history]) => history)];

  await killAtEveryCall(["write", "remove"], async (mayDie) => {
    const phone = await openPhone();
    await phone.saveWith(await phone.startKeyboard().open(), ...numbered(14));
    const doomed = phone.startKeyboard({
      handoff: intercepted(phone.folder, mayDie),
    });
    const tray = await doomed.open();
    let done = 0;
    const succeeds = async ([step]) =>
      (await step(tray, phone)) !== "failed" &&
      !tray.toasts.getState().news?.message.includes("did not work");
    while (script[done] && (await succeeds(script[done]))) done += 1;
    await doomed.hide();

    const allowed = histories.slice(done, done + 2);
    expect(allowed).toContainEqual(
      firstWords(previewsIn(await phone.startKeyboard().open())),
    );
    if (done === script.length) expect(phone.allOnDisk()).not.toContain("jam");

    await phone.inApp();
    expect(allowed).toContainEqual(firstWords(await phone.previews()));
    expect(await phone.previews()).toEqual(
      expect.arrayContaining(numbered(14)),
    );
    expect(phone.inboxNames()).toEqual([]);
  });
});

test("a killed app leaves the tray right, and finishes at its next launch", async () => {
  await killAtEveryCall(["write", "remove", "change"], async (mayDie) => {
    const phone = await openPhone();
    await phone.inApp(() => phone.saveAll(longText("egg"), "bun"));
    const keyboard = phone.startKeyboard();
    const earlier = await keyboard.open();
    await earlier.remove([clipIn(earlier, "egg")]);
    const tray = await keyboard.open();
    await phone.saveWith(tray, "tea", longText("jam"));
    await tray.togglePin(clipIn(tray, "bun"));
    await tray.togglePin(clipIn(tray, "tea"));
    await tray.togglePin(clipIn(tray, "tea"));
    const expected = previewsIn(tray);
    await keyboard.hide();

    const { change } = intercepted(phone.library, mayDie);
    const list = async () => (await phone.folder.list()).reverse();
    const doomed = await phone.startApp({
      folder: intercepted({ ...phone.folder, list }, mayDie),
      archive: intercepted(phone.archive, mayDie),
      library: { ...phone.library, change },
    });
    doomed.stop();

    const reopened = await keyboard.open();
    expect(previewsIn(reopened)).toEqual(expected);
    expect(await pastedFrom(reopened, clipIn(reopened, "jam"))).toBe(
      longText("jam"),
    );
    await phone.inApp();
    expect(await phone.previews()).toEqual(expected);
    expect(phone.inboxNames()).toEqual([]);
    expect(phone.allOnDisk()).not.toContain("egg");
  });
});

test("an event that comes back, even months later, undoes no later delete or edit", async () => {
  const phone = await openPhone();
  const keyboard = phone.startKeyboard();
  await phone.saveWith(await keyboard.open(), "tea", "room 12");
  const inbox = phone
    .inboxNames()
    .map((name) => [name, phone.folder.files.get(name)]);
  await phone.inApp(async () => {
    const [room, tea] = (await phone.library.list()).clips;
    await phone.library.editText(room.id, "room 14");
    await phone.library.remove([tea.id]);
  });
  phone.clock.advance(90 * 86_400_000);
  await phone.library.tidy();

  inbox.forEach(([name, json]) => phone.folder.files.set(name, json));
  expect(previewsIn(await keyboard.open())).toEqual(["room 14"]);
  await phone.inApp();
  expect(await phone.previews()).toEqual(["room 14"]);
});

test("a delete reaches the app once Undo has lapsed, even if the keyboard died first", async () => {
  const phone = await openPhone();
  await phone.saveAll("tea");
  await phone.startApp();
  const clock = { now: phone.clock.now, after: () => () => undefined };
  const tray = await phone.startKeyboard({ clock }).open();
  await tray.remove([clipIn(tray, "tea")]);

  phone.clock.advance(HOLD_MS);
  await settled();
  expect(await phone.previews()).toEqual([]);
});
