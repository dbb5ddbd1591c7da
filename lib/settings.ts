import type { Database } from '@/db/client'
import { setValue } from '@/db/key-values'
import type { SqlConnection } from '@/db/sql'
import { SENSOR_DETECTOR_KINDS, type SensorDetectorKind } from '@/lib/detectors/events'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Notices } from '@/lib/notices'
import { createStoredValue } from '@/lib/stored-value'
import { clampValue } from '@/lib/utils/numbers'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'

const STORAGE_KEY = 'settings'

export const SETTING_RANGES = {
  floorThresholdM: { min: 2, max: 10, step: 0.5, defaultValue: 3 },
  shakeThresholdG: { min: 1.5, max: 6, step: 0.1, defaultValue: 2.5 },
  magnetDeltaUT: { min: 20, max: 200, step: 5, defaultValue: 40 },
  voiceRate: { min: 0.5, max: 1.5, step: 0.1, defaultValue: 1 },
  walkIntervalM: { min: 5, max: 100, step: 5, defaultValue: 20 },
} as const

const enabledSchema = v.fallback(v.boolean(), true)
const minuteOfDaySchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(24 * 60 - 1))
const quietBoundSchema = v.fallback(v.nullable(minuteOfDaySchema), null)

export const quietHoursSchema = v.pipe(
  v.object({ quietStart: minuteOfDaySchema, quietEnd: minuteOfDaySchema }),
  v.forward(
    v.check(
      ({ quietStart, quietEnd }) => quietStart !== quietEnd,
      'Choose different start and end times.'
    ),
    ['quietEnd']
  )
)

export type QuietHours = v.InferOutput<typeof quietHoursSchema>

/** Each field falls back separately, so one missing or invalid field does not reset the others. */
const settingsSchema = v.object({
  monitoring: enabledSchema,
  floorOn: enabledSchema,
  shakeOn: enabledSchema,
  magnetOn: enabledSchema,
  placeExitOn: enabledSchema,
  floorThresholdM: createRangeSchema('floorThresholdM'),
  shakeThresholdG: createRangeSchema('shakeThresholdG'),
  magnetDeltaUT: createRangeSchema('magnetDeltaUT'),
  voiceRate: createRangeSchema('voiceRate'),
  walkIntervalM: createRangeSchema('walkIntervalM'),
  /** Local minute of the day. Quiet hours are off while either bound is null. */
  quietStart: quietBoundSchema,
  quietEnd: quietBoundSchema,
  /** The bounds that switching quiet hours on applies. */
  preferredQuietHours: v.fallback(quietHoursSchema, { quietStart: 22 * 60, quietEnd: 7 * 60 }),
  /** Epoch milliseconds at which the snooze began. */
  snoozedAt: v.fallback(v.nullable(v.number()), null),
  engineMode: v.fallback(v.picklist(['auto', 'rulesOnly']), 'auto'),
})

export type Settings = v.InferOutput<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {})

export interface SettingsModule extends RuntimeModule {
  store: ReadonlyStore<Settings>
  /**
   * Applies `changes` at once and stores them. If the write fails they stay in effect until the app
   * closes, so that monitoring can be switched off on a full disk, and the user is told.
   */
  updateSettings(changes: Partial<Settings>): Promise<void>
  /** Null switches quiet hours off and keeps `preferredQuietHours`. */
  setQuietHours(hours: QuietHours | null): Promise<void>
  /** Leaves `monitoring` and `snoozedAt` unchanged, because they are Home's controls. */
  restoreDefaults(): Promise<void>
}

export function createSettings(database: Database, notices: Notices): SettingsModule {
  const storedSettings = createStoredValue(database, STORAGE_KEY, settingsSchema)
  const store = createStore<Settings>(() => DEFAULT_SETTINGS)

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    store.setState(v.parse(settingsSchema, { ...store.getState(), ...changes }))
    await storedSettings.saveValue(store.getState()).catch(() =>
      notices.showNotice({
        severity: 'warning',
        title: 'Couldn’t save that setting',
        message: 'It applies until Clamour closes. Your phone may be short of space.',
      })
    )
  }

  return {
    store,
    async start() {
      store.setState((await storedSettings.loadValue()) ?? DEFAULT_SETTINGS)
    },
    async stop() {
      store.setState(DEFAULT_SETTINGS)
    },
    updateSettings,
    setQuietHours: (hours) =>
      updateSettings(
        hours ? { ...hours, preferredQuietHours: hours } : { quietStart: null, quietEnd: null }
      ),
    restoreDefaults() {
      const { monitoring, snoozedAt } = store.getState()
      return updateSettings({ ...DEFAULT_SETTINGS, monitoring, snoozedAt })
    },
  }
}

export function getEnabledDetectors(settings: Settings): SensorDetectorKind[] {
  return SENSOR_DETECTOR_KINDS.filter((kind) => settings.monitoring && settings[`${kind}On`])
}

/** The permissions survive an erasure, so monitoring would otherwise store new data at once. */
export function storeSettingsAfterErasure(sql: SqlConnection): Promise<void> {
  return setValue(sql, STORAGE_KEY, { ...DEFAULT_SETTINGS, monitoring: false })
}

function createRangeSchema(name: keyof typeof SETTING_RANGES): v.GenericSchema<number, number> {
  const { min, max, defaultValue } = SETTING_RANGES[name]
  const clampToRange = (value: number): number => clampValue(value, min, max)
  return v.fallback(v.pipe(v.number(), v.transform(clampToRange)), defaultValue)
}
