import type { Battery } from '@/lib/device/system'
import type * as ExpoBattery from 'expo-battery'

const LOW_BATTERY_PERCENT = 20

type BatteryLibrary = Pick<
  typeof ExpoBattery,
  'getPowerStateAsync' | 'isBatteryOptimizationEnabledAsync' | 'BatteryState'
>

export function createBattery(library: BatteryLibrary): Battery {
  return {
    async isLow() {
      const { batteryLevel, batteryState, lowPowerMode } = await library.getPowerStateAsync()
      // The level is a single-precision fraction, or -1 when unknown.
      const isLevelLow = batteryLevel >= 0 && Math.round(batteryLevel * 100) <= LOW_BATTERY_PERCENT
      return lowPowerMode || (isLevelLow && batteryState !== library.BatteryState.CHARGING)
    },
    isOptimizationEnabled: () => library.isBatteryOptimizationEnabledAsync(),
  }
}
