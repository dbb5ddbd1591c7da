import type { LocationTracker } from '@/lib/location/types'
import type { ModuleContext } from '@/lib/module'
import type { Monitor } from '@/lib/monitoring/types'
import type { Remarks } from '@/lib/remarks'
import type { PhraseSelector } from '@/lib/remarks/phrase-selector'

/** The dependencies of a module that turns sensor and location data into remarks. */
export interface FeatureContext extends ModuleContext {
  remarks: Remarks
  phrases: PhraseSelector
  location: LocationTracker
  monitor: Monitor
}
