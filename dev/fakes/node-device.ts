import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '@/dev/fakes'
import { createMemoryDatabase, type MemoryDatabase } from '@/dev/fakes/memory-database'
import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { setImmediate } from 'node:timers/promises'

export const DEFAULT_EPOCH_MS = Date.UTC(2027, 0, 7, 12)

export interface NodeDevice extends FakeDevice {
  database: MemoryDatabase
}

export interface NodeDeviceOptions extends Pick<FakeDeviceOptions, 'platform'> {
  epochMs?: number
  databaseBytes?: Uint8Array
}

/** A fake phone in the UTC time zone, with every permission granted. */
export async function createNodeDevice(options: NodeDeviceOptions = {}): Promise<NodeDevice> {
  const { epochMs = DEFAULT_EPOCH_MS, platform, databaseBytes } = options
  const clock = createVirtualClock({ epochMs, yieldToEventLoop: setImmediate })
  clock.setUtcOffsetMinutes(0)
  const database = await createMemoryDatabase(databaseBytes)
  const device = createFakeDevice({ clock, platform, openDatabase: database.openConnection })
  return { ...device, database }
}
