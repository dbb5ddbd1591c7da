import type { FeatureContext } from '@/lib/feature-context'
import type { WalkRecorder, WalkState } from '@/lib/walk/types'
import { createStore } from 'zustand/vanilla'

export function createWalkRecorder(_context: FeatureContext): WalkRecorder {
  return {
    store: createStore<WalkState>(() => ({
      activeWalk: null,
      latestAnalysis: null,
      isCameraAvailable: false,
      modelStatus: 'loading',
      isBatteryLow: false,
      isStorageLow: false,
    })),
    async refreshStorageStatus() {},
    getStartBlocker: () => null,
    startWalk: async () => null,
    resumeInterruptedWalk: async () => null,
    pauseWalk() {},
    resumeWalk() {},
    stopWalk: async () => null,
    async deleteWalk() {},
    async start() {},
    async stop() {},
  }
}
