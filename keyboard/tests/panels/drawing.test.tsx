import { titleOf } from "@jackdaw/common/clips/preview";
import { Keyboard } from "@jackdaw/keyboard/src/ui/Keyboard";
import { act, create } from "react-test-renderer";
import { createSpiedPhone } from "../support/keyboard";

jest.mock("@jackdaw/common/clips/preview", () => {
  const preview = jest.requireActual("@jackdaw/common/clips/preview");
  return { ...preview, titleOf: jest.fn(preview.titleOf) };
});

// Drawn by React Native's own components, which the browser tests never run.
const draw = async (facts = {}) => {
  const phone = createSpiedPhone({ text: "a " });
  let renderer;
  await act(() => void (renderer = create(<Keyboard host={phone.host} />)));

  const views = (matches) =>
    renderer.root.findAll(
      (node) => typeof node.type === "string" && matches(node),
    );
  const named = (name: string) =>
    renderer.root.findAll(({ props }) => props["aria-label"] === name)[0];
  const run = (step) =>
    act(async () => {
      await step();
      await new Promise(setImmediate);
      phone.clock.advance(0);
    });

  await run(() => phone.show(facts));
  await run(() =>
    named("Jackdaw keyboard").props.onLayout({
      nativeEvent: { layout: { width: 400 } },
    }),
  );

  /** The keys begin 48 pt down the page. */
  const touch = (handler: string, x: number, y: number) => {
    const finger = {
      identifier: 1,
      locationX: x,
      locationY: y,
      pageX: x,
      pageY: y + 48,
    };
    const [surface] = views(({ props }) => props.onTouchMove);
    return run(() =>
      surface.props[handler]({
        nativeEvent: { ...finger, changedTouches: [finger] },
      }),
    );
  };
  const texts = () => views(({ type }) => type === "Text");

  return {
    ...phone,
    views,
    named,
    run,
    touch,
    texts,
    count: (text: string) =>
      texts().filter(({ props }) => props.children === text).length,
  };
};

test("a key press redraws no other key", async () => {
  const { views, touch, text } = await draw();
  const keys = views(({ props }) => props.onAccessibilityTap);
  const drawing = (key) => key.findAll(() => true).map(({ props }) => props);
  const before = keys.map(drawing);

  await touch("onTouchStart", 20, 28);
  await touch("onTouchEnd", 20, 28);

  const redrawn = keys.filter((key, index) =>
    drawing(key).some((props, part) => props !== before[index][part]),
  );
  expect(text()).toBe("a q");
  expect(redrawn.map(({ props }) => props["aria-label"])).toEqual(["q"]);
});

test.each([
  [false, 2],
  [true, 1],
])(
  "in a password field: %s, a held letter shows %d times",
  async (isPassword, times) => {
    const { touch, count } = await draw({ traits: { isPassword } });
    await touch("onTouchStart", 20, 28);
    expect(count("q")).toBe(times);
  },
);

test("a screen reader types, picks an accent and moves the cursor", async () => {
  const { named, run, text } = await draw();
  const perform = (key: string, actionName: string) =>
    run(() =>
      named(key).props.onAccessibilityAction({ nativeEvent: { actionName } }),
    );

  await perform("e", "é");
  await perform("Space", "Move the cursor back");
  await run(named("n").props.onAccessibilityTap);
  expect(text()).toBe("a né");
});

test("an error in the strip or the tray stops no key", async () => {
  const { host, named, run, copy, text, count, texts } = await draw();
  const logging = jest.spyOn(console, "error").mockImplementation();
  const realTitleOf = titleOf.getMockImplementation();
  titleOf.mockImplementation(() => {
    throw new Error("Broken");
  });
  const pressAround = (node) =>
    node.props.onPress ? run(node.props.onPress) : pressAround(node.parent);

  copy("a line");
  await pressAround(named("Clips"));
  await pressAround(
    texts().find(({ props }) => props.children === "Save clipboard"),
  );
  expect(count("This could not be shown")).toBe(1);
  expect(await host.learning.read("faults.json")).toContain("screen.draw");

  await pressAround(named("Keys"));
  for (const key of ["Backspace", "Backspace", "h", "i"])
    await run(named(key).props.onAccessibilityTap);
  expect(text()).toBe("hi");
  logging.mockRestore();
  titleOf.mockImplementation(realTitleOf);
});

test("the host hears of the height, the globe key and readiness, and no text scales", async () => {
  const { host, texts, run, hide } = await draw({ needsGlobeKey: true });
  expect(host.setHeight).toHaveBeenLastCalledWith(276);
  expect(host.reportReady).toHaveBeenCalled();
  expect(host.placeGlobeKey).toHaveBeenLastCalledWith({
    x: 50,
    y: 216,
    width: 50,
    height: 56,
  });
  expect(new Set(texts().map(({ props }) => props.allowFontScaling))).toEqual(
    new Set([false]),
  );

  await run(hide);
  expect(host.placeGlobeKey).toHaveBeenLastCalledWith(null);
  expect(texts()).toEqual([]);
});
