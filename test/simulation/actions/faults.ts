import { MINUTE_MS } from '@/lib/utils/time'
import type { DeviceActions } from '@/test/simulation/actions/types'
import { restartWatchSync } from '@/test/simulation/invariants/quiet-hours'
import type { ServiceFault } from '@/test/simulation/service-proxy'
import type { Simulation } from '@/test/simulation/simulation'

const MAX_STALL_DURATION_MS = 45_000
const MAX_FAULT_DURATION_MS = 5 * MINUTE_MS
const SENSOR_NAMES = ['pressure', 'acceleration', 'magneticField', 'heading', 'steps']
const SERVICE_PATHS = [
  'openDatabase',
  'system',
  'sensors',
  'location',
  'permissions.getStatus',
  'background',
  'speechRecognizer',
  'notifications',
  'camera',
  'modelRunner',
  'frameStore',
  'frameStore.writeImage',
  'frameStore.deletePath',
  'network',
  'battery',
  'weatherSource',
  'replyEngine',
  'watchBridge',
]
/** The app sets no timeout on SQL statements or on system dialogs, so these always settle. */
const SETTLING_SERVICE_PATHS = ['connection', 'permissions']
/** SQLite ends a transaction and closes a connection even on a failing disk. */
const isFallibleCall = ([source]: unknown[]) => source !== 'ROLLBACK'

export const FAULT_ACTIONS: DeviceActions = {
  injectServiceFault: [8, injectServiceFault],
  injectMultiServiceFault: [2, injectMultiServiceFault],
  injectHardwareFault: [6, injectHardwareFault],
  fillStorage: [2, fillStorage],
}

function injectServiceFault(simulation: Simulation) {
  const { random } = simulation
  const path = random.sampleItem([...SERVICE_PATHS, ...SETTLING_SERVICE_PATHS])
  const mode = random.sampleItem([
    'throw',
    'stall',
    SERVICE_PATHS.includes(path) ? 'hang' : 'throw',
  ])
  const probability = random.sampleItem([0.2, 1, 1])
  startServiceFault(simulation, `${path} mode=${mode} probability=${probability}`, {
    pathPattern: new RegExp(`^${path}(?!.closeAsync)`),
    mode,
    isAffected: (parameters) => isFallibleCall(parameters) && random.sampleBoolean(probability),
  })
}

export function injectMultiServiceFault(simulation: Simulation) {
  const { random } = simulation
  const paths = SERVICE_PATHS.filter(() => random.sampleBoolean())
  const mode = random.sampleItem(['throw', 'stall', 'hang'] as const)
  if (paths.length === 0) return
  startServiceFault(simulation, `${paths} mode=${mode}`, {
    pathPattern: new RegExp(`^(${paths.join('|')})`),
    mode,
    isAffected: () => true,
  })
}

/** In WAL mode a full disk can fail either the statement or its commit. */
function fillStorage(simulation: Simulation) {
  const { device, random } = simulation
  const sqlPattern = random.sampleItem([
    /^\s*(INSERT|UPDATE|DELETE|CREATE|VACUUM)/,
    /^COMMIT|^VACUUM/,
  ])
  startServiceFault(simulation, `full database at ${sqlPattern}`, {
    pathPattern: /^connection/,
    mode: 'throw',
    isAffected: ([source]) => sqlPattern.test(String(source)),
  })
  startStateFault(simulation, ['storage', device.walk.frameStore, { freeByteCount: 100 }])
}

function injectHardwareFault(simulation: Simulation) {
  const { device, gpsReceiver, random } = simulation
  const { sampleItem } = random
  const getDeliveryDelaysMs = () =>
    Array.from({ length: random.sampleInteger(0, 2) }, () => random.sampleDurationMs(10, 8000))
  const faults = [
    [
      'sensors',
      device.sensors,
      { [sampleItem(SENSOR_NAMES)]: sampleItem(['stalled', 'unavailable']) },
    ],
    ['gps', gpsReceiver, { condition: sampleItem(['jitter', 'poor', 'noSignal']) }],
    ['location', device.location, { isEnabled: false }],
    ['network', device.system, { isOnline: false }],
    ['battery', device.system, { isBatteryLow: true }],
    ['storage', device.walk.frameStore, { freeByteCount: 150e6 }],
    ['camera', device.walk.camera, sampleItem([{ isReady: false }, { captureDurationMs: 1500 }])],
    ['speech', device.speech, { condition: sampleItem(['silent', 'failing']) }],
    ['weather', device.replies.weather, { condition: 'malformed' }],
    [
      'recognizer',
      device.replies.recognizer,
      { condition: sampleItem(['failing', 'unsupported']) },
    ],
    ['watch range', device.watchBridge, { isReachable: false }],
    ['watch delivery', device.watchBridge, { getDeliveryDelaysMs }],
  ]
  startStateFault(simulation, sampleItem(faults))
}

function startStateFault(simulation: Simulation, [name, { store }, changes]) {
  const initialEntries = Object.keys(changes).map((key) => [key, store.getInitialState()[key]])
  const durationMs = simulation.random.sampleDurationMs(1000, MAX_FAULT_DURATION_MS)
  simulation.logAction(`  ${JSON.stringify(changes)}`)
  scheduleFaultEnd(simulation, { name, durationMs }, () =>
    store.setState(Object.fromEntries(initialEntries))
  )
  store.setState(changes)
}

function startServiceFault(
  simulation: Simulation,
  name: string,
  fields: Omit<ServiceFault, 'endMs'>
) {
  const { clock, random, serviceFaults } = simulation
  const maxDurationMs = fields.mode === 'stall' ? MAX_STALL_DURATION_MS : MAX_FAULT_DURATION_MS
  const durationMs = random.sampleDurationMs(1000, maxDurationMs)
  const fault = { ...fields, endMs: clock.getMonotonicMs() + durationMs }
  scheduleFaultEnd(simulation, { name, durationMs }, () => serviceFaults.delete(fault))
  serviceFaults.add(fault)
}

/** Ends an active fault of the same name first. */
function scheduleFaultEnd(simulation: Simulation, { name, durationMs }, removeFault: () => void) {
  const { activeFaults, clock } = simulation
  activeFaults.get(name)?.()
  simulation.logAction(`  fault began: ${name}`)
  simulation.totals.faults++
  const cancelTimer = clock.setTimeout(endFault, durationMs)
  activeFaults.set(name, endFault)

  function endFault() {
    simulation.logAction(`  fault ended: ${name}`)
    cancelTimer()
    activeFaults.delete(name)
    removeFault()
    if (name.includes('watch')) restartWatchSync(simulation)
  }
}
