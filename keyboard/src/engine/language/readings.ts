import type { Context, Match } from "./context";
import { cheapest } from "./cost";
import { spell } from "./dictionary/lexicon";

/** Something that the user may have meant. */
export interface Reading {
  text: string;
  /** How badly it fits what the finger did. */
  misfit: number;
  /** The misfit, and how unlikely the text is here. */
  cost: number;
}

/** The likeliest matches in this context, spelled out. */
export const readingsOf = (
  matches: readonly Match[],
  context: Context,
  count: number,
): Reading[] => {
  const costed = matches.map((match) => ({
    match,
    cost: match.misfit + context.costOf(match.lexicon, match.node),
  }));
  return cheapest(costed, count).map(({ match, cost }) => ({
    text: spell(match.lexicon, match.node),
    misfit: match.misfit,
    cost,
  }));
};
