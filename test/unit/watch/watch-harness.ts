import { createFakeWatch } from '@/dev/watch'
import { createWrist } from '@/dev/watch/wrist'
import { shakePhone } from '@/dev/world/sensor-scenarios'
import { attachWorld, launchRuntime } from '@/test/support/runtime'

/** A phone and a paired, worn, reachable watch in one physical world, after the hand-over. */
export async function launchWithWatch() {
  const app = await launchRuntime()
  const { device, clock } = app
  const { world } = attachWorld(device)
  const watch = createFakeWatch(device)
  const wrist = createWrist(world, watch.emitSample)
  const setLink = device.watchBridge.store.setState
  await clock.advanceTime(1000)
  setLink({ isPaired: true })
  await clock.advanceTime(1000)

  return {
    ...app,
    world,
    watch,
    setLink,
    setModel: device.replies.engine.store.setState,
    shakeBoth: () => clock.advanceUntilSettled(shakePhone(world)),
    shakeWrist: () => clock.advanceUntilSettled(wrist.shakeWrist()),
    getWatchDetectors: () => app.runtime.watch.store.getState().watchDetectors,
    getWatchTexts: () => watch.speech.store.getState().transcript.map(({ text }) => text),
    getHapticCount: () => watch.haptics.getState().playCount,
    getOutbox: () => watch.session.store.getState().outbox,
    readSources: async () => (await app.readRemarks()).map(({ source }) => source),
  }
}
