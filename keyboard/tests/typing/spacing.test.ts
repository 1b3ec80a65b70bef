import fc from "fast-check";
import { openKeyboard } from "../support/keyboard";

const SENTENCES = { traits: { capitalization: "sentences" } };

/** `<Word>` picks that suggestion. */
const typed = async (keys: string, options = {}) => {
  const keyboard = await openKeyboard({ ...SENTENCES, ...options });
  keys.split(/<(\w+)>/).forEach((part, index) => {
    if (index % 2 === 0) keyboard.type(part);
    else
      keyboard.pick(keyboard.suggestions().find(({ word }) => word === part));
  });
  return keyboard.text();
};

describe.each(["ios", "android"])("on %s", (platform) => {
  test.each([
    [
      "{thanks},i{will}{call}{you}.i{am}{late}",
      "Thanks, I will call you. I am late",
    ],
    ['{he}{said}"{hello}"{and}({left})', 'He said "hello" and (left)'],
    [
      '"{hello},"{she}{said}."{come}."{then}',
      '"Hello," she said. "Come." Then',
    ],
    ["{he}{said}'{hello}'{again}", "He said 'hello' again"],
    ['{he}{is}a"{friend}"', 'He is a "friend"'],
    ["{tomorrow}'s{dogs}'{food}", "Tomorrow's dogs' food"],
    ["{costs}$4.50{or}50%{more}", "Costs $4.50 or 50% more"],
    ["{salt}&{pepper}&oil", "Salt & pepper & oil"],
    ["{love}#{summer}<3", "Love #summer <3"],
    ["{well}-{known}{and}/{or}", "Well-known and/or"],
    ["{wait}...{what}?!{really}", "Wait... what?! Really"],
    ["{thanks}😀😀{see}{you}:)", "Thanks 😀😀 see you :)"],
    ["{hello}Sam,i{saw}Ann.i{think}", "Hello Sam, I saw Ann. I think"],
    ["{about}1,000{or}5,i{think}", "About 1,000 or 5, I think"],
    ["{visit}docs.example.com/?a,b", "Visit docs.example.com/?a,b"],
    ["{so}{am}i.i{mean}i.e.{yes}", "So am I. I mean i.e. yes"],
    ["{google}.com", "Google.com"],
    ["{google}.come", "Google. Come"],
    ["{john}.smith@{gmail}.com", "John.smith@gmail.com"],
    ["{hello}, {you}  {there}\n{now}", "Hello, you. There\nNow"],
    ["{good}{morning}⌫.⌫,i ", "Good, I "],
    ["{file}.x⌫⌫xyz", "File.xyz"],
    ["goog<Google>.com", "Google.com"],
    ["jennif<Jennifer>@x.com", "Jennifer@x.com"],
    ["tomorr<Tomorrow>'s", "Tomorrow's"],
    ['"tomorr<Tomorrow>"a', '"Tomorrow" a'],
    ["tomorr<Tomorrow>(a", "Tomorrow (a"],
    ["tomorr<Tomorrow>.a", "Tomorrow. A"],
    ["tomorr<Tomorrow>\na", "Tomorrow\nA"],
    ["thank <you>{again}", "Thank you again"],
    ["a,b(c)&d", "A,b(c)&d"],
  ])("%j gives %j", async (keys, text) => {
    expect(await typed(keys, { platform })).toBe(text);
  });

  test.each([
    ["I like |dogs", "{big}", "I like big dogs"],
    ["I like| dogs", "{big}", "I like big dogs"],
    ["I like |dogs", "{big},{brown}", "I like big, brown dogs"],
    ["I like |dogs", "{big} ", "I like big dogs"],
    ["I like |dogs", "{big}⌫", "I like dogs"],
    ["I like |dogs", "enormo<enormous>", "I like enormous dogs"],
    ["I like (|).", "{dogs}", "I like (dogs)."],
  ])("in %j, %j gives %j", async (text, keys, result) => {
    expect(await typed(keys, { platform, text })).toBe(result);
  });
});

test("marks among swiped words are all kept in order, and no space is doubled", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          fc.constant("{people}"),
          fc.constantFrom(...".,!?\"'()$%&@#-/:*5😀"),
        ),
      ),
      async (keys) => {
        const text = await typed(keys.join(""));
        expect(text).not.toContain("  ");
        expect(text.toLowerCase().replaceAll(" ", "")).toBe(
          keys.join("").replace(/[{}]/g, ""),
        );
      },
    ),
    { numRuns: 40 },
  ));
