import { createSamples, type SampleStep, type SessionStep } from '@/dev/watch/vectors/steps'
import { convertToPressureHpa } from '@/lib/detectors/altitude'
import { SENSOR_PHRASINGS } from '@/lib/remarks/sensor-phrases'
import { clampValue } from '@/lib/utils/numbers'
import { DAY_MS, HOUR_MS } from '@/lib/utils/time'
import { encodeMessage, type PhoneMessage, type WatchConfiguration } from '@/lib/watch/protocol'

/** 13:00 local time. */
export const START_EPOCH_MS = Date.UTC(2027, 0, 7, 12)
export const UTC_OFFSET_MINUTES = 60

/** Nesting only groups related steps. */
export type Script = SessionStep | Script[]

const HEARTBEAT: SessionStep = { action: 'sendHeartbeat' }
const AT_REST = createConstant('acceleration', [0, 0, -1], 1000)
const JOLT = [AT_REST, createConstant('acceleration', [0, 0, -4], 100), AT_REST]
const MAGNET = [50, 150].map((fieldUT) => createConstant('magneticField', [0, 0, fieldUT], 1000))
const COOLDOWN = advanceTime(60_000)

/** Remark ids count up from "1" in each script. */
export const SESSION_SCRIPTS: Record<string, Script> = {
  rewrites: [
    [JOLT, HEARTBEAT, receiveConfiguration(0, {}), JOLT, HEARTBEAT],
    receiveMessage({ type: 'rewrite', remarkId: '1', text: 'Jolt. “Look” around.' }),
    receiveMessage({ type: 'rewrite', remarkId: '1', text: 'A duplicate.' }),
    [MAGNET, COOLDOWN],
    receiveMessage({ type: 'rewrite', remarkId: '2', text: 'Too late.' }),
    [JOLT, receiveMessage({ type: 'rewrite', remarkId: '3' }), COOLDOWN],
    [JOLT, receiveMessage({ type: 'acknowledgement', remarkId: '4' }), COOLDOWN],
    [receiveMessage({ type: 'acknowledgement', remarkId: '2' }), HEARTBEAT],
  ],
  silence: [
    { quietStart: 780, quietEnd: 781 },
    { quietStart: 700, quietEnd: 780 },
    { quietStart: 1320, quietEnd: 800 },
    { quietStart: 1320, quietEnd: 420 },
    { snoozedAt: START_EPOCH_MS + 4 * DAY_MS - HOUR_MS / 2 },
    { snoozedAt: START_EPOCH_MS + 5 * DAY_MS - HOUR_MS },
    { snoozedAt: START_EPOCH_MS + 7 * DAY_MS, isTravelling: true },
  ].map((changes, dayIndex) => [
    setClock(dayIndex * DAY_MS),
    [receiveConfiguration(dayIndex * DAY_MS, changes), JOLT, COOLDOWN],
  ]),
  outbox: [
    receiveConfiguration(0, {}),
    { action: 'setReachable', flag: false },
    [JOLT, COOLDOWN],
    { action: 'setAudioAvailable', flag: false },
    [JOLT, COOLDOWN],
    { action: 'setReachable', flag: true },
    [HEARTBEAT, receiveConfiguration(9000, { logStartedAt: START_EPOCH_MS + 9000 }), HEARTBEAT],
  ],
  switches: [
    [receiveConfiguration(0, { cooldownStartedAt: { shake: START_EPOCH_MS } }), JOLT],
    [COOLDOWN, receiveConfiguration(1, { shakeThresholdG: 5, magnetDeltaUT: 200 })],
    [JOLT, MAGNET, COOLDOWN],
    [receiveConfiguration(2, { enabledDetectors: ['floor'] }), JOLT, COOLDOWN],
    [receiveConfiguration(4, { enabledDetectors: [] }), receiveConfiguration(3, {})],
    [setClock(-HOUR_MS), receiveConfiguration(-HOUR_MS, {})],
    (['setWorn', 'setMonitoring'] as const).map((action) => [
      { action, flag: false },
      JOLT,
      { action, flag: true },
      { action, flag: true },
    ]),
    [JOLT, advanceTime(10_000), JOLT],
  ],
  floors: [
    [receiveConfiguration(0, {}), createTrip(0, 6), createTrip(6, 2.4)],
    [createTrip(2.4, -4), createTrip(-4, 0), advanceTime(8000), createTrip(9, 9)],
    { action: 'setReference' },
    setClock(HOUR_MS),
    [0, 2 * HOUR_MS, HOUR_MS].map((offsetMs) =>
      receiveConfiguration(HOUR_MS, {
        reference: { setAt: START_EPOCH_MS + offsetMs, relAltM: 1200 },
      })
    ),
    createTrip(9, 15),
    receiveConfiguration(HOUR_MS + 1, {
      reference: { setAt: START_EPOCH_MS + HOUR_MS + 1, relAltM: 0 },
    }),
    [0, 20].map((stepCount) => createConstant('steps', [stepCount], 100)),
    [createTrip(15, 15.5), HEARTBEAT, advanceTime(4 * HOUR_MS)],
    { action: 'setReference' },
    createTrip(40, 40),
  ],
  invalidInput: [
    ['', '[]', '{"version":1,"type":"unknown"}', '{"version":1,"type":"configuration"}'].map(
      receiveText
    ),
    receiveConfiguration(0, { phrasings: { floor: ['A'], shake: [], magnet: ['A'] } }),
    [receiveConfiguration(0, {}), JOLT],
    receiveText('{"version":2,"type":"acknowledgement","remarkId":"1"}'),
    receiveMessage({ type: 'rewrite', remarkId: '1', text: '' }),
    [
      COOLDOWN,
      createConstant('pressure', [0], 500),
      createConstant('magneticField', [0, 0, 0], 500),
    ],
    [AT_REST, createConstant('acceleration', [9999, 0, 0], 100), AT_REST],
    { action: 'acceleration', intervalMs: 0, repeatCount: 1, samples: [[0, 0, -4]] },
    [AT_REST, HEARTBEAT],
  ],
}

