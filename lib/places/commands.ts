import {
  deletePlace,
  insertPlace,
  updatePlaceDetails,
  type Place,
  type PlaceDetails,
} from '@/db/places'
import { classifyFix, type PendingCrossings } from '@/lib/detectors/place-exit'
import type { Coordinates } from '@/lib/device/location'
import type { FeatureContext } from '@/lib/feature-context'
import { isCurrentFix } from '@/lib/places/availability'
import type { PlaceRepository } from '@/lib/places/repository'
import { placeDetailsSchema } from '@/lib/places/schema'
import * as v from 'valibot'

/** Each command rejects, and changes nothing, when `details` are invalid or the write fails. */
export interface PlaceCommands {
  /** The new place starts inside. */
  addPlace(details: PlaceDetails, center: Coordinates): Promise<Place>
  /** Recomputes the place's state without a remark. */
  editPlace(placeId: string, details: PlaceDetails): Promise<void>
  removePlace(placeId: string): Promise<void>
}

export function createPlaceCommands(
  { services: { clock, system }, database, location }: FeatureContext,
  { store, savePresence }: PlaceRepository
): PlaceCommands {
  function recomputePresence(place: Place): Place {
    const fix = location.store.getState().latestFix
    if (!isCurrentFix(clock, fix)) return { ...place, insideState: 'unknown' }
    const insideState = classifyFix(place, fix)
    const lastInsideAt = insideState === 'inside' ? fix.epochMs : place.lastInsideAt
    return { ...place, insideState, lastInsideAt }
  }

  function omitCrossing(placeId: string): PendingCrossings {
    const { [placeId]: _crossing, ...otherCrossings } = store.getState().pendingCrossings
    return otherCrossings
  }

  return {
    async addPlace(details, { lat, lon }) {
      const createdAt = clock.getEpochMs()
      const place: Place = {
        ...v.parse(placeDetailsSchema, details),
        id: system.createUuid(),
        lat,
        lon,
        createdAt,
        insideState: 'inside',
        lastInsideAt: createdAt,
        lastExitAt: null,
      }
      await database.write(['places'], (sql) => insertPlace(sql, place))
      store.setState(({ places }) => ({ places: [...places, place] }))
      return place
    },
    async editPlace(placeId, details) {
      const validDetails = v.parse(placeDetailsSchema, details)
      await database.write(['places'], (sql) => updatePlaceDetails(sql, placeId, validDetails))
      const place = store.getState().places.find(({ id }) => id === placeId)
      if (!place) return
      savePresence([recomputePresence({ ...place, ...validDetails })], omitCrossing(placeId))
    },
    async removePlace(placeId) {
      await database.erase(['places'], (sql) => deletePlace(sql, placeId))
      store.setState(({ places }) => ({ places: places.filter(({ id }) => id !== placeId) }))
      savePresence([], omitCrossing(placeId))
    },
  }
}
