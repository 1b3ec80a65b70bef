import "@jackdaw/common/tests/support/seed";
import fc from "fast-check";
import { startKeyboard } from "./support/keyboardEntry";

/** The first run compiles React Native. */
jest.setTimeout(120_000);

const LETTERS = [..."qwertyuiopasdfghjklzxcvbnm"];
const ON_STRIP = { x: 200, y: 20 };

const start = async (platform) => {
  const { fingers, centreOf, field, act } = await startKeyboard(platform, {
    settings: { autoCorrect: false, adaptive: false },
  });
  const at = {};
  for (const letter of LETTERS) at[letter] = await centreOf(letter);

  const typedBy = async (play) => {
    const { length } = field.text;
    await act(async () => play());
    return field.text.slice(length);
  };
  return { ...fingers, at, typedBy };
};

describe.each(["ios", "android"])("two thumbs on %s", (platform) => {
  test("type in the order that they land, however they overlap and wobble", async () => {
    const { down, move, up, at, typedBy } = await start(platform);
    const the = await typedBy(() => {
      down(["t", at.t]);
      down(["h", at.h]);
      up("t");
      down(["e", at.e]);
      up("h");
      up("e");
    });
    expect(the).toBe("the");

    const press = fc.record({
      letter: fc.constantFrom(...LETTERS),
      /** How many later fingers land before this one lifts. */
      outlasts: fc.nat(2),
      wobbles: fc.boolean(),
    });
    const play = (presses) =>
      presses.forEach(({ letter, wobbles }, turn) => {
        down([turn, at[letter]]);
        if (wobbles) move(turn, { ...at[letter], x: at[letter].x + 2 });
        presses.forEach(({ outlasts }, finger) => {
          if (Math.min(finger + outlasts, presses.length - 1) === turn)
            up(finger);
        });
      });
    await fc.assert(
      fc.asyncProperty(fc.array(press, { minLength: 2 }), async (presses) => {
        expect(await typedBy(() => play(presses))).toBe(
          presses.map(({ letter }) => letter).join(""),
        );
      }),
      { numRuns: 40 },
    );
  });

  test("type nothing for the one that lands on the strip", async () => {
    const { down, up, at, typedBy } = await start(platform);
    const typed = await typedBy(() => {
      down(["o", at.o], ["stray", ON_STRIP]);
      up("o");
      down(["k", at.k]);
      up("stray");
      up("k");
    });
    expect(typed).toBe("ok");
  });
});

test("on iOS a key counts though a finger landed on the strip in the same frame", async () => {
  const { down, up, at, typedBy } = await start("ios");
  const typed = await typedBy(() => {
    down(["stray", ON_STRIP], ["g", at.g]);
    up("stray");
    up("g");
  });
  expect(typed).toBe("g");
});
