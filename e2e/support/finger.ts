import { centreOf } from "@jackdaw/dev/scripts/keyboard";
import { DOUBLE_TAP_MS } from "@jackdaw/keyboard/src/engine/touch/gesture";
import { LONG_PRESS_MS } from "./time";

/** Long enough for the first tap's result to be drawn. */
const TAP_GAP_MS = 120;
/** A finger that lifts in motion flings, and Chromium spends the next tap on stopping that. */
const REST_MS = 150;

const byMouse = ({ mouse }) => ({
  down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up(),
});

const byTouch = async (page) => {
  const screen = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: (spot) => send("touchStart", spot),
    move: (spot) => send("touchMove", spot),
    up: () => send("touchEnd"),
  };
};

/** Keeps a gesture what it is on a slow machine. The handle's function lets its time run on. */
const holdTime = (page, gestureMs) =>
  page.evaluateHandle((heldDelay) => {
    const start = setTimeout;
    const held = [];
    window.setTimeout = (task, delay, ...rest) =>
      delay === heldDelay ? void held.push(task) : start(task, delay, ...rest);
    return () => {
      window.setTimeout = start;
      held.forEach((task) => task());
    };
  }, gestureMs);

/** Unlike a locator's click, it hits whatever is at the spot by then. */
export const createFinger = async (page, hasTouch) => {
  const { down, move, up } = await (hasTouch ? byTouch : byMouse)(page);
  let spot;

  const land = async (target) => {
    await target.hover({ trial: true });
    spot = await centreOf(target);
    await down(spot);
  };

  return {
    land,
    lift: up,
    slide: async (distance, axis = "x") => {
      for (let step = 0; step < 6; step += 1) {
        spot[axis] += distance / 6;
        await move(spot);
      }
      await page.waitForTimeout(REST_MS);
    },
    hold: async (target, meanwhile) => {
      const release = await holdTime(page, LONG_PRESS_MS);
      await land(target);
      await meanwhile();
      await release.evaluate((run) => run());
      await up();
    },
    doubleTap: async (target) => {
      await land(target);
      const release = await holdTime(page, DOUBLE_TAP_MS);
      await up();
      await page.waitForTimeout(TAP_GAP_MS);
      await down(spot);
      await up();
      await page.waitForTimeout(TAP_GAP_MS);
      await release.evaluate((run) => run());
    },
  };
};
