import type { FakeDevice } from '@/dev/fakes'
import {
  createFakeSpeechSynthesizer,
  type AudioOutput,
  type FakeSpeechSynthesizer,
} from '@/dev/fakes/speech-synthesizer'
import type { WatchPlatform } from '@/dev/watch/platform'
import { createWatchSession, type WatchSession } from '@/dev/watch/session'
import type { SampleSink } from '@/dev/world'
import type { ReadonlyStore } from '@/lib/module'
import { createMutex } from '@/lib/utils/mutex'
import { HEARTBEAT_INTERVAL_MS } from '@/lib/watch/protocol'
import { createStore } from 'zustand/vanilla'

export interface FakeWatch {
  session: WatchSession
  speech: FakeSpeechSynthesizer
  haptics: ReadonlyStore<{ playCount: number }>
  emitSample: SampleSink
}

/** A watch at the other end of `device.watchBridge`. It runs only while it is paired. */
export function createFakeWatch(device: FakeDevice, playAudio?: AudioOutput): FakeWatch {
  const { clock, watchBridge } = device
  const { watchEndpoint } = watchBridge
  const speech = createFakeSpeechSynthesizer(clock, playAudio)
  const haptics = createStore(() => ({ playCount: 0 }))
  const enqueueUtterance = createMutex()
  let cancelHeartbeat = (): void => {}

  const speakText: WatchPlatform['speakText'] = (text, rate, onOutcome) => {
    const onStart = (): void => onOutcome(undefined)
    enqueueUtterance(() => speech.service.speakUtterance({ text, rate, onStart })).catch(() =>
      onOutcome('audioUnavailable')
    )
  }

  const session = createWatchSession({
    clock,
    speakText,
    isPhoneReachable: watchEndpoint.isReachable,
    createId: device.services.system.createUuid,
    sendMessage: watchEndpoint.sendMessage,
    playHaptic: () => haptics.setState(({ playCount }) => ({ playCount: playCount + 1 })),
  })

  function restartHeartbeat(): void {
    cancelHeartbeat()
    if (!watchBridge.store.getState().isPaired) return
    session.sendHeartbeat()
    cancelHeartbeat = clock.setTimeout(restartHeartbeat, HEARTBEAT_INTERVAL_MS)
  }

  watchEndpoint.subscribeToMessages(session.receiveMessage)
  watchBridge.store.subscribe(restartHeartbeat)
  restartHeartbeat()

  return {
    session,
    speech,
    haptics,
    emitSample(name, sample) {
      if (watchBridge.store.getState().isPaired) session.addSample(name, sample)
    },
  }
}
