import type { Services } from '@/lib/services'
import type { Simulation } from '@/test/simulation/simulation'
import { createPendingPromise } from '@/test/support/promises'

/** Applies to the methods whose path, such as `camera.captureImage`, matches `pathPattern`. */
export interface ServiceFault {
  pathPattern: RegExp
  /** A hung call never settles. A stalled call runs, in order, once the fault has ended. */
  mode: 'throw' | 'hang' | 'stall'
  endMs: number
  isAffected(parameters: unknown[]): boolean
}

interface ProxyHooks {
  onFault(path: string): void
  /** Runs the device's method, or kills the process around it. */
  invokeMethod(path: string, method, parameters: unknown[]): unknown
}

const UNPROXIED_PATTERN =
  /^(clock|appState|speechSynthesizer|haptics|screenWakeLock)$|subscribeTo|isReady|createUuid|^location.subscribe/
const SYNCHRONOUS_PATTERN = /subscribe|startRecognition/

/** Adds latency and the active faults to every call. Each service runs its calls in order. */
export function createServiceProxy(simulation: Simulation, hooks: ProxyHooks): Services {
  const { clock, random, serviceFaults, maxLatencyMs } = simulation
  const lastCallByService = new Map<string, { dueMs: number; hasStarted: boolean }>()

  function findFault(path: string, parameters: unknown[]): ServiceFault | undefined {
    const fault = [...serviceFaults].find(
      ({ pathPattern, isAffected }) => pathPattern.test(path) && isAffected(parameters)
    )
    if (fault) hooks.onFault(path)
    if (fault?.mode === 'throw') throw new Error(`Injected failure of ${path}`)
    return fault
  }

  function callSynchronously(path: string, method, parameters: unknown[]) {
    findFault(path, parameters)
    return hooks.invokeMethod(path, method, parameters)
  }

  async function callAsynchronously(path: string, method, parameters: unknown[]) {
    const fault = findFault(path, parameters)
    if (fault?.mode === 'hang') return createPendingPromise()
    const [serviceName] = path.split('.')
    const nowMs = clock.getMonotonicMs()
    const lastCall = lastCallByService.get(serviceName) ?? { dueMs: 0, hasStarted: true }
    const earliestMs = fault?.endMs ?? nowMs + random.sampleInteger(0, maxLatencyMs)
    const call = { dueMs: Math.ceil(Math.max(earliestMs, lastCall.dueMs)), hasStarted: false }
    lastCallByService.set(serviceName, call)
    if (earliestMs > nowMs || !lastCall.hasStarted) await clock.waitForDuration(call.dueMs - nowMs)
    call.hasStarted = true
    const result = await hooks.invokeMethod(path, method, parameters)
    return path === 'openDatabase' ? wrapObject(result, 'connection.') : result
  }

  function wrapObject(target, prefix: string) {
    const entries = Object.entries(target).map(([name, value]) => {
      const path = prefix + name
      if (UNPROXIED_PATTERN.test(path)) return [name, value]
      if (typeof value === 'object') return [name, wrapObject(value, `${path}.`)]
      if (typeof value !== 'function') return [name, value]
      const callMethod = SYNCHRONOUS_PATTERN.test(path) ? callSynchronously : callAsynchronously
      return [name, (...parameters) => callMethod(path, value, parameters)]
    })
    return Object.fromEntries(entries)
  }

  return wrapObject(simulation.device.services, '')
}
