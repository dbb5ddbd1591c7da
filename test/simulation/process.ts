import type { RecognitionSession } from '@/lib/device/replies'
import { createRuntime, type Runtime } from '@/lib/runtime'
import { runCommand, type PendingCommand } from '@/test/simulation/command'
import { observeAcknowledgements } from '@/test/simulation/invariants/acknowledgements'
import { recordDatabaseFault } from '@/test/simulation/invariants/erasure'
import { reloadQuietHours } from '@/test/simulation/invariants/quiet-hours'
import { checkStoredData } from '@/test/simulation/invariants/stored-data'
import { createServiceProxy } from '@/test/simulation/service-proxy'
import type { Simulation } from '@/test/simulation/simulation'
import type { PendingWrite } from '@/test/simulation/write-history'
import { createAppProcess } from '@/test/support/app-process'

const WRITE_PATTERN = /^connection\.(exec|run)Async|^frameStore\.(writeImage|deletePath)/

/** One process of the app. */
export interface App extends Omit<ReturnType<typeof createAppProcess>, 'services'> {
  runtime: Runtime
  pendingCommands: Set<PendingCommand>
  /** The writes of this process, none of which can take effect after a kill. */
  writes: PendingWrite[]
  /** How often the user has been told that something could not be saved. */
  saveWarningCount: number
  storageFaultCount: number
  /** The process is killed in the storage call that brings this to 0. */
  writeCountUntilKill: number
  /** By session id, the distance that the Walk screen last showed. */
  displayedDistancesM: Map<string, number>
  isInTransaction: boolean
  recognition?: RecognitionSession
}

/** Does what the phone's entry point does. */
export async function launchApp(simulation: Simulation): Promise<App> {
  await checkStoredData(simulation)
  await reloadQuietHours(simulation)
  const proxy = createServiceProxy(simulation, {
    onFault(path) {
      if (/^(connection|frameStore)/.test(path)) app.storageFaultCount++
      if (path.startsWith('connection')) void recordDatabaseFault(simulation)
    },
    invokeMethod: (path, method, parameters) =>
      simulation.app === app ? invokeMethod(simulation, app, { path, method, parameters }) : {},
  })
  const { services, ...appProcess } = createAppProcess(proxy)
  const app: App = {
    ...appProcess,
    runtime: createRuntime(services),
    pendingCommands: new Set(),
    writes: [],
    saveWarningCount: 0,
    storageFaultCount: 0,
    writeCountUntilKill: Infinity,
    displayedDistancesM: new Map(),
    isInTransaction: false,
  }
  simulation.app = app
  observeAcknowledgements(simulation, app)
  void runCommand(simulation, 'startRuntime', app.runtime.lifecycle.startRuntime)
  return app
}

/** Also releases what the operating system takes from a dead process. */
export function killApp(simulation: Simulation) {
  const { app, device } = simulation
  if (!app) return
  simulation.app = null
  simulation.totals.kills++
  app.killProcess()
  for (const write of app.writes) write.abandonWrite()
  app.recognition?.abortRecognition()
  device.speech.service.stopUtterance()
  device.speech.service.releaseAudio()
  device.system.store.setState({ isServiceRunning: false, isScreenWakeLockEnabled: false })
}

/** Brings the app to the foreground, and presses "Try again" if it has failed to start. */
export async function openApp(simulation: Simulation): Promise<App> {
  simulation.device.system.store.setState({ isForeground: true })
  const app = simulation.app ?? (await launchApp(simulation))
  const { store, startRuntime } = app.runtime.lifecycle
  if (store.getState().status === 'failed') void runCommand(simulation, 'retryStart', startRuntime)
  return app
}

function invokeMethod(simulation: Simulation, app: App, { path, method, parameters }) {
  if (WRITE_PATTERN.test(path) && --app.writeCountUntilKill === 0) {
    const isApplied = simulation.random.sampleBoolean()
    const target = parameters[0].trim().slice(0, 40)
    simulation.logAction(`killed in ${path}(${JSON.stringify(target)}) isApplied=${isApplied}`)
    simulation.totals.midWriteKills++
    killApp(simulation)
    if (!isApplied) {
      return path === 'frameStore.writeImage' && method(parameters[0], parameters[1].slice(0, 10))
    }
  }
  if (path === 'connection.execAsync' && /^(BEGIN|COMMIT|ROLLBACK)/.test(parameters[0])) {
    app.isInTransaction = parameters[0].startsWith('BEGIN')
  }
  const result = method(...parameters)
  if (path === 'speechRecognizer.startRecognition') app.recognition = result
  return result
}
