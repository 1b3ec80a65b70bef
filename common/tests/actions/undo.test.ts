import { createClipActions } from "@jackdaw/common/actions/clipActions";
import { createToasts } from "@jackdaw/common/actions/toasts";
import { HOLD_MS, UNDO_MS } from "@jackdaw/common/clips/limits";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import fc from "fast-check";
import { openPhone, settled } from "../support/handoff";
import { numbered } from "../support/library";

const ALL = { limit: 10_000 };

const inHistory = ({ library, clock }) => {
  const toasts = createToasts(clock);
  const shown = async () => (await library.list({}, ALL)).clips;
  return { ...createClipActions(library, toasts), toasts, shown };
};

const inKeyboard = async (phone) => {
  const tray = await phone.startKeyboard().open();
  const shown = () => tray.refresh().then(() => tray.getState().clips);
  return { ...tray, shown };
};

const besideApp = (phone) => phone.startApp().then(() => inKeyboard(phone));

describe.each([
  ["in the history", inHistory],
  ["in the keyboard", inKeyboard],
  ["in the keyboard, with the app open", besideApp],
])("%s", (_, connect) => {
  /** A free user's clips, oldest first. The first few are pinned. */
  const start = async (texts, pinCount = 0) => {
    const phone = await openPhone();
    const ids = await phone.saveAll(...texts);
    for (const id of ids.slice(0, pinCount)) await phone.library.pin(id);
    await phone.inApp(() => phone.setPro(false));

    const { toasts, shown, ...actions } = await connect(phone);
    const on = (act) => async (text) => {
      const clip = (await shown()).find(({ preview }) => preview === text);
      if (clip) await act(clip);
      await wait(1_000);
    };
    const wait = async (ms) => {
      phone.clock.advance(ms);
      await phone.library.tidy();
      await settled();
    };
    return {
      phone,
      wait,
      undo: () => actions.undo().then(() => wait(1_000)),
      remove: on((clip) => actions.remove([clip])),
      togglePin: on((clip) => actions.togglePin(clip, () => undefined)),
      offer: () => toasts.getState().undo?.message,
      news: () => toasts.getState().news?.message,
      /** A star marks a pin. */
      list: async () =>
        (await shown()).map(
          (clip) => clip.preview + (clip.pinnedAt ? "*" : ""),
        ),
    };
  };

  test("one Undo restores a run of deletes, however long the run took", async () => {
    const { remove, wait, undo, offer, list } = await start([..."abcd"], 1);
    const offers = [];
    for (const text of "abc") {
      await remove(text);
      await wait(UNDO_MS - 1_001);
      offers.push(offer());
    }
    expect(offers).toEqual([
      "Deleted “a”",
      "Deleted 2 clips",
      "Deleted 3 clips",
    ]);

    await Promise.all([undo(), undo()]);
    await wait(2 * HOLD_MS);
    expect(await list()).toEqual(["a*", "d", "c", "b"]);
  });

  test("Undo outlasts other news, and lapses after its own time", async () => {
    const { remove, togglePin, wait, undo, offer, news, list } = await start([
      ..."abc",
    ]);
    await remove("a");
    await togglePin("b");
    expect([offer(), news()]).toEqual(["Deleted “a”", "Clip pinned"]);

    await wait(UNDO_MS - 2_000);
    expect(offer()).toBeUndefined();
    await remove("c");
    await undo();
    expect(await list()).toEqual(["b*", "c"]);
  });

  test("pins kept from before a refund get their places back", async () => {
    const { remove, togglePin, undo, offer, list } = await start(
      numbered(120),
      5,
    );
    const before = await list();
    await togglePin("clip 2");
    await remove("clip 4");
    expect(offer()).toBe(
      "Deleted “clip 4” · Unpinned and moved to your older clips: “clip 2”",
    );

    await undo();
    expect(await list()).toEqual(before);
  });

  test.each(["remove", "togglePin"])(
    "undoing %s gives no fourth pin, and says so",
    async (action) => {
      const user = await start([..."abcd"], 3);
      await user[action]("a");
      await user.togglePin("d");
      await user.undo();

      expect(await user.list()).toEqual(["d*", "c*", "b*", "a"]);
      expect(user.news()).toBe("Not pinned again: your pins are all in use");
    },
  );

  test.each(["remove", "togglePin"])(
    "undoing %s gives no fourth pin, wherever the third has been moved",
    async (action) => {
      const { phone, ...user } = await start([..."abcd"], 3);
      await user[action]("a");
      await user.togglePin("d");
      await phone.inApp(async () => {
        const [d, , b] = (await phone.library.list()).clips;
        await phone.library.movePin(d.id, b.id);
      });
      await user.undo();

      expect(await user.list()).toEqual(["c*", "b*", "d*", "a"]);
    },
  );

  test("pinning a clip again leaves nothing to undo", async () => {
    const { togglePin, offer } = await start(["a"], 1);
    await togglePin("a");
    expect(offer()).toBe("Unpinned “a”");
    await togglePin("a");
    expect(offer()).toBeUndefined();
  });

  test.each([
    ["{{name}} $& $t(clip.pin)", "{{name}} $& $t(clip.pin)"],
    ["👩‍💻".repeat(30), `${"👩‍💻".repeat(24)}…`],
  ])("the offer names %s", async (text, name) => {
    const { remove, offer } = await start([text]);
    await remove(text);
    expect(offer()).toBe(`Deleted “${name}”`);
  });

  test("after any run of changes, Undo has lost no clip and passed no limit", async () => {
    const step = fc.tuple(
      fc.constantFrom("remove", "togglePin"),
      fc.constantFrom(..."abcde"),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 3, maxLength: 5 }),
        async (steps) => {
          const user = await start([..."abcde"], 3);
          for (const [action, text] of steps) await user[action](text);
          await user.undo();
          await user.wait(2 * HOLD_MS);
          await user.phone.inApp();

          const list = await user.list();
          const pins = await user.phone.previews({ pinnedOnly: true });
          expect(await user.phone.previews()).toEqual(
            list.map(([text]) => text),
          );
          expect(list).toHaveLength(5);
          expect(pins.length).toBeLessThanOrEqual(FREE_PINS);
        },
      ),
      { numRuns: 20 },
    );
  });
});

test("thousands of clips go and come back in one change each", async () => {
  const phone = await openPhone();
  const copies = numbered(3_000).map((text, at) => ({
    id: text,
    at,
    content: { kind: "text", text, hash: text, byteSize: text.length },
  }));
  await phone.database.write((db) =>
    phone.library.editorIn(db).saveAll(copies),
  );
  const { remove, undo, toasts, shown } = inHistory(phone);
  const before = await shown();
  const onChange = jest.fn();
  phone.library.onChange(onChange);

  await remove(before.slice(1));
  expect(toasts.getState().undo.message).toBe("Deleted 2,999 clips");
  expect(await phone.previews({ search: "clip" })).toEqual(["clip 3000"]);
  await undo();
  expect(await shown()).toEqual(before);
  expect(onChange).toHaveBeenCalledTimes(2);
});
