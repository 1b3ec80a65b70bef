// A closer look, for the few likeliest words, at how the path runs between their letters. Each
// weight is in nats, and the lengths that it multiplies are in key widths.
import { eased } from "../cost";
import type { Position } from "../keys";
import type { Step } from "./search";
import { distance, TARGETS, type Trace } from "./trace";

/** For the square of the furthest that the path strays from the line between two keys. */
const STRAY = 0.8;
/** For the square of the change in the miss from one key to the next. A steady offset is cheap. */
const DRIFT = 0.4;
/** For travel that brings the finger no further in the direction of the next key. */
const WASTED_TRAVEL = 1.1;
/** For the squared logarithm of the ideal path's length over the real one's. */
const LENGTH_MISMATCH = 2;
/** Where errors begin to be eased: in squared key widths, and in key widths. */
const SQUARE_KNEE = 1;
const TRAVEL_KNEE = 3;

const minus = (a: Position, b: Position) => ({ x: a.x - b.x, y: a.y - b.y });

const furthestFromLine = (
  path: readonly Position[],
  from: Position,
  to: Position,
) => {
  const { x: dx, y: dy } = minus(to, from);
  let furthest = 0;
  for (const point of path) {
    const along =
      ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
    const part = Math.max(0, Math.min(1, along));
    furthest = Math.max(
      furthest,
      distance(point, { x: from.x + part * dx, y: from.y + part * dy }),
    );
  }
  return furthest;
};

/** Compares a stretch of the path with the straight line between two keys. */
const measureLeg = (
  path: readonly Position[],
  spacing: number,
  from: Position,
  to: Position,
) => {
  const ideal = minus(to, from);
  const real = minus(path.at(-1) ?? to, path[0] ?? from);
  const length = distance(from, to);
  const progress = (real.x * ideal.x + real.y * ideal.y) / length;
  return {
    length,
    wasted: (path.length - 1) * spacing - progress,
    cost:
      STRAY * eased(furthestFromLine(path, from, to) ** 2, SQUARE_KNEE) +
      DRIFT * eased(distance(real, ideal) ** 2, SQUARE_KNEE),
  };
};

const legsOf = ({ samples, spacing }: Trace, last: Step) => {
  const legs = [];
  let end = samples.length;
  for (let step = last; step.previous; step = step.previous) {
    const { letter, index } = step.previous;
    const from = TARGETS[letter];
    const to = TARGETS[step.letter];
    if (!from || !to || from === to) continue;
    legs.push(measureLeg(samples.slice(index, end), spacing, from, to));
    end = index + 1;
  }
  return legs;
};

/** How badly the swipe fits the word that ends in this step. */
export const closeMisfit = (trace: Trace, last: Step) => {
  const legs = legsOf(trace, last);
  const total = (name: "length" | "wasted" | "cost") =>
    legs.reduce((sum, leg) => sum + leg[name], 0);
  const realLength = (trace.samples.length - 1) * trace.spacing;
  const mismatch = Math.log1p(total("length")) - Math.log1p(realLength);
  return (
    last.misfit +
    total("cost") +
    WASTED_TRAVEL * eased(total("wasted"), TRAVEL_KNEE) +
    LENGTH_MISMATCH * mismatch ** 2
  );
};
