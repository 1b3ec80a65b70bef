import type { Clock } from "@jackdaw/common/system/clock";
import type { Point } from "../language/language";
import type { Board } from "../layout/board";
import type { Gesture, Intents, Look, Release } from "./gesture";
import { press } from "./press";

/** A finger that lands this soon after a tap is part of a burst of typing. */
const BURST_MS = 150;

interface SurfaceOptions {
  clock: Clock;
  intents: Intents;
  board: () => Board | null;
  onLand: () => void;
  onLook: (look: Look | null) => void;
}

/**
 * Turns the fingers on the keys into intents. A finger that lands completes the one before it, so
 * overlapping presses type in the order that they began.
 */
export const createSurface = ({
  clock,
  intents,
  board: currentBoard,
  onLand,
  onLook,
}: SurfaceOptions) => {
  let active: { finger: number; gesture: Gesture } | null = null;
  let held: { finger: number; release: Release; wasUsed: boolean } | null =
    null;
  let lastTapAt = -Infinity;

  const letGo = () => {
    held?.release(held.wasUsed);
    held = null;
  };

  const drop = () => {
    active?.gesture.stopTimer?.();
    active = null;
    onLook(null);
  };

  const complete = () => {
    if (!active) return;
    const { gesture } = active;
    if (gesture.look().kind === "press") lastTapAt = clock.now();
    drop();
    gesture.lift?.();
    if (held) held.wasUsed = true;
  };

  const down = (finger: number, at: Point) => {
    if (active?.gesture.hold) {
      const release = active.gesture.hold();
      held = { finger: active.finger, release, wasUsed: false };
      drop();
    }
    complete();
    // Read only now: the press just completed may have turned the page.
    const board = currentBoard();
    if (!board) return;

    const become = (gesture: Gesture) => {
      active?.gesture.stopTimer?.();
      active = { finger, gesture };
      onLook(gesture.look());
    };
    const isHurried = clock.now() - lastTapAt < BURST_MS;
    become(press({ board, clock, intents, become }, at, isHurried));
    onLand();
  };

  const move = (finger: number, to: Point) => {
    if (active?.finger !== finger) return;
    active.gesture.move?.(to);
    onLook(active.gesture.look());
  };

  const up = (finger: number, at: Point) => {
    if (held?.finger === finger) letGo();
    if (active?.finger !== finger) return;
    active.gesture.move?.(at);
    complete();
  };

  const cancel = () => {
    drop();
    letGo();
  };

  return { down, move, up, cancel };
};
