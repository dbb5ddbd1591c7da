import { insertSampleRemarks } from '@/dev/sample-data/remarks'
import { insertSampleWalks } from '@/dev/sample-data/walks'
import type { Simulator } from '@/dev/simulator/create-simulator'
import { applyDisplacement } from '@/lib/location/geodesy'

/** Positions are relative to the simulated phone. */
const PLACES = [
  { name: 'Home', radiusM: 150, reminderText: 'keys, wallet, umbrella', eastM: 0, northM: 0 },
  { name: 'Office', radiusM: 100, reminderText: 'badge', eastM: 1900, northM: -600 },
  { name: 'Allotment', radiusM: 60, reminderText: '', eastM: -700, northM: 450 },
]

/** Adds places, walks and remarks to whatever is stored. */
export async function loadSampleData(simulator: Simulator): Promise<void> {
  const { runtime, world } = simulator
  for (const { eastM, northM, ...details } of PLACES) {
    if (runtime.places.store.getState().places.some(({ name }) => name === details.name)) continue
    const center = applyDisplacement(world.state, { eastM, northM })
    const { id } = await runtime.places.addPlace(details, center)
    // A new place starts inside; an edit recomputes that without a remark.
    await runtime.places.editPlace(id, details)
  }
  await insertSampleRemarks(runtime)
  await insertSampleWalks(simulator)
}
