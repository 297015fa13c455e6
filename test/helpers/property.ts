import * as fc from 'fast-check';

/** Checks `property` with a fixed seed, so that every run sees the same cases. */
export function assertProperty<Values>(property: fc.IProperty<Values>) {
  fc.assert(property, { seed: 1080, numRuns: 300 });
}

export const randomSeed = fc.integer({ min: 1, max: 2 ** 31 - 2 });
