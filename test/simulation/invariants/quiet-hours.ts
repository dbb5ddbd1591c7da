import type { FakeSpeechSynthesizer } from '@/dev/fakes/speech-synthesizer'
import type { QuietHours } from '@/lib/settings'
import type { Simulation } from '@/test/simulation/simulation'
import { readKeyValues } from '@/test/simulation/stored-state'

const MINUTES_PER_DAY = 1440
/** Three heartbeats. */
const WATCH_SYNC_TIMEOUT_MS = 15_000

export const REPLAYED_TEXT = 'The user pressed the speaker button.'

/** Invariant: in quiet hours, only a remark's speaker button makes a sound. */
export function observeQuietHours(simulation: Simulation) {
  const { device, watch } = simulation

  function checkSound(description: string) {
    const message = `Sound in quiet hours: ${description}, ${JSON.stringify(simulation.quietHours)}`
    simulation.assertInvariant(!isQuietTime(simulation), message)
  }

  observeUtterances(device.speech, (text) => {
    if (text !== REPLAYED_TEXT) checkSound(`phone said "${text}"`)
  })
  observeUtterances(watch.speech, (text) => {
    if (isWatchSynchronized(simulation)) checkSound(`watch said "${text}"`)
  })
  const { notifications } = device.services
  const { postNotification } = notifications
  notifications.postNotification = (notification) => {
    if (!notification.isSilent) checkSound(`notification "${notification.title}"`)
    return postNotification(notification)
  }
}

export function setExpectedQuietHours(simulation: Simulation, quietHours: QuietHours | null) {
  simulation.quietHours = quietHours
  restartWatchSync(simulation)
}

/** A start of the runtime discards a setting that could not be saved. */
export async function reloadQuietHours(simulation: Simulation) {
  const { quietStart = null, quietEnd } = (await readKeyValues(simulation)).settings ?? {}
  setExpectedQuietHours(simulation, quietStart === null ? null : { quietStart, quietEnd })
}

export function restartWatchSync(simulation: Simulation) {
  simulation.watchSyncStartMs = simulation.clock.getMonotonicMs()
}

export function readWallClockMinute({ clock }: Simulation) {
  const date = new Date(clock.getEpochMs())
  date.setUTCMinutes(date.getUTCMinutes() + clock.getUtcOffsetMinutes(date.getTime()))
  return 60 * date.getUTCHours() + date.getUTCMinutes()
}

export function wrapMinuteOfDay(minute: number) {
  return (minute + MINUTES_PER_DAY) % MINUTES_PER_DAY
}

function isQuietTime(simulation: Simulation) {
  if (!simulation.quietHours) return false
  const { quietStart, quietEnd } = simulation.quietHours
  const elapsedMinutes = wrapMinuteOfDay(readWallClockMinute(simulation) - quietStart)
  return elapsedMinutes < wrapMinuteOfDay(quietEnd - quietStart)
}

function isWatchSynchronized({ app, activeFaults, clock, watchSyncStartMs }: Simulation) {
  return (
    app?.runtime.lifecycle.store.getState().status === 'ready' &&
    ![...activeFaults.keys()].some((name) => name.includes('watch')) &&
    clock.getMonotonicMs() - watchSyncStartMs > WATCH_SYNC_TIMEOUT_MS
  )
}

function observeUtterances({ store }: FakeSpeechSynthesizer, listener: (text: string) => void) {
  store.subscribe(({ transcript }, previous) => {
    if (transcript !== previous.transcript) listener(transcript[transcript.length - 1].text)
  })
}
