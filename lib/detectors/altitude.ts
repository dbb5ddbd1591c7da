const SCALE_HEIGHT_M = 44330
const BAROMETRIC_EXPONENT = 0.1903
const STANDARD_PRESSURE_HPA = 1013.25

/** Pressure altitude: the height of `pressureHpa` in the standard atmosphere. */
export function convertToAltitudeM(pressureHpa: number): number {
  return SCALE_HEIGHT_M * (1 - (pressureHpa / STANDARD_PRESSURE_HPA) ** BAROMETRIC_EXPONENT)
}

export function convertToPressureHpa(altitudeM: number): number {
  return STANDARD_PRESSURE_HPA * (1 - altitudeM / SCALE_HEIGHT_M) ** (1 / BAROMETRIC_EXPONENT)
}

/**
 * Rescales a difference of pressure altitudes to a baseline p0 at pressure altitude `baselineM`.
 * For the difference between p and p0 this equals 44330 × (1 − (p / p0) ^ 0.1903).
 */
export function scaleToBaseline(differenceM: number, baselineM: number): number {
  return differenceM / (1 - baselineM / SCALE_HEIGHT_M)
}
