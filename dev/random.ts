export type Random = {
  /** From 0 up to, but not including, 1. */
  getFraction: () => number;
  /** Both bounds are inclusive. */
  getInteger: (minimum: number, maximum: number) => number;
};

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same sample data on every run. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS || 1;
  const getFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {
    getFraction,
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
  };
}
