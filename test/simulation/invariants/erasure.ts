import { runCommand } from '@/test/simulation/command'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'
import { allowMonitoringChange, MARKER_PATTERN, readTable } from '@/test/simulation/stored-state'
import type { PendingWrite } from '@/test/simulation/write-history'

/** What the app stores behind the welcome screen. The write history checks `settings`. */
const FIRST_RUN_KEYS = ['settings', 'watchLogStartedAt', 'watchLastSeenAt', 'isErasePending']

/** The model of "Delete all data". */
export interface Erasure {
  /** These can take effect, also in a later process, until the runtime is next ready. */
  pendingDeletions: PendingWrite[]
  /** Images are deleted first, so a database fault during an erasure can leave their rows. */
  unrecoverablePaths: Set<string>
  /** Text with a marker below this sequence number has been erased. */
  erasedSequenceNumber: number
  /** True from an acknowledged erasure until the user begins first run. */
  isEmptyExpected: boolean
}

export function deleteAllData(simulation: Simulation, app: App) {
  const { history } = simulation
  const erasure = (simulation.erasure ??= {
    pendingDeletions: [],
    unrecoverablePaths: new Set(),
    erasedSequenceNumber: 0,
    isEmptyExpected: false,
  })
  const sequenceNumber = history.createSequenceNumber()
  erasure.pendingDeletions.push(history.beginDeletion(''))
  const deletion = history.beginDeletion('')
  allowMonitoringChange(simulation)
  const executeCommand = async () => {
    await app.runtime.lifecycle.deleteAllData()
    if (simulation.app !== app) return
    // The screen says "All data deleted" even after a warning about saving.
    deletion.acknowledgeWrite()
    Object.assign(erasure, { erasedSequenceNumber: sequenceNumber, isEmptyExpected: true })
  }
  void runCommand(simulation, 'deleteAllData', executeCommand, {
    writes: [deletion],
    mayReject: true,
  })
}

export async function recordDatabaseFault(simulation: Simulation) {
  const { erasure } = simulation
  if (!erasure?.pendingDeletions.length) return
  for (const { imagePath } of await readTable(simulation, 'walk_frames', 'imagePath')) {
    erasure.unrecoverablePaths.add(imagePath)
  }
}

export function finishErasure({ erasure }: Simulation) {
  for (const deletion of erasure?.pendingDeletions.splice(0) ?? []) deletion.abandonWrite()
}

/** Invariant: nothing survives "Delete all data", in rows, files, notifications or free pages. */
export async function checkErasedData(simulation: Simulation) {
  const { erasure, device, assertInvariant } = simulation
  if (!erasure) return
  // `exportFile` resets the pragmas of an open connection.
  if (!simulation.app) {
    const fileText = Buffer.from(device.database.exportFile()).toString('latin1')
    for (const [marker, sequenceNumber] of fileText.matchAll(MARKER_PATTERN)) {
      const isErased = Number(sequenceNumber) < erasure.erasedSequenceNumber
      assertInvariant(!isErased, `Survived erasure: ${marker} in the bytes of the database file`)
    }
  }
  if (!erasure.isEmptyExpected) return
  const remainingItems: unknown[] = [
    ...device.walk.frameStore.files.keys(),
    ...device.system.store.getState().notifications,
  ]
  for (const { type, name } of await readTable(simulation, 'sqlite_schema', 'type, name')) {
    const rows = type === 'table' ? await readTable(simulation, name) : []
    remainingItems.push(...rows.filter((row) => !isExpectedAfterErasure(simulation, row)))
  }
  assertInvariant(
    remainingItems.length === 0,
    `Survived erasure: ${JSON.stringify(remainingItems)}`
  )
}

/** A watch unaware of the erasure makes new remarks. The write history checks old ones. */
function isExpectedAfterErasure({ erasure, watchShakes }: Simulation, { key, json, source }) {
  if (key !== 'lastShake') return FIRST_RUN_KEYS.includes(key) || source === 'watch'
  return watchShakes.get(JSON.parse(json).peakG) > erasure.erasedSequenceNumber
}
