import type { NodeDevice } from '@/dev/fakes/node-device'
import type { World } from '@/dev/world'
import { attachWorld, launchRuntime } from '@/test/support/runtime'
import { computePressureHpa, type Signal } from '@/test/support/signals'

/** A runtime whose sensors deliver only what the test emits. */
export async function launchMonitor(existingDevice?: NodeDevice) {
  const app = await launchRuntime(existingDevice)
  const { clock, device, runtime } = app
  return {
    ...app,
    monitor: runtime.monitor,
    updateSettings: runtime.settings.updateSettings,
    /** Emits the pressure at `getHeightM` once a second. */
    async emitHeights(getHeightM: Signal<number>, durationS: number) {
      for (let timeS = 0; timeS < durationS; timeS++) {
        clock.advanceTimeSync(1000)
        const pressureHpa = computePressureHpa(getHeightM(timeS))
        device.sensors.emitSample('pressure', { timestampMs: clock.getMonotonicMs(), pressureHpa })
      }
      await clock.waitForPendingWork()
    },
  }
}

/** A runtime that has received the simulated world's samples for a second. */
export async function launchMonitorInWorld() {
  const app = await launchMonitor()
  const { world } = attachWorld(app.device)
  await app.clock.advanceTime(1000)
  return {
    ...app,
    world,
    runScenario: (scenario: (world: World) => Promise<void>) =>
      app.clock.advanceUntilSettled(scenario(world)),
    readRemarkKinds: async () => (await app.readRemarks()).map(({ kind }) => kind),
  }
}
