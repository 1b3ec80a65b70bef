import { fieldReporting } from "@jackdaw/dev/src/fakes/fieldReporting";
import fc from "fast-check";
import { openKeyboard } from "../support/keyboard";

const silent = {
  ...fieldReporting.android,
  describe: ({ text }) => ({
    before: null,
    selected: "",
    after: null,
    hasText: text !== "",
  }),
};

describe.each(["ios", "android"])("on %s", (platform) => {
  const steps = ["🇫🇷🇯🇵👍🏽", "🇫🇷🇯🇵", "🇫🇷", ""];
  const text = "🇫🇷🇯🇵👍🏽👩‍💻";

  test("Backspace removes one whole emoji", async () => {
    const keyboard = await openKeyboard({ platform, text });
    for (const left of steps) {
      keyboard.type("⌫");
      expect(keyboard.text()).toBe(left);
    }
  });

  test("the cursor slides over one whole emoji", async () => {
    const { drag, at, beforeCursor } = await openKeyboard({ platform, text });
    for (const left of steps) {
      drag(at(" "), at(" ", -25));
      expect(beforeCursor()).toBe(left);
    }
  });

  test("a word is not corrected once the cursor has been put elsewhere", async () => {
    const { type, setText, text } = await openKeyboard({
      platform,
      text: "keep ",
    });
    type("teh");
    setText("keep| teh");
    type(",");
    expect(text()).toBe("keep, teh");
  });

  test("a cleared field brings back the clips and the capital", async () => {
    const { type, setText, state, settle } = await openKeyboard({
      platform,
      traits: { capitalization: "sentences" },
    });
    type("hello");
    setText("");
    await settle();
    expect(state()).toMatchObject({ shift: "once", offer: { kind: "clips" } });
  });
});

test("with no context, only a word whose start we typed is corrected", async () => {
  const { type, text } = await openKeyboard({
    reporting: silent,
    text: "example.com/",
  });
  type("teh teh ");
  expect(text()).toBe("example.com/teh the ");
});

test("a tap elsewhere that is only ever reported stale costs no text", async () => {
  let frozen = null;
  const { type, clock, setText, text, words } = await openKeyboard({
    text: "keep ",
    reporting: {
      describe: (state) => fieldReporting.ios.describe(frozen ?? state),
    },
  });
  type("teh");
  clock.advance(1_000);
  frozen = { text: "keep teh", start: 8, end: 8 };
  setText("keep| teh");
  clock.advance(0);

  expect(words()).toEqual([]);
  type(",");
  expect(text()).toBe("keep, teh");
});

test("late and cut reports give the same text at any speed as prompt and whole ones", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.constantFrom("teh", "a", "dont", " ", " ", ".", ",", "\n", "⌫", "⌫"),
      ),
      fc.constantFrom("ios", "android"),
      fc.integer({ min: 0, max: 40 }),
      async (keys, platform, gapMs) => {
        const field = {
          text: "Well now, so ",
          traits: { capitalization: "sentences" },
        };
        const calm = await openKeyboard({ platform: "android", ...field });
        const hurried = await openKeyboard({ platform, ...field });
        calm.type(keys.join(""));
        hurried.type(keys.join(""), gapMs);
        expect(hurried.text()).toBe(calm.text());
      },
    ),
    { numRuns: 40 },
  ));

test("without Backspace, the text that was there survives whatever is typed", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("te", "Hi. teh", "x/", "👍🏽", "one\n"),
      fc.array(fc.constantFrom("h", "teh", " ", " ", ".", "\n")),
      fc.constantFrom(fieldReporting.ios, fieldReporting.android, silent),
      async (before, keys, reporting) => {
        const { type, text } = await openKeyboard({
          reporting,
          text: `${before}| end`,
        });
        type(keys.join(""), 10);
        expect(text().slice(0, before.length)).toBe(before);
        expect(text()).toMatch(/ end$/);
      },
    ),
    { numRuns: 40 },
  ));

test("whatever the keyboard asks to remove is really there", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom("⌫", "⌫⌫⌫⌫⌫⌫", "teh ", "a", -60, 40, "pick"),
          fc.constantFrom(0, 20, 35, 200, 600),
        ),
        { minLength: 4 },
      ),
      fc.constantFrom("ios", "android"),
      async (steps, platform) => {
        const keyboard = await openKeyboard({
          platform,
          text: "One fine 👍🏽 day. We met.\nSo. It w|ent well. Yes",
        });
        const { host, type, drag, at, clock, suggestions, pick } = keyboard;
        const { replace } = host.field;
        host.field.replace = (expected, inserted) => {
          expect(keyboard.beforeCursor().endsWith(expected)).toBe(true);
          replace(expected, inserted);
        };

        for (const [step, gapMs] of steps) {
          if (typeof step === "number") drag(at(" "), at(" ", step));
          else if (step !== "pick") type(step, gapMs);
          else {
            clock.advance(100 + gapMs);
            suggestions().slice(-1).forEach(pick);
          }
        }
      },
    ),
    { numRuns: 120 },
  ));
