import type { Clock } from "@jackdaw/common/system/clock";
import type { Point } from "../language/language";
import type { AccentMenu } from "../layout/accents";
import type { Board, PlacedKey } from "../layout/board";

/** A tap that follows another this soon is the second half of a double tap. */
export const DOUBLE_TAP_MS = 350;

/** What a gesture shows while it lasts. */
export type Look =
  | { kind: "press"; key: PlacedKey; isFlicked: boolean }
  | { kind: "accents"; menu: AccentMenu; chosen: number }
  | { kind: "swipe"; trail: Point[] }
  | { kind: "slide" };

/** Told whether another finger has completed a gesture since the key was held. */
export type Release = (wasUsed: boolean) => void;

/** What the user meant. Points here are on the language engine's letter grid. */
export interface Intents {
  tap: (key: PlacedKey, touch: Point | null) => void;
  /** An accent or a flick. */
  type: (text: string) => void;
  lockShift: () => void;
  isShiftLocked: () => boolean;
  /** Ends a lock that lasted while Shift was held. */
  releaseShift: Release;
  maySwipe: () => boolean;
  /** Returns whether the path made a word. */
  swipe: (path: Point[]) => boolean;
  slide: (direction: -1 | 1) => void;
}

/** One finger's doing, from when it lands or changes its mind. */
export interface Gesture {
  look: () => Look;
  move?: (to: Point) => void;
  lift?: () => void;
  /** In place of `lift` when another finger lands, for a key that goes on working while held. */
  hold?: () => Release;
  stopTimer?: () => void;
}

export interface GestureContext {
  board: Board;
  clock: Clock;
  intents: Intents;
  /** Hands the finger over to another gesture. */
  become: (next: Gesture) => void;
}
