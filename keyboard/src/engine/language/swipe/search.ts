import type { Match } from "../context";
import { byCost, COST_STEP } from "../cost";
import {
  costAt,
  endOfChildren,
  firstChild,
  isOffered,
  type Lexicon,
  ROOT,
} from "../dictionary/lexicon";
import { LETTER_COUNT } from "../keys";
import { createMoves, type Move } from "./moves";
import type { Trace } from "./trace";

/** The beginning of a word, laid along the path up to the sample where its last letter is taken. */
export interface Step extends Match {
  letter: number;
  index: number;
  /** The misfit, and the cost of the likeliest word that it can become. */
  cost: number;
  previous: Step | null;
}

/** Steps that go on from one sample. */
const BEAM_SIZE = 50;
/** Nats by which a step may trail the best one that has come at least as far. */
const BEAM_WIDTH = 13;
/** Nats. A word that leaves more of the path unexplained is not worth keeping. */
const MAX_ENDING = 13;
/** Nats for a doubled letter, which the path does not show. */
const DOUBLE_LETTER = 0.5;

const byLetter = (moves: readonly Move[]) => {
  const groups = new Array<Move[] | undefined>(LETTER_COUNT);
  for (const move of moves) (groups[move.letter] ??= []).push(move);
  return groups;
};

/** The cheapest steps, with only the best way to each node. */
export const bestSteps = (steps: readonly Step[], count: number) => {
  const best: Step[] = [];
  const seen = new Map<number, Lexicon>();
  for (const step of [...steps].sort(byCost)) {
    if (best.length === count) break;
    if (seen.get(step.node) !== step.lexicon) best.push(step);
    seen.set(step.node, step.lexicon);
  }
  return best;
};

/** A beam search along the path and down the tries. Each result is the last step of a word. */
export const searchSwipe = (lexicons: readonly Lexicon[], trace: Trace) => {
  const moves = createMoves(trace);
  const beams = trace.samples.map((): Step[] => []);
  /** For each sample, the lowest cost of any step at or beyond it. */
  const leaders = trace.samples.map(() => Infinity);
  const words: Step[] = [];

  const add = (step: Step) => {
    beams[step.index]?.push(step);
    for (let at = step.index; step.cost < (leaders[at] ?? -Infinity); at--)
      leaders[at] = step.cost;
  };

  const finish = (last: Step, node: number) => {
    const ending = moves.ending(last.letter, last.index);
    if (ending > MAX_ENDING) return;
    const misfit = last.misfit + ending;
    words.push({
      ...last,
      node,
      misfit,
      cost: misfit + costAt(last.lexicon, node),
    });
  };

  const extend = (
    from: Match,
    previous: Step | null,
    options: ReturnType<typeof byLetter>,
  ) => {
    const { lexicon } = from;
    const end = endOfChildren(lexicon, from.node);
    for (let node = firstChild(lexicon, from.node); node < end; node++) {
      const letter = lexicon.symbols[node] ?? 0;
      if (letter >= LETTER_COUNT) {
        if (previous && isOffered(lexicon, node)) finish(previous, node);
      } else if (letter === previous?.letter) {
        const isTriple = letter === previous.previous?.letter;
        if (isTriple) continue;
        const doubled = {
          ...previous,
          node,
          misfit: from.misfit + DOUBLE_LETTER,
          previous,
        };
        extend(doubled, doubled, options);
      } else {
        const choices = options[letter];
        if (!choices) continue;
        const ahead = (lexicon.costs[node] ?? 0) * COST_STEP;
        for (const { index, cost: added } of choices) {
          const misfit = from.misfit + added;
          const cost = misfit + ahead;
          if (cost < (leaders[index] ?? 0) + BEAM_WIDTH)
            add({ lexicon, node, misfit, letter, index, cost, previous });
        }
      }
    }
  };

  const openings = byLetter(moves.first);
  for (const lexicon of lexicons)
    extend({ lexicon, node: ROOT, misfit: 0 }, null, openings);

  beams.forEach((beam, index) => {
    const limit = (leaders[index] ?? 0) + BEAM_WIDTH;
    const survivors = bestSteps(
      beam.filter(({ cost }) => cost < limit),
      BEAM_SIZE,
    );
    if (survivors.length === 0) return;
    const options = byLetter(moves.after(index));
    for (const step of survivors) extend(step, step, options);
  });
  return words;
};
