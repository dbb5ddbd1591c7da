import {
  ACCELERATION_INTERVAL_MS,
  FIELD_INTERVAL_MS,
  PRESSURE_INTERVAL_MS,
} from '@/adapters/sensors/intervals'
import { createMagneticFieldSource } from '@/adapters/sensors/magnetic-field'
import { mapSource, shareSource } from '@/adapters/sensors/source-operators'
import type { Sensors, SensorSource } from '@/lib/device/sensors'
import type { AndroidSensorSample, AndroidSensorsModule } from '@/modules/clamour-device'

const STANDARD_GRAVITY_MPS2 = 9.80665

/** The values of `android.hardware.Sensor.TYPE_*`. */
export const SENSOR_TYPES = {
  accelerometer: 1,
  magneticField: 2,
  pressure: 6,
  magneticFieldUncalibrated: 14,
  stepCounter: 19,
}

/** The local module's sensors, which keep delivering while the activity is paused or destroyed. */
export function createAndroidSensors(module: AndroidSensorsModule): Omit<Sensors, 'heading'> {
  return {
    pressure: mapSource(
      createSource(module, SENSOR_TYPES.pressure, PRESSURE_INTERVAL_MS),
      ({ timestampMs, x }) => ({ timestampMs, pressureHpa: x })
    ),
    acceleration: mapSource(
      createSource(module, SENSOR_TYPES.accelerometer, ACCELERATION_INTERVAL_MS),
      ({ timestampMs, x, y, z }) => ({
        timestampMs,
        x: x / STANDARD_GRAVITY_MPS2,
        y: y / STANDARD_GRAVITY_MPS2,
        z: z / STANDARD_GRAVITY_MPS2,
      })
    ),
    magneticField: createMagneticFieldSource(
      createSource(module, SENSOR_TYPES.magneticFieldUncalibrated, FIELD_INTERVAL_MS),
      createSource(module, SENSOR_TYPES.magneticField, FIELD_INTERVAL_MS)
    ),
    steps: mapSource(createSource(module, SENSOR_TYPES.stepCounter, 0), ({ x }) => ({
      kind: 'counter',
      stepCount: x,
      counterId: `boot-${module.getBootCount()}`,
    })),
  }
}

function createSource(
  module: AndroidSensorsModule,
  sensorType: number,
  intervalMs: number
): SensorSource<AndroidSensorSample> {
  return shareSource({
    isAvailable: async () => module.hasSensor(sensorType),
    subscribe(listener) {
      const subscription = module.addListener('onSamples', ({ samples }) => {
        for (const sample of samples) if (sample.sensorType === sensorType) listener(sample)
      })
      module.startSensor(sensorType, intervalMs)
      return () => {
        module.stopSensor(sensorType)
        subscription.remove()
      }
    },
  })
}
