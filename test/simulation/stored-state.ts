import { DEFAULT_SETTINGS } from '@/lib/settings'
import type { Simulation } from '@/test/simulation/simulation'

/** A sequence number embedded in the user's text, which identifies it in rows and raw bytes. */
export const MARKER_PATTERN = /#marker(\d+)#/g

export function createMarker({ history }: Simulation) {
  return `#marker${history.createSequenceNumber()}#`
}

export function getPlaceKey({ name }) {
  return `place/${name.match(MARKER_PATTERN)}`
}

export function encodePlace({ name, radiusM, reminderText, lat, lon }) {
  return JSON.stringify([name, radiusM, reminderText, lat, lon])
}

/** A default value is equivalent to an absent one. */
export function encodeSetting(name: string, value: unknown) {
  const json = JSON.stringify(value)
  return json === JSON.stringify(DEFAULT_SETTINGS[name]) ? undefined : json
}

/** "Delete all data" switches monitoring off, and first run switches it on. */
export function allowMonitoringChange({ history }: Simulation) {
  history.setAllowedValues(
    'setting/monitoring',
    [true, false].map((value) => encodeSetting('monitoring', value))
  )
}

/** A table has no rows until the first migration has committed. */
export function readTable({ inspector }: Simulation, tableName: string, columns = '*') {
  return inspector.getAllAsync<any>(`SELECT ${columns} FROM ${tableName}`, []).catch((error) => {
    if (error.message.startsWith('no such table')) return []
    throw error
  })
}

export async function readKeyValues(simulation: Simulation) {
  const rows = await readTable(simulation, 'key_values')
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]))
}

/** The user's data in the database, under the keys of the write history. */
export async function readStoredValues(simulation: Simulation) {
  const values = new Map<string, unknown>()
  for (const { id } of await readTable(simulation, 'remarks', 'id')) {
    values.set(`log/remark/${id}`, true)
  }
  for (const { text } of await readTable(simulation, 'questions', 'text')) {
    if (text.match(MARKER_PATTERN)) values.set(`log/question/${text}`, true)
  }
  for (const place of await readTable(simulation, 'places')) {
    values.set(getPlaceKey(place), encodePlace(place))
  }
  for (const { id, state, distanceM } of await readTable(simulation, 'walk_sessions')) {
    values.set(`walk/${id}`, true)
    if (state === 'saved') values.set(`walk/${id}/savedDistanceM`, distanceM)
  }
  for (const { sessionId, idx } of await readTable(simulation, 'walk_frames', 'sessionId, idx')) {
    values.set(`walk/${sessionId}/frame/${idx}`, true)
  }
  const { settings = {} } = await readKeyValues(simulation)
  for (const [name, value] of Object.entries(settings)) {
    const key = `setting/${name}`
    if (simulation.history.hasKey(key)) values.set(key, encodeSetting(name, value))
  }
  return values
}
