import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

interface RandomSource {
  selectOption<Option>(...options: Option[]): Option
  /** A multiple of 1/32, which the vector files store exactly. */
  selectNumber(min: number, max: number): number
}

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed)
  const selectInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(Math.round(min), Math.round(max), generator)
  return {
    selectOption: (...options) => options[selectInteger(0, options.length - 1)],
    selectNumber: (min, max) => selectInteger(32 * min, 32 * max) / 32,
  }
}
