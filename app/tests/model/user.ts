import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { longText, searchIn } from "@jackdaw/common/tests/support/handoff";
import { fileOf } from "@jackdaw/common/tests/support/library";
import { DAY_MS } from "@jackdaw/common/tests/sync/support/devices";
import { isFile } from "./model";

const WORDS = ["apple", "birch", "cedar", "daisy", "fern", "maple", "olive"];
const NAMES = ["Home", "Work"];
const PASSWORD = "vT7#qL2!xZ9$mK4p";

/** Each clip goes by its first two words. Some are files, and some long texts. */
export const TITLES = Array.from(
  { length: 42 },
  (_, n) => `${WORDS[n % 7]} ${n + 10}${n % 10 === 9 ? ".pdf" : ""}`,
);
export const titleOf = ({ preview }) => preview.split(" ", 2).join(" ");
export const textOf = (title) =>
  /[05]$/.test(title) ? longText(title) : title;

const offerSaves = (offer, { devices, real, expected, title, pick }) => {
  const { app, keyboard } = devices;
  const { clipboard } = (real === keyboard ? app : real).ports;
  const copying = (save) => async (text, files, sourceApp) => {
    clipboard.copy(files[0] ? null : text, { files, sourceApp });
    await save();
    // Or auto-capture would take it once the gate opens.
    if (!real.isOpen) clipboard.copy(null);
  };
  const routes =
    real === keyboard
      ? {
          "Save clipboard": copying(keyboard.clips.saveClipboard),
          "Paste copied text": copying(keyboard.clips.pasteCopied),
          "auto-capture": copying(() => real.reopen().then(expected.endUndo)),
          "Save every copy": devices.isAndroid && copying(keyboard.hearCopy),
        }
      : {
          Paste: copying(real.capture.save),
          share: (text, [file], sourceApp) =>
            real.shareCapture.save({
              items: [file ? async () => file : text],
              sourceApp,
            }),
        };

  const files = isFile(title) ? [fileOf(title, "application/pdf")] : [];
  const isKept = files[0] ? real !== keyboard && expected.isPro() : real.isOpen;
  const secret = pick([
    [PASSWORD, []],
    [title, files, "com.bitwarden"],
  ]);
  for (const [name, route] of Object.entries(routes)) {
    offer(`${name} of a secret`, 1, route, () => route(...secret));
    offer(name, 8, route && expected.maySave(title), async () => {
      await route(textOf(title), files);
      if (isKept) expected.save(title);
    });
  }
};

const offerClipActions = (offer, moment) => {
  const { devices, real, expected, clip, title, pick, fraction } = moment;
  const { phone, keyboard } = devices;
  const { library, clipActions = keyboard.tray() } = real;
  const rowOf = (it) => real.rows.find((row) => titleOf(row) === it?.title);
  const row = rowOf(clip);
  const mayChange = clip && expected.mayChange(clip);
  const mayEdit = (it) => expected.maySave(it) && !isFile(it);
  const remove = (clips) =>
    clipActions.remove(clips.map(rowOf)).then(() => expected.remove(clips));

  offer("pin or unpin", 24, mayChange, async () => {
    await clipActions.togglePin(row, () => undefined);
    expected.togglePin(clip);
  });
  offer("delete", 14, clip && expected.mayDelete(clip), () => remove([clip]));
  offer("Undo", 32, expected.mayUndo(), async () => {
    await clipActions.undo();
    expected.undo();
  });
  offer("search", 6, true, async () => {
    const search = pick([title.split(" ")[0], pick(NAMES)]);
    const { clips } = await (library?.list({ search }) ??
      searchIn(keyboard.tray(), search));
    const matches = expected
      .shown()
      .filter((it) => `${it.title} ${it.name}`.includes(search));
    expect(clips.map(titleOf).sort()).toEqual(
      matches.map((it) => it.title).sort(),
    );
    keyboard.tray()?.search(null);
  });
  offer("paste", 8, !library && clip && !isFile(clip.title), async () => {
    phone.setText("");
    await keyboard.clips.paste(row);
    expect(phone.text()).toBe(textOf(clip.title));
  });
  if (!library) return;

  offer("delete many", 3, mayChange, () => {
    const isChosen = (it) => it.title === clip.title || fraction() < 0.15;
    return remove(expected.shown().filter(expected.mayDelete).filter(isChosen));
  });
  offer("name", 8, mayChange, async () => {
    const name = pick([...NAMES, null]);
    await library.setName(row.id, name ?? "");
    expected.name(clip, name);
  });
  offer("edit", 14, clip && [clip.title, title].every(mayEdit), async () => {
    await library.editText(row.id, textOf(title));
    expected.edit(clip, title);
  });
  offer("move the pin", 60, clip?.pin && expected.mayMovePin(), async () => {
    const order = expected.pins().filter((pin) => pin.title !== clip.title);
    const above = pick([null, ...order]);
    await library.movePin(row.id, above && rowOf(above).id);
    order.splice(order.indexOf(above) + 1, 0, clip);
    expected.orderPins(order);
  });
  offer("Clear history", 1, expected.mayClear(), async () => {
    const choice = { keepPins: fraction() < 0.7 };
    await library.clear(choice);
    expected.clear(choice);
  });
};

