// A first, rough account of a swipe: where it may have meant each letter, and at what cost in nats.
import { distance, type Sample, TARGETS, type Trace } from "./trace";

/** Takes a letter at a later sample. */
export interface Move {
  letter: number;
  index: number;
  cost: number;
}

/** For each squared key width between a key and the path: at its start, on the way, at its end. */
const START_MISS = 4;
const MISS = 2.5;
const END_MISS = 1.5;
/** Key widths. A key further from the path than this was not meant. */
const REACH = 1.8;
/** For each letter, less these for each unit of slowness and each radian of turn where it is taken. */
const LETTER = 1;
const SLOWNESS_CREDIT = 0.6;
const TURN_CREDIT = 0.4;
/** For each key width by which the path between two letters is longer than a straight line. */
const DETOUR = 2.5;
const MAX_DETOUR = 4;

export const createMoves = ({ samples, spacing }: Trace) => {
  const costs = samples.map((sample, index) => {
    const weight = index === 0 ? START_MISS : MISS;
    const base =
      index === 0
        ? 0
        : LETTER -
          SLOWNESS_CREDIT * sample.slowness -
          TURN_CREDIT * sample.turn;
    return TARGETS.map((target) => {
      const dx = sample.x - target.x;
      const dy = sample.y - target.y;
      const squared = dx * dx + dy * dy;
      return squared > REACH * REACH ? Infinity : base + weight * squared;
    });
  });

  const inReach = costs.map((row, index) => {
    const moves: Move[] = [];
    row.forEach((cost, letter) => {
      if (cost < Infinity) moves.push({ letter, index, cost });
    });
    return moves;
  });
  const costNear = ({ letter, index }: Move, offset: number) =>
    costs[index + offset]?.[letter] ?? Infinity;
  const receding = inReach.map((moves) =>
    moves.filter((move) => move.cost < costNear(move, 1)),
  );
  const closest = receding.map((moves) =>
    moves.filter((move) => move.cost <= costNear(move, -1)),
  );

  const detour = (from: Sample, to: Sample, steps: number) =>
    steps * spacing - distance(from, to);

  return {
    first: inReach[0] ?? [],

    /** A letter is taken where the path comes closest to it, or at once if that place is just past. */
    after: (start: number) => {
      const moves: Move[] = [];
      const from = samples[start];
      for (let index = start + 1; ; index++) {
        const to = samples[index];
        const extra = from && to ? detour(from, to, index - start) : Infinity;
        if (extra > MAX_DETOUR) return moves;
        for (const { letter, cost } of (index === start + 1
          ? receding
          : closest)[index] ?? [])
          moves.push({ letter, index, cost: cost + DETOUR * extra });
      }
    },

    /** The cost of the rest of the path, if the word's last letter was taken at this sample. */
    ending: (letter: number, index: number) => {
      const from = samples[index];
      const last = samples.at(-1);
      const target = TARGETS[letter];
      if (!from || !last || !target) return Infinity;
      return (
        DETOUR * detour(from, last, samples.length - 1 - index) +
        END_MISS * distance(last, target) ** 2
      );
    },
  };
};

export type Moves = ReturnType<typeof createMoves>;
