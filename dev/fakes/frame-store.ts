import type { FrameStore } from '@/lib/device/camera'
import { createStore, type StoreApi } from 'zustand/vanilla'

export const DEFAULT_FREE_BYTE_COUNT = 32e9

export interface FakeFrameStore {
  service: FrameStore
  store: StoreApi<{ freeByteCount: number }>
  /** File contents by path. */
  files: Map<string, Uint8Array>
}

export function createFakeFrameStore(): FakeFrameStore {
  const store = createStore(() => ({ freeByteCount: DEFAULT_FREE_BYTE_COUNT }))
  const files = new Map<string, Uint8Array>()
  return {
    store,
    files,
    service: {
      resolveImageUri: async (imagePath) =>
        files.has(imagePath) ? `file:///frames/${imagePath}` : null,
      async writeImage(imagePath, jpegBytes) {
        const { freeByteCount } = store.getState()
        files.set(imagePath, jpegBytes.slice(0, freeByteCount))
        if (jpegBytes.length > freeByteCount) throw new Error(`ENOSPC writing ${imagePath}`)
      },
      listDirectory: async (directoryPath) => listChildNames([...files.keys()], directoryPath),
      async deletePath(path) {
        for (const filePath of files.keys())
          if (isWithinPath(filePath, path)) files.delete(filePath)
      },
      clearCaches: () => Promise.resolve(),
      getFreeByteCount: async () => store.getState().freeByteCount,
    },
  }
}

export function isWithinPath(filePath: string, path: string): boolean {
  return path === '' || `${filePath}/`.startsWith(`${path}/`)
}

export function listChildNames(filePaths: readonly string[], directoryPath: string): string[] {
  const depth = directoryPath === '' ? 0 : directoryPath.split('/').length
  const descendants = filePaths.filter((filePath) => isWithinPath(filePath, directoryPath))
  return [...new Set(descendants.map((filePath) => filePath.split('/')[depth]))]
}
