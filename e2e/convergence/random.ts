import { createHash } from 'node:crypto';

/** Returns a random source that gives the same sequence for the same `seed`. */
export function createRandom(seed) {
  let drawCount = 0;
  const getInteger = (limit) =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;
  return { getInteger, pickElement: (elements) => elements[getInteger(elements.length)] };
}
