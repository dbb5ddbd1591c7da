import { createNodeDevice, type NodeDevice } from '@/dev/fakes/node-device'
import type { SensorSnapshot } from '@/lib/monitoring/types'
import { attachWorld, launchRuntime } from '@/test/support/runtime'

/** A phone with live sensors and a fix. `configureDevice` runs before the launch. */
export async function launchWithReadings(configureDevice?: (device: NodeDevice) => void) {
  const device = await createNodeDevice()
  configureDevice?.(device)
  const { world } = attachWorld(device)
  const app = await launchRuntime(device)
  const { clock, runtime } = app
  await clock.advanceTime(3000)

  /** Returns the newest remark and the virtual time that `request` took. */
  async function waitForReply(request: Promise<unknown>) {
    const startMs = clock.getMonotonicMs()
    await clock.advanceUntilSettled(request, 60_000)
    const remarks = await app.readRemarks()
    return { ...remarks[remarks.length - 1], latencyMs: clock.getMonotonicMs() - startMs }
  }

  return {
    ...app,
    world,
    askQuestion: (text: string) => waitForReply(runtime.replies.askQuestion(text)),
    requestStatus: () => waitForReply(runtime.replies.requestStatus()),
    getWeatherRequests: () => device.replies.weather.store.getState().requests,
  }
}

export function createSnapshot(overrides: Partial<SensorSnapshot> = {}): SensorSnapshot {
  const values = {
    pressureHpa: 1012.5,
    relAltM: 6.1,
    fieldUT: 47,
    accelPeakG: 3.1,
    headingDeg: 48,
    stepsToday: 4218,
  }
  const statuses = Object.fromEntries(Object.keys(values).map((name) => [name, 'live']))
  return {
    ...values,
    statuses: statuses as SensorSnapshot['statuses'],
    lastShakeAt: 0,
    stepsCountedSince: null,
    at: 720_000,
    ...overrides,
  }
}
