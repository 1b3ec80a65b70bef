// Every model here speaks in costs. A cost is the negative natural logarithm of a probability, in
// nats: costs add where probabilities multiply, and 2.3 more is ten times less likely.

interface Costed {
  cost: number;
}

/** The nats in one step of a cost that is stored as a byte. */
export const COST_STEP = 0.1;

export const costToByte = (cost: number) =>
  Math.max(0, Math.min(255, Math.round(cost / COST_STEP)));

export const byCost = (a: Costed, b: Costed) => a.cost - b.cost;

export const cheapest = <Item extends Costed>(
  items: readonly Item[],
  count: number,
) => [...items].sort(byCost).slice(0, count);

/** Grows like the error up to about the knee, and then ever more slowly: fingers do blunder. */
export const eased = (error: number, knee: number) =>
  knee * Math.log1p(error / knee);
