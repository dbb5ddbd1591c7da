import { hash } from 'node:crypto'

export function createRandom(seed: number) {
  let sampleCount = 0
  const sampleFraction = () =>
    hash('sha256', `${seed}:${sampleCount++}`, 'buffer').readUInt32LE() / 2 ** 32
  const sampleInteger = (min: number, max: number) =>
    min + Math.floor(sampleFraction() * (max - min + 1))

  return {
    sampleInteger,
    sampleBoolean: (probability = 0.5) => sampleFraction() < probability,
    sampleItem: <Item>(items: readonly Item[]) => items[sampleInteger(0, items.length - 1)],
    /** Log-uniform, so that every order of magnitude is equally likely. */
    sampleDurationMs: (minMs: number, maxMs: number) =>
      Math.round(minMs * (maxMs / minMs) ** sampleFraction()),
  }
}
