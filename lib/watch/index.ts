import type { FeatureContext } from '@/lib/feature-context'
import type { RuntimeModule } from '@/lib/module'

export type WatchLinkModule = RuntimeModule

export function createWatchLink(_context: FeatureContext): WatchLinkModule {
  return { async start() {}, async stop() {} }
}
