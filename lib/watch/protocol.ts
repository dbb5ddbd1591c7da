import { SENSOR_DETECTOR_KINDS } from '@/lib/detectors/events'
import * as v from 'valibot'

const PROTOCOL_VERSION = 1
const MAX_TEXT_LENGTH = 400
const MAX_MEASUREMENT = 100_000
const MAX_ALTITUDE_AGE_MS = 2000
/** The largest time that `Date` can represent. */
const MAX_EPOCH_MS = 8.64e15

export const HEARTBEAT_INTERVAL_MS = 5000
/** Tolerates one lost heartbeat. */
export const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 2000
export const REWRITE_TIMEOUT_MS = 3000

const textSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH))
const epochMsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_EPOCH_MS))
const measurementSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_MEASUREMENT),
  v.maxValue(MAX_MEASUREMENT)
)
const phrasingsSchema = v.pipe(v.array(textSchema), v.nonEmpty(), v.readonly())

/** `relAltM` is the sender's height now. `setAt` is 0 for the watch's automatic first reference. */
const referenceSchema = v.object({ setAt: epochMsSchema, relAltM: measurementSchema })

const remarkSchema = v.object({
  id: textSchema,
  detectedAt: epochMsSchema,
  /** The `logStartedAt` of the configuration that the watch had at `detectedAt`. */
  logStartedAt: epochMsSchema,
  event: v.variant('kind', [
    v.object({ kind: v.literal('floor'), deltaM: measurementSchema, relAltM: measurementSchema }),
    v.object({ kind: v.literal('shake'), peakG: measurementSchema }),
    v.object({ kind: v.literal('magnet'), deltaUT: measurementSchema }),
  ]),
  text: textSchema,
  engine: v.picklist(['generated', 'rules']),
  unspokenReason: v.optional(
    v.picklist(['quietHours', 'snoozed', 'travelling', 'audioUnavailable', 'cancelled'])
  ),
})

const statusSchema = v.object({
  sentAt: epochMsSchema,
  isWorn: v.boolean(),
  activeDetectors: v.array(v.picklist(SENSOR_DETECTOR_KINDS)),
  configurationId: v.optional(textSchema),
  reference: v.optional(referenceSchema),
})

const configurationSchema = v.object({
  id: textSchema,
  sentAt: epochMsSchema,
  /** When the phone's log was created, cleared or deleted. */
  logStartedAt: epochMsSchema,
  enabledDetectors: v.array(v.picklist(SENSOR_DETECTOR_KINDS)),
  floorThresholdM: measurementSchema,
  shakeThresholdG: measurementSchema,
  magnetDeltaUT: measurementSchema,
  voiceRate: measurementSchema,
  quietStart: v.optional(v.number()),
  quietEnd: v.optional(v.number()),
  snoozedAt: v.optional(epochMsSchema),
  isTravelling: v.boolean(),
  phrasings: v.object({ floor: phrasingsSchema, shake: phrasingsSchema, magnet: phrasingsSchema }),
  /** When the phone last made a remark of its own. */
  cooldownStartedAt: v.object({
    shake: v.optional(epochMsSchema),
    magnet: v.optional(epochMsSchema),
  }),
  reference: v.optional(referenceSchema),
})

const watchMessageSchema = v.variant('type', [
  v.object({ type: v.literal('status'), status: statusSchema }),
  v.object({ type: v.literal('rewriteRequest'), remark: remarkSchema }),
  v.object({ type: v.literal('report'), remark: remarkSchema }),
])

const phoneMessageSchema = v.variant('type', [
  v.object({ type: v.literal('configuration'), configuration: configurationSchema }),
  v.object({ type: v.literal('rewrite'), remarkId: textSchema, text: v.optional(textSchema) }),
  v.object({ type: v.literal('acknowledgement'), remarkId: textSchema }),
])

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.literal(PROTOCOL_VERSION) })
)

export type Reference = v.InferOutput<typeof referenceSchema>
export type WatchRemark = v.InferOutput<typeof remarkSchema>
export type WatchStatus = v.InferOutput<typeof statusSchema>
export type WatchConfiguration = v.InferOutput<typeof configurationSchema>
export type WatchMessage = v.InferOutput<typeof watchMessageSchema>
export type PhoneMessage = v.InferOutput<typeof phoneMessageSchema>

export function encodeMessage(message: WatchMessage | PhoneMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message })
}

/** Returns null for a malformed payload or another protocol version. */
export function decodeWatchMessage(payload: unknown): WatchMessage | null {
  return decodeMessage(watchMessageSchema, payload)
}

/** Returns null for a malformed payload or another protocol version. */
export function decodePhoneMessage(payload: unknown): PhoneMessage | null {
  return decodeMessage(phoneMessageSchema, payload)
}

/** A `latestSentAt` in the future comes from a clock change and outdates nothing. */
export function isOutdated(sentAt: number, latestSentAt: number, epochMs: number): boolean {
  return sentAt < latestSentAt && latestSentAt <= epochMs
}

/**
 * The reference in `message`, if the receiver must adopt it. The newer reference wins, and one that
 * was set in the future has expired.
 */
export function selectNewerReference(
  { sentAt, reference }: Pick<WatchStatus, 'sentAt' | 'reference'>,
  ownSetAt: number,
  epochMs: number
): Reference | null {
  if (!reference?.setAt || reference.setAt > epochMs) return null
  if (Math.abs(epochMs - sentAt) > MAX_ALTITUDE_AGE_MS) return null
  return reference.setAt > ownSetAt || ownSetAt > epochMs ? reference : null
}

function decodeMessage<Message>(
  schema: v.GenericSchema<unknown, Message>,
  payload: unknown
): Message | null {
  const envelope = v.safeParse(envelopeSchema, payload)
  if (!envelope.success) return null
  const message = v.safeParse(schema, envelope.output)
  return message.success ? message.output : null
}
