import * as z from "zod/mini";
import {
  KEY_HEIGHT,
  KEY_WIDTH,
  KEYS,
  keyCentre,
  keysApart,
  type Position,
} from "../keys";

const offset = z.number().check(z.gte(-1), z.lte(1));
const variance = z.number().check(z.gte(0), z.lte(4));

/** Where the user touches one key, in key sizes from its centre. */
export const touchModelSchema = z.object({
  keyId: z.string(),
  meanX: offset,
  meanY: offset,
  varX: variance,
  varY: variance,
  samples: z.int().check(z.gte(0)),
});

type TouchModel = z.infer<typeof touchModelSchema>;
type Statistic = "meanX" | "meanY" | "varX" | "varY";

/** Gives the cost of a touch if it was aimed at each letter. */
export type Aim = (touch: Position) => number[];

/** How far people's taps stray: standard deviations, in key sizes. */
const SPREAD_X = 0.3;
const SPREAD_Y = 0.2;
/** People touch this many key heights below the centre. */
const SAG = 0.04;
const ANYONE: Record<Statistic, number> = {
  meanX: 0,
  meanY: SAG,
  varX: SPREAD_X ** 2,
  varY: SPREAD_Y ** 2,
};
/** Taps after which the hand's record, or one key's, counts as much as what was expected of it. */
const HAND_SAMPLES = 30;
const KEY_SAMPLES = 10;
/** Older taps fade once a key has this many, so the model follows a change of grip. */
const MAX_SAMPLES = 200;
/** Key sizes. A touch further from its key was a wrong letter, and says nothing about aim. */
const MAX_MISS = 0.9;

/** The models after one more touch that was meant for this key. */
export const withTouch = (
  models: TouchModel[],
  keyId: string,
  touch: Position,
): TouchModel[] => {
  const centre = keyCentre(keyId);
  if (!centre || !(keysApart(centre, touch) <= MAX_MISS)) return models;
  const old = models.find((model) => model.keyId === keyId) ?? {
    ...ANYONE,
    samples: 0,
  };
  const samples = Math.min(old.samples + 1, MAX_SAMPLES);
  const weight = 1 / samples;
  const dx = (touch.x - centre.x) / KEY_WIDTH - old.meanX;
  const dy = (touch.y - centre.y) / KEY_HEIGHT - old.meanY;
  return [
    ...models.filter((model) => model !== old),
    {
      keyId,
      meanX: old.meanX + weight * dx,
      meanY: old.meanY + weight * dy,
      varX: (1 - weight) * (old.varX + weight * dx ** 2),
      varY: (1 - weight) * (old.varY + weight * dy ** 2),
      samples,
    },
  ];
};

/** Moves from what was expected towards what these models saw, as far as their samples warrant. */
const refine = (
  expected: typeof ANYONE,
  weight: number,
  models: readonly TouchModel[],
) => {
  const total = models.reduce((sum, { samples }) => sum + samples, weight);
  const blend = (name: Statistic) =>
    models.reduce(
      (sum, model) => sum + model[name] * model.samples,
      expected[name] * weight,
    ) / total;
  return {
    meanX: blend("meanX"),
    meanY: blend("meanY"),
    varX: blend("varX"),
    varY: blend("varY"),
  };
};

/** A Gaussian for each key. A key with few touches borrows the habits of the whole hand. */
export const aimOf = (models: readonly TouchModel[]): Aim => {
  const hand = refine(ANYONE, HAND_SAMPLES, models);
  const targets = KEYS.map(({ id, x, y }) => {
    const own = refine(
      hand,
      KEY_SAMPLES,
      models.filter(({ keyId }) => keyId === id),
    );
    // Even a very exact typist slips as far as others do, now and then.
    const varX = Math.max(own.varX, ANYONE.varX);
    const varY = Math.max(own.varY, ANYONE.varY);
    return {
      x: x + own.meanX * KEY_WIDTH,
      y: y + own.meanY * KEY_HEIGHT,
      weightX: 1 / (2 * varX * KEY_WIDTH ** 2),
      weightY: 1 / (2 * varY * KEY_HEIGHT ** 2),
      base: Math.log(varX * varY) / 2,
    };
  });
  return (touch) =>
    targets.map(({ x, y, weightX, weightY, base }) => {
      const dx = touch.x - x;
      const dy = touch.y - y;
      return base + weightX * dx * dx + weightY * dy * dy;
    });
};
