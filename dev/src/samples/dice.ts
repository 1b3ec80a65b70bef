const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Dice = ReturnType<typeof createDice>;

/** Repeatable chance, from the Park–Miller generator. */
export const createDice = (seed: number) => {
  let state = (seed + 1) * MULTIPLIER;
  const fraction = () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const between = (low: number, high: number) =>
    low + Math.floor(fraction() * (high - low + 1));
  const pick = <Item>(items: readonly Item[]) =>
    items[between(0, items.length - 1)] as Item;
  return { fraction, between, pick };
};
