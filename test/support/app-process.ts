import type { Services } from '@/lib/services'
import { createPendingPromise } from '@/test/support/promises'

/** Synchronous getters stay callable after a kill, because they have no side effects. */
const GETTER_NAMES = ['getEpochMs', 'getMonotonicMs', 'getUtcOffsetMinutes', 'createUuid']

/**
 * Wraps `services` for one launch of the app. After `killProcess`, its timers and subscriptions are
 * gone, no call reaches the device, and no pending call settles.
 */
export function createAppProcess(services: Services) {
  const resources = new Map<() => void, string>()
  let isKilled = false

  function trackResource(path: string, releaseResource: () => void) {
    const release = () => {
      resources.delete(release)
      releaseResource()
    }
    resources.set(release, path)
    return release
  }

  function callMethod(method, path: string, parameters: unknown[]) {
    const createsResource = /subscribe|setTimeout/.test(path)
    if (isKilled) return createsResource ? () => {} : createPendingPromise()
    if (path === 'clock.setTimeout') {
      const [callback, delayMs] = parameters as [() => void, number]
      const cancelTimer = trackResource(
        path,
        method(() => {
          cancelTimer()
          callback()
        }, delayMs)
      )
      return cancelTimer
    }
    const result = method(...parameters)
    if (createsResource) return trackResource(path, result)
    if (typeof result?.then !== 'function') return result
    return result
      .finally(() => (isKilled ? createPendingPromise() : undefined))
      .then((value) => (path === 'openDatabase' ? wrapObject(value, 'connection.') : value))
  }

  /** Methods are looked up at call time, so a test can replace one on the device at any point. */
  function wrapObject(target, prefix: string) {
    return Object.fromEntries(
      Object.entries(target).map(([name, value]) => {
        if (typeof value === 'object' && value !== null) {
          return [name, wrapObject(value, `${prefix}${name}.`)]
        }
        if (typeof value !== 'function' || GETTER_NAMES.includes(name)) return [name, value]
        return [name, (...parameters) => callMethod(target[name], prefix + name, parameters)]
      })
    )
  }

  return {
    services: wrapObject(services, '') as Services,
    /** One entry per open timer or subscription, such as `sensors.pressure.subscribe`. */
    listOpenResources: () => [...resources.values()],
    killProcess() {
      isKilled = true
      for (const release of [...resources.keys()]) release()
    },
  }
}
