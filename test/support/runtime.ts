import { listRemarks, type RemarkKind } from '@/db/remarks'
import { createNodeDevice, type NodeDevice } from '@/dev/fakes/node-device'
import { createWorld } from '@/dev/world'
import { createGpsReceiver } from '@/dev/world/gps-receiver'
import type { Notice } from '@/lib/notices'
import { createRuntime } from '@/lib/runtime'
import { createAppProcess } from '@/test/support/app-process'
import { skipFirstRun } from '@/test/support/first-run'

/** Starts a runtime on `existingDevice`, as a relaunch does, or on a new fake phone. */
export async function launchRuntime(existingDevice?: NodeDevice, { isFirstRun = false } = {}) {
  const device = existingDevice ?? (await createNodeDevice())
  const { services, killProcess, listOpenResources } = createAppProcess(device.services)
  const runtime = createRuntime(services)
  const notices: Notice[] = []
  runtime.notices.subscribe((notice) => notices.push(notice))
  await device.clock.advanceUntilSettled(runtime.lifecycle.startRuntime())
  if (!isFirstRun) await skipFirstRun(runtime)

  return {
    device,
    runtime,
    notices,
    killProcess,
    listOpenResources,
    clock: device.clock,
    /** Oldest first. */
    readRemarks: async (kind?: RemarkKind) =>
      (await runtime.database.read((sql) => listRemarks(sql, { kind, limit: 10_000 }))).reverse(),
    getSpokenTexts: () => device.speech.store.getState().transcript.map(({ text }) => text),
  }
}

/** Connects a physical model to `device`. Run scenarios with `clock.advanceUntilSettled`. */
export function attachWorld(device: NodeDevice) {
  const world = createWorld(device.clock)
  world.addSampleSink(device.sensors.emitSample)
  return { world, gpsReceiver: createGpsReceiver(world, device.location) }
}

/** Makes every write fail as on a full disk. Returns a function that frees the space. */
export function failDatabaseWrites(device: NodeDevice) {
  device.database.setStatementInterceptor((source) => {
    if (/^\s*(INSERT|UPDATE|DELETE)/.test(source)) throw new Error('database or disk is full')
  })
  return () => device.database.setStatementInterceptor(null)
}
