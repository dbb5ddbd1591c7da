import type { AdapterContext } from '@/adapters/context'
import { DEFAULT_EPOCH_MS } from '@/dev/fakes/node-device'
import { createFakeSystem } from '@/dev/fakes/system'
import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { createEmitter } from '@/lib/utils/emitter'
import { setImmediate } from 'node:timers/promises'

export function createAdapterContext(platform: AdapterContext['platform']) {
  const system = createFakeSystem(platform)
  return {
    platform,
    clock: createVirtualClock({ epochMs: DEFAULT_EPOCH_MS, yieldToEventLoop: setImmediate }),
    appState: system.services.appState,
    setForeground: (isForeground: boolean) => system.store.setState({ isForeground }),
    cycleForeground: system.cycleForeground,
  }
}

/** An event source with Expo's subscription shape. The listener is the last parameter. */
export function createNativeEvents() {
  const { subscribe, emit, getListenerCount } = createEmitter()
  return {
    emit,
    getListenerCount,
    addListener: jest.fn((...parameters) => ({ remove: subscribe(parameters.at(-1)) })),
  }
}

/** Subscribes to `source` and collects what it delivers. */
export function recordSamples(source) {
  const samples = []
  return { samples, unsubscribe: source.subscribe((sample) => samples.push(sample)) }
}