function receiveConfiguration(offsetMs: number, changes: Partial<WatchConfiguration>): SessionStep {
  const { floor, shake, magnet } = SENSOR_PHRASINGS
  const configuration: WatchConfiguration = {
    id: `configuration-${offsetMs}`,
    sentAt: START_EPOCH_MS + offsetMs,
    logStartedAt: START_EPOCH_MS,
    enabledDetectors: ['floor', 'shake', 'magnet'],
    floorThresholdM: 3,
    shakeThresholdG: 2.5,
    magnetDeltaUT: 40,
    voiceRate: 1.2,
    isTravelling: false,
    phrasings: { floor, shake: shake.slice(0, 2), magnet: magnet.slice(0, 1) },
    cooldownStartedAt: {},
    ...changes,
  }
  return receiveMessage({ type: 'configuration', configuration })
}

function receiveMessage(message: PhoneMessage): SessionStep {
  return receiveText(encodeMessage(message))
}

function receiveText(text: string): SessionStep {
  return { action: 'receiveMessage', text }
}

function advanceTime(durationMs: number): SessionStep {
  return { action: 'advanceTime', number: durationMs }
}

function setClock(offsetMs: number): SessionStep {
  return { action: 'setEpochMs', number: START_EPOCH_MS + offsetMs }
}

function createConstant(
  action: SampleStep['action'],
  sample: number[],
  durationMs: number
): SessionStep {
  return { action, intervalMs: 100, repeatCount: durationMs / 100, samples: [sample] }
}

/** 2 s at `startM`, 4 s of travel, and 14 s at `endM`. */
function createTrip(startM: number, endM: number): SessionStep {
  const samples = createSamples(20, (progress) => [
    convertToPressureHpa(startM + (endM - startM) * clampValue(5 * progress - 0.5, 0, 1)),
  ])
  return { action: 'pressure', intervalMs: 1000, repeatCount: 1, samples }
}
