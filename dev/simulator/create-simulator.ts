import { createFakeDevice, type FakeDevice } from '@/dev/fakes'
import { playBrowserAudio } from '@/dev/simulator/browser-audio'
import { createBrowserClock } from '@/dev/simulator/browser-clock'
import { openBrowserDatabase } from '@/dev/simulator/browser-database'
import { createSimulatedCamera, type SimulatedCamera } from '@/dev/simulator/camera'
import { setUpKeyboard } from '@/dev/simulator/keyboard'
import { persistStore, persistValue } from '@/dev/simulator/persistence'
import { setUpPermissions } from '@/dev/simulator/permissions'
import { createTimeDriver, type TimeDriver } from '@/dev/simulator/time-driver'
import { createSimulatedWatch, type SimulatedWatch } from '@/dev/simulator/watch'
import { createWorld, type World } from '@/dev/world'
import { createGpsReceiver, type GpsReceiver } from '@/dev/world/gps-receiver'
import type { WorldState } from '@/dev/world/state'
import type { SystemService } from '@/lib/device/system'
import { createRuntime, type Runtime } from '@/lib/runtime'
import { createStore, type StoreApi } from 'zustand/vanilla'

const DATABASE_LOCK_NAME = 'clamour-simulator'

export interface SimulatedHardware {
  device: FakeDevice
  world: World
  timeDriver: TimeDriver
}

export interface Simulator extends SimulatedHardware {
  runtime: Runtime
  gpsReceiver: GpsReceiver
  camera: SimulatedCamera
  watch: SimulatedWatch
  lockStore: StoreApi<{ hasDatabaseLock: boolean }>
}

export function createSimulator(): Simulator {
  const clock = createBrowserClock()
  const device = createFakeDevice({
    clock,
    openDatabase: () => openBrowserDatabase(clock),
    playAudio: playBrowserAudio,
    platform: selectPlatform(),
  })
  persistStore('sensors', device.sensors.store)
  persistStore('system', device.system.store, ({ isOnline }) => ({ isOnline }))
  setUpPermissions(device)
  setUpKeyboard(device)

  const world = createWorld(clock, persistValue('world', (): WorldState => world.state) ?? {})
  world.addSampleSink(device.sensors.emitSample)
  const gpsReceiver = createGpsReceiver(world, device.location)
  const timeDriver = createTimeDriver(clock)
  timeDriver.addRealTimeCondition(() => device.speech.store.getState().isSpeaking)

  const hardware = { device, world, timeDriver }
  const camera = createSimulatedCamera(hardware)
  const watch = createSimulatedWatch(hardware)
  const runtime = createRuntime({ ...device.services, ...camera.services })

  // Only one tab can open the database, so a second tab waits until the first one closes.
  const lockStore = createStore(() => ({ hasDatabaseLock: false }))
  void navigator.locks.request(DATABASE_LOCK_NAME, () => {
    lockStore.setState({ hasDatabaseLock: true })
    void runtime.lifecycle.startRuntime()
    return new Promise(() => undefined)
  })

  return { ...hardware, runtime, gpsReceiver, camera, watch, lockStore }
}

/** `?os=android` or `?os=ios` selects the phone, and the choice survives a reload. */
function selectPlatform(): SystemService['platform'] {
  const storedName = persistValue('platform', (): string | null => name)
  const name = new URLSearchParams(location.search).get('os') ?? storedName
  return name === 'android' ? 'android' : 'ios'
}
