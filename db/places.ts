import type { SqlConnection } from '@/db/sql'

/** The fields that the user edits. */
export interface PlaceDetails {
  name: string
  radiusM: number
  /** Empty when the place has no reminder. */
  reminderText: string
}

/** The fields that the exit detector maintains. Times are epoch milliseconds. */
interface PlacePresence {
  insideState: 'inside' | 'outside' | 'unknown'
  lastInsideAt: number | null
  /** The last announced exit, which starts the cooldown. */
  lastExitAt: number | null
}

export interface Place extends PlaceDetails, PlacePresence {
  id: string
  lat: number
  lon: number
  createdAt: number
}

/** In the order of insertion. */
export function listPlaces(sql: SqlConnection): Promise<Place[]> {
  return sql.getAllAsync<Place>('SELECT * FROM places ORDER BY rowid', [])
}

export async function insertPlace(sql: SqlConnection, place: Place): Promise<void> {
  await sql.runAsync(
    `INSERT INTO places (id, name, lat, lon, radiusM, reminderText, createdAt, insideState,
       lastInsideAt, lastExitAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      place.id,
      place.name,
      place.lat,
      place.lon,
      place.radiusM,
      place.reminderText,
      place.createdAt,
      place.insideState,
      place.lastInsideAt,
      place.lastExitAt,
    ]
  )
}

export async function updatePlaceDetails(
  sql: SqlConnection,
  placeId: string,
  { name, radiusM, reminderText }: PlaceDetails
): Promise<void> {
  await sql.runAsync('UPDATE places SET name = ?, radiusM = ?, reminderText = ? WHERE id = ?', [
    name,
    radiusM,
    reminderText,
    placeId,
  ])
}

export async function updatePlacePresence(sql: SqlConnection, place: Place): Promise<void> {
  await sql.runAsync(
    'UPDATE places SET insideState = ?, lastInsideAt = ?, lastExitAt = ? WHERE id = ?',
    [place.insideState, place.lastInsideAt, place.lastExitAt, place.id]
  )
}

export async function deletePlace(sql: SqlConnection, placeId: string): Promise<void> {
  await sql.runAsync('DELETE FROM places WHERE id = ?', [placeId])
}
