import fc from 'fast-check';

const SEED = 20270107;

/** Checks `property` with a fixed seed. Await the result for an asynchronous property. */
export function assertProperty(property, runCount = 100) {
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}
