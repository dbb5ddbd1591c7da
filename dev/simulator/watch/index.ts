import { playBrowserAudio } from '@/dev/simulator/browser-audio'
import type { SimulatedHardware } from '@/dev/simulator/create-simulator'
import { persistStore } from '@/dev/simulator/persistence'
import { createFakeWatch, type FakeWatch } from '@/dev/watch'
import { createWrist, type Wrist } from '@/dev/watch/wrist'

export type SimulatedWatch = FakeWatch & Wrist

export function createSimulatedWatch({
  device,
  world,
  timeDriver,
}: SimulatedHardware): SimulatedWatch {
  const watch = createFakeWatch(device, playBrowserAudio)
  if (device.services.watchBridge.isSupported) {
    persistStore('watch', watch.session.store)
    persistStore('watchLink', device.watchBridge.store, ({ isPaired, isReachable }) => ({
      isPaired,
      isReachable,
    }))
  }
  timeDriver.addRealTimeCondition(() => watch.speech.store.getState().isSpeaking)
  return { ...watch, ...createWrist(world, watch.emitSample) }
}
