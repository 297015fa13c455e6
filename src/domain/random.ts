/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

/** Returns an integer from `min` to `max`, both included. */
export function getRandomInteger(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Returns a uniformly shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled: Item[] = [];
  for (const item of items) {
    shuffled.splice(getRandomInteger(0, shuffled.length, random), 0, item);
  }
  return shuffled;
}

/** Returns a repeatable generator: Park and Miller's "minimal standard". `seed` must be positive. */
export function createSeededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
