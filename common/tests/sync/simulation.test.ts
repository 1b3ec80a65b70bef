// Set SIMULATIONS to run more seeds, and SEED to start from another.
import { simulate } from "./simulation/simulate";

const seeds = Array.from(
  { length: Number(process.env.SIMULATIONS ?? 12) },
  (_, index) => Number(process.env.SEED ?? 1) + index,
);

test.each(seeds)(
  "devices agree, lose nothing and keep nothing deleted (seed %i)",
  async (seed) => {
    await expect(simulate(seed)).resolves.toBeUndefined();
  },
);
