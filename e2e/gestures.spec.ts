import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { createFinger } from "./support/finger";
import { expect, test as base } from "./support/history";
import { stopLongPresses, stopTime } from "./support/time";

const DELETE = -130;
const IBAN = "DE89 3704 0044 0532 0130 07";

const test = base.extend({
  finger: async ({ page, hasTouch }, use) =>
    use(await createFinger(page, hasTouch)),

  /** Under the other app, with its tray open on two clips. */
  keyboard: async ({ page, phone, history }, use) => {
    await history.save(IBAN, "blue door");
    await phone.showOtherApp();
    const keyboard = driveKeyboard(page);
    const field = await keyboard.openOn();
    await keyboard.button("Clips").click();
    await expect(keyboard.tiles).toHaveCount(2);
    await use({ ...keyboard, field });
  },
});

/** Keeps every query from the database until the handle's function is called. */
const stallDatabase = (page) =>
  page.evaluateHandle(() => {
    const { postMessage } = MessagePort.prototype;
    const stalled = [];
    MessagePort.prototype.postMessage = function (message, ...rest) {
      const send = () => postMessage.call(this, message, ...rest);
      // React schedules its work with empty messages.
      return message ? stalled.push(send) : send();
    };
    return () => {
      MessagePort.prototype.postMessage = postMessage;
      stalled.forEach((send) => send());
    };
  });

for (const hasTouch of [false, true])
  test.describe(hasTouch ? "by touch" : "by mouse", () => {
    test.use({ hasTouch });

    for (const isLong of [true, false])
      test(`a gesture in a ${isLong ? "long" : "short"} history acts on the clip that it landed on`, async ({
        page,
        phone,
        history,
        finger,
      }) => {
        const { row, rows, toast } = history;
        const arrive = async (text) => {
          await phone.copy(text);
          await phone.button("Paste").dispatchEvent("click");
          await expect(rows.first()).toContainText(text);
        };
        const swipeAway = () => finger.slide(DELETE).then(finger.lift);
        const landBeforeGone = async (deleted, next) => {
          const resume = await stallDatabase(page);
          await finger.land(row(deleted));
          await swipeAway();
          await finger.land(row(next));
          await resume.evaluate((run) => run());
          await expect(row(deleted)).toHaveCount(0);
        };
        if (isLong) {
          await phone.loadSamples(1_000);
          await phone.buyPro();
        }
        await stopTime(page);
        await stopLongPresses(page);
        for (const name of "EDCBA") await arrive(`tree ${name}`);

        await landBeforeGone("tree A", "tree B");
        await swipeAway();
        await expect(rows.first()).toContainText("tree C");

        await landBeforeGone("tree C", "tree D");
        await finger.lift();
        await expect.poll(phone.readClipboard).toBe("tree D");

        await finger.land(row("tree E"));
        await finger.slide(DELETE);
        await arrive("tree F");
        await expect(row("Delete").first()).toContainText("tree E");
        await finger.lift();
        await expect(row("tree E")).toHaveCount(0);

        await expect(toast).toContainText("Deleted 4 clips");
        await phone.button("Undo").click();
        await expect(row(/tree [A-F]/)).toContainText(
          [..."FABCDE"].map((name) => `tree ${name}`),
        );
      });

    test("a tap in the tray pastes the clip that it landed on", async ({
      page,
      phone,
      keyboard,
      finger,
    }) => {
      await stopLongPresses(page);
      await finger.land(keyboard.tile("blue door"));
      await phone.copy("newcomer");
      await keyboard.button("Save clipboard").dispatchEvent("click");
      await expect(keyboard.tiles).toHaveCount(3);
      await finger.lift();
      await expect(keyboard.field).toHaveValue("blue door");
    });

    test("a double tap in the app is one action", async ({
      page,
      phone,
      history,
      finger,
    }) => {
      await history.save("alder", "birch");
      await stopTime(page);
      await history.open(history.row("alder"));
      await finger.doubleTap(phone.button("Pin"));
      await expect(phone.button("Unpin")).toBeVisible();

      await finger.doubleTap(phone.button("Delete"));
      await expect(history.toast).toContainText("Deleted “alder”");
      await expect(history.rows).toHaveText([/birch/]);
    });

    test("a double tap in the keyboard pastes once, and cuts nothing off", async ({
      phone,
      keyboard,
      finger,
    }) => {
      const { button, tile, field } = keyboard;
      await keyboard.hold(tile(IBAN));
      await finger.doubleTap(button("Paste"));
      await expect(field).toHaveValue(IBAN);

      await button("Search clips").click();
      await finger.doubleTap(button("End search"));
      await button("Search clips").click();
      await finger.doubleTap(button("blue door"));
      await expect(field).toHaveValue(`${IBAN}blue door`);

      await phone.copy(" ajar");
      await finger.doubleTap(button("Keys"));
      await finger.doubleTap(button("Paste copied text"));
      await expect(field).toHaveValue(`${IBAN}blue door ajar`);
    });

    test("a double tap on Pin, Delete or Undo saves and pastes nothing", async ({
      page,
      phone,
      keyboard,
      finger,
    }) => {
      const { button, tile, tiles, field } = keyboard;
      await stopTime(page);
      await phone.copy("not to be saved");
      await expect(tiles).toHaveCount(3);
      for (const name of ["Pin", "Delete"]) {
        await keyboard.hold(tile(IBAN));
        await finger.doubleTap(button(name));
      }
      await expect(tiles).toHaveText([/copied text/, /blue door/]);

      await button("Keys").click();
      await finger.doubleTap(button("Undo"));
      await button("Clips").click();
      await expect(tiles).toHaveText([/copied text/, /DE89/, /blue door/]);
      await expect(field).toHaveValue("");
    });

    test("keys, Backspace and emoji take every tap", async ({
      page,
      keyboard,
      finger,
    }) => {
      const { button, key, field, root } = keyboard;
      await keyboard.tile("blue door").click();
      await finger.doubleTap(button("Backspace"));
      await expect(field).toHaveValue("blue do");

      // The lower edge of a button, and at once the top of the key under it.
      const { x, y, height } = await button("Keys").boundingBox();
      for (const down of [height - 4, height + 10])
        await (hasTouch
          ? page.touchscreen.tap(x + 22, y + down)
          : page.mouse.click(x + 22, y + down));
      await finger.doubleTap(key("o"));
      await expect(field).toHaveValue("blue doqoo");

      await finger.doubleTap(button("Emoji"));
      await expect(
        root.getByRole("tab", { selected: true }),
      ).toHaveAccessibleName("Smileys");
      await finger.doubleTap(button("grinning face"));
      await expect(field).toHaveValue("blue doqoo😀😀");
    });
  });

test("a double click still selects a word", async ({ page, history }) => {
  const selected = () => page.evaluate(() => String(getSelection()));
  await history.save("marmalade");
  await history.search.fill("marmalade");
  await history.search.dblclick({ position: { x: 60, y: 20 } });
  expect(await selected()).toBe("marmalade");
});
