import { createHash } from 'node:crypto';

export function createSeededRandom(seed) {
  let counter = 0;
  const drawHex = () => createHash('sha256').update(`${seed}:${counter++}`).digest('hex');
  const drawInteger = (limit) => parseInt(drawHex().slice(0, 12), 16) % limit;
  const pickItem = (items) => items[drawInteger(items.length)];

  return {
    drawInteger,
    drawBytes: (length) => Uint8Array.from({ length }, () => drawInteger(256)),
    pickItem,
    /** Picks a key of `weights` with a probability proportional to its integer value. */
    pickWeighted: (weights) =>
      pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    createId: () => drawHex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
