import { insertPlace } from '@/db/places'
import { listRemarks, MAX_REMARK_COUNT, type Remark } from '@/db/remarks'
import { createNodeDevice, type NodeDevice } from '@/dev/fakes/node-device'
import type { Recording } from '@/dev/recording/parse-recording'
import { createPlayer } from '@/dev/recording/player'
import type { RecordedPlace } from '@/dev/recording/read-directory'
import { createRuntime, type Runtime } from '@/lib/runtime'
import { createDistanceFilter } from '@/lib/walk/distance'

/** A sensor remark takes its time synchronously, so its write can wait for a batch of samples. */
const STEPS_PER_BATCH = 100
/** Long enough for a jolt in the last samples to be reported. */
const TRAILING_TIME_MS = 2000

export interface ReplayResult {
  /** What a walk over the whole recording would measure. */
  distanceM: number
  remarks: ReplayedRemark[]
}

interface ReplayedRemark extends Pick<Remark, 'kind' | 'text'> {
  /** On the recording's clock. */
  timestampMs: number
  relAltM?: number
  peakG?: number
  deltaUT?: number
}

/** Feeds `recording` through a fresh runtime with default settings, on a virtual clock. */
export async function replayRecording(
  recording: Recording,
  places: readonly RecordedPlace[]
): Promise<ReplayResult> {
  const device = await createNodeDevice()
  const runtime = createRuntime(device.services)
  try {
    await insertPlaces(runtime, places)
    await device.clock.advanceUntilSettled(runtime.lifecycle.startRuntime())
    const { status, error } = runtime.lifecycle.store.getState()
    if (status !== 'ready') throw error
    device.system.store.setState({ isForeground: false })

    const distanceFilter = createDistanceFilter()
    let distanceM = 0
    runtime.location.subscribeToFixes('walk', (fix) => (distanceM += distanceFilter.addFix(fix)))
    const epochOffsetMs = await playOnDevice(recording, device)

    const rows = await runtime.database.read((sql) => listRemarks(sql, { limit: MAX_REMARK_COUNT }))
    const remarks = rows.reverse().map((remark) => formatRemark(remark, epochOffsetMs))
    return { distanceM: Number(distanceM.toFixed(1)), remarks }
  } finally {
    await device.clock.advanceUntilSettled(runtime.lifecycle.stopRuntime())
    device.database.destroyDatabase()
  }
}

async function insertPlaces(
  { database, services }: Runtime,
  places: readonly RecordedPlace[]
): Promise<void> {
  await database.open()
  await database.write(['places'], async (sql) => {
    for (const place of places) {
      await insertPlace(sql, {
        ...place,
        id: services.system.createUuid(),
        reminderText: '',
        createdAt: services.clock.getEpochMs(),
        insideState: 'unknown',
        lastInsideAt: null,
        lastExitAt: null,
      })
    }
  })
}

/** Resolves to the epoch time that corresponds to the recording's timestamp 0. */
async function playOnDevice(recording: Recording, device: NodeDevice): Promise<number> {
  const { clock, sensors, location } = device
  let remainingStepCount = 0
  const player = createPlayer(recording, {
    emitSample: sensors.emitSample,
    emitFix({ timestampMs, ...fix }) {
      location.emitFix({ ...fix, epochMs: Math.round(epochOffsetMs + timestampMs) })
      // A place exit is published after a write, which must finish before time moves on.
      remainingStepCount = 0
    },
  })
  const epochOffsetMs: number = clock.getEpochMs() - player.startMs
  const monotonicOffsetMs = clock.getMonotonicMs() - player.startMs

  for (let dueMs = player.startMs; dueMs < Infinity; dueMs = player.getNextDueMs()) {
    clock.advanceTimeSync(monotonicOffsetMs + dueMs - clock.getMonotonicMs())
    player.emitSamplesUntil(dueMs)
    if (remainingStepCount-- > 0) continue
    remainingStepCount = STEPS_PER_BATCH
    await clock.waitForPendingWork()
  }
  await clock.waitForPendingWork()
  await clock.advanceTime(TRAILING_TIME_MS)
  return epochOffsetMs
}

function formatRemark(remark: Remark, epochOffsetMs: number): ReplayedRemark {
  const roundMeasurement = (value: number | null): number | undefined =>
    value === null ? undefined : Number(value.toFixed(2))
  return {
    kind: remark.kind,
    timestampMs: Math.round(remark.createdAt - epochOffsetMs),
    text: remark.text,
    relAltM: roundMeasurement(remark.relAltM),
    peakG: roundMeasurement(remark.peakG),
    deltaUT: roundMeasurement(remark.deltaUT),
  }
}
