import { followLinks } from "@jackdaw/app/src/features/History/services/followLinks";
import { createSignal } from "@jackdaw/common/system/signal";
import { createLinks } from "@jackdaw/dev/src/device/links";
import fc from "fast-check";

const SAVE = "jackdaw://save";

const launch = (url) => {
  const links = createLinks();
  const changed = createSignal();
  const save = jest.fn();
  let isActive = false;
  links.send(url);
  const stop = followLinks(
    {
      links,
      lifecycle: { isActive: () => isActive, onChange: changed.subscribe },
    },
    { save },
  );
  const setActive = (value) => {
    isActive = value;
    changed.emit();
  };
  return { send: links.send, setActive, save, stop };
};

const isSaveLink = (url) => {
  const { setActive, save } = launch(url);
  setActive(true);
  return save.mock.calls.length > 0;
};

test("a link that launches the app waits for focus, and saves once", () => {
  const { setActive, save } = launch(SAVE);
  expect(save).not.toHaveBeenCalled();

  // The system's paste prompt takes the focus and gives it back.
  [true, false, true].forEach(setActive);
  expect(save).toHaveBeenCalledTimes(1);
});

test("each link saves while the app runs, and none after it has stopped", () => {
  const { send, setActive, save, stop } = launch("jackdaw://");
  setActive(true);
  [SAVE, "jackdaw://clear", "JACKDAW://Save/"].forEach(send);
  stop();
  send(SAVE);
  expect(save).toHaveBeenCalledTimes(2);
});

test.each([
  "jackdaw://save?text=planted",
  "jackdaw://save/../clear",
  "jackdaw://save\n",
  "jackdaw://save@example.com",
  "https://example.com/jackdaw://save",
  "jac\u212adaw://\u017fave",
])("%j is not the save link", (url) => {
  expect(isSaveLink(url)).toBe(false);
});

test("the link stops being one wherever it is changed", () => {
  const place = fc.nat(SAVE.length);
  const insertion = fc.oneof(
    fc.string(),
    fc.string({ unit: "binary" }),
    fc.webUrl(),
  );
  fc.assert(
    fc.property(place, place, insertion, (start, cut, inserted) => {
      const url = SAVE.slice(0, start) + inserted + SAVE.slice(start + cut);
      expect(isSaveLink(url)).toBe(
        [SAVE, `${SAVE}/`].includes(url.toLowerCase()),
      );
    }),
    { numRuns: 2_000 },
  );
});
