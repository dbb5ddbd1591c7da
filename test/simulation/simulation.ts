import { createNodeDevice } from '@/dev/fakes/node-device'
import { fillStatuses } from '@/dev/fakes/permissions'
import { createFakeWatch } from '@/dev/watch'
import { createWrist } from '@/dev/watch/wrist'
import type { QuietHours } from '@/lib/settings'
import type { Erasure } from '@/test/simulation/invariants/erasure'
import type { App } from '@/test/simulation/process'
import { createRandom } from '@/test/simulation/random'
import type { ServiceFault } from '@/test/simulation/service-proxy'
import { createWriteHistory } from '@/test/simulation/write-history'
import { attachWorld } from '@/test/support/runtime'

const RECENT_ACTION_COUNT = 40

export type Simulation = Awaited<ReturnType<typeof createSimulation>>

/** The state of one seed that outlives a process: hardware, world, and the model of both. */
export async function createSimulation(seed: number) {
  const random = createRandom(seed)
  const platform = seed % 2 === 0 ? 'ios' : 'android'
  const hasWatch = seed % 4 >= 2
  const device = await createNodeDevice({ platform })
  const { clock } = device
  let uuidCount = 0
  device.services.system.createUuid = () =>
    `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`
  device.permissions.store.setState(fillStatuses('undetermined'))
  device.permissions.showPrompt = async () => {
    await clock.waitForDuration(random.sampleDurationMs(100, 5000))
    return random.sampleBoolean(0.8) ? 'granted' : random.sampleItem(['denied', 'blocked'] as const)
  }
  device.watchBridge.store.setState({ isPaired: hasWatch })
  const { world, gpsReceiver } = attachWorld(device)
  const watch = createFakeWatch(device)
  const actionLog: string[] = []
  const violations: string[] = []
  const maxLatencyMs = random.sampleItem([0, 2, 30])

  return {
    random,
    device,
    clock,
    world,
    gpsReceiver,
    watch,
    maxLatencyMs,
    violations,
    wrist: createWrist(world, watch.emitSample),
    /** Reads the database without the app's client and queries. */
    inspector: await device.database.openConnection(),
    history: createWriteHistory(),
    app: null as App | null,
    serviceFaults: new Set<ServiceFault>(),
    /** By fault name, the function that ends the fault. */
    activeFaults: new Map<string, () => void>(),
    movement: null as Promise<void> | null,
    quietHours: null as QuietHours | null,
    /** Monotonic time since which nothing has kept `quietHours` from reaching the watch. */
    watchSyncStartMs: 0,
    /** By `peakG`, the sequence number at which the watch detected that shake. */
    watchShakes: new Map<number, number>(),
    erasure: null as Erasure | null,
    totals: { actions: 0, faults: 0, kills: 0, midWriteKills: 0, remarks: 0, frames: 0 },
    logAction(description: string) {
      actionLog.push(`${(clock.getMonotonicMs() / 1000).toFixed(3).padStart(12)} s  ${description}`)
    },
    assertInvariant(isSatisfied: boolean, message: string) {
      if (isSatisfied) return
      const setup = `platform=${platform} hasWatch=${hasWatch} maxLatencyMs=${maxLatencyMs}`
      const heading = `seed=${seed} ${setup} at ${(clock.getMonotonicMs() / 1000).toFixed(3)} s`
      violations.push([heading, message, ...actionLog.slice(-RECENT_ACTION_COUNT)].join('\n'))
    },
  }
}
