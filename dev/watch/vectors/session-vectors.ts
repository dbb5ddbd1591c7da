import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { getAltitudeText, getBubbleText } from '@/dev/watch/face'
import { createWatchSession } from '@/dev/watch/session'
import {
  SESSION_SCRIPTS,
  START_EPOCH_MS,
  UTC_OFFSET_MINUTES,
  type Script,
} from '@/dev/watch/vectors/session-scripts'
import { expandSamples, type SampleStep, type SessionStep } from '@/dev/watch/vectors/steps'

const SPEECH_LATENCY_MS = 100

/** Each case is a list of steps on a new session, each with the outputs that it causes. */
export function createSessionCases(): object[][] {
  return Object.values(SESSION_SCRIPTS).map((script) => recordOutputs(flattenScript(script)))
}

function flattenScript(script: Script): SessionStep[] {
  return Array.isArray(script) ? script.flatMap(flattenScript) : [script]
}

function recordOutputs(steps: SessionStep[]): object[] {
  const clock = createVirtualClock({ epochMs: START_EPOCH_MS, async yieldToEventLoop() {} })
  clock.setUtcOffsetMinutes(UTC_OFFSET_MINUTES)
  const outputs: object[] = []
  const recordOutput = (output: object): void =>
    void outputs.push({ timestampMs: clock.getMonotonicMs(), ...output })
  let isReachable = true
  let isAudioAvailable = true
  let remarkCount = 0

  const session = createWatchSession({
    clock,
    isPhoneReachable: () => isReachable,
    createId: () => String(++remarkCount),
    sendMessage: (payload) => recordOutput({ message: JSON.parse(payload) }),
    playHaptic: (haptic) => recordOutput({ haptic }),
    speakText(text, rate, onOutcome) {
      recordOutput({ text, rate })
      const unspokenReason = isAudioAvailable ? undefined : 'audioUnavailable'
      clock.setTimeout(() => onOutcome(unspokenReason), SPEECH_LATENCY_MS)
    },
  })

  function addSample({ action, intervalMs }: SampleStep, [x, y, z]: number[]): void {
    clock.advanceTimeSync(intervalMs)
    const timestampMs = clock.getMonotonicMs()
    if (action === 'pressure') session.addSample(action, { timestampMs, pressureHpa: x })
    else if (action === 'steps') session.addSample(action, { kind: 'dailyTotal', stepCount: x })
    else session.addSample(action, { timestampMs, x, y, z })
  }

  function applyStep(step: SessionStep): void {
    if ('samples' in step) for (const sample of expandSamples(step)) addSample(step, sample)
    if (step.action === 'advanceTime') clock.advanceTimeSync(step.number)
    if (step.action === 'setEpochMs') clock.setEpochMs(step.number)
    if (step.action === 'setReachable') isReachable = step.flag
    if (step.action === 'setAudioAvailable') isAudioAvailable = step.flag
    if (step.action === 'setWorn') session.setWorn(step.flag)
    if (step.action === 'setMonitoring') session.setMonitoring(step.flag)
    if (step.action === 'setReference') session.setReference()
    if (step.action === 'sendHeartbeat') session.sendHeartbeat()
    if (step.action === 'receiveMessage') session.receiveMessage(step.text)
  }

  return steps.map((step) => {
    applyStep(step)
    const face = [getAltitudeText(session) ?? '', getBubbleText(session.store.getState())]
    return { ...step, expected: [...outputs.splice(0), { face }] }
  })
}
