import { checkErasedData } from '@/test/simulation/invariants/erasure'
import type { Simulation } from '@/test/simulation/simulation'
import {
  allowMonitoringChange,
  readKeyValues,
  readStoredValues,
  readTable,
} from '@/test/simulation/stored-state'

const TRANSACTION_TIMEOUT_MS = 60_000

/** The invariants that hold between any two transactions, and therefore after any kill. */
export async function checkStoredData(simulation: Simulation) {
  await waitForCommittedState(simulation)
  await checkAcknowledgedData(simulation)
  await checkFrameRows(simulation)
  await checkErasedData(simulation)
}

/** The invariants that hold once the app is idle, unless a storage fault has deferred its cleanup. */
export async function checkStorageCleanup(simulation: Simulation) {
  const { app, device, assertInvariant } = simulation
  if (app?.runtime.lifecycle.store.getState().status !== 'ready' || app.storageFaultCount > 0)
    return
  const activeSessionId = app.runtime.walk.store.getState().activeWalk?.sessionId
  const frames = await readTable(simulation, 'walk_frames', 'imagePath')
  const imagePaths = new Set(frames.map(({ imagePath }) => imagePath))
  for (const path of device.walk.frameStore.files.keys()) {
    const isExpected = imagePaths.has(path) || path.startsWith(`${activeSessionId}/`)
    assertInvariant(isExpected, `File without a row: path=${path}`)
  }
  for (const { id, state } of await readTable(simulation, 'walk_sessions')) {
    assertInvariant(
      (state === 'recording') === (id === activeSessionId),
      `Wrong walk state: id=${id} state=${state} activeSessionId=${activeSessionId}`
    )
  }
}

/** The invariant that holds some time after the last fault, without a relaunch. */
export async function checkDeferredDeletions(simulation: Simulation) {
  const sessionIds = (await readTable(simulation, 'walk_sessions', 'id')).map(({ id }) => id)
  for (const path of simulation.device.walk.frameStore.files.keys()) {
    const hasSession = sessionIds.includes(path.split('/')[0])
    simulation.assertInvariant(hasSession, `File of a deleted walk: path=${path}`)
  }
}

/** The inspector shares the app's SQLite handle, so it would see an open transaction. */
async function waitForCommittedState(simulation: Simulation) {
  const { clock, device } = simulation
  const deadlineMs = clock.getMonotonicMs() + TRANSACTION_TIMEOUT_MS
  await clock.waitForPendingWork()
  while (simulation.app?.isInTransaction) {
    if (clock.getMonotonicMs() > deadlineMs) {
      throw new Error(`Transaction still open after timeoutMs=${TRANSACTION_TIMEOUT_MS}`)
    }
    await clock.advanceTime(5)
  }
  // Rolls back the transaction of a killed process.
  if (!simulation.app) await device.database.openConnection()
}

async function checkAcknowledgedData(simulation: Simulation) {
  const { history } = simulation
  const storedValues = await readStoredValues(simulation)
  for (const key of new Set([...history.listKeys(), ...storedValues.keys()])) {
    const value = storedValues.get(key)
    const allowedValues = history.hasKey(key) ? history.listAllowedValues(key) : [value]
    if (!allowedValues.includes(value)) {
      const expected = allowedValues.map(String).join(' or ')
      simulation.assertInvariant(false, `Wrong data: key=${key} is ${value}, expected ${expected}`)
    }
    history.recordObservation(key, value)
  }
  const { onboarding } = await readKeyValues(simulation)
  if (!onboarding?.isComplete || simulation.erasure?.pendingDeletions.length)
    allowMonitoringChange(simulation)
}

async function checkFrameRows(simulation: Simulation) {
  const { device, erasure, assertInvariant } = simulation
  const frames = await readTable(simulation, 'walk_frames', 'sessionId, idx, imagePath, byteCount')
  for (const { imagePath, byteCount } of frames) {
    if (erasure?.pendingDeletions.length || erasure?.unrecoverablePaths.has(imagePath)) continue
    const fileByteCount = device.walk.frameStore.files.get(imagePath)?.length
    assertInvariant(
      fileByteCount === byteCount,
      `Row without its file: imagePath=${imagePath} has ${fileByteCount} of ${byteCount} bytes`
    )
  }
  for (const { id, frameCount } of await readTable(simulation, 'walk_sessions', 'id, frameCount')) {
    const indexes = frames.filter(({ sessionId }) => sessionId === id).map(({ idx }) => idx)
    assertInvariant(
      indexes.length === frameCount && indexes.every((index) => index < frameCount),
      `Wrong frame rows: sessionId=${id} frameCount=${frameCount} indexes=${indexes}`
    )
  }
}
