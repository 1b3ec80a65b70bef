// A first, rough account of a swipe: where it may have meant each letter, and at what cost in nats.
import { eased } from "../cost";
import { distance, type Sample, TARGETS, type Trace } from "./trace";

/** Takes a letter at a sample. */
export interface Move {
  letter: number;
  index: number;
  cost: number;
}

/** For each squared key width between a key and the path: at its start, on the way, at its end. */
const START_MISS = 7.5;
const MISS = 3;
const END_MISS = 2.8;
/** Squared key widths. */
const MISS_KNEE = 2;
/** Key widths. A letter whose key is further from the path than this was skipped. */
const REACH = 2;
const SKIPPED_LETTER = 5;
/** Off the cost of a letter, for each unit of slowness and each radian of turn where it is taken. */
const SLOWNESS_CREDIT = 0.8;
const TURN_CREDIT = 0.4;
/** For each key width by which the path between two letters is longer than a straight line. */
const DETOUR = 3.4;
/** Key widths. */
const DETOUR_KNEE = 2;
const MAX_DETOUR = 9;

/** By letter, with gaps for those out of reach. */
const movesAt = ({ x, y, slowness, turn }: Sample, index: number) => {
  const weight = index === 0 ? START_MISS : MISS;
  const credit =
    index === 0 ? 0 : SLOWNESS_CREDIT * slowness + TURN_CREDIT * turn;
  return TARGETS.map((target, letter): Move | null => {
    const squared =
      (x - target.x) * (x - target.x) + (y - target.y) * (y - target.y);
    if (squared > REACH * REACH) return null;
    return { letter, index, cost: weight * eased(squared, MISS_KNEE) - credit };
  });
};

const detourCost = (length: number) => DETOUR * eased(length, DETOUR_KNEE);

export const createMoves = ({ samples, spacing }: Trace) => {
  const table = samples.map(movesAt);
  const costBeside = ({ letter, index }: Move, offset: number) =>
    table[index + offset]?.[letter]?.cost ?? Infinity;
  const inReach = table.map((moves) => moves.filter((move) => move !== null));
  const receding = inReach.map((moves) =>
    moves.filter((move) => move.cost < costBeside(move, 1)),
  );
  const closest = receding.map((moves) =>
    moves.filter((move) => move.cost <= costBeside(move, -1)),
  );

  const detour = (start: number, end: number) => {
    const from = samples[start];
    const to = samples[end];
    return from && to ? (end - start) * spacing - distance(from, to) : Infinity;
  };

  return {
    first: inReach[0] ?? [],

    /** A letter is taken where the path comes closest to it, or at once if that place is just past. */
    after: (start: number) => {
      const next = start + 1;
      const moves = TARGETS.map((_, letter): Move => ({
        letter,
        index: next,
        cost: SKIPPED_LETTER,
      }));
      for (let index = next; ; index++) {
        const length = detour(start, index);
        if (length > MAX_DETOUR) return moves;
        const travel = detourCost(length);
        for (const { letter, cost } of (index === next ? receding : closest)[
          index
        ] ?? [])
          moves.push({ letter, index, cost: cost + travel });
      }
    },

    /** The cost of the rest of the path, if the word's last letter was taken at this sample. */
    ending: (letter: number, index: number) => {
      const last = samples.at(-1);
      const target = TARGETS[letter];
      if (!last || !target) return Infinity;
      return (
        detourCost(detour(index, samples.length - 1)) +
        END_MISS * eased(distance(last, target) ** 2, MISS_KNEE)
      );
    },
  };
};
