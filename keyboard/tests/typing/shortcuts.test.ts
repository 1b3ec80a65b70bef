import { openKeyboard } from "../support/keyboard";

const REPLACEMENTS = Object.entries({
  omw: "on my way",
  em: "ada@example.com",
  "@@": "ada@example.org",
  ";home": "12 Ash Row\nLeeds",
  will: "Will",
}).map(([shortcut, phrase]) => ({ shortcut, phrase }));

const open = (options = {}) =>
  openKeyboard({
    alter: (host) => ({ ...host, textReplacements: async () => REPLACEMENTS }),
    ...options,
  });

test.each([
  ["omw ", "on my way ", {}],
  ["(omw), ok", "(on my way), ok", {}],
  ["mail @@ or ;home.", "mail ada@example.org or 12 Ash Row\nLeeds.", {}],
  ["them x.com/omw we will ", "them x.com/omw we will ", {}],
  ["omw ⌫omw ", "omw omw ", {}],
  ["omw ", "on my way ", { settings: { autoCorrect: false } }],
  ["omw ", "on my way ", { hasFullAccess: false }],
  [
    "omw. em ",
    "On my way. ada@example.com ",
    { traits: { capitalization: "sentences" } },
  ],
  [" ", "omw ", { text: "omw" }],
  ["@@ ", "@@ ", { isDeviceLocked: true }],
  ["omw ", "omw ", { traits: { isPassword: true } }],
  ["omw ", "omw ", { traits: { kind: "url" } }],
])("%j gives %j with %j", async (keys, expected, options) => {
  const { type, text } = await open(options);
  type(keys);
  expect(text()).toBe(expected);
});

test.each([
  ["correction", "on my way "],
  ["typed", "omw "],
])("the strip offers the %s form", async (wanted, expected) => {
  const { type, text, suggestions, pick } = await open();
  type("omw");
  pick(suggestions().find(({ role }) => role === wanted));
  expect(text()).toBe(expected);
});

test("Send sends the phrase, and nothing of it is stored", async () => {
  const { type, sent, hide, settle, host } = await open({
    traits: { returnKey: "send" },
  });
  type("omw omw\n");
  hide();
  await settle(60_000);

  expect(sent).toEqual(["on my way on my way"]);
  expect([...host.learning.files].join()).not.toContain("omw");
});
