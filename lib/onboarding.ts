import type { ModuleContext, ReadonlyStore, RuntimeModule } from '@/lib/module'
import { createStore } from 'zustand/vanilla'

export interface Onboarding extends RuntimeModule {
  store: ReadonlyStore<{ isComplete: boolean }>
}

export function createOnboarding(_context: ModuleContext): Onboarding {
  return { store: createStore(() => ({ isComplete: true })), async start() {}, async stop() {} }
}
