import { openKeyboard } from "../support/keyboard";

const WORD = "quixzorbly";

const useAndLeave = async (options = {}) => {
  const keyboard = await openKeyboard(options);
  const { type, suggestions, pick, panels, emoji, hide, settle } = keyboard;
  for (let time = 0; time < 3; time += 1) {
    type(WORD);
    const asTyped = suggestions().find(({ word }) => word === WORD);
    if (asTyped) pick(asTyped);
    else type(" ");
  }
  emoji.pick({ text: "🦆" });
  panels.show("clips");
  panels.beginSearch();
  type(WORD);
  hide();
  await settle(60_000);
  return keyboard;
};

const everythingIn = ({ files }) => JSON.stringify([...files]);

test("a typed word is in the keyboard's own store, and in no file outside it", async () => {
  const { host } = await useAndLeave();
  expect(everythingIn(host.learning)).toContain(WORD);
  expect(everythingIn(host.handoff)).toContain("activeSeconds");
  expect(everythingIn(host.handoff)).not.toContain(WORD);
});

test.each([{ isPassword: true }, { isIncognito: true }])(
  "a field with %j leaves no word, count or emoji anywhere",
  async (traits) => {
    const { host, text } = await useAndLeave({ traits });
    expect(text()).toContain(WORD);
    expect(
      everythingIn(host.learning) + everythingIn(host.handoff),
    ).not.toMatch(new RegExp(`${WORD}|activeSeconds|🦆`));
  },
);

test("a password gets no suggestions", async () => {
  const { type, words } = await openKeyboard({ traits: { isPassword: true } });
  type("hel");
  expect(words()).toEqual([]);
});

test.each([
  [false, true],
  [true, false],
])(
  "with the device locked: %s, what was learned shows: %s",
  async (isDeviceLocked, shows) => {
    const { reopen, type, words, panels, settle, emoji } = await useAndLeave();
    await reopen({ isDeviceLocked });
    type(" quixz");
    expect(words().includes(WORD)).toBe(shows);

    panels.show("emoji");
    await settle();
    expect(emoji.getState().recent.length > 0).toBe(shows);
  },
);
