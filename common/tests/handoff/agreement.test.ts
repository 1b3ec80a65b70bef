import fc from "fast-check";
import {
  clipIn,
  intercepted,
  longText,
  openPhone,
  settled,
} from "../support/handoff";
import { numbered, openLibrary } from "../support/library";

const TEXTS = [
  ...numbered(28).map((text) => `${text}.`),
  longText("x"),
  longText("y"),
];

const step = fc.record({
  action: fc.constantFrom(
    "save",
    "save",
    "togglePin",
    "togglePin",
    "undoneUnpin",
    "delete",
    "undoneDelete",
    "wait",
  ),
  text: fc.oneof(
    fc.constantFrom(...TEXTS),
    fc.constantFrom(...TEXTS.slice(-4)),
  ),
  meanwhile: fc.constantFrom(
    "nothing",
    "nothing",
    "nothing",
    "appRuns",
    "keyboardReopens",
  ),
});

const outline = (clips) =>
  clips.map(({ preview, kind, pinnedAt }) => [
    preview,
    kind,
    pinnedAt !== null,
  ]);

/** Does the step in the keyboard, and straight on a library that never sees a keyboard. */
const perform = async (
  { action, text, beforeUndo },
  tray,
  phone,
  { library, clock },
) => {
  if (action === "wait")
    return [phone.clock, clock].forEach(({ advance }) => advance(4_000));
  if (action === "save")
    return Promise.all([phone.saveWith(tray, text), library.saveText(text)]);

  const clip = clipIn(tray, text.slice(0, 10));
  if (!clip) return undefined;
  const { id } = (await library.list()).clips.find(
    ({ hash }) => hash === clip.hash,
  );
  // The offer of an earlier step lapses, so that Undo takes back only this one.
  tray.toasts.clear();
  const isPinned = clip.pinnedAt !== null;
  if (action === "delete")
    return Promise.all([tray.remove([clip]), library.remove([id])]);
  if (action === "togglePin")
    return Promise.all([
      tray.togglePin(clip, () => undefined),
      isPinned ? library.unpin(id) : library.pin(id),
    ]);
  if (action === "undoneDelete") await tray.remove([clip]);
  else if (isPinned) await tray.togglePin(clip);
  await beforeUndo();
  return tray.undo();
};

test("keyboard and app agree with a plain library, however their file calls interleave", async () => {
  const scenario = fc.record({
    isPro: fc.boolean(),
    known: fc.constantFrom(0, 27),
    steps: fc.array(step, { minLength: 10, maxLength: 50, size: "max" }),
    delays: fc.infiniteStream(fc.nat(40)),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async ({ isPro, known, steps, delays }) => {
      const [phone, plain] = [
        await openPhone({ isPro }),
        await openLibrary({ isPro }),
      ];
      for (const { saveAll } of [phone, plain])
        await saveAll(...TEXTS.slice(0, known));
      const expected = async () => outline((await plain.library.list()).clips);
      const folder = intercepted(phone.folder, async () => {
        for (let turns = delays.next().value; turns > 0; turns -= 1) await null;
      });
      phone.activity.setState({ isActive: false });
      const app = await phone.startApp({ folder });
      const keyboard = phone.startKeyboard({ handoff: folder });
      let tray = await keyboard.open();

      for (const { meanwhile, ...what } of steps) {
        if (meanwhile === "keyboardReopens") tray = await keyboard.open();
        if (meanwhile === "appRuns") void app.refresh();
        const beforeUndo = () => meanwhile === "appRuns" && app.refresh();
        await perform({ ...what, beforeUndo }, tray, phone, plain);
        expect(outline(tray.getState().clips)).toEqual(await expected());
      }

      await keyboard.hide();
      await app.refresh();
      await settled();
      expect(outline((await phone.library.list()).clips)).toEqual(
        await expected(),
      );
      expect(outline((await keyboard.open()).getState().clips)).toEqual(
        await expected(),
      );
      expect(phone.inboxNames()).toEqual([]);
    }),
    { numRuns: 15 },
  );
});
