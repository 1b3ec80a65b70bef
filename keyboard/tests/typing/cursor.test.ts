import { createFakePhone } from "@jackdaw/dev/src/fakes/fakePhone";
import { createFieldEditor } from "@jackdaw/keyboard/src/engine/text/fieldEditor";
import fc from "fast-check";
import { openKeyboard } from "../support/keyboard";

const segmenter = new Intl.Segmenter();
const edgesOf = (text: string) => [
  ...Array.from(segmenter.segment(text), ({ index }) => index),
  text.length,
];

/** All its steps come in one event, before any report. */
const flick = ({ surface, at }, steps: number) => {
  surface.down(0, at(" "));
  surface.up(0, at(" ", Math.sign(steps) * 16 + steps * 8));
};

describe.each(["ios", "android"])("on %s", (platform) => {
  test.each([
    ["a |cat", "teh ", "a the cat"],
    ["|cat", "teh ", "the cat"],
    ["Hi. |Now", "teh,", "Hi. the,Now"],
    ["a c|at", "teh ", "a cteh at"],
  ])("in %j, %j gives %j", async (text, keys, result) => {
    const keyboard = await openKeyboard({ platform, text });
    keyboard.type(keys);
    expect(keyboard.text()).toBe(result);
  });

  test("letters put in front of a word are not corrected by Send", async () => {
    const { type, sent } = await openKeyboard({
      platform,
      text: "in |ran",
      traits: { returnKey: "send" },
    });
    type("teh\n");
    expect(sent).toEqual(["in tehran"]);
  });

  test.each([
    ["the wr|old is", "the world is"],
    ["the w|rold.", "the world."],
    ["the 'wrol|d'", "the 'world'"],
  ])("a cursor inside %j offers the whole word", async (text, result) => {
    const keyboard = await openKeyboard({ platform, text });
    keyboard.pick(keyboard.suggestions().find(({ word }) => word === "world"));
    expect(keyboard.text()).toBe(result);
  });

  test.each([0, 2_000])(
    "a tap into a half-written message, %d ms after the keyboard opened, leaves all help on",
    async (ms) => {
      const { clock, setText, type, words, text } = await openKeyboard({
        platform,
        text: "|see you tomorr",
      });
      clock.advance(ms);
      setText("see you tomorr|");
      clock.advance(0);
      expect(words()).toContain("tomorrow");
      type("ow at teh ");
      expect(text()).toBe("see you tomorrow at the ");
    },
  );

  test.each([
    ["a👩‍💻\nb|", -3, "a"],
    ["|a\n👩‍💻b", 3, "a\n👩‍💻"],
    ["a🇫🇷👍🏽! b|", -5, "a"],
  ])(
    "in %j, a quick slide by %d ends after %j",
    async (text, steps, before) => {
      const keyboard = await openKeyboard({ platform, text });
      flick(keyboard, steps);
      keyboard.clock.advance(200);
      expect(keyboard.beforeCursor()).toBe(before);
    },
  );

  const TEXT = "Hi 👩‍💻\n🇫🇷🇯🇵 we met.| 👍🏽 Oh! e\u0301h\n\n😀";
  const place = fc.nat(60);
  const actions = (...keys: string[]) =>
    fc.array(
      fc.tuple(
        fc.oneof(
          fc.constantFrom(...keys),
          fc.constantFrom(-9, -4, -1, 1, 3, 9),
          fc.oneof(fc.tuple(place), fc.tuple(place, place)),
        ),
        fc.constantFrom(0, 10, 35, 200, 600),
      ),
      { minLength: 6, maxLength: 16 },
    );

  /** Puts the cursor at one place, or selects between two. A finger needs a moment to get there. */
  const tapText = ({ text, setText, clock }, places: number[]) => {
    clock.advance(100);
    const edges = edgesOf(text());
    const [start, end = start] = places
      .map((each) => edges[each % edges.length])
      .sort((a, b) => a - b);
    setText(
      `${text().slice(0, start)}|${text().slice(start, end)}|${text().slice(end)}`,
    );
  };

  test("typing, sliding and tapping never split a character", () =>
    fc.assert(
      fc.asyncProperty(
        actions("⌫", "⌫⌫⌫⌫", "teh ", "x", "\n", "{you}.", "👍🏽"),
        async (steps) => {
          const keyboard = await openKeyboard({ platform, text: TEXT });
          for (const [action, gapMs] of steps) {
            if (typeof action === "string") keyboard.type(action, 0);
            else if (typeof action === "number") flick(keyboard, action);
            else tapText(keyboard, action);
            keyboard.clock.advance(gapMs);
            expect(keyboard.text().isWellFormed()).toBe(true);
            expect(edgesOf(keyboard.text())).toContain(
              keyboard.beforeCursor().length,
            );
          }
        },
      ),
      { numRuns: 50 },
    ));

  test("nor do they make the keyboard's copy of the text contradict the field", () =>
    fc.assert(
      fc.property(
        actions("⌫", "⌫⌫⌫⌫", "so ", "x", "\n", ". ", "😀"),
        (steps) => {
          const phone = createFakePhone({ platform, text: TEXT });
          const { field, onSession } = phone.host;
          let editor;
          phone.show();
          onSession(({ context }) => {
            editor = createFieldEditor(field, phone.clock, context);
          });
          field.onContext((report) => editor.hear(report, () => undefined));

          for (const [action, gapMs] of steps) {
            if (typeof action === "number")
              for (let step = 0; step < Math.abs(action); step++)
                editor.step(Math.sign(action));
            else if (typeof action !== "string") tapText(phone, action);
            else
              for (const key of action)
                (key === "⌫" ? editor.backspace : editor.insert)(key);
            phone.clock.advance(gapMs);

            const { before, after } = editor.read();
            expect([
              phone.beforeCursor().endsWith(before),
              phone.afterCursor().startsWith(after ?? ""),
            ]).toEqual([true, true]);
            expect(edgesOf(phone.text())).toContain(
              phone.beforeCursor().length,
            );
          }
        },
      ),
      { numRuns: 300 },
    ));
});
