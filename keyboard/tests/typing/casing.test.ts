import { openKeyboard } from "../support/keyboard";

test.each([
  ["uppercase", "straße", "STRASSE"],
  ["capitalized", "don't STOP", "Don't Stop"],
  ["capitalized", "(élan) on the 2nd", "(Élan) On The 2nd"],
  ["uppercase", "it costs $4.50 today", "IT COSTS $4.50 TODAY"],
  ["uppercase", "wow!!", "WOW!!"],
  ["uppercase", '"see example.com." ', '"SEE EXAMPLE.COM." '],
  ["lowercase", "QUIET, Please!", "quiet, please!"],
])("%s turns %j into %j", async (style, selected, changed) => {
  const { state, changeCase, text } = await openKeyboard({
    text: `aB |${selected}| Cd`,
  });
  expect(state().offer.kind).toBe("case");
  changeCase(style);
  expect(text()).toBe(`aB ${changed} Cd`);
});

test.each([
  ["ios", false, "One. Two. 👍"],
  ["android", true, "ONE. TWO. 👍"],
])(
  "on %s, a change to several sentences is offered: %s",
  async (platform, isOffered, result) => {
    const { state, changeCase, text } = await openKeyboard({
      platform,
      text: "|One. Two. 👍|",
    });
    expect(state().offer.kind === "case").toBe(isOffered);
    changeCase("uppercase");
    expect(text()).toBe(result);
  },
);
