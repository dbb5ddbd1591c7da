import type { AdapterContext } from '@/adapters/context'
import { openRestartingWatch } from '@/adapters/restarting-watch'
import {
  ACCELERATION_INTERVAL_MS,
  FIELD_INTERVAL_MS,
  PRESSURE_INTERVAL_MS,
} from '@/adapters/sensors/intervals'
import { createMagneticFieldSource } from '@/adapters/sensors/magnetic-field'
import { createStepSource } from '@/adapters/sensors/pedometer'
import { mapSource, shareSource } from '@/adapters/sensors/source-operators'
import type { Sensors, SensorSource, VectorSample } from '@/lib/device/sensors'
import { SECOND_MS } from '@/lib/utils/time'
import type * as ExpoSensors from 'expo-sensors'

type SensorsLibrary = Pick<
  typeof ExpoSensors,
  'Accelerometer' | 'Barometer' | 'Magnetometer' | 'MagnetometerUncalibrated' | 'Pedometer'
>

/** The sensors of iOS. On Android, where they stop with the activity, they are the fallback. */
export function createExpoSensors(
  library: SensorsLibrary,
  context: AdapterContext
): Omit<Sensors, 'heading'> {
  const createVectorSource = (
    sensor: ExpoSensors.DeviceSensor<ExpoSensors.AccelerometerMeasurement>,
    updateInterval: number
  ): SensorSource<VectorSample> =>
    mapSource(createSource(sensor, updateInterval, context), ({ timestamp, x, y, z }) => ({
      timestampMs: timestamp * SECOND_MS,
      x,
      y,
      z,
    }))
  // On iOS this one sensor takes its interval in seconds, although it documents milliseconds.
  const rawFieldInterval = FIELD_INTERVAL_MS / (context.platform === 'ios' ? SECOND_MS : 1)

  return {
    pressure: mapSource(
      createSource(library.Barometer, PRESSURE_INTERVAL_MS, context),
      ({ timestamp, pressure }) => ({ timestampMs: timestamp * SECOND_MS, pressureHpa: pressure })
    ),
    acceleration: createVectorSource(library.Accelerometer, ACCELERATION_INTERVAL_MS),
    magneticField: createMagneticFieldSource(
      createVectorSource(library.MagnetometerUncalibrated, rawFieldInterval),
      createVectorSource(library.Magnetometer, FIELD_INTERVAL_MS)
    ),
    steps: createStepSource(library.Pedometer, context),
  }
}

function createSource<Measurement>(
  sensor: ExpoSensors.DeviceSensor<Measurement>,
  updateInterval: number,
  context: AdapterContext
): SensorSource<Measurement> {
  return shareSource({
    isAvailable: () => sensor.isAvailableAsync(),
    subscribe(listener) {
      sensor.setUpdateInterval(updateInterval)
      if (context.platform === 'android') {
        return openRestartingWatch(context, async () => sensor.addListener(listener))
      }
      const subscription = sensor.addListener(listener)
      return () => subscription.remove()
    },
  })
}
