import type { FeatureContext } from '@/lib/feature-context'
import type { WalkState } from '@/lib/walk/types'
import type { StoreApi } from 'zustand/vanilla'

/** What the parts of the recorder share. */
export interface WalkContext extends FeatureContext {
  store: StoreApi<WalkState>
}
