import type { FakeLocation } from '@/dev/fakes/location'
import type { World } from '@/dev/world'

export interface GpsReceiver {
  stopReceiver(): void
}

export function createGpsReceiver(world: World, location: FakeLocation): GpsReceiver {
  let tickCount = 0
  const stopReceiver = world.subscribeToTicks(() => {
    if (tickCount++ % 5 !== 0) return
    const { lat, lon, heightM, headingDeg, motion } = world.state
    location.emitFix({
      lat,
      lon,
      epochMs: world.clock.getEpochMs(),
      accuracyM: 5,
      altitudeM: heightM,
      speedMps: motion.speedMps,
      courseDeg: motion.speedMps > 0 ? headingDeg : null,
    })
  })
  return { stopReceiver }
}
