import { KEY_HEIGHT, KEY_WIDTH, KEYS, type Position } from "../keys";
import type { Point } from "../language";

/** A place on a swipe. Lengths here are in key widths, down as well as across. */
export interface Sample extends Point {
  /** The logarithm of the time spent here over the swipe's usual time: above 0 is a slowing. */
  slowness: number;
  /** How sharply the path bends here, in radians. */
  turn: number;
}

/** A swipe as evenly spaced samples. */
export interface Trace {
  samples: Sample[];
  spacing: number;
}

/** A row's height in key widths, as on a phone held upright. */
const ROW_HEIGHT = 1.55;
/** People swipe this many key widths below where they aim. */
const SWIPE_SAG = 0.1;
/** Between samples, unless that would cut the path into fewer or more steps than these. */
const SPACING = 0.25;
const MIN_STEPS = 12;
const MAX_STEPS = 200;
/** Samples to either side over which a bend is measured. */
const TURN_REACH = 2;

const inKeyWidths = ({ x, y }: Position) => ({
  x: x / KEY_WIDTH,
  y: (y / KEY_HEIGHT) * ROW_HEIGHT,
});

/** Where a swipe passes when it is aimed at each letter. */
export const TARGETS = KEYS.map(inKeyWidths).map(({ x, y }) => ({
  x,
  y: y + SWIPE_SAG,
}));

export const distance = (a: Position, b: Position) => {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
};

/** In radians, from 0 for going straight on to π for going back. */
const turnAt = (from: Position, at: Position, to: Position) => {
  const [ax, ay, bx, by] = [
    at.x - from.x,
    at.y - from.y,
    to.x - at.x,
    to.y - at.y,
  ];
  return Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by));
};

const resample = (points: readonly Point[], spacing: number) => {
  const even: Point[] = [];
  let travelled = 0;
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const length = distance(from, to);
    while (even.length * spacing < travelled + length) {
      const part = (even.length * spacing - travelled) / length;
      even.push({
        x: from.x + part * (to.x - from.x),
        y: from.y + part * (to.y - from.y),
        time: from.time + part * (to.time - from.time),
      });
    }
    travelled += length;
  });
  return even;
};

const describe = (points: readonly Point[]): Sample[] => {
  const dwells = points.map((point, index) => {
    const { time: from } = points[index - 1] ?? point;
    const { time: to } = points[index + 1] ?? point;
    return Math.max(1, to - from);
  });
  const usualDwell = [...dwells].sort((a, b) => a - b)[dwells.length >> 1] ?? 1;
  return points.map((point, index) => {
    const before = points[index - TURN_REACH];
    const after = points[index + TURN_REACH];
    return {
      x: point.x,
      y: point.y,
      time: point.time,
      slowness: Math.log((dwells[index] ?? 1) / usualDwell),
      turn: before && after ? turnAt(before, point, after) : 0,
    };
  });
};

/** Null for a path that goes nowhere. */
export const traceOf = (path: readonly Point[]): Trace | null => {
  const points = path.map((point) => ({
    ...inKeyWidths(point),
    time: point.time,
  }));
  const length = points.reduce(
    (sum, point, index) => sum + distance(points[index - 1] ?? point, point),
    0,
  );
  const last = points.at(-1);
  if (!last || !length || !Number.isFinite(length)) return null;

  const steps = Math.min(
    MAX_STEPS,
    Math.max(MIN_STEPS, Math.round(length / SPACING)),
  );
  const spacing = length / steps;
  const even = [...resample(points, spacing).slice(0, steps), last];
  return { samples: describe(even), spacing };
};
