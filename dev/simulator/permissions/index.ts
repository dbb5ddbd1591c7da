import type { FakeDevice } from '@/dev/fakes'
import { persistStore } from '@/dev/simulator/persistence'

export function setUpPermissions(device: FakeDevice): void {
  persistStore('permissions', device.permissions.store)
}