const offerEvents = (offer, { devices, model }) => {
  const { phone, app, tablet, keyboard, store, pass } = devices;
  const { isPro, setPro } = model.at("app");
  const { endUndo } = model.at("keyboard");
  const mayWake = !app.isOpen && (!app.isOnline || model.mayConnect());

  offer("buy or refund", 3, app.isOpen && app.isOnline, async () => {
    await (isPro() ? store.refund() : app.purchases.buy());
    setPro(!isPro());
  });
  offer("the app sleeps", 3, app.isOpen, app.sleep);
  offer("the app dies", 2, true, () => app.kill().then(() => pass(HOLD_MS)));
  offer("the app opens", 10, mayWake, app.open);
  offer("a background sync", 12, mayWake, async () => {
    await app.runRound();
    model.exchange(["keyboard", "app"], app.isOnline && ["app", "cloud"]);
  });
  offer("Full Access", keyboard.isOpen ? 2 : 12, app.isOpen, () =>
    keyboard.toggleFullAccess().then(endUndo),
  );
  for (const { ports, isOnline, setOnline } of [app, tablet])
    offer(
      `${ports.deviceName} network`,
      isOnline ? 2 : 8,
      isOnline || model.mayConnect(),
      () => setOnline(!isOnline),
    );
  offer("Undo lapses", 2, true, () => pass(HOLD_MS));
  offer("40 days pass", 1, true, async () => {
    phone.hide();
    await pass(40 * DAY_MS).then(keyboard.reopen);
  });
};

/** Chooses something that can happen now. `take` makes it happen, to the devices and to the model. */
export const chooseAction = (devices, model, dice) => {
  const { pick } = dice;
  const place = pick([
    "keyboard",
    "tablet",
    devices.app.isOpen ? "app" : "keyboard",
  ]);
  const [real, expected] = [devices[place], model.at(place)];
  // Faults lie where several actions meet on one clip.
  const favourites = [TITLES[0], TITLES[24], TITLES[30]];
  const shown = expected.shown();
  const liked = shown.filter(({ title }) => favourites.includes(title));
  const clip =
    pick(pick([liked, liked, expected.pins(), shown])) ?? pick(shown);
  const title = pick(pick([favourites, TITLES]));

  const choices = [];
  const offer = (name, odds, isPossible, take) => {
    const description = `${name} (${place}, on ${clip?.title}, with ${title})`;
    if (isPossible) choices.push(...Array(odds).fill({ description, take }));
  };
  const moment = { ...dice, devices, model, real, expected, clip, title };
  offerSaves(offer, moment);
  if (real.isOpen) offerClipActions(offer, moment);
  offerEvents(offer, moment);
  return pick(choices);
};
