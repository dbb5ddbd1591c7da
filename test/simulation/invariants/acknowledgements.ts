import { finishErasure } from '@/test/simulation/invariants/erasure'
import { reloadQuietHours } from '@/test/simulation/invariants/quiet-hours'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'

/** Records what the screens present as stored without a command, such as a frame count. */
export function observeAcknowledgements(simulation: Simulation, app: App) {
  const { history, totals } = simulation
  const { lifecycle, notices, remarks, speech, walk } = app.runtime
  const acknowledgersByRemarkId = new Map<string, () => void>()
  const observeStore = (store, listener) =>
    store.subscribe((state, previous) => simulation.app === app && listener(state, previous))

  notices.subscribe(({ title }) => {
    if (/^Couldn’t (finish )?sav/.test(title)) app.saveWarningCount++
  })

  observeStore(lifecycle.store, ({ status }) => {
    simulation.logAction(`  status=${status}`)
    if (status !== 'ready') return
    finishErasure(simulation)
    void reloadQuietHours(simulation)
  })

  observeStore(remarks.store, ({ latestRemark, hasWriteFailure }, previous) => {
    if (hasWriteFailure) app.saveWarningCount++
    if (latestRemark === previous.latestRemark || latestRemark?.source !== 'phone') return
    totals.remarks++
    const { saveWarningCount } = app
    const write = history.beginWrite(`log/remark/${latestRemark.id}`, true)
    app.writes.push(write)
    acknowledgersByRemarkId.set(latestRemark.id, () => {
      if (app.saveWarningCount === saveWarningCount) write.acknowledgeWrite()
    })
  })

  // A remark is logged before it is spoken.
  observeStore(speech.store, ({ activeRequest }) =>
    acknowledgersByRemarkId.get(activeRequest?.id)?.()
  )

  observeStore(walk.store, ({ activeWalk }, { activeWalk: previousWalk }) => {
    if (!activeWalk) return
    const { sessionId, frameCount, distanceM } = activeWalk
    app.displayedDistancesM.set(sessionId, distanceM)
    if (!previousWalk) {
      history.beginWrite(`walk/${sessionId}`, true).acknowledgeWrite()
    } else if (frameCount > previousWalk.frameCount) {
      totals.frames++
      history.beginWrite(`walk/${sessionId}/frame/${frameCount - 1}`, true).acknowledgeWrite()
    }
  })
}

/** A remark in the watch's outbox may reach the log at any time, except after an erasure. */
export function observeWatchOutbox(simulation: Simulation) {
  const { watch, watchShakes, history, totals, logAction } = simulation
  watch.session.store.subscribe(({ outbox }) => {
    for (const { id, event } of outbox) {
      if (history.hasKey(`log/remark/${id}`)) continue
      logAction(`  watch detected kind=${event.kind} id=${id}`)
      totals.remarks++
      history.beginWrite(`log/remark/${id}`, true)
      if (event.kind === 'shake') watchShakes.set(event.peakG, history.createSequenceNumber())
    }
  })
}
