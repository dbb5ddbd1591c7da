import type { ScreenActions } from '@/test/simulation/actions/types'
import { runCommand } from '@/test/simulation/command'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'

export const WALK_ACTIONS: ScreenActions = {
  startWalk: [6, (_, { runtime }) => runtime.walk.startWalk()],
  pauseWalk: [1, (_, { runtime }) => runtime.walk.pauseWalk()],
  resumeWalk: [3, (_, { runtime }) => runtime.walk.resumeWalk()],
  refreshStorageStatus: [1, (_, { runtime }) => runtime.walk.refreshStorageStatus()],
  stopWalk: [2, stopWalk],
  deleteWalk: [2, deleteWalk],
  resumeInterruptedWalk: [
    3,
    (simulation, { runtime }) => {
      const sessionId = sampleSessionId(simulation)
      return sessionId && runtime.walk.resumeInterruptedWalk(sessionId)
    },
  ],
}

export function stopWalk(simulation: Simulation, { runtime, displayedDistancesM }: App) {
  void runCommand(simulation, 'stopWalk', runtime.walk.stopWalk, {
    onAcknowledged(sessionId) {
      if (sessionId === null) return
      simulation.history
        .beginWrite(`walk/${sessionId}/savedDistanceM`, displayedDistancesM.get(sessionId))
        .acknowledgeWrite()
    },
  })
}

function deleteWalk(simulation: Simulation, { runtime }: App) {
  const sessionId = sampleSessionId(simulation)
  if (!sessionId) return
  const { files } = simulation.device.walk.frameStore
  const imagePaths = [...files.keys()].filter((path) => path.startsWith(sessionId))
  const description = `deleteWalk(${sessionId})`
  void runCommand(simulation, description, () => runtime.walk.deleteWalk(sessionId), {
    writes: [simulation.history.beginDeletion(`walk/${sessionId}`)],
    mayReject: true,
    onAcknowledged() {
      const paths = imagePaths.filter((path) => files.has(path))
      simulation.assertInvariant(paths.length === 0, `Files of a deleted walk: ${paths}`)
    },
  })
}

/** One of the latest walks. It may have been deleted, as on a screen that is out of date. */
function sampleSessionId({ history, random }: Simulation) {
  const sessionIds = history.listKeys().flatMap((key) => /^walk\/([^/]+)$/.exec(key)?.[1] ?? [])
  return sessionIds.length > 0 ? random.sampleItem(sessionIds.slice(-3)) : null
}
