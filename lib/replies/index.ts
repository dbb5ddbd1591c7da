import type { FeatureContext } from '@/lib/feature-context'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Places } from '@/lib/places'
import type { SpeechQueue } from '@/lib/remarks/speech-queue'
import { createStore } from 'zustand/vanilla'

export interface RepliesState {
  phase: 'idle' | 'listening' | 'thinking'
}

export interface Replies extends RuntimeModule {
  store: ReadonlyStore<RepliesState>
}

interface RepliesContext extends FeatureContext {
  places: Places
  speech: SpeechQueue
}

export function createReplies(_context: RepliesContext): Replies {
  return {
    store: createStore<RepliesState>(() => ({ phase: 'idle' })),
    async start() {},
    async stop() {},
  }
}
