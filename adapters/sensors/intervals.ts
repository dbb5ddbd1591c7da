export const ACCELERATION_INTERVAL_MS = 20
export const FIELD_INTERVAL_MS = 100
/** iOS ignores it and delivers about one sample a second. */
export const PRESSURE_INTERVAL_MS = 200
