import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

const UNIFORM_VALUE_COUNT = 2 ** 30

/** Returns a normally distributed value with mean 0. */
export type SampleNoise = (standardDeviation: number) => number

export function createNoiseSource(seed: number): SampleNoise {
  const generator = xoroshiro128plus(seed)
  const sampleUniform = (): number =>
    unsafeUniformIntDistribution(1, UNIFORM_VALUE_COUNT, generator) / UNIFORM_VALUE_COUNT
  // Box–Muller transform.
  return (standardDeviation) =>
    standardDeviation *
    Math.sqrt(-2 * Math.log(sampleUniform())) *
    Math.cos(2 * Math.PI * sampleUniform())
}
