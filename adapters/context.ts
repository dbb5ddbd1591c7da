import type { Clock } from '@/lib/device/clock'
import type { AppStateService, SystemService } from '@/lib/device/system'

export interface AdapterContext {
  platform: SystemService['platform']
  clock: Clock
  appState: AppStateService
}
